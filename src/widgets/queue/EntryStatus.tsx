import {type StyleProp, StyleSheet, type TextStyle} from 'react-native';

import {isActive} from '../../../contract/rules/queue/moves';
import type {WaitStatus} from '../../../contract/schemas/queue';
import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import type {Tone} from '../../shared/theme/colors';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {MinutesSince, QueuePosition} from './EntryTimes';
import type {RowLayout} from './useRowLayout';

const STATUS_TONES: Record<WaitStatus, Tone> = {
  waiting: 'accent',
  in_consultation: 'success',
  done: 'neutral',
  no_show: 'warning',
  removed: 'neutral',
};

type EntryStatusProps = {
  entry: ShownEntry;
  layout: RowLayout;
  /** Beside a pay button, two lines have no room for the word "Waiting". */
  isTight: boolean;
  style?: StyleProp<TextStyle>;
};

export const EntryStatus = ({entry, layout, isTight, style}: EntryStatusProps) => {
  const {t} = useTranslation('queue');
  const {status, joiningKey} = entry;
  const isWaiting = status === 'waiting';
  const since = isActive(entry) && (isWaiting ? entry.joinedAt : entry.calledAt);
  const hasWord = !isWaiting || !(layout === 'narrow' || (layout === 'twoLines' && isTight));
  const lines = layout === 'twoLines' || layout === 'narrow' ? 1 : undefined;

  if (joiningKey && isWaiting) {
    return (
      <Text variant="small" tone="warning" numberOfLines={lines} style={[styles.status, style]}>
        {t('notInQueueYet')}
      </Text>
    );
  }
  return (
    <Text
      variant="small"
      tone={STATUS_TONES[status]}
      numberOfLines={lines}
      style={[styles.status, style]}>
      {hasWord && t(`status.${status}`) + (since ? ' · ' : '')}
      {!!since && <MinutesSince instant={since} />}
      {isWaiting && layout !== 'narrow' && (
        <Text variant="caption" tone="secondary" style={styles.place}>
          {layout === 'twoLines' ? ' · ' : '\n'}
          <QueuePosition availableAt={entry.availableAt} isShort={layout === 'twoLines'} />
        </Text>
      )}
    </Text>
  );
};

const styles = StyleSheet.create({
  status: {fontWeight: '500', fontVariant: ['tabular-nums']},
  place: {fontWeight: '400'},
});
