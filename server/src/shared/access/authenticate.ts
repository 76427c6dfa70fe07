import DataLoader from 'dataloader';
import {eq, getTableColumns, sql} from 'drizzle-orm';

import {members} from '../../features/accounts/tables';
import {clinics} from '../../features/clinics/tables';
import type {Database} from '../database/connect';
import {nested, opaque, selection} from '../database/fragments';
import {type Params, preparedUnscoped, rawRows} from '../database/statements';
import {Refusal} from '../refusals/Refusal';
import type {Caller} from './actor';
import {CALLER_VERSION, fromLiveSession} from './liveSessions';
import {digest} from './secrets';
import {sessions} from './tables';

const {id, createdAt, ...clinicColumns} = getTableColumns(clinics);

const CALLER = selection({
  sessionId: sessions.id,
  version: CALLER_VERSION,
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
  clinic: sql`case when ${clinics.id} is not null then ${nested(clinicColumns)} end`,
});

const selectCallers = preparedUnscoped(
  (db, {tokenHashes, now}: Params<{tokenHashes: readonly string[]; now: string}>) =>
    rawRows<Caller & {index: number}>(
      db,
      sql`
        select caller.*, number::int - 1 as index
        from unnest(${opaque(tokenHashes, 'text[]')}) with ordinality as asked(token_hash, number), lateral (
          select ${CALLER} ${fromLiveSession(eq(sessions.tokenHash, sql`asked.token_hash`), now)}) caller`,
    ),
);

/** Requests that arrive together share one statement, which is sent after the last of them has arrived. */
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
