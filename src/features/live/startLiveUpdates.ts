import {millisecondsInMinute} from 'date-fns/constants';

import {invalidateTags} from '../cache/api';
import type {ReplyStore} from '../cache/createReplyStore';
import {changeTags, type Tag, tagToText} from '../cache/tags';
import {clinicToday} from '../clock/serverTime';
import {toRequest} from '../http/request';
import {selectRefetchDelayFactor} from '../outbox/outboxSlice';
import type {MemberScope} from '../session/memberScope';
import type {Subject} from '../subjects/defineSubject';
import {followChanges, POLL_MS} from './followChanges';
import {hasFailedReads} from './hasFailedReads';

/** One write raises several events at once; a run of writes is refetched a few times a second. */
const BATCH_MS = 10;
const BURST_GAP_MS = 250;
const DAY_CHECK_MS = 5000;

/** Turns events and polls into refetches and purges, as each subject declares. */
export const startLiveUpdates = (
  scope: MemberScope,
  subjects: readonly Subject[],
  replies: ReplyStore,
) => {
  const {store, device, events, credentials, onClose} = scope;
  const {member, token} = credentials;
  const staleTags = new Map<string, Tag>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pollCount = 0;

  const flush = () => {
    timer = undefined;
    if (staleTags.size > 0) {
      timer = setTimeout(flush, BURST_GAP_MS * selectRefetchDelayFactor(store.getState()));
      store.dispatch(invalidateTags([...staleTags.values()]));
      staleTags.clear();
    }
  };

  const refresh = (tag: Tag) => {
    staleTags.set(tagToText(tag), tag);
    timer ??= setTimeout(flush, BATCH_MS);
  };

  const refreshMissed = (isDue: (subject: Subject) => boolean) => {
    subjects.filter(isDue).forEach(({tag}) => refresh(tag));
    events.emit({type: 'missed'});
  };

  const stop = followChanges(
    device,
    {name: member.id, path: toRequest('GET /events', undefined).path, token},
    {
      onEvent: (type, id) => {
        const tags = subjects.filter(subject => subject.events.includes(type)).map(({tag}) => tag);
        const patientTags = tags.flatMap(tag => changeTags(tag, id));
        [...tags, ...patientTags].forEach(refresh);
        if (type === 'record.withdrawn') {
          void replies.purge(patientTags);
        }
        events.emit({type, id});
      },
      onGap: () => refreshMissed(() => true),
      onPoll: () => {
        const isSlowDue = ++pollCount % (millisecondsInMinute / POLL_MS) === 0;
        refreshMissed(
          ({polling}) => isSlowDue || (polling === 'fast' && device.isForeground.get()),
        );
      },
      hasFailedReads: () => hasFailedReads(store.getState()),
    },
  );

  // No event says that a follow-up has become overdue, or that "today" is another day.
  let today = clinicToday(store.getState());
  const dayTimer = setInterval(() => {
    const before = today;
    today = clinicToday(store.getState());
    if (today !== before) {
      refreshMissed(() => true);
    }
  }, DAY_CHECK_MS);

  onClose(() => {
    stop();
    clearInterval(dayTimer);
    clearTimeout(timer);
  });
};
