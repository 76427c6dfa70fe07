import {type Placeholder, sql, type SQLWrapper} from 'drizzle-orm';

import {centreLinks} from '../../features/centres/tables';
import {opaque} from '../database/fragments';
import type {Actor} from './actor';

type Id = string | Placeholder;

/** Whose rows a scope covers. `ownerId` is the patient's or the centre's. */
export type Access = {level: 'clinic' | 'patient' | 'centre'; clinicId?: Id; ownerId?: Id};

/** The columns that say whose a row is. Most tables can be passed as they are. */
export type Owners = {
  clinicId: SQLWrapper;
  patientId?: SQLWrapper;
  centreId?: SQLWrapper;
  /** The row is open to the clinic's patients and linked centres too. */
  isClinicWide?: boolean;
};

export const clinicWide = (clinicId: SQLWrapper): Owners => ({clinicId, isClinicWide: true});

export const accessOf = (actor: Actor): Access => {
  switch (actor.role) {
    case 'patient':
      return {level: 'patient', clinicId: actor.clinicId, ownerId: actor.patientId};
    case 'centre':
      return {level: 'centre', ownerId: actor.centreId};
    default:
      return {level: 'clinic', clinicId: actor.clinicId};
  }
};

/** A table with no column for the patient or the centre is closed to them. */
export const isAccessible = ({level, clinicId, ownerId}: Access, owners: Owners) => {
  // PostgreSQL must plan for an average clinic. It takes one that its statistics have not yet
  // seen to be empty, and would then scan the whole clinic to find a row by its ID.
  const isInClinic =
    level === 'centre'
      ? sql`${owners.clinicId} in (
          select clinic_id from ${centreLinks} link where link.centre_id = ${ownerId})`
      : sql`${owners.clinicId} = ${opaque(sql`${clinicId}`, 'uuid')}`;
  if (level === 'clinic' || owners.isClinicWide) {
    return isInClinic;
  }
  const owner = level === 'patient' ? owners.patientId : owners.centreId;
  return owner ? sql`(${isInClinic} and ${owner} = ${ownerId})` : sql`false`;
};
