import type {SummarySlot} from '../../../contract/schemas/summary';
import {useFormats} from '../../features/localisation/useFormats';

export const useSlotName = () => {
  const {shortDate, time} = useFormats();
  return ({date, hour}: SummarySlot) =>
    hour === null ? shortDate(date) : time(Date.UTC(2000, 0, 1, hour), 0).replace(':00', '');
};
