import type {InviteCentreInput} from '../../../../contract/schemas/centres';
import type {Call, TeamCall} from '../../shared/http/call';
import {accessDenied, foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {revokeFirstInvite} from '../accounts/invites/revokeFirstInvite';
import {sendInvite} from '../accounts/invites/sendInvite';
import {lockOrganisation} from '../accounts/organisations';
import {linkCentre} from './links';
import {listCentres, selectLinkedCentres} from './listCentres';
import {centres} from './tables';

const inviteFirstUser = (call: Call, centreId: string, email: string) =>
  sendInvite(call, {email, role: 'centre', centreId, isAdmin: true, invitedBy: call.actor});

const refuseIfLinked = async (call: TeamCall, {name, type, email}: InviteCentreInput) => {
  await lockOrganisation(call, call.actor);
  const alike = (await listCentres(call)).items.filter(centre => centre.type === type);
  const withEmail = alike.find(({users}) => users?.some(user => user.email === email));
  if (withEmail) {
    throw new Refusal(409, 'centre_email_linked', {field: 'email', values: {name: withEmail.name}});
  }
  if (alike.some(centre => centre.name.toLowerCase() === name.toLowerCase())) {
    throw new Refusal(409, 'centre_name_linked', {field: 'name'});
  }
};

/**
 * Looks only at the clinic's own centres, so the reply says nothing of who else uses this server.
 * If the address runs a centre already, accepting links that one: see `replaceInvitedCentre`.
 */
export const inviteCentre = async (call: TeamCall, input: InviteCentreInput) => {
  const {clinicId} = call.actor;
  const {email, ...fields} = input;
  await refuseIfLinked(call, input);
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
  if (!(await revokeFirstInvite(call, {centreId}))) {
    throw accessDenied();
  }
  await inviteFirstUser(call, centreId, email);
};
