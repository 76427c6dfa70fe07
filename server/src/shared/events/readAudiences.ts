import {sql} from 'drizzle-orm';

import {members} from '../../features/accounts/tables';
import {type Params, preparedUnscoped} from '../database/statements';
import type {Call} from '../http/call';
import {audiencesOf, toFamily} from './audiences';

const selectLinks = preparedUnscoped(
  (db, {userId, clinicId}: Params<{userId: string; clinicId: string}>) =>
    db
      .select({memberId: members.id, patientId: sql<string>`${members.patientId}`})
      .from(members)
      .where(
        sql`user_id = ${userId} and clinic_id = ${clinicId} and is_active and patient_id is not null`,
      )
      .orderBy(members.createdAt, members.id),
);

/** The records at this clinic that a patient's sign-in is linked to, the open one included. */
export const readFamily = async ({unscopedDb, actor}: Call) =>
  actor.role === 'patient'
    ? selectLinks(unscopedDb, {userId: actor.userId, clinicId: actor.clinicId})
    : [];

/** Every audience whose events and notices reach the caller. */
export const readAudiences = async (call: Call) => [
  ...audiencesOf(call.actor),
  ...(await readFamily(call)).map(({patientId}) => toFamily(patientId)),
];
