import {randomUUID} from 'node:crypto';
import {hash} from '@node-rs/argon2';

import {members, users} from '../server/src/features/accounts/tables';
import {centreLinks, centres} from '../server/src/features/centres/tables';
import {clinics} from '../server/src/features/clinics/tables';
import {openSession} from '../server/src/shared/access/sessions';
import type {Database} from '../server/src/shared/database/connect';
import type {Services} from '../server/src/shared/services';
import {createApiClient} from './apiClient';

export const PASSWORD = 'turnwell-demo';

let passwordHash: Promise<string> | undefined;

export type SeedTarget = Pick<Services, 'clock' | 'publicUrl'> & {db: Database};
export type Person = Awaited<ReturnType<typeof addPerson>>;

type Fields<Table extends {$inferInsert: object}> = Omit<
  Table['$inferInsert'],
  'createdAt' | 'userId'
>;
type PersonFields = Fields<typeof members> & {email?: string; phone?: string};

export const addClinic = async ({db, clock}: SeedTarget, fields: Fields<typeof clinics>) => {
  const clinic = {id: randomUUID(), ...fields, createdAt: clock().toISOString()};
  await db.insert(clinics).values(clinic);
  return clinic;
};

export const addLinkedCentre = async (
  {db, clock}: SeedTarget,
  clinicId: string,
  fields: Fields<typeof centres>,
) => {
  const centre = {id: randomUUID(), ...fields, createdAt: clock().toISOString()};
  await db.insert(centres).values(centre);
  await db.insert(centreLinks).values({clinicId, centreId: centre.id, createdAt: centre.createdAt});
  return centre;
};

/** A member who is already signed in, made without the invite mail. `id` is the Member's. */
export const addPerson = async (
  {db, clock, publicUrl}: SeedTarget,
  {email = `${randomUUID()}@example.com`, phone, ...fields}: PersonFields,
) => {
  const now = clock();
  const createdAt = now.toISOString();
  const member = {id: randomUUID(), userId: randomUUID(), ...fields, createdAt};
  passwordHash ??= hash(PASSWORD);
  await db
    .insert(users)
    .values({id: member.userId, email, phone, passwordHash: await passwordHash, createdAt});
  await db.insert(members).values(member);

  const signIn = async () => {
    const {token} = await openSession(
      {unscopedDb: db, now: clock()},
      {userId: member.userId, member, provedBy: 'password'},
    );
    return {token, ...createApiClient(publicUrl, token)};
  };
  return {...member, email, password: PASSWORD, signIn, ...(await signIn())};
};
