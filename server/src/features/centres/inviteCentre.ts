import {eq} from 'drizzle-orm';

import type {InviteCentreInput} from '../../../../contract/schemas/centres';
import type {Call, TeamCall} from '../../shared/http/call';
import {accessDenied, foundOrDenied} from '../../shared/refusals/Refusal';
import {sendInvite} from '../accounts/invites/sendInvite';
import {announceMembers} from '../accounts/members/announceMembers';
import {invites, members} from '../accounts/tables';
import {linkCentre} from './links';
import {selectLinkedCentres} from './listCentres';
import {centres} from './tables';

const inviteFirstUser = (call: Call, centreId: string, email: string) =>
  sendInvite(call, {email, role: 'centre', centreId, isAdmin: true, invitedBy: call.actor});

export const inviteCentre = async (call: TeamCall, {email, ...fields}: InviteCentreInput) => {
  const {clinicId} = call.actor;
  const centre = foundOrDenied(
    await call.unscopedDb
      .insert(centres)
      .values({...fields, createdAt: call.at})
      .returning(),
  );
  await linkCentre(call, {clinicId, centreId: centre.id});
  await inviteFirstUser(call, centre.id, email);
  return {...centre, linkedClinicIds: [clinicId]};
};

/** Replaces a lost or misaddressed first invite. Once someone has joined, only they add users. */
export const inviteCentreAgain = async (call: TeamCall, centreId: string, email: string) => {
  foundOrDenied(await selectLinkedCentres(call, centreId));
  // Deleting first waits for an acceptance that is under way, which the count then sees.
  await call.unscopedDb.delete(invites).where(eq(invites.centreId, centreId));
  if (await call.unscopedDb.$count(members, eq(members.centreId, centreId))) {
    throw accessDenied();
  }
  await inviteFirstUser(call, centreId, email);
  await announceMembers(call, {centreId});
};
