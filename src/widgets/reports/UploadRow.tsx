import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';

import {uploadReport} from '../../features/api/reports/reportWrites';
import {useFormats} from '../../features/localisation/useFormats';
import {selectUploadShare} from '../../features/outbox/outboxSlice';
import {useAppSelector, useIsOffline} from '../../features/redux/hooks';
import {space} from '../../shared/theme/metrics';
import {IconButton} from '../../shared/ui/IconButton';
import {ProgressBar} from '../../shared/ui/ProgressBar';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {WillSendTag} from '../outbox/WillSendTag';

type UploadRowProps = {reportId: string; name: string; size: number; onRemove?: () => void};

export const UploadRow = ({reportId, name, size, onRemove}: UploadRowProps) => {
  const {t} = useTranslation('centres');
  const {fileSize} = useFormats();
  const isOffline = useIsOffline();
  const write = useAppSelector(uploadReport.selectPending).find(({input}) => input.id === reportId);
  const share =
    useAppSelector(state => selectUploadShare(state, write?.key)) ?? Number(!!write?.reply);
  const isMoving = write && !isOffline;

  return (
    <ListRow
      title={name}
      subtitle={
        isMoving
          ? t('file.progress', {percent: Math.round(share * 100), size: fileSize(size)})
          : fileSize(size)
      }
      icon={FileText}
      actions={
        onRemove && !write && <IconButton icon={X} label={t('file.remove')} onPress={onRemove} />
      }>
      {isMoving && (
        <ProgressBar label={t('file.uploading')} fraction={share} style={styles.progress} />
      )}
      {write && isOffline && <WillSendTag />}
    </ListRow>
  );
};

const styles = StyleSheet.create({progress: {alignSelf: 'stretch', marginTop: space.xs}});
