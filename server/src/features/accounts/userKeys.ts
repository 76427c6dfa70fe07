import {millisecondsInDay} from 'date-fns/constants';
import {and, eq, gt} from 'drizzle-orm';

import {CLINICAL_SESSION_MS} from '../../../../contract/rules/sessionLimits';
import {digest} from '../../shared/access/secrets';
import {later} from '../../shared/time/later';
import type {Work} from '../../shared/work/work';
import {knownDevices, unlockKeys} from './tables';

export const KNOWN_DEVICE_MS = 180 * millisecondsInDay;

/** Secrets that a user's devices hold for a time, stored hashed. */
const userKeys = (table: typeof knownDevices, lifetimeMs: number) => ({
  add: async ({unscopedDb, now}: Work, userId: string, key: string) => {
    const expiresAt = later(now, lifetimeMs);
    await unscopedDb
      .insert(table)
      .values({userId, keyHash: digest(key), expiresAt})
      .onConflictDoUpdate({target: [table.userId, table.keyHash], set: {expiresAt}});
    return key;
  },
  has: async ({unscopedDb, at}: Work, userId: string, key: string) =>
    (await unscopedDb.$count(
      table,
      and(eq(table.userId, userId), eq(table.keyHash, digest(key)), gt(table.expiresAt, at)),
    )) > 0,
  clear: async ({unscopedDb}: Work, userId: string) => {
    await unscopedDb.delete(table).where(eq(table.userId, userId));
  },
});

export const deviceKeyStore = userKeys(knownDevices, KNOWN_DEVICE_MS);
export const unlockKeyStore = userKeys(unlockKeys, CLINICAL_SESSION_MS);
