import axios from 'axios';
import DataLoader from 'dataloader';

import {pause} from '../clock/pause';
import type {ApiRequest, Http} from '../http/request';
import type {ReadCache} from '../storage/readCache';
import {sendRead} from './openings';
import {type Tag, tagToText} from './tags';

const PREFIX = 'reply';
/** How long the server gets to answer before a saved copy is shown. */
const HEAD_START_MS = 50;
const STALE_HEAD_START_MS = 500;
/** A disk that is busy saving a long list must not delay the request. */
const DISK_TIMEOUT_MS = 300;
/** The read that follows a saved copy comes well within this. */
const FOLLOW_UP_MS = 1000;
const MAX_IN_MEMORY = 400;
const MAX_ON_DEVICE = 1500;

export type SaveOptions = {
  tags?: readonly Tag[];
  /** True by default, except for searches and later pages. */
  isSaved?: boolean;
  /** Gives the server no head start, unless the saved copy is stale. */
  showsSavedAtOnce?: boolean;
  /** Every change to it has an event, so a patient's copy that none has outdated opens with no request. */
  trustsEvents?: boolean;
};

type VersionedHttp = {http: Http; whenChecked: () => Promise<void> | undefined};
type ReadOptions = SaveOptions & {isShown: boolean; isOnline: boolean};
type SavedReply = {data: unknown; etag?: string; savedAt: number; checkedAt?: number};
type Check = {answer: Promise<{data: unknown; isFromDevice: boolean}>; checkedAt: number};

/** A bare type, as after a gap in the events, and a change to the patient put a copy in doubt too. */
const withDoubts = (tags: readonly Tag[]) =>
  tags.flatMap((tag): Tag[] =>
    typeof tag === 'string' ? [tag] : [tag, tag.type, {type: 'Patient', id: tag.id}],
  );

const nameOf = ({path, params}: ApiRequest, tags: readonly Tag[]) =>
  PREFIX + axios.getUri({url: path, params}) + tags.map(tagToText).join('');

/**
 * The last reply to each read, for conditional requests and for use offline. A reply's name ends
 * with its tags, so it can be found by tag without being decrypted.
 */
export const createReplyStore = (
  {http, whenChecked}: VersionedHttp,
  cache: ReadCache,
  onPurge: (tags: readonly Tag[]) => void,
) => {
  const recent = new Map<string, SavedReply>();
  /** Requests that a saved copy overtook. The read that follows takes their answer. */
  const overtaken = new Map<string, Check>();
  const saving = new Map<string, Promise<unknown>>();
  /** As it was when last listed, with what this tab has saved since. */
  let namesOnDisk: Set<string> | undefined;
  const changedAt = new Map<string, number>();
  /** Counts changes. `changedAt` and `checkedAt` are by this, since a clock can tie or go back. */
  let now = 0;

  const remember = (name: string, reply: SavedReply) => {
    recent.delete(name);
    recent.set(name, reply);
    const [oldest] = recent.keys();
    if (oldest && recent.size > MAX_IN_MEMORY) {
      recent.delete(oldest);
    }
  };

  const remove = (names: string[]) => {
    names.forEach(name => recent.delete(name));
    return cache.remove(names);
  };

  /** Deletes every saved reply under these tags. Those that are in use are then fetched again. */
  const purge = async (tags: readonly Tag[]) => {
    const names = [...(await cache.list(PREFIX)), ...recent.keys()];
    await remove(names.filter(name => tags.some(tag => name.includes(tagToText(tag)))));
    onPurge(tags);
  };

  const markStale = (tags: readonly Tag[]) =>
    tags.forEach(tag => changedAt.set(tagToText(tag), ++now));

  const hasChanged = (tags: readonly Tag[], since: number) =>
    tags.some(tag => (changedAt.get(tagToText(tag)) ?? 0) > since);

  const isCurrent = ({checkedAt}: {checkedAt?: number}, tags: readonly Tag[]) =>
    checkedAt !== undefined && !hasChanged(withDoubts(tags), checkedAt);

  const headStartMs = ({tags = [], showsSavedAtOnce}: ReadOptions, checkedAt = 0) => {
    if (hasChanged(tags, checkedAt)) {
      return STALE_HEAD_START_MS;
    }
    return showsSavedAtOnce ? 0 : HEAD_START_MS;
  };

  const fetchReply = async (
    name: string,
    request: ApiRequest,
    {tags = [], isSaved}: SaveOptions,
    known?: SavedReply,
  ) => {
    const checkedAt = now;
    const mayBeBatched = request.mayBeBatched || known !== undefined;
    const conditional = {...request, etag: known?.etag, mayBeBatched};
    const {status, data, etag} = await sendRead(http, conditional, tags).catch(error => {
      if (error.status === 403) {
        // Access that has been revoked may cover other replies under the same tags.
        void Promise.all([remove([name]), known && purge(tags)]);
      }
      throw error;
    });
    const reply = status === 304 && known ? known : {data, etag, savedAt: Date.now()};
    if (isSaved && (reply !== known || !recent.has(name))) {
      cache.writeSoon(name, reply);
      namesOnDisk?.add(name);
    }
    remember(name, {...reply, checkedAt});
    return {data: reply.data, isFromDevice: false};
  };

  // Reads that start together share one transaction.
  const disk = new DataLoader((names: readonly string[]) => cache.read<SavedReply>(names), {
    cache: false,
    batchScheduleFn: load => Promise.resolve().then(load),
  });

  const readFromDisk = async (name: string) => {
    const saved = await disk.load(name);
    return saved && {...saved, checkedAt: undefined};
  };

  const keepOvertaken = (name: string, check: Check) => {
    const forget = () => overtaken.get(name) === check && overtaken.delete(name);
    overtaken.set(name, check);
    check.answer.catch(forget);
    setTimeout(forget, FOLLOW_UP_MS);
  };

  const read = async (request: ApiRequest, options: ReadOptions) => {
    const {tags = [], isSaved, isShown, isOnline, trustsEvents} = options;
    const name = nameOf(request, tags);
    const onDisk = isSaved && !recent.has(name) ? readFromDisk(name) : undefined;
    const known = onDisk
      ? ((await Promise.race([onDisk, pause(DISK_TIMEOUT_MS)])) ?? undefined)
      : recent.get(name);
    if (known && !recent.has(name)) {
      remember(name, known);
    }
    if (trustsEvents && request.params?.patientId && !isShown && known && isCurrent(known, tags)) {
      return {data: known.data, isFromDevice: false};
    }
    const earlier = overtaken.get(name);
    overtaken.delete(name);
    const check =
      earlier && isCurrent(earlier, tags)
        ? earlier
        : {checkedAt: now, answer: fetchReply(name, request, options, known)};
    const {answer} = check;
    if (isShown || !isSaved) {
      return answer;
    }
    const fallBack = async () => {
      const saved = known ?? (await onDisk);
      await whenChecked();
      return saved ? {data: saved.data, isFromDevice: true} : answer;
    };
    const waitMs = isOnline && headStartMs(options, known?.checkedAt);
    const first = await Promise.race([
      answer.catch(error => (error.status === 403 ? Promise.reject(error) : fallBack())),
      waitMs ? pause(waitMs).then(fallBack) : fallBack(),
    ]);
    if (first.isFromDevice) {
      keepOvertaken(name, check);
    }
    return first;
  };

  const renew = async (name: string, request: ApiRequest & SaveOptions) => {
    // Looking on the disk for a new record would make it miss the request that is being gathered.
    const isNew = namesOnDisk?.has(name) === false;
    const known = recent.get(name) ?? (isNew ? undefined : await readFromDisk(name));
    return fetchReply(name, {...request, mayBeBatched: true}, {...request, isSaved: true}, known);
  };

  /** Resolves with a copy, after renewing it unless the server has vouched for it since its last news. */
  const save = async (
    request: ApiRequest & SaveOptions,
    refetchInStore: () => Promise<unknown> | undefined,
  ) => {
    const {tags = []} = request;
    const name = nameOf(request, tags);
    while (saving.has(name)) {
      await saving.get(name);
    }
    if (!isCurrent(recent.get(name) ?? {}, tags)) {
      const renewal = refetchInStore() ?? renew(name, request);
      saving.set(
        name,
        renewal.finally(() => saving.delete(name)),
      );
      await saving.get(name);
    }
    return recent.get(name)?.data;
  };

  /** Deletes the older half once the device has too many. */
  const prune = async () => {
    const names = await cache.list(PREFIX);
    namesOnDisk = new Set(names);
    if (names.length <= MAX_ON_DEVICE) {
      return;
    }
    const ages = [];
    for (const name of names.filter(each => !recent.has(each))) {
      ages.push({name, savedAt: (await readFromDisk(name))?.savedAt ?? 0});
    }
    ages.sort((first, second) => second.savedAt - first.savedAt);
    await cache.remove(ages.slice(MAX_ON_DEVICE / 2).map(({name}) => name));
  };

  const clear = () => {
    recent.clear();
    overtaken.clear();
  };

  return {read, save, markStale, purge, prune, clear};
};

export type ReplyStore = ReturnType<typeof createReplyStore>;
