import axios from 'axios';

import {pause} from '../clock/pause';
import type {ReadCache} from '../storage/readCache';
import type {ApiRequest, Http} from '../http/request';

const PREFIX = 'reply';
/** On a good connection the answer comes first, and nothing stale is ever drawn. */
const HEAD_START_MS = 50;
/** A disk that is busy saving a long list must not keep the server from being asked. */
const DISK_PATIENCE_MS = 300;
const JUST_NOW_MS = 2000;
const MAX_IN_MEMORY = 400;
const MAX_ON_DEVICE = 1500;

type SavedReply = {data: unknown; etag?: string; savedAt: number};
type ReadOptions = {isSaved: boolean; isShown: boolean; hasHeadStart: boolean};

/** The last answer to each read: it makes the next one conditional, and stands in for it offline. */
export const createReplyStore = (http: Http, cache: ReadCache) => {
  const recent = new Map<string, SavedReply>();

  const remember = (name: string, reply: SavedReply) => {
    recent.delete(name);
    recent.set(name, reply);
    const [oldest] = recent.keys();
    if (oldest && recent.size > MAX_IN_MEMORY) {
      recent.delete(oldest);
    }
  };

  const fetchReply = async (
    name: string,
    request: ApiRequest,
    isSaved: boolean,
    known?: SavedReply,
  ) => {
    if (known) {
      // Starting a request takes long enough to hold back the screen that asked for it.
      await pause();
    }
    const {status, data, etag} = await http({...request, etag: known?.etag}).catch(error => {
      if (error.status === 403) {
        recent.delete(name);
        void cache.remove([name]);
      }
      throw error;
    });
    const reply = status === 304 && known ? known : {data, etag, savedAt: Date.now()};
    remember(name, reply);
    if (isSaved && reply !== known) {
      cache.writeSoon(name, reply);
    }
    return {data: reply.data, isFromDevice: false};
  };

  const readFromDisk = async (name: string) => {
    const [reply] = await cache.read<SavedReply>([name]);
    return reply;
  };

  const read = async (request: ApiRequest, {isSaved, isShown, hasHeadStart}: ReadOptions) => {
    const name = PREFIX + axios.getUri({url: request.path, params: request.params});
    const onDisk = isSaved && !recent.has(name) ? readFromDisk(name) : undefined;
    const known = onDisk
      ? ((await Promise.race([onDisk, pause(DISK_PATIENCE_MS)])) ?? undefined)
      : recent.get(name);
    if (known && !recent.has(name)) {
      remember(name, known);
    }
    const answer = fetchReply(name, request, isSaved, known);
    if (isShown || !isSaved) {
      return answer;
    }
    const fallBack = async () => {
      const saved = known ?? (await onDisk);
      return saved ? {data: saved.data, isFromDevice: true} : answer;
    };
    return Promise.race([
      answer.catch(error => (error.status === 403 ? Promise.reject(error) : fallBack())),
      hasHeadStart ? pause(HEAD_START_MS).then(fallBack) : fallBack(),
    ]);
  };

  /** Drops the older half once the device holds too many. */
  const prune = async () => {
    const names = await cache.list(PREFIX);
    if (names.length <= MAX_ON_DEVICE) {
      return;
    }
    const ages = [];
    for (const name of names.filter(each => !recent.has(each))) {
      const [reply] = await cache.read<SavedReply>([name]);
      ages.push({name, savedAt: reply?.savedAt ?? 0});
    }
    ages.sort((first, second) => second.savedAt - first.savedAt);
    await cache.remove(ages.slice(MAX_ON_DEVICE / 2).map(({name}) => name));
  };

  /** Whether the server has just sent this record, and so has logged the view itself. */
  const hasJustFetched = (id: string) =>
    [...recent.values()].some(({data, savedAt}) => {
      const reply = data as {id?: string; items?: {id?: string}[]} | null;
      return (
        Date.now() - savedAt < JUST_NOW_MS &&
        (reply?.id === id || reply?.items?.some(item => item.id === id))
      );
    });

  return {read, prune, hasJustFetched};
};

export type ReplyStore = ReturnType<typeof createReplyStore>;
