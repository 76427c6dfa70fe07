import DataLoader from 'dataloader';
import {and, eq, getTableColumns, gt, sql} from 'drizzle-orm';

import {members} from '../../features/accounts/tables';
import {clinics} from '../../features/clinics/tables';
import type {Database} from '../database/connect';
import {given, nested, prepared, preparedSql, selection, unseen} from '../database/prepared';
import {Refusal} from '../refusals/Refusal';
import type {Caller} from './actor';
import {digest} from './secrets';
import {sessions} from './tables';

const {id, createdAt, ...clinicColumns} = getTableColumns(clinics);

const isLive = and(gt(sessions.expiresAt, given('now')), sql`${members.isActive} is not false`);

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
  defaultPharmacyId: members.defaultPharmacyId,
  clinicId: members.clinicId,
  centreId: members.centreId,
  patientId: members.patientId,
  clinic: sql`(select ${nested(clinicColumns)} from ${clinics} where ${eq(clinics.id, members.clinicId)})`,
});

// The limit keeps this a look-up for each token, never a join over every session.
const selectCallers = preparedSql<Caller & {place: number}>(sql`
  select caller.*, place::int - 1 as place
  from unnest(${unseen('tokenHashes', 'text[]')}) with ordinality as asked(token_hash, place), lateral (
    select ${CALLER} from ${sessions} left join ${members} on ${eq(members.id, sessions.memberId)}
    where ${sessions.tokenHash} = asked.token_hash and ${isLive} limit 1) caller`);

const selectLive = prepared(db =>
  db
    .select({id: sessions.id})
    .from(sessions)
    .leftJoin(members, eq(members.id, sessions.memberId))
    .where(and(sql`${sessions.id} = any(${given('ids')})`, isLive)),
);

/**
 * Nothing is remembered between requests, so a revoked session stops at once. Requests that arrive
 * together share one statement, which is sent after the last of them has arrived.
 */
export const createAuthenticate = (db: Database, clock: () => Date) => {
  const findCallers = async (tokenHashes: readonly string[]) => {
    const found = await selectCallers(db, {tokenHashes, now: clock().toISOString()});
    const byPlace = new Map<number, Caller>(found.map(caller => [caller.place, caller]));
    return tokenHashes.map((_hash, place) => byPlace.get(place));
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

export const findLiveSessionIds = async (db: Database, now: Date, ids: string[]) =>
  new Set((await selectLive(db, {ids, now})).map(session => session.id));
