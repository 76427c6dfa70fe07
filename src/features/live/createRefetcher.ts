import {millisecondsInMinute} from 'date-fns/constants';

import {invalidateTags} from '../cache/api';
import type {ReplyStore} from '../cache/createReplyStore';
import {type Tag, tagToText} from '../cache/tags';
import {selectIsSending, selectRefetchDelayFactor} from '../outbox/outboxSlice';
import type {Refetcher} from '../redux/services';
import type {RootState} from '../redux/storeTypes';
import type {MemberScope} from '../session/memberScope';

/** One write raises several events at once; a run of writes is refetched a few times a second. */
const GATHER_MS = 10;
const BURST_GAP_MS = 250;
/** A write's events come before its reply, and one refetch after the reply serves both. */
const SENDING_CHECK_MS = 20;
const MAX_SENDING_CHECKS = 25;
const MAX_PUT_OFF_MS = 2 * millisecondsInMinute;

type Selectors = {
  selectQueuedPatientIds: (state: RootState) => string[];
  selectReadsByFormerId: (state: RootState) => boolean;
};

const forEveryPatient = (tags: readonly Tag[]) =>
  tags.flatMap((tag): Tag[] => (typeof tag === 'string' ? [tag] : [tag, tag.type]));

/**
 * Gathers what events, polls and writes make stale, and refetches it together. While a consultation
 * fills the screen, whatever it does not show waits for the next refetch.
 */
export const createRefetcher = (
  {store, credentials, onClose}: MemberScope,
  replies: ReplyStore,
  {selectQueuedPatientIds, selectReadsByFormerId}: Selectors,
): Refetcher => {
  const staleTags = new Map<string, Tag>();
  const putOffIds = new Set<string>();
  let isDue = false;
  let focus: {patientId: string} | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let putOffTimer: ReturnType<typeof setTimeout> | undefined;

  const flush = () => {
    const tags = [...staleTags.values()];
    staleTags.clear();
    putOffIds.clear();
    isDue = false;
    clearTimeout(putOffTimer);
    putOffTimer = undefined;
    timer = setTimeout(
      () => flushIfDue(),
      BURST_GAP_MS * selectRefetchDelayFactor(store.getState()),
    );
    store.dispatch(invalidateTags(tags));
  };

  const flushIfDue = (checkCount = 0, wasSending = false) => {
    const isSending = selectIsSending(store.getState());
    timer = undefined;
    if (isDue && (isSending || wasSending) && checkCount < MAX_SENDING_CHECKS) {
      timer = setTimeout(() => flushIfDue(checkCount + 1, isSending), SENDING_CHECK_MS);
    } else if (isDue) {
      flush();
    }
  };

  const flushSoon = () => {
    if (staleTags.size > 0) {
      isDue = true;
      timer ??= setTimeout(() => flushIfDue(), GATHER_MS);
    }
  };

  const markStale = (named: readonly Tag[], canWait: boolean) => {
    const tags = selectReadsByFormerId(store.getState()) ? forEveryPatient(named) : named;
    replies.markStale(tags);
    tags.forEach(tag => staleTags.set(tagToText(tag), tag));
    if (canWait && focus) {
      putOffTimer ??= setTimeout(flushSoon, MAX_PUT_OFF_MS);
    } else {
      flushSoon();
    }
  };

  const listOwnIds = () => [
    credentials.member.id,
    focus?.patientId ?? '',
    ...selectQueuedPatientIds(store.getState()),
  ];

  // A patient's readings may be heard of just before the queue shows that they have joined it.
  const flushIfJoined = () =>
    putOffIds.size > 0 && listOwnIds().some(id => putOffIds.has(id)) && flushSoon();
  onClose(store.subscribe(flushIfJoined));
  onClose(() => {
    clearTimeout(timer);
    clearTimeout(putOffTimer);
    staleTags.clear();
  });

  return {
    refresh: (tags, concerns) => {
      const isOfOthers = concerns !== undefined && !listOwnIds().includes(concerns);
      if (isOfOthers) {
        putOffIds.add(concerns);
      }
      markStale(tags, isOfOthers);
    },
    refreshLater: tags => markStale(tags, true),
    focusOn: patientId => {
      const own = {patientId};
      focus = own;
      flushIfJoined();
      return () => {
        focus = focus === own ? undefined : focus;
        flushSoon();
      };
    },
  };
};
