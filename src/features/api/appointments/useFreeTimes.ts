import {clockTimeAt} from '../../../../contract/rules/hours/sittings';
import {freeTimes, overlap, type Span} from '../../../../contract/rules/hours/slots';
import type {ClinicDoctor} from '../../../../contract/schemas/clinics';
import {pickShown, useListSource} from '../../cache/useSource';
import {useNow} from '../../clock/useClock';
import {useAppSelector} from '../../redux/hooks';
import {appointmentsApi} from './appointmentsApi';

/** A doctor's free slots on a day. Offline, they are worked out from the hours and `booked`. */
export const useFreeTimes = ({id, hours}: ClinicDoctor, date: string, booked: readonly Span[]) => {
  const utcOffsetMin = useAppSelector(state => state.session.clinic?.utcOffsetMin);
  const now = clockTimeAt(useNow(), utcOffsetMin);
  const source = useListSource(
    appointmentsApi.useSlotsQuery(
      {doctorId: id, date},
      // A patient gets no event when someone else books.
      {selectFromResult: pickShown, refetchOnMountOrArgChange: true},
    ),
  );
  const offered = source.isOffline
    ? freeTimes(hours, date, [])
    : source.items?.map(({time}) => time);
  const items = offered?.filter(
    time =>
      date + time > now.date + now.time &&
      !booked.some(span => overlap(span, {time, lengthMin: hours?.slotMin ?? 1})),
  );
  return {...source, items};
};
