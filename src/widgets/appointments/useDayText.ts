import {leaveOn, sittingsOn} from '../../../contract/rules/hours/sittings';
import type {DoctorHours} from '../../../contract/schemas/hours';
import {useFormats} from '../../features/localisation/useFormats';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Words for a doctor's day. */
export const useDayText = () => {
  const {t} = useTranslation('appointments');
  const {timeOfDay, shortDate} = useFormats();

  const listSittings = (sittings: readonly {from: string; to: string}[]) =>
    sittings.map(({from, to}) => `${timeOfDay(from)} – ${timeOfDay(to)}`).join(', ');

  const whyNoSlot = (hours: DoctorHours | undefined, date: string) => {
    const leave = leaveOn(hours, date);
    if (leave) {
      return t('onLeave', {date: shortDate(leave.to)});
    }
    return t(sittingsOn(hours, date).length > 0 ? 'noFreeTime' : 'noSitting');
  };

  return {listSittings, whyNoSlot};
};
