import {millisecondsInMinute} from 'date-fns/constants';

import type {EventType} from '../../../contract/schemas/events';
import {api} from '../cache/api';
import {TAG_TYPES} from '../cache/tags';
import type {TagType} from '../cache/tags';
import {selectRefetchDelayFactor} from '../outbox/outboxSlice';
import type {MemberScope} from '../session/memberScope';
import {followChanges, POLL_MS} from './followChanges';
import {hasFailedReads} from './hasFailedReads';

const TAGS_BY_EVENT: Record<EventType, TagType[]> = {
  'waitlist.changed': ['Queue'],
  'report.resulted': ['Report', 'Order'],
  'followup.changed': ['FollowUp'],
  'prescription.changed': ['Prescription'],
  'order.changed': ['Order', 'Report'],
  'patient.changed': ['Patient', 'PatientLink'],
  'visit.changed': ['Visit'],
  'medicine.changed': ['Medicine'],
  'group.changed': ['Group'],
  'clinic.changed': ['Clinic', 'Session', 'Member', 'Invite', 'Queue'],
  'centre.changed': ['Centre', 'Order', 'Prescription', 'Report', 'Notice', 'Member', 'Session'],
  'notice.created': ['Notice'],
};

/** What moves during a clinic's day. The rest is polled once a minute. */
const POLLED_TAGS: TagType[] = [
  'Queue',
  'Patient',
  'Visit',
  'Prescription',
  'Order',
  'Report',
  'FollowUp',
  'Notice',
];

/** One write raises several events at once; a run of writes is refetched a few times a second. */
const GATHER_MS = 10;
const BURST_GAP_MS = 250;

/** Turns events and polls into refetches of whatever is on screen or kept. */
export const startLiveUpdates = (scope: MemberScope, token: string) => {
  const {store, device, events, vault, onClose} = scope;
  const staleTags = new Set<TagType>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pollCount = 0;

  const flush = () => {
    timer = undefined;
    if (staleTags.size > 0) {
      timer = setTimeout(flush, BURST_GAP_MS * selectRefetchDelayFactor(store.getState()));
      store.dispatch(api.util.invalidateTags([...staleTags]));
      staleTags.clear();
    }
  };

  const refresh = (tags: readonly TagType[]) => {
    tags.forEach(tag => staleTags.add(tag));
    timer ??= setTimeout(flush, GATHER_MS);
  };

  const stop = followChanges(
    device,
    {name: vault.memberId, path: '/events', token},
    {
      onEvent: (type, id) => {
        refresh(TAGS_BY_EVENT[type]);
        events.emit({type, id});
      },
      onGap: () => {
        refresh(TAG_TYPES);
        events.emit({type: 'missed'});
      },
      onPoll: () => {
        if (++pollCount % (millisecondsInMinute / POLL_MS) === 0) {
          refresh(TAG_TYPES);
        } else if (device.isForeground.get()) {
          refresh(POLLED_TAGS);
        }
        events.emit({type: 'missed'});
      },
      hasFailedReads: () => hasFailedReads(store.getState()),
    },
  );

  onClose(() => {
    stop();
    clearTimeout(timer);
  });
};
