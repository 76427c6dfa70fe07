import {and, desc, eq, sql} from 'drizzle-orm';
import * as z from 'zod';

import type {AuditQuery} from '../../../../contract/schemas/audit';
import {instantInput} from '../../../../contract/schemas/common';
import {auditLog} from '../../shared/audit/tables';
import {readCursor, toPage} from '../../shared/database/paging';
import type {TeamCall} from '../../shared/http/call';
import {clinicDay} from '../../shared/time/clinicTime';
import {members} from '../accounts/tables';
import {centres} from '../centres/tables';
import {patients} from '../patients/tables';
import {matchFilters} from './auditFilters';
import {mayNameActor} from './outsiders';

const cursorSchema = z.tuple([instantInput, z.coerce.number().int()]);

export const listAuditLog = async (call: TeamCall, {cursor, limit, ...filters}: AuditQuery) => {
  const {scope, actor} = call;
  const last = readCursor(cursor, cursorSchema);
  const mayBeNamed = mayNameActor(actor.clinicId);
  const isOnPage = last
    ? sql`(${auditLog.at}, ${auditLog.sequence}) < (${last[0]}, ${last[1]})`
    : undefined;
  const rows = await scope
    .select(auditLog, and(await matchFilters(call, filters), isOnPage), {
      id: auditLog.id,
      sequence: auditLog.sequence,
      clinicId: auditLog.clinicId,
      userId: sql<string | null>`case when ${mayBeNamed} then ${auditLog.userId} end`,
      memberId: members.id,
      action: auditLog.action,
      entityId: auditLog.entityId,
      patientId: patients.id,
      detail: auditLog.detail,
      recordCount: auditLog.recordCount,
      at: auditLog.at,
      doneAt: auditLog.doneAt,
      isOutsider: sql<boolean>`${mayBeNamed} is not true`,
      member: {displayName: members.displayName, role: members.role},
      centreName: centres.name,
      patient: {name: patients.name, code: patients.code},
    })

    .leftJoin(members, and(eq(members.id, auditLog.memberId), mayBeNamed))
    .leftJoin(centres, eq(centres.id, members.centreId))
    .leftJoin(
      patients,
      and(
        // A refused list names its patient as the entity.
        eq(patients.id, sql`coalesce(${auditLog.patientId}, ${auditLog.entityId})`),
        scope.covers(patients),
      ),
    )
    .orderBy(desc(auditLog.at), desc(auditLog.sequence))
    .limit(limit + 1);
  const entries = rows.map(row => ({
    ...row,
    utcOffsetMin: clinicDay(actor.clinic.timezone, new Date(row.at)).utcOffsetMin,
  }));
  return toPage(entries, limit, ({at, sequence}) => [at, sequence]);
};
