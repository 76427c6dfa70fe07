import {and, eq, getTableColumns, gt, sql} from 'drizzle-orm';

import {members} from '../../features/accounts/tables';
import {clinics} from '../../features/clinics/tables';
import type {Database} from '../database/connect';
import {given, prepared} from '../database/prepared';
import {Refusal} from '../refusals/Refusal';
import type {Caller} from './actor';
import {digest} from './secrets';
import {sessions} from './tables';

const {id, createdAt, ...clinicColumns} = getTableColumns(clinics);

const isLive = and(gt(sessions.expiresAt, given('now')), sql`${members.isActive} is not false`);

const selectCaller = prepared(db =>
  db
    .select({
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
      clinic: clinicColumns,
    })
    .from(sessions)
    .leftJoin(members, eq(members.id, sessions.memberId))
    .leftJoin(clinics, eq(clinics.id, members.clinicId))
    .where(and(eq(sessions.tokenHash, given('tokenHash')), isLive)),
);

const selectLive = prepared(db =>
  db
    .select({id: sessions.id})
    .from(sessions)
    .leftJoin(members, eq(members.id, sessions.memberId))
    .where(and(sql`${sessions.id} = any(${given('ids')})`, isLive)),
);

/** Read from the database on every request, so that a revoked session stops at once. */
export const authenticate = async (db: Database, now: Date, authorization = '') => {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const [caller] = token ? await selectCaller(db, {tokenHash: digest(token), now}) : [];
  if (!caller) {
    throw new Refusal(401, 'session_expired');
  }
  return caller as Caller;
};

export const findLiveSessionIds = async (db: Database, now: Date, ids: string[]) =>
  new Set((await selectLive(db, {ids, now})).map(session => session.id));
