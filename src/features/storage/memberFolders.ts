import type {Storage} from '../../shared/device/storage';

/** Names under this prefix can be fetched again, and are wiped at sign-out. */
export const CACHE = 'cache/';

/** One name for each unsent write. */
export const OUTBOX = 'outbox/';

const MEMBERS = 'member/';

export const rootOf = (memberId: string) => `${MEMBERS}${memberId}/`;

/** Needs no key, so it works on a locked device too. */
export const wipeReadCache = async (storage: Storage, memberId: string) =>
  storage.removeMany(await storage.keys(rootOf(memberId) + CACHE));

/** Whether any member has unsent writes. It needs no key, and opens nothing. */
export const hasUnsentWrites = async (storage: Storage) =>
  (await storage.keys(MEMBERS)).some(key => `${key.split('/')[2]}/` === OUTBOX);
