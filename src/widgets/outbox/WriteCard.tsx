import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {StyleSheet, View} from 'react-native';

import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import {warningsOf} from '../../features/http/apiError';
import {useFormats} from '../../features/localisation/useFormats';
import {selectUploadShare} from '../../features/outbox/outboxSlice';
import {useWording} from '../../features/outbox/useWording';
import {needsAttention} from '../../features/outbox/write';
import type {QueuedWrite} from '../../features/outbox/write';
import {useAppSelector} from '../../features/redux/hooks';
import {space} from '../../shared/theme/metrics';
import {DetailText} from '../../shared/ui/DetailText';
import {IconDisc} from '../../shared/ui/IconDisc';
import {Notice} from '../../shared/ui/Notice';
import {ProgressBar} from '../../shared/ui/ProgressBar';
import {StatusTag} from '../../shared/ui/StatusTag';
import {Text} from '../../shared/ui/Text';
import {useProblemText} from '../../shared/ui/useProblemText';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DiscardButton} from './DiscardButton';
import {WriteActions} from './WriteActions';

export const WriteCard = ({write}: {write: QueuedWrite}) => {
  const {t} = useTranslation('outbox');
  const word = useWording();
  const describe = useProblemText();
  const {finding} = useSafetyWording();
  const formats = useFormats();
  const utcOffsetMin = useAppSelector(state => state.session.clinic?.utcOffsetMin);
  const uploadShare = useAppSelector(state => selectUploadShare(state, write.key));
  const {status, error, caveat, queuedAt} = write;
  const isStuck = needsAttention(write);
  // While a write only waits for the connection, the banner above says so.
  const problem = (isStuck || error?.status) && error;
  const reason = status === 'blocked' ? t('blocked') : problem && describe(problem);

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <IconDisc icon={isStuck ? CircleAlert : CloudUpload} tone={isStuck ? 'danger' : 'accent'} />
        <View style={styles.textBlock}>
          <Text variant="rowTitle">{word(write.title)}</Text>
          {!!queuedAt && <DetailText>{formats.dateTime(queuedAt, utcOffsetMin)}</DetailText>}
          {!!reason && <Text tone={status === 'blocked' ? 'secondary' : 'danger'}>{reason}</Text>}
          {caveat && <StatusTag label={word(caveat)} tone="warning" style={styles.caveat} />}
        </View>
        <DiscardButton write={write} />
      </View>
      {isStuck &&
        warningsOf(error).map(warning => (
          <Notice key={warning.key} tone="danger" text={finding(warning)} />
        ))}
      {uploadShare !== undefined && <ProgressBar label={t('sending')} fraction={uploadShare} />}
      {isStuck && status !== 'blocked' && <WriteActions write={write} />}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.gutter, paddingHorizontal: space.gutter, paddingVertical: space.md},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: space.gutter},
  textBlock: {flex: 1, gap: space.xs},
  caveat: {alignSelf: 'flex-start'},
});
