import {and, eq, ne, sql} from 'drizzle-orm';

import type {TeamCall} from '../../shared/http/call';
import {members} from '../accounts/tables';
import {centres} from '../centres/tables';
import {isOfClinicOrItsCentres} from './outsiders';

const MAX_LISTED = 2000;

/** The clinic's team, then its centres' users, with those who have since left. */
export const listAuditedMembers = async ({unscopedDb, actor}: TeamCall) => ({
  items: await unscopedDb
    .select({
      id: members.id,
      displayName: members.displayName,
      role: members.role,
      centreName: centres.name,
    })
    .from(members)
    .leftJoin(centres, eq(centres.id, members.centreId))
    .where(and(isOfClinicOrItsCentres(actor.clinicId), ne(members.role, 'patient')))
    .orderBy(sql`${centres.name} nulls first`, members.displayName)
    .limit(MAX_LISTED),
  nextCursor: null,
});
