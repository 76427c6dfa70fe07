import {and, desc, eq, notExists, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import type {Work} from '../../../shared/work/work';
import {centres} from '../../centres/tables';
import {type invites, members, users} from '../tables';

const invited = alias(centres, 'invited');

/** For a centre's first invite: a centre of the same type at which its addressee works already. */
export const findOwnCentre = async (
  {unscopedDb}: Work,
  {email, centreId}: typeof invites.$inferSelect,
) => {
  if (!centreId) {
    return undefined;
  }
  const joined = unscopedDb.select().from(members).where(eq(members.centreId, centreId));
  const [own] = await unscopedDb
    .select({id: centres.id, name: centres.name, memberId: members.id, isAdmin: members.isAdmin})
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .innerJoin(centres, eq(centres.id, members.centreId))
    .innerJoin(invited, and(eq(invited.id, centreId), eq(invited.type, centres.type)))
    .where(and(eq(users.email, email), eq(members.isActive, true), notExists(joined)))
    .orderBy(
      desc(sql`lower(${centres.name}) = lower(${invited.name})`),
      desc(members.isAdmin),
      members.createdAt,
    );
  return own;
};
