import {type SQL, sql, type SQLWrapper} from 'drizzle-orm';

import {type Role, ROLES} from '../../../../contract/schemas/accounts';
import {centreLinks} from '../../features/centres/tables';
import type {Database} from '../database/connect';
import {given, type Preparable, prepared, type Values} from '../database/prepared';
import type {Actor} from './actor';

/** The columns that say whose a row is. Most tables can be passed as they are. */
type Owners = {clinicId: SQLWrapper; patientId?: SQLWrapper; centreId?: SQLWrapper};
type ActorIds = {actorClinicId: unknown; actorPatientId: unknown; actorCentreId: unknown};

const idsOf = (actor: Actor): ActorIds => ({
  actorClinicId: actor.clinicId,
  actorPatientId: actor.role === 'patient' ? actor.patientId : null,
  actorCentreId: actor.role === 'centre' ? actor.centreId : null,
});

const GIVEN_IDS: ActorIds = {
  actorClinicId: given('actorClinicId'),
  actorPatientId: given('actorPatientId'),
  actorCentreId: given('actorCentreId'),
};

/** For a prepared statement on rows that are the actor's own, as long as their clinic is in reach. */
export const ownedInClinic = (clinicId: SQLWrapper): Owners => ({
  clinicId,
  patientId: sql`${GIVEN_IDS.actorPatientId}::uuid`,
  centreId: sql`${GIVEN_IDS.actorCentreId}::uuid`,
});

const condition = (role: Role, ids: ActorIds, {clinicId, patientId, centreId}: Owners) => {
  const isOwnClinic = sql`${clinicId} = ${ids.actorClinicId}`;
  if (role === 'doctor' || role === 'staff') {
    return isOwnClinic;
  }
  if (role === 'patient' && patientId) {
    return sql`(${isOwnClinic} and ${patientId} = ${ids.actorPatientId})`;
  }
  if (role === 'centre' && centreId) {
    return sql`(${centreId} = ${ids.actorCentreId} and ${clinicId} in (
      select clinic_id from ${centreLinks} link where link.centre_id = ${ids.actorCentreId}))`;
  }
  return sql`false`;
};

/** The rows that an actor may reach. Every query on a clinic's table carries this. */
export const reach = (actor: Actor, owners: Owners) => condition(actor.role, idsOf(actor), owners);

/** A prepared statement for each role, with that role's reach built in. */
export const preparedInReach = <Result>(
  build: (db: Database, inReach: (owners: Owners) => SQL, role: Role) => Preparable<Result>,
) => {
  const forRole = (role: Role) =>
    prepared(db => build(db, owners => condition(role, GIVEN_IDS, owners), role));
  const statements = Object.fromEntries(ROLES.map(role => [role, forRole(role)])) as Record<
    Role,
    ReturnType<typeof forRole>
  >;
  return ({db, actor}: {db: Database; actor: Actor}, values: Values = {}) =>
    statements[actor.role](db, Object.assign({}, values, idsOf(actor)));
};
