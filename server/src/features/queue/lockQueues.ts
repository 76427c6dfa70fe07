import {sql, type SQL} from 'drizzle-orm';

import {clinicWide} from '../../shared/access/access';
import type {AccessScope} from '../../shared/access/accessScope';
import {preparedSql} from '../../shared/access/prepared';
import {opaque} from '../../shared/database/fragments';
import {members} from '../accounts/tables';

/** A query that locks the queues of the matching doctors, in the order of their IDs. */
export const queueLocks = (scope: AccessScope, isDoctor: SQL) => sql`
  select id, away_until as "awayUntil",
    pg_advisory_xact_lock(hashtextextended('queue:' || clinic_id || ':' || id, 0))
  from (
    select id, clinic_id, away_until from ${members}
    where ${scope.covers(clinicWide(members.clinicId))} and role = 'doctor' and ${isDoctor}
    order by id) doctors`;

const takeLocks = preparedSql<{id: string; awayUntil: string | null}, {doctorIds: string[] | null}>(
  (scope, {doctorIds}) =>
    queueLocks(scope, sql`(id = any(${opaque(doctorIds, 'uuid[]')})) is not false`),
);

/** Every change to a queue starts with its lock. Without `doctorIds`, locks all of the clinic's. */
export const lockQueues = (scope: AccessScope, doctorIds: string[] | null = null) =>
  takeLocks(scope, {doctorIds});
