import {eq} from 'drizzle-orm';

import {foundOrDenied} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {users} from './tables';

export type User = typeof users.$inferSelect;

export const findUserByEmail = async ({unscopedDb}: Work, email: string) =>
  (await unscopedDb.select().from(users).where(eq(users.email, email))).at(0);

export const readUser = async ({unscopedDb}: Work, id: string) =>
  foundOrDenied(await unscopedDb.select().from(users).where(eq(users.id, id)));

/** Makes changes to one user's sign-in wait for each other. */
export const lockUser = async ({unscopedDb}: Work, id: string) =>
  foundOrDenied(await unscopedDb.select().from(users).where(eq(users.id, id)).for('no key update'));
