import {and, eq, inArray, type SQL} from 'drizzle-orm';

import {endSessions} from '../../../shared/access/sessions';
import {sessions} from '../../../shared/access/tables';
import type {Call} from '../../../shared/http/call';
import {auditAccess} from '../organisations';
import {deskCodes, invites, members, patientClaims} from '../tables';

export const endLinks = async (call: Call, where: SQL | undefined, unlinkedAt?: string) => {
  const ended = await call.scope
    .update(members, and(where, eq(members.role, 'patient'), eq(members.isActive, true)), {
      isActive: false,
      unlinkedAt,
    })
    .returning();
  for (const link of ended) {
    const {id, patientId} = link;
    await endSessions(call, eq(sessions.memberId, id));
    await auditAccess(call, link, 'patient.unlinked', {id: patientId ?? id, patientId});
  }
  return ended;
};

/** Ends all access to these records: sign-ins with their sessions, invites and desk codes. */
export const revokePatientLinks = async (call: Call, patientIds: string[]) => {
  for (const table of [invites, patientClaims, deskCodes]) {
    await call.scope.delete(table, inArray(table.patientId, patientIds));
  }
  await endLinks(call, inArray(members.patientId, patientIds));
};
