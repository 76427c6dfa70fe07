import {useAppSelector} from '../redux/hooks';
import {useToday} from './useClock';
import {calendarDate} from '../localisation/createFormats';
import {useFormats} from '../localisation/useFormats';

/** Formats an instant on the clinic's clock, or on the device's at a centre. */
export const useTimeFormats = () => {
  const formats = useFormats();
  const today = useToday();
  const utcOffsetMin = useAppSelector(state => state.session.clinic?.utcOffsetMin);
  const day = (instant: string) => formats.day(calendarDate(instant, utcOffsetMin), today);
  const time = (instant: string) => formats.time(instant, utcOffsetMin);
  return {day, time, dayAndTime: (instant: string) => `${day(instant)}, ${time(instant)}`};
};
