import {millisecondsInMinute} from 'date-fns/constants';

import type {MemberScope} from '../session/memberScope';
import {accountReads} from './accountReads';
import {habitReads} from './habitReads';
import type {KeptRead, Subscription} from './offlineRead';
import {medicineReads} from './medicineReads';
import {orderReads} from './orderReads';
import {patientReads} from './patientReads';
import {queueReads} from './queueReads';
import {recordReads} from './recordReads';
import {waitReads} from './waitReads';

/** Habits hold a doctor's own default doses, so they must be here before any medicine is. */
const FIRST_SUBJECTS = [queueReads, habitReads];
const SUBJECTS = [
  ...FIRST_SUBJECTS,
  accountReads,
  waitReads,
  patientReads,
  medicineReads,
  recordReads,
  orderReads,
];
const REVIEW_DELAY_MS = 250;
/** The other subjects, long lists among them, wait for the queue to be drawn. */
const FIRST_PAINT_MS = 900;
/** Leaves most of the connection to whatever the user is doing. */
const READS_AT_ONCE = 3;
const PREFETCH_FRESH_MS = 10 * millisecondsInMinute;

export const startPrefetching = ({store, events, signal, onClose}: MemberScope) => {
  const prefetchedAt = new Map<string, number>();
  const held = new Map<string, Subscription>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let loadingCount = 0;
  let subjects = FIRST_SUBJECTS;

  const forgetPrefetches = (isStale: (key: string, time: number) => boolean) =>
    prefetchedAt.forEach((time, key) => isStale(key, time) && prefetchedAt.delete(key));

  const load = async ({key, subscribe, isLive}: KeptRead) => {
    const subscription = store.dispatch(subscribe());
    if (isLive) {
      held.set(key, subscription);
    } else {
      prefetchedAt.set(key, Date.now());
    }
    loadingCount++;
    await subscription;
    loadingCount--;
    if (!isLive) {
      subscription.unsubscribe();
    }
    review();
  };

  const review = () => {
    const state = store.getState();
    const {member} = state.session;
    if (!member || signal.aborted) {
      return;
    }
    const reads = subjects.flatMap(subject => subject(member, state));
    const liveKeys = new Set(reads.filter(read => read.isLive).map(read => read.key));
    held.forEach((subscription, key) => {
      if (!liveKeys.has(key)) {
        subscription.unsubscribe();
        held.delete(key);
      }
    });
    const {isReachable} = state.health;
    forgetPrefetches((_key, time) => !isReachable || Date.now() - time > PREFETCH_FRESH_MS);
    for (const read of reads) {
      const isDue = read.isLive ? !held.has(read.key) : isReachable && !prefetchedAt.has(read.key);
      if (isDue && (read.isLive || loadingCount < READS_AT_ONCE)) {
        void load(read);
      }
    }
  };

  const reviewSoon = () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      review();
    }, REVIEW_DELAY_MS);
  };

  onClose(store.subscribe(reviewSoon));
  onClose(events.subscribe(({id}) => id && forgetPrefetches(key => key.includes(id))));
  onClose(() => clearTimeout(timer));
  timer = setTimeout(() => {
    timer = undefined;
    subjects = SUBJECTS;
    review();
  }, FIRST_PAINT_MS);
  review();
};
