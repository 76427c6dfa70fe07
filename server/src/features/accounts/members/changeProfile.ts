import {and, eq} from 'drizzle-orm';

import type {AwayInput, ProfileInput} from '../../../../../contract/schemas/members';
import type {Call, TeamCall} from '../../../shared/http/call';
import {accessDenied, foundOrDenied} from '../../../shared/refusals/Refusal';
import {centreLinks, centres} from '../../centres/tables';
import {auditAccess} from '../organisations';
import {listMemberships} from '../sessions/listMemberships';
import {members} from '../tables';
import {announceMembers} from './announceMembers';

const requireLinkedPharmacy = async ({scope}: Call, id: string) =>
  foundOrDenied(
    await scope
      .select(centreLinks, and(eq(centres.id, id), eq(centres.type, 'pharmacy')))
      .innerJoin(centres, eq(centres.id, centreLinks.centreId)),
  );

export const changeProfile = async (call: Call, change: ProfileInput) => {
  const {unscopedDb, actor} = call;
  const {displayName, ...doctorsOwn} = change;
  if (actor.role !== 'doctor' && Object.keys(doctorsOwn).length > 0) {
    throw accessDenied();
  }
  if (change.defaultPharmacyId) {
    await requireLinkedPharmacy(call, change.defaultPharmacyId);
  }
  if (Object.keys(change).length > 0) {
    await unscopedDb.update(members).set(change).where(eq(members.id, actor.memberId));
    await announceMembers(call, actor);
  }
  if (displayName && displayName !== actor.displayName) {
    await auditAccess(
      call,
      actor,
      'member.renamed',
      {id: actor.memberId},
      `${actor.displayName} → ${displayName}`,
    );
  }
  const memberships = await listMemberships(call, actor.userId);
  return foundOrDenied(memberships.filter(({id}) => id === actor.memberId));
};

export const setDoctorAway = async (call: TeamCall, id: string, {awayUntil}: AwayInput) => {
  const doctor = foundOrDenied(
    await call.scope
      .update(members, and(eq(members.id, id), eq(members.role, 'doctor')), {awayUntil})
      .returning(),
  );
  await announceMembers(call, call.actor);
  return doctor;
};
