import {eq, sql} from 'drizzle-orm';

import {foundOrDenied} from '../../shared/refusals/Refusal';
import type {AuditEntry, Work} from '../../shared/work/work';
import {centreLinks, centres} from '../centres/tables';
import {clinics} from '../clinics/tables';
import type {invites, members} from './tables';

/** The clinic or the centre that a member or an invite belongs to. */
export type Place = {clinicId?: string | null; centreId?: string | null};

type PlacedTable = typeof members | typeof invites;

export const atPlace = (table: PlacedTable, {clinicId, centreId}: Place) =>
  centreId ? eq(table.centreId, centreId) : sql`${table.clinicId} = ${clinicId}`;

/** Those who work there, as opposed to patients. */
export const workingAt = (table: PlacedTable, place: Place) =>
  sql`(${atPlace(table, place)} and ${table.role} in ('doctor', 'staff', 'centre'))`;

const selectPlace = ({unscopedDb}: Work, {clinicId, centreId}: Place) => {
  const table = centreId ? centres : clinics;
  return unscopedDb
    .select({name: table.name})
    .from(table)
    .where(sql`${table.id} = ${centreId ?? clinicId}`);
};

export const readPlaceName = async (work: Work, place: Place) =>
  foundOrDenied(await selectPlace(work, place)).name;

export const lockPlace = (work: Work, place: Place) =>
  selectPlace(work, place).for('no key update');

/** Who can sign in at a centre matters to every clinic that is linked to it. */
export const findConcernedClinicIds = async ({unscopedDb}: Work, {clinicId, centreId}: Place) => {
  if (!centreId) {
    return clinicId ? [clinicId] : [];
  }
  const links = await unscopedDb
    .select()
    .from(centreLinks)
    .where(eq(centreLinks.centreId, centreId));
  return links.map(link => link.clinicId);
};

export const auditAccess = async (work: Work, place: Place, entry: AuditEntry) => {
  for (const clinicId of await findConcernedClinicIds(work, place)) {
    work.audit({...entry, clinicId});
  }
};
