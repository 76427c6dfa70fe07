import type {Displaced} from '../../../contract/schemas/appointments';
import {changeAppointment} from '../../features/api/appointments/appointmentWrites';
import {changeFollowUp} from '../../features/api/followUps/followUpWrites';
import {invalidateTags} from '../../features/cache/api';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {useAppDispatch, useAppSelector} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Moves each visit to exactly the place that was shown. One whose slot has gone stays on the list. */
export const useMoveDisplaced = () => {
  const {t} = useTranslation('appointments');
  const {slot} = useFormats();
  const send = useSend();
  const dispatch = useAppDispatch();
  const toaster = useToaster();
  const confirm = useConfirm();
  const pendingIds = [
    ...useAppSelector(changeAppointment.selectPending).map(({input}) => input.appointment.id),
    ...useAppSelector(changeFollowUp.selectPending).map(({input}) => input.followUp.id),
  ];

  const move = ({appointment, followUp, proposal}: Displaced) => {
    if (appointment && proposal?.time) {
      const change = {...proposal, time: proposal.time};
      return send(changeAppointment({appointment, change, when: slot(proposal)}));
    }
    if (followUp && proposal) {
      const {doctorId, date: dueDate} = proposal;
      return send(changeFollowUp({followUp, change: {status: 'rescheduled', doctorId, dueDate}}));
    }
  };

  const moveAll = async (visits: Displaced[]) => {
    const isConfirmed = await confirm({
      title: t('displaced.confirm', {count: visits.length}),
      text: t('displaced.confirmText'),
      confirmLabel: t('displaced.confirmLabel'),
    });
    if (!isConfirmed) {
      return;
    }
    const results = await Promise.allSettled(visits.map(move));
    const count = results.filter(result => result.status === 'fulfilled' && result.value).length;
    if (count > 0) {
      toaster.success(t('displaced.done', {count}));
    }
    results.forEach((result, index) => {
      if (result.status === 'rejected') {
        toaster.about(visits[index]?.patientName ?? '').problem(result.reason);
        dispatch(invalidateTags(['Appointment']));
      }
    });
  };

  return {moveAll, pendingIds};
};
