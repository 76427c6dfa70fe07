import {and, eq, inArray, type SQL} from 'drizzle-orm';

import {endSessions} from '../../../shared/access/sessions';
import {sessions} from '../../../shared/access/tables';
import type {Work} from '../../../shared/work/work';
import {auditAccess} from '../places';
import {deskCodes, invites, members, patientClaims} from '../tables';

export const endLinks = async (work: Work, where: SQL | undefined, unlinkedAt?: string) => {
  const ended = await work.db
    .update(members)
    .set({isActive: false, unlinkedAt})
    .where(and(where, eq(members.role, 'patient'), eq(members.isActive, true)))
    .returning();
  for (const link of ended) {
    const {id, patientId} = link;
    await endSessions(work, eq(sessions.memberId, id));
    await auditAccess(work, link, {
      action: 'patient.unlinked',
      entityId: patientId ?? id,
      patientId,
    });
  }
  return ended;
};

/** Ends every way into these records: sign-ins with their sessions, invites and desk codes. */
export const revokePatientLinks = async (work: Work, patientIds: string[]) => {
  for (const table of [invites, patientClaims, deskCodes]) {
    await work.db.delete(table).where(inArray(table.patientId, patientIds));
  }
  await endLinks(work, inArray(members.patientId, patientIds));
};
