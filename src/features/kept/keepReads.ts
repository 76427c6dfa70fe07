import type {AppStore} from '../redux/rootReducer';
import {accountReads} from './accountReads';
import type {Subscription} from './keep';
import {medicineReads} from './medicineReads';
import {orderReads} from './orderReads';
import {queueReads} from './queueReads';
import {recordReads} from './recordReads';
import {waitReads} from './waitReads';

const SUBJECTS = [queueReads, accountReads, waitReads, medicineReads, recordReads, orderReads];
const REVIEW_DELAY_MS = 250;
/** Leaves most of the connection to whatever the user is doing. */
const READS_AT_ONCE = 3;

export const keepReads = (store: AppStore, signal: AbortSignal) => {
  const held = new Map<string, Subscription>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let loadingCount = 0;

  const review = () => {
    const state = store.getState();
    const {member} = state.session;
    if (!member || signal.aborted) {
      return;
    }
    const reads = SUBJECTS.flatMap(subject => subject(member, state));
    const wanted = new Map(reads.map(({key, subscribe}) => [key, subscribe]));
    held.forEach((subscription, key) => {
      if (!wanted.has(key)) {
        subscription.unsubscribe();
        held.delete(key);
      }
    });
    wanted.forEach((subscribe, key) => {
      if (!held.has(key) && loadingCount < READS_AT_ONCE) {
        const subscription = store.dispatch(subscribe());
        held.set(key, subscription);
        loadingCount++;
        void subscription.then(() => {
          loadingCount--;
          review();
        });
      }
    });
  };

  const reviewSoon = () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      review();
    }, REVIEW_DELAY_MS);
  };

  const unsubscribe = store.subscribe(reviewSoon);
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(timer);
  });
  reviewSoon();
};
