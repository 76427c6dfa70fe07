import {v4 as newId} from 'uuid';

import type {ChangeFollowUpInput, FollowUp} from '../../../contract/schemas/followUps';
import {changeFollowUp, setFollowUp} from '../../features/api/followUps/followUpWrites';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';

export type FollowUpTarget = {
  patientId: string;
  patientName: string;
  doctorId: string;
  visitId?: string | null;
};

export const useFollowUpActions = () => {
  const {t} = useTranslation('followUps');
  const {weekdayDate} = useFormats();
  const send = useSend();
  const toaster = useToaster();
  const confirm = useConfirm();

  const acknowledge = (saved?: FollowUp) =>
    saved &&
    toaster
      .about(saved.patientName)
      .success(t(`done.${saved.status}`, {date: weekdayDate(saved.dueDate)}));

  const change = (followUp: FollowUp, input: ChangeFollowUpInput) =>
    send(changeFollowUp({followUp, change: input})).then(acknowledge);

  /** Moves `current` if there is one, so that a second choice never makes a second follow-up. */
  const setDate = (
    {patientId, patientName, doctorId, visitId}: FollowUpTarget,
    current: FollowUp | undefined,
    dueDate: string,
    note = '',
  ) =>
    current
      ? change(current, {status: 'rescheduled', dueDate})
      : send(
          setFollowUp({
            id: newId(),
            patientId,
            patientName,
            doctorId,
            visitId: visitId ?? undefined,
            dueDate,
            note,
          }),
        ).then(acknowledge);

  const confirmCancel = ({patientName}: FollowUp) =>
    confirm({
      title: t('cancel.title', {name: patientName}),
      text: t('cancel.text'),
      confirmLabel: t('actions.cancel'),
      cancelLabel: t('cancel.keep'),
      isDanger: true,
    });

  return {change, setDate, confirmCancel};
};
