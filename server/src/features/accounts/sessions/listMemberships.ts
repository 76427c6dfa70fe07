import {and, eq, getTableColumns, sql} from 'drizzle-orm';

import type {Work} from '../../../shared/work/work';
import {centres} from '../../centres/tables';
import {clinics} from '../../clinics/tables';
import {patients} from '../../patients/tables';
import {members} from '../tables';

/** A user's active Members: clinical ones first, then by last use. */
export const listMemberships = ({unscopedDb}: Work, userId: string) =>
  unscopedDb
    .select({
      ...getTableColumns(members),
      displayName: sql<string>`coalesce(${patients.name}, ${members.displayName})`,
      placeName: sql<string>`coalesce(${centres.name}, ${clinics.name})`,
      requiresTwoStep: sql<boolean>`${clinics.requiresTwoStep} is true and ${members.role} <> 'patient'`,
    })
    .from(members)
    .leftJoin(clinics, eq(clinics.id, members.clinicId))
    .leftJoin(centres, eq(centres.id, members.centreId))
    .leftJoin(patients, eq(patients.id, members.patientId))
    .where(and(eq(members.userId, userId), eq(members.isActive, true)))
    .orderBy(
      sql`${members.role} = 'patient'`,
      sql`${members.lastSignedInAt} desc nulls last`,
      members.createdAt,
      members.id,
    );

export type Membership = Awaited<ReturnType<typeof listMemberships>>[number];
