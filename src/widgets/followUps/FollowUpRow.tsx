import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';

import type {ShownFollowUp} from '../../features/api/followUps/useFollowUps';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useToaster} from '../../features/toasts/useToaster';
import {useDevice} from '../../shared/device/useDevice';
import {IconButton} from '../../shared/ui/IconButton';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';

type FollowUpRowProps = {followUp: ShownFollowUp; onPress: () => void};

export const FollowUpRow = ({followUp, onPress}: FollowUpRowProps) => {
  const {t} = useTranslation(['followUps', 'common']);
  const {placeCall} = useDevice();
  const toaster = useToaster();
  const {patientName: name, patientPhone: phone} = followUp;

  return (
    <ListRow
      title={name}
      subtitle={[followUp.doctorName, formatPhone(phone), followUp.note]
        .filter(Boolean)
        .join(' · ')}
      leading={<InitialsBadge name={name} />}
      hasChevron={false}
      onPress={onPress}
      actions={
        phone && (
          <IconButton
            variant="tint"
            icon={Phone}
            label={t('actions.call', {name})}
            onPress={() => placeCall(phone).catch(toaster.problem)}
          />
        )
      }>
      {followUp.isUnsent && <StatusTag tone="warning" label={t('common:states.willSend')} />}
      {followUp.smsFailed && <StatusTag tone="danger" label={t('smsFailed')} />}
    </ListRow>
  );
};
