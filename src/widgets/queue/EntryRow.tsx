import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';

import {isActive} from '../../../contract/rules/queue/moves';
import type {WaitStatus} from '../../../contract/schemas/queue';
import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {useIsOffline} from '../../features/redux/hooks';
import type {Tone} from '../../shared/theme/colors';
import {IconButton} from '../../shared/ui/IconButton';
import {DragHandle} from '../../shared/ui/reorder/DragHandle';
import {TimelineRow} from '../../shared/ui/rows/TimelineRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {WillSendTag} from '../outbox/WillSendTag';
import {DangerTags} from './DangerTags';
import {MinutesSince, QueuePosition} from './EntryTimes';

export const ENTRY_ROW_HEIGHT = 76;

const STATUS_TONES: Record<WaitStatus, Tone> = {
  waiting: 'accent',
  in_consultation: 'success',
  done: 'neutral',
  no_show: 'warning',
  removed: 'neutral',
};

// Online, a change is sent at once, and the tag would only flicker.
const UnsentTag = () => useIsOffline() && <WillSendTag />;

type EntryRowProps = {
  entry: ShownEntry;
  /** For a waiting entry, with the start of the consultation under way. */
  peopleAhead?: number;
  calledAt?: string | null;
  hasHandle?: boolean;
  onPress: (entry: ShownEntry) => void;
  onMore: (entryId: string) => void;
};

export const EntryRow = memo(
  ({entry, peopleAhead, calledAt, hasHandle, onPress, onMore}: EntryRowProps) => {
    const {t} = useTranslation('queue');
    const {status, patient, joiningKey} = entry;
    const since = status === 'waiting' ? entry.joinedAt : entry.calledAt;

    return (
      <TimelineRow
        marker={joiningKey ? '–' : entry.token}
        status={
          joiningKey && status === 'waiting' ? (
            t('notInQueueYet')
          ) : (
            <>
              {t(`status.${status}`)}
              {isActive(entry) && since && (
                <>
                  {' · '}
                  <MinutesSince instant={since} />
                </>
              )}
            </>
          )
        }
        statusTone={joiningKey ? 'warning' : STATUS_TONES[status]}
        title={patient.name}
        subtitle={
          peopleAhead === undefined || joiningKey ? (
            patient.code
          ) : (
            <QueuePosition peopleAhead={peopleAhead} calledAt={calledAt} />
          )
        }
        onPress={() => onPress(entry)}
        actions={
          <>
            {hasHandle && <DragHandle rowId={entry.id} />}
            <IconButton
              icon={EllipsisVertical}
              label={t('actionsFor', {name: patient.name})}
              onPress={() => onMore(entry.id)}
            />
          </>
        }>
        {isActive(entry) && <DangerTags entry={entry} />}
        {status === 'waiting' && !entry.arrivedAt && (
          <StatusTag label={t('notArrived')} tone="warning" />
        )}
        {status === 'waiting' && !!entry.visitId && <StatusTag label={t('visitOpen')} />}
        {entry.isUnsent && <UnsentTag />}
      </TimelineRow>
    );
  },
);
