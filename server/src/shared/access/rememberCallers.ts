import DataLoader from 'dataloader';

import type {Database} from '../database/connect';
import type {Caller} from './actor';
import {createAuthenticate} from './authenticate';
import {findLiveSessions} from './liveSessions';
import {digest} from './secrets';

const MAX_REMEMBERED = 10_000;

/** The session has ended, or its member or clinic was edited. The request starts again. */
export class CallerChanged extends Error {}

/** Throws `CallerChanged` unless the database still has this caller. A transaction asks on its own `db`. */
export type ConfirmCaller = (db?: Database) => Promise<void> | void;

/**
 * Lets a request start as the caller that its token last stood for, which saves a round trip. It
 * must confirm them before it returns or stores anything, so a revoked session still stops at once.
 */
export const rememberCallers = (sessionsDb: Database, clock: () => Date) => {
  const readCaller = createAuthenticate(sessionsDb, clock);
  const remembered = new Map<string, Caller>();

  const findLive = async (ids: readonly string[], db = sessionsDb) => {
    const live = await findLiveSessions(db, clock(), ids);
    return ids.map(id => live.get(id));
  };
  const together = new DataLoader(findLive, {cache: false, batchScheduleFn: setImmediate});

  const confirm = async (caller: Caller, db?: Database) => {
    const {sessionId, version} = caller;
    const live = db ? (await findLive([sessionId], db))[0] : await together.load(sessionId);
    if (live?.version !== version) {
      throw new CallerChanged();
    }
    caller.expiresAt = live.expiresAt;
  };

  const authenticate = async (authorization = '') => {
    const key = digest(authorization);
    remembered.delete(key);
    const caller = await readCaller(authorization);
    if (remembered.size >= MAX_REMEMBERED) {
      remembered.clear();
    }
    remembered.set(key, caller);
    return caller;
  };

  /** For one request, which asks the database once however often it confirms. */
  const recallCaller = (authorization = '') => {
    const actor = remembered.get(digest(authorization));
    let confirmed: Promise<void> | undefined;
    return actor && {actor, confirmCaller: (db?: Database) => (confirmed ??= confirm(actor, db))};
  };

  return {authenticate, recallCaller};
};
