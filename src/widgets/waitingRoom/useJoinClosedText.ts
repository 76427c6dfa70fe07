import {
  clockTimeAt,
  joinOpensAt,
  leaveOn,
  mayJoinFromHome,
  nextSitting,
} from '../../../contract/rules/hours/sittings';
import {useFormats} from '../../features/localisation/useFormats';
import {useSession} from '../../features/session/useSession';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Why this doctor's queue cannot be joined from home just now, if it cannot. */
export const useJoinClosedText = (doctorId: string, instant: Date) => {
  const {t} = useTranslation('appointments');
  const formats = useFormats();
  const {clinic} = useSession();
  const hours = clinic?.doctors.find(({id}) => id === doctorId)?.hours;
  const now = clockTimeAt(instant, clinic?.utcOffsetMin);
  if (mayJoinFromHome(hours, now)) {
    return undefined;
  }
  const sitting = nextSitting(hours, now);
  if (!sitting) {
    return t('onLeave', {date: formats.shortDate(leaveOn(hours, now.date)?.to ?? now.date)});
  }
  const opening = {date: sitting.date, time: joinOpensAt(sitting)};
  return t('joinOpens', {
    when: opening.date === now.date ? formats.timeOfDay(opening.time) : formats.slot(opening),
  });
};
