import {api, invalidateTags} from '../cache/api';
import {isTransient, toApiError} from '../http/apiError';
import type {RootState} from '../redux/storeTypes';
import type {MemberScope} from '../session/memberScope';
import type {WriteLog} from './openWriteLog';
import {selectRefetchDelayFactor, selectWrites} from './outboxSlice';
import type {QueuedWrite} from './write';

/** While a backlog drains, its refetches are batched. */
const BACKLOG_DELAY_MS = 500;
/** Time for other tabs to read the reply, and for the fresh reads to reach the disk. */
const ERASE_DELAY_MS = 2000;

const hasCaughtUp = (state: RootState, {refreshes = []}: QueuedWrite, since: number) =>
  api.util.selectInvalidatedBy(state, refreshes).every(({queryCacheKey}) => {
    const entry = state.api.queries[queryCacheKey];
    if (!entry || entry.status === 'uninitialized') {
      return true;
    }
    const isAnswered =
      entry.status === 'fulfilled' ||
      (entry.status === 'rejected' && !isTransient(toApiError(entry.error)));
    return isAnswered && entry.startedTimeStamp >= since;
  });

/** Until its first answer a read has no tags, so it may be one that a write has outdated. */
const hasFirstReadPending = (state: RootState) =>
  Object.values(state.api.queries).some(
    entry => entry?.status === 'pending' && entry.data === undefined,
  );

/** Refetches what each sent write changed, and keeps the write until the cache shows it. */
export const clearSentWrites = (scope: MemberScope, log: WriteLog) => {
  const {store, onClose} = scope;
  const refreshedAt = new Map<string, number>();
  let cleared: QueuedWrite[] = [];
  let checkTimer: ReturnType<typeof setTimeout> | undefined;
  let eraseTimer: ReturnType<typeof setTimeout> | undefined;

  const listWith = (status: QueuedWrite['status']) =>
    selectWrites(store.getState()).filter(write => write.status === status);

  const refresh = (writes: readonly QueuedWrite[]) => {
    const tags = writes.flatMap(write => write.refreshes ?? []);
    if (tags.length > 0) {
      store.dispatch(invalidateTags(tags));
    }
  };

  const erase = () => {
    clearTimeout(eraseTimer);
    eraseTimer = undefined;
    log.eraseCleared(cleared).catch(scope.reportFault);
    cleared = [];
  };

  const check = () => {
    checkTimer = undefined;
    const sent = listWith('sent');
    const fresh = sent.filter(({key}) => !refreshedAt.has(key));
    fresh.forEach(({key}) => refreshedAt.set(key, Date.now()));
    refresh(fresh);

    const state = store.getState();
    const done = sent.filter(write => hasCaughtUp(state, write, refreshedAt.get(write.key) ?? 0));
    if (done.length > 0 && state.health.isReachable && !hasFirstReadPending(state)) {
      done.forEach(({key}) => refreshedAt.delete(key));
      log.clear(done);
      cleared.push(...done);
      eraseTimer ??= setTimeout(erase, ERASE_DELAY_MS);
    }
  };

  const checkSoon = () => {
    if (listWith('sent').length === 0) {
      return;
    }
    if (listWith('waiting').length > 0) {
      checkTimer ??= setTimeout(
        check,
        BACKLOG_DELAY_MS * selectRefetchDelayFactor(store.getState()),
      );
    } else {
      clearTimeout(checkTimer);
      checkTimer = setTimeout(check, 0);
    }
  };

  onClose(store.subscribe(checkSoon));
  onClose(() => {
    clearTimeout(checkTimer);
    erase();
  });

  return refresh;
};
