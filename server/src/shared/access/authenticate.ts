import DataLoader from 'dataloader';
import {and, eq, getTableColumns, gt, not, type Placeholder, sql} from 'drizzle-orm';

import {members} from '../../features/accounts/tables';
import {clinics} from '../../features/clinics/tables';
import type {Database} from '../database/connect';
import {nested, opaque, selection} from '../database/fragments';
import {type Params, preparedUnscoped, rawRows} from '../database/statements';
import {Refusal} from '../refusals/Refusal';
import {IS_RESTORED} from '../restore/databaseMark';
import type {Caller} from './actor';
import {digest} from './secrets';
import {sessions} from './tables';

const {id, createdAt, ...clinicColumns} = getTableColumns(clinics);

const isLive = (now: string | Placeholder) =>
  and(gt(sessions.expiresAt, now), sql`${members.isActive} is not false`, not(IS_RESTORED));

const CALLER = selection({
  sessionId: sessions.id,
  userId: sessions.userId,
  provedBy: sessions.provedBy,
  expiresAt: sessions.expiresAt,
  endsAt: sessions.endsAt,
  memberId: members.id,
  role: members.role,
  isAdmin: members.isAdmin,
  displayName: members.displayName,
  qualification: members.qualification,
  registrationNumber: members.registrationNumber,
  signatureId: members.signatureId,
  defaultPharmacyId: members.defaultPharmacyId,
  alwaysPrints: members.alwaysPrints,
  cacheVersion: members.cacheVersion,
  clinicId: members.clinicId,
  centreId: members.centreId,
  patientId: members.patientId,
  clinic: sql`(select ${nested(clinicColumns)} from ${clinics} where ${eq(clinics.id, members.clinicId)})`,
});

// The limit keeps this a look-up for each token, never a join over every session.
const selectCallers = preparedUnscoped(
  (db, {tokenHashes, now}: Params<{tokenHashes: readonly string[]; now: string}>) =>
    rawRows<Caller & {index: number}>(
      db,
      sql`
        select caller.*, number::int - 1 as index
        from unnest(${opaque(tokenHashes, 'text[]')}) with ordinality as asked(token_hash, number), lateral (
          select ${CALLER} from ${sessions} left join ${members} on ${eq(members.id, sessions.memberId)}
          where ${sessions.tokenHash} = asked.token_hash and ${isLive(now)}
          limit 1) caller`,
    ),
);

/**
 * Nothing is remembered between requests, so a revoked session stops at once. Requests that arrive
 * together share one statement, which is sent after the last of them has arrived.
 */
export const createAuthenticate = (db: Database, clock: () => Date) => {
  const findCallers = async (tokenHashes: readonly string[]) => {
    const found = await selectCallers(db, {tokenHashes, now: clock().toISOString()});
    const byIndex = new Map<number, Caller>(found.map(caller => [caller.index, caller]));
    return tokenHashes.map((_hash, index) => byIndex.get(index));
  };
  const callers = new DataLoader(findCallers, {cache: false, batchScheduleFn: setImmediate});

  return async (authorization = '') => {
    const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    const caller = token && (await callers.load(digest(token)));
    if (!caller) {
      throw new Refusal(401, 'session_expired');
    }
    return caller;
  };
};

export const findLiveSessionIds = async (db: Database, now: Date, ids: string[]) => {
  const live = await db
    .select({id: sessions.id})
    .from(sessions)
    .leftJoin(members, eq(members.id, sessions.memberId))
    .where(and(sql`${sessions.id} = any(${sql.param(ids)})`, isLive(now.toISOString())));
  return new Set(live.map(session => session.id));
};
