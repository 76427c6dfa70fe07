import {and, desc, eq, getTableColumns, gt, inArray, sql} from 'drizzle-orm';

import type {Centre, CentreList} from '../../../../contract/schemas/centres';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {invites, members, users} from '../accounts/tables';
import {clinics} from '../clinics/tables';
import {orders} from '../orders/tables';
import {hasNoUsers} from './hasNoUsers';
import {centreLinks, centres} from './tables';

/** The centres of the caller's clinic, or the one with this ID. */
export const selectLinkedCentres = ({scope}: Call, id?: string) =>
  scope
    .select(centreLinks, id ? eq(centres.id, id) : undefined, {
      ...getTableColumns(centres),
      hasNoUsers: hasNoUsers(sql`centres.id`),
    })
    .innerJoin(centres, eq(centres.id, centreLinks.centreId))
    .orderBy(centres.name, centres.id);

export const readOwnCentre = async ({unscopedDb}: Work, centreId: string): Promise<Centre> => {
  const centre = foundOrDenied(
    await unscopedDb.select().from(centres).where(eq(centres.id, centreId)),
  );
  const linked = await unscopedDb
    .select({id: clinics.id, name: clinics.name})
    .from(centreLinks)
    .innerJoin(clinics, eq(clinics.id, centreLinks.clinicId))
    .where(eq(centreLinks.centreId, centreId))
    .orderBy(clinics.name, clinics.id);
  return {...centre, clinics: linked, linkedClinicIds: linked.map(clinic => clinic.id)};
};

/** Everyone who can sign in at these centres, or could by accepting an invite. */
const selectPeople = async ({unscopedDb, at}: Work, centreIds: string[]) => [
  ...(await unscopedDb
    .select({
      id: members.id,
      centreId: members.centreId,
      displayName: members.displayName,
      email: users.email,
      isAdmin: members.isAdmin,
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(inArray(members.centreId, centreIds), eq(members.isActive, true)))
    .orderBy(members.createdAt, members.id)),
  ...(await unscopedDb
    .select({
      id: invites.id,
      centreId: invites.centreId,
      displayName: sql<null>`null`,
      email: invites.email,
      isAdmin: invites.isAdmin,
    })
    .from(invites)
    .where(and(inArray(invites.centreId, centreIds), gt(invites.expiresAt, at)))
    .orderBy(invites.email)),
];

const selectLastUsed = ({scope, actor}: Call) =>
  scope
    .select(orders, eq(orders.doctorId, actor.memberId), {centreId: orders.centreId})
    .orderBy(desc(orders.createdAt))
    .limit(1);

export const listCentres = async (
  call: Call<'doctor' | 'staff' | 'centre'>,
): Promise<CentreList> => {
  const {actor} = call;
  if (actor.role === 'centre') {
    return {items: [await readOwnCentre(call, actor.centreId)], nextCursor: null, lastUsedId: null};
  }
  const [linked, [lastUsed]] = await Promise.all([selectLinkedCentres(call), selectLastUsed(call)]);
  const centreIds = linked.map(centre => centre.id);
  const people = actor.isAdmin ? await selectPeople(call, centreIds) : undefined;
  return {
    items: linked.map(centre => ({
      ...centre,
      linkedClinicIds: [actor.clinicId],
      users: people?.filter(person => person.centreId === centre.id),
    })),
    nextCursor: null,
    lastUsedId: lastUsed?.centreId ?? null,
    lastUsedAnyLab: lastUsed?.centreId === null,
  };
};
