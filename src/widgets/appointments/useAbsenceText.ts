import {clockTimeAt, leaveOn, nextSitting} from '../../../contract/rules/hours/sittings';
import {useNow} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppSelector} from '../../features/redux/hooks';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Says when a doctor's hours or leave mean that they are not in now. */
export const useAbsenceText = () => {
  const {t} = useTranslation('appointments');
  const formats = useFormats();
  const clinic = useAppSelector(state => state.session.clinic);
  const now = clockTimeAt(useNow(), clinic?.utcOffsetMin);

  return (doctorId: string) => {
    const hours = clinic?.doctors.find(({id}) => id === doctorId)?.hours;
    const leave = leaveOn(hours, now.date);
    if (leave) {
      return t('onLeave', {date: formats.shortDate(leave.to)});
    }
    const next = nextSitting(hours, now);
    if (!next || next.date + next.from <= now.date + now.time) {
      return undefined;
    }
    const {date, from: time} = next;
    return t('nextIn', {when: date === now.date ? formats.timeOfDay(time) : formats.slot({date})});
  };
};
