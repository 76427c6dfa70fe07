import {complaintInput, MAX_COMPLAINT_LENGTH} from '../../../contract/schemas/queue';
import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {changeEntry} from '../../features/api/queue/queueWrites';
import {useSend} from '../../features/outbox/useSend';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EditSheet} from '../forms/EditSheet';

export const ComplaintSheet = ({entry, onClose}: {entry: ShownEntry; onClose: () => void}) => {
  const {t} = useTranslation('queue');
  const send = useSend();
  const {id, doctorId, patient} = entry;

  return (
    <EditSheet
      title={t('writes.complaint', {name: patient.name})}
      label={t('complaint.label')}
      keep={{id: ['complaint', doctorId, id], openedWith: {id}}}
      initialText={entry.complaint}
      schema={complaintInput}
      field={{hint: t('complaint.hint'), maxLength: MAX_COMPLAINT_LENGTH}}
      onSave={complaint => send(changeEntry({id, name: patient.name, change: {complaint}}))}
      onClose={onClose}
    />
  );
};
