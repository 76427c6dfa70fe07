import {millisecondsInMinute} from 'date-fns/constants';

import {api, invalidateTags} from '../cache/api';
import type {RootState} from '../redux/storeTypes';
import type {MemberScope} from '../session/memberScope';
import type {Subject} from '../subjects/defineSubject';
import {AT_START, type OfflineRead, type Subscription} from '../subjects/offlineRead';

const UPDATE_DELAY_MS = 250;
/** Most reads, long lists among them, wait this long for the first screen to render. */
const FIRST_PAINT_MS = 900;
/** Leaves most of the connection to whatever the user is doing. */
const READS_AT_ONCE = 3;
const PREFETCH_FRESH_MS = 10 * millisecondsInMinute;

/** Fetches what each subject declares that the member needs offline, and keeps it current. */
export const startPrefetching = (
  {store, signal, listen, onClose}: MemberScope,
  subjects: readonly Subject[],
  selectPatientIds: (state: RootState) => string[],
) => {
  const prefetchedAt = new Map<string, number>();
  const live = new Map<string, Subscription>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let loadingCount = 0;
  let hasPainted = false;

  const expire = (isStale: (key: string, time: number) => boolean) =>
    prefetchedAt.forEach((time, key) => isStale(key, time) && prefetchedAt.delete(key));

  const load = async ({key, subscribe, isLive}: OfflineRead) => {
    const subscription = store.dispatch(subscribe());
    if (isLive) {
      live.set(key, subscription);
    } else {
      prefetchedAt.set(key, Date.now());
    }
    loadingCount++;
    await subscription;
    loadingCount--;
    if (!isLive) {
      subscription.unsubscribe();
    }
    update();
  };

  const update = () => {
    const state = store.getState();
    const {member} = state.session;
    if (!member || signal.aborted) {
      return;
    }
    const patientIds = selectPatientIds(state);
    const reads = subjects
      .flatMap(
        subject =>
          subject.listOfflineReads(patientIds, state)?.[member.role] ?? ([] as OfflineRead[]),
      )
      .filter(read => hasPainted || read.priority === AT_START)
      .sort((first, second) => first.priority - second.priority);
    live.forEach((subscription, key) => {
      if (!reads.some(read => read.isLive && read.key === key)) {
        subscription.unsubscribe();
        live.delete(key);
      }
    });
    const {isReachable} = state.health;
    expire((_key, time) => !isReachable || Date.now() - time > PREFETCH_FRESH_MS);
    for (const read of reads) {
      const isDue = read.isLive ? !live.has(read.key) : isReachable && !prefetchedAt.has(read.key);
      if (isDue && (read.isLive || loadingCount < READS_AT_ONCE)) {
        void load(read);
      }
    }
  };

  const updateAfter = (delayMs: number) => {
    timer ??= setTimeout(() => {
      timer = undefined;
      hasPainted = true;
      update();
    }, delayMs);
  };

  listen({
    actionCreator: invalidateTags,
    effect: ({payload}) =>
      payload.forEach(tag => typeof tag === 'object' && expire(key => key.includes(`"${tag.id}"`))),
  });
  listen({
    actionCreator: api.util.resetApiState,
    effect: () => {
      live.clear();
      prefetchedAt.clear();
      update();
    },
  });
  onClose(store.subscribe(() => updateAfter(UPDATE_DELAY_MS)));
  onClose(() => clearTimeout(timer));
  updateAfter(FIRST_PAINT_MS);
  update();
};
