import {and, eq, gt, sql} from 'drizzle-orm';

import {expireCaches} from '../../shared/access/expireCaches';
import {endSessions} from '../../shared/access/sessions';
import {toMember} from '../../shared/events/audiences';
import type {Work} from '../../shared/work/work';
import {centreLinks} from '../centres/tables';
import {clinics} from '../clinics/tables';
import {
  deskCodes,
  invites,
  members,
  passwordResets,
  patientClaims,
  phoneCodes,
  unlockKeys,
} from './tables';
import {endAllRecoveryCodes} from './twoStep/recoveryCodes';

const EVERY_ROW = sql`true`;

/** A notice belongs to a clinic, so a centre's admin gets theirs through one that it is linked to. */
const listAdmins = ({unscopedDb}: Work) =>
  unscopedDb
    .selectDistinctOn([members.id], {id: members.id, clinicId: clinics.id})
    .from(members)
    .leftJoin(centreLinks, eq(centreLinks.centreId, members.centreId))
    .innerJoin(clinics, eq(clinics.id, sql`coalesce(${members.clinicId}, ${centreLinks.clinicId})`))
    .where(and(eq(members.isAdmin, true), eq(members.isActive, true)));

/** The backup cannot say who has been deactivated or unlinked since, so admins are asked to check. */
export const revokeAfterRestore = async (work: Work) => {
  const {unscopedDb, at} = work;
  await expireCaches(work, EVERY_ROW);
  await endSessions(work, EVERY_ROW);
  for (const table of [phoneCodes, deskCodes, passwordResets, patientClaims, unlockKeys]) {
    await unscopedDb.delete(table);
  }
  await endAllRecoveryCodes(work);
  // An expired invite stays listed, so it can be sent again.
  await unscopedDb.update(invites).set({expiresAt: at}).where(gt(invites.expiresAt, at));

  for (const {id} of await unscopedDb.select({id: clinics.id}).from(clinics)) {
    work.audit('clinic.restored', {id, clinicId: id});
  }
  for (const admin of await listAdmins(work)) {
    work.notify('backupRestored', {...admin, patientId: null}, [toMember(admin.id)]);
  }
};
