import {eq, sql} from 'drizzle-orm';

import {foundOrDenied} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {centreLinks, centres} from '../centres/tables';
import {clinics} from '../clinics/tables';
import type {invites, members} from './tables';

/** The clinic or the centre that a member or an invite belongs to. */
export type Organisation = {clinicId?: string | null; centreId?: string | null};

type MemberTable = typeof members | typeof invites;

export const inOrganisation = (table: MemberTable, {clinicId, centreId}: Organisation) =>
  centreId ? eq(table.centreId, centreId) : sql`${table.clinicId} = ${clinicId}`;

/** Leaves out patients. */
export const workingAt = (table: MemberTable, organisation: Organisation) =>
  sql`(${inOrganisation(table, organisation)} and ${table.role} in ('doctor', 'staff', 'centre'))`;

const selectOrganisation = ({unscopedDb}: Work, {clinicId, centreId}: Organisation) => {
  const table = centreId ? centres : clinics;
  return unscopedDb
    .select({name: table.name})
    .from(table)
    .where(sql`${table.id} = ${centreId ?? clinicId}`);
};

export const readOrganisationName = async (work: Work, organisation: Organisation) =>
  foundOrDenied(await selectOrganisation(work, organisation)).name;

export const lockOrganisation = (work: Work, organisation: Organisation) =>
  selectOrganisation(work, organisation).for('no key update');

/** The clinic itself, or every clinic linked to the centre. */
export const findAffectedClinicIds = async (
  {unscopedDb}: Work,
  {clinicId, centreId}: Organisation,
) => {
  if (!centreId) {
    return clinicId ? [clinicId] : [];
  }
  const links = await unscopedDb
    .select()
    .from(centreLinks)
    .where(eq(centreLinks.centreId, centreId));
  return links.map(link => link.clinicId);
};

export const auditAccess = async (
  work: Work,
  organisation: Organisation,
  ...[action, record, detail]: Parameters<Work['audit']>
) => {
  for (const clinicId of await findAffectedClinicIds(work, organisation)) {
    work.audit(action, {...record, clinicId}, detail);
  }
};
