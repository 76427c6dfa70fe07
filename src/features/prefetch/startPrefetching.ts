import {millisecondsInMinute} from 'date-fns/constants';

import {api, invalidateTags} from '../cache/api';
import type {Tag, TagType} from '../cache/tags';
import type {RootState} from '../redux/storeTypes';
import type {MemberScope} from '../session/memberScope';
import type {Subject} from '../subjects/defineSubject';
import {AT_START, type OfflineRead, type Subscription} from '../subjects/offlineRead';

const UPDATE_DELAY_MS = 250;
/** Most reads, long lists among them, wait this long for the first screen to render. */
const FIRST_PAINT_MS = 900;
/** One patient's reads, which go in one request and leave the rest of the connection free. */
const READS_AT_ONCE = 10;
/** Polls put every copy in doubt each ten seconds, so one in doubt is renewed only at this age. */
const PREFETCH_FRESH_MS = 10 * millisecondsInMinute;

type SubjectRead = OfflineRead & {type: TagType};
type Prefetched = Pick<SubjectRead, 'key' | 'type'> & {at: number; isInDoubt?: boolean};

const isNamedBy = (tag: Tag, {key, type}: Prefetched) =>
  typeof tag === 'object' && [type, 'Patient'].includes(tag.type) && key.includes(`"${tag.id}"`);

/** Fetches what each subject declares that the member needs offline, and keeps it current. */
export const startPrefetching = (
  {store, signal, listen, onClose}: MemberScope,
  subjects: readonly Subject[],
  selectPatientIds: (state: RootState) => string[],
) => {
  const prefetched = new Map<string, Prefetched>();
  const live = new Map<string, Subscription>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let loadingCount = 0;
  let hasPainted = false;

  const expire = (isStale: (copy: Prefetched) => boolean | undefined) =>
    [...prefetched.values()].filter(copy => isStale(copy) && prefetched.delete(copy.key));

  const load = async ({key, type, subscribe, isLive}: SubjectRead) => {
    const subscription = store.dispatch(subscribe());
    if (isLive) {
      live.set(key, subscription);
    } else {
      prefetched.set(key, {key, type, at: Date.now()});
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
      .flatMap(({tag: type, listOfflineReads}) => {
        const own: OfflineRead[] = listOfflineReads(patientIds, state)?.[member.role] ?? [];
        return own.map(read => ({...read, type}));
      })
      .filter(read => hasPainted || read.priority === AT_START)
      .sort((first, second) => first.priority - second.priority);
    live.forEach((subscription, key) => {
      if (!reads.some(read => read.isLive && read.key === key)) {
        subscription.unsubscribe();
        live.delete(key);
      }
    });
    const {isReachable} = state.health;
    expire(({at, isInDoubt}) => !isReachable || (isInDoubt && Date.now() - at > PREFETCH_FRESH_MS));
    for (const read of reads) {
      const isDue = read.isLive ? !live.has(read.key) : isReachable && !prefetched.has(read.key);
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
    effect: ({payload: tags}) => {
      for (const copy of prefetched.values()) {
        copy.isInDoubt ||= tags.includes(copy.type);
      }
      // At once, so that they share a request with the reads that are in use.
      if (expire(copy => tags.some(tag => isNamedBy(tag, copy))).length > 0) {
        update();
      }
    },
  });
  listen({
    actionCreator: api.util.resetApiState,
    effect: () => {
      live.clear();
      prefetched.clear();
      update();
    },
  });
  onClose(store.subscribe(() => updateAfter(UPDATE_DELAY_MS)));
  onClose(() => clearTimeout(timer));
  updateAfter(FIRST_PAINT_MS);
  update();
};
