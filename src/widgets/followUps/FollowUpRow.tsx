import type {ShownFollowUp} from '../../features/api/followUps/useFollowUps';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useFormats} from '../../features/localisation/useFormats';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';
import {WillSendTag} from '../outbox/WillSendTag';
import {CallButton} from '../patients/CallButton';

type FollowUpRowProps = {followUp: ShownFollowUp; onPress: () => void};

export const FollowUpRow = ({followUp, onPress}: FollowUpRowProps) => {
  const {t} = useTranslation('followUps');
  const {timeOfDay} = useFormats();
  const {patientName: name, patientPhone: phone} = followUp;

  return (
    <ListRow
      title={name}
      subtitle={[
        followUp.time && timeOfDay(followUp.time),
        followUp.doctorName,
        formatPhone(phone),
        followUp.note,
      ]}
      leading={<InitialsBadge name={name} />}
      onPress={onPress}
      actions={phone && <CallButton name={name} phone={phone} />}>
      {followUp.isUnsent && <WillSendTag />}
      {followUp.smsFailed && <StatusTag tone="danger" label={t('smsFailed')} />}
    </ListRow>
  );
};
