import {millisecondsInMinute} from 'date-fns/constants';

import {MAX_READS_IN_BATCH} from '../../../contract/batchLimit';
import type {Role} from '../../../contract/schemas/accounts';
import {api, invalidateTags} from '../cache/api';
import type {Tag, TagType} from '../cache/tags';
import {isTransient, toApiError} from '../http/apiError';
import type {LiveEvent} from '../redux/services';
import type {RootState} from '../redux/storeTypes';
import type {MemberScope} from '../session/memberScope';
import type {Subject} from '../subjects/defineSubject';
import {AT_START, type OfflineRead} from '../subjects/offlineRead';

const UPDATE_DELAY_MS = 250;
/** Most reads, long lists among them, wait this long for the first screen to render. */
const FIRST_PAINT_MS = 900;
/** Polls put every copy in doubt each ten seconds, so one in doubt is renewed only at this age. */
const PREFETCH_FRESH_MS = 10 * millisecondsInMinute;

type SubjectRead = OfflineRead & {type: TagType};
type Prefetched = Pick<SubjectRead, 'key' | 'type'> & {at: number; isInDoubt?: boolean};

const isNamedBy = (tag: Tag, {key, type}: Prefetched) =>
  typeof tag === 'object' && [type, 'Patient'].includes(tag.type) && key.includes(`"${tag.id}"`);

/** Fetches what each subject declares that the member needs offline, and keeps it current. */
export const startPrefetching = (
  {store, events, signal, listen, onClose}: MemberScope,
  subjects: readonly Subject[],
  selectPatientIds: (state: RootState) => string[],
) => {
  const prefetched = new Map<string, Prefetched>();
  const live = new Map<string, {unsubscribe?: () => void}>();
  /** The events since the last refetch. */
  const news: LiveEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let savingCount = 0;
  let hasPainted = false;

  const expire = (isStale: (copy: Prefetched) => boolean | undefined) =>
    [...prefetched.values()].filter(copy => isStale(copy) && prefetched.delete(copy.key));

  const listReads = (state: RootState, role: Role, heard: LiveEvent[]) => {
    const joiningIds = heard.flatMap(({type, id}) => (type === 'patient.queued' && id) || []);
    const patientIds = [...new Set([...selectPatientIds(state), ...joiningIds])];
    return subjects
      .flatMap(({tag: type, listOfflineReads}) => {
        const own: OfflineRead[] = listOfflineReads(patientIds, state, heard)?.[role] ?? [];
        return own.map(read => ({...read, type}));
      })
      .filter(read => hasPainted || read.priority === AT_START)
      .sort((first, second) => first.priority - second.priority);
  };

  const keepLive = (reads: SubjectRead[]) => {
    live.forEach((subscription, key) => {
      if (!reads.some(read => read.key === key)) {
        subscription.unsubscribe?.();
        live.delete(key);
      }
    });
    for (const {key, load} of reads.filter(read => !live.has(read.key))) {
      live.set(key, store.dispatch(load()));
    }
  };

  const saveOne = ({key, type, load}: SubjectRead) => {
    const copy: Prefetched = {key, type, at: Date.now()};
    prefetched.set(key, copy);
    return store.dispatch(load()).catch(error => {
      copy.isInDoubt ||= isTransient(toApiError(error));
    });
  };

  const save = async (reads: SubjectRead[]) => {
    savingCount += reads.length;
    await Promise.all(reads.map(saveOne));
    savingCount -= reads.length;
    update();
  };

  const update = (heard: LiveEvent[] = []) => {
    const state = store.getState();
    const {member} = state.session;
    if (!member || signal.aborted) {
      return;
    }
    const reads = listReads(state, member.role, heard);
    keepLive(reads.filter(read => read.isLive));
    const {isReachable} = state.health;
    expire(({at, isInDoubt}) => !isReachable || (isInDoubt && Date.now() - at > PREFETCH_FRESH_MS));
    // One request at a time, which leaves the rest of the connection free.
    const due = reads
      .filter(({isLive, key}) => isReachable && !isLive && !prefetched.has(key))
      .slice(0, MAX_READS_IN_BATCH - savingCount);
    if (due.length > 0) {
      void save(due);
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
      expire(copy => tags.some(tag => isNamedBy(tag, copy)));
      // At once, so that they share a request with the reads that are in use.
      update(news.splice(0));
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
  listen({
    // Typing changes none of these.
    predicate: (_action, state, before) =>
      !timer &&
      (['api', 'outbox', 'session', 'health'] as const).some(part => state[part] !== before[part]),
    effect: () => updateAfter(UPDATE_DELAY_MS),
  });
  onClose(events.subscribe(event => news.push(event)));
  onClose(() => clearTimeout(timer));
  updateAfter(FIRST_PAINT_MS);
  update();
};
