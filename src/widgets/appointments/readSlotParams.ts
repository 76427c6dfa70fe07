import {dateInput} from '../../../contract/schemas/common';
import {timeInput} from '../../../contract/schemas/hours';

/** A link's day and time, without whichever is malformed. */
export const readSlotParams = ({date, time}: {date?: string; time?: string} = {}) => ({
  date: dateInput.safeParse(date).data,
  time: timeInput.safeParse(time).data,
});
