import {coalesce} from '../clock/coalesce';
import type {MemberScope} from '../session/memberScope';
import {deliver, type Outcome} from './deliver';
import type {WriteLog} from './openWriteLog';
import {selectWrites, stallChanged} from './outboxSlice';
import type {QueuedWrite} from './write';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

type SenderOptions = {onDrop: (write: QueuedWrite) => void; onStall: () => void};

/** Sends the waiting writes one at a time, in order, from one tab at a time. */
export const createSender = (scope: MemberScope, log: WriteLog, options: SenderOptions) => {
  const {store, device, signal, onClose} = scope;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  /** The writes that are on their way to the disk. */
  let arriving: Promise<QueuedWrite[] | undefined> | undefined;

  const findNext = (state = store.getState()) =>
    signal.aborted ? undefined : selectWrites(state).find(({status}) => status === 'waiting');

  const record = (key: string, outcome: Outcome) =>
    log.editOne(key, async write => {
      if (outcome.status === 'dropped') {
        options.onDrop({...write, error: outcome.error});
        await log.commit([], [write]);
      } else if (outcome.status === 'sent') {
        await log.markSent({...write, error: undefined, ...outcome});
      } else if (outcome.status !== 'waiting' || outcome.error.code !== write.error?.code) {
        await log.commit([{...write, ...outcome}]);
      }
    });

  /** Resolves with whether it reached the end of the queue. */
  const sendAll = async () => {
    // No other tab can have changed these yet, and each read of the disk would wait behind a render.
    let justSaved = (await arriving) ?? (await log.edit((): QueuedWrite[] => []));
    for (let next = findNext(); next; next = findNext()) {
      const write = justSaved.includes(next) ? next : await log.editOne(next.key, stored => stored);
      justSaved = [];
      if (write?.status === 'waiting') {
        const outcome = await deliver(scope, write);
        await record(write.key, outcome);
        if (outcome.status === 'waiting') {
          return false;
        }
      }
    }
    return true;
  };

  const sendNow: () => Promise<void> = coalesce(async () => {
    clearTimeout(retryTimer);
    const isDone = await scope.withLock('sender', sendAll).catch(scope.reportFault);
    if (signal.aborted) {
      return;
    }
    store.dispatch(stallChanged(!isDone));
    if (isDone) {
      retryMs = FIRST_RETRY_MS;
      return;
    }
    options.onStall();
    // Jitter, so that a clinic's devices do not all retry at once.
    retryTimer = setTimeout(sendNow, retryMs * (1 + Math.random() / 4));
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  });

  const sendIf = (isReady: boolean | null) => isReady && findNext() && sendNow();
  onClose(() => clearTimeout(retryTimer));
  onClose(device.isOnline.subscribe(sendIf));
  onClose(device.isForeground.subscribe(sendIf));
  scope.listen({
    // A write from another tab counts too, since that tab may close before sending it.
    predicate: (_action, state, before) =>
      (!!state.health.isReachable && !before.health.isReachable) ||
      (!!findNext(state) && !findNext(before)),
    effect: () => findNext() && sendNow(),
  });

  const sendOnceSaved = (writes: QueuedWrite[], saving: Promise<void>) => {
    arriving = saving
      .then(
        () => writes,
        () => undefined,
      )
      .finally(() => {
        arriving = undefined;
      });
    void sendNow();
  };

  return {sendNow, sendOnceSaved};
};
