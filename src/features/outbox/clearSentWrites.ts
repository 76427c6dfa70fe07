import {api} from '../cache/api';
import {isTransient, toApiError} from '../http/apiError';
import type {Refetcher} from '../redux/services';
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
export const clearSentWrites = (scope: MemberScope, log: WriteLog, refetcher: Refetcher) => {
  const {store, onClose} = scope;
  const refreshedAt = new Map<string, number>();
  let cleared: QueuedWrite[] = [];
  let checkTimer: ReturnType<typeof setTimeout> | undefined;
  let eraseTimer: ReturnType<typeof setTimeout> | undefined;

  const listWith = (status: QueuedWrite['status']) =>
    selectWrites(store.getState()).filter(write => write.status === status);

  const refresh = (writes: readonly QueuedWrite[]) => {
    for (const {refreshes = [], isShownWhole} of writes) {
      if (isShownWhole) {
        refetcher.refreshLater(refreshes);
      } else if (refreshes.length > 0) {
        refetcher.refresh(refreshes);
      }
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

  scope.listen({
    // A sent write may stay for minutes, and typing meanwhile must not start a check.
    predicate: (_action, state, before) =>
      state.outbox !== before.outbox || state.api !== before.api || state.health !== before.health,
    effect: checkSoon,
  });
  onClose(() => {
    clearTimeout(checkTimer);
    erase();
  });

  return refresh;
};
