import {useFollowUps} from '../../features/api/followUps/useFollowUps';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useToaster} from '../../features/toasts/useToaster';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useFollowUpActions} from './useFollowUpActions';

/** For the end of a visit: offers to complete the follow-ups that were due. */
export const useOfferDueFollowUps = (patientId: string, visitId?: string) => {
  const {t} = useTranslation('followUps');
  const {date} = useFormats();
  const today = useToday();
  const confirm = useConfirm();
  const toaster = useToaster();
  const {change} = useFollowUpActions();
  const {known} = useFollowUps({view: 'active', patientId});

  return async () => {
    const due = known.filter(followUp => followUp.dueDate <= today && followUp.visitId !== visitId);
    // A next dose is named, so that it is not completed on a visit about something else.
    const dates = due.map(({dueDate, prescriptionId, note}) =>
      prescriptionId ? `${date(dueDate)} (${note})` : date(dueDate),
    );
    const isConfirmed =
      due.length > 0 &&
      (await confirm({
        title: t('offer.title', {count: due.length}),
        text: t('offer.text', {dates: dates.join(', ')}),
        confirmLabel: t('actions.complete'),
        cancelLabel: t('offer.leave'),
      }));
    if (isConfirmed) {
      due.forEach(followUp => change(followUp, {status: 'completed'}).catch(toaster.problem));
    }
  };
};
