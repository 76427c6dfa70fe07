import {and, eq, ne, sql} from 'drizzle-orm';

import type {AccessChangeInput} from '../../../../../contract/schemas/members';
import {expireCaches} from '../../../shared/access/expireCaches';
import {endSessions} from '../../../shared/access/sessions';
import {sessions} from '../../../shared/access/tables';
import type {Call} from '../../../shared/http/call';
import {foundOrDenied, Refusal} from '../../../shared/refusals/Refusal';
import {auditAccess, lockOrganisation, workingAt} from '../organisations';
import {invites, members} from '../tables';
import {announceMembers} from './announceMembers';
import {leftClinic} from './hooks';
import {selectColleagues} from './listColleagues';

const isActiveAdmin = ({isAdmin, isActive}: AccessChangeInput) => isAdmin && isActive;

export const changeAccess = async (call: Call, id: string, change: AccessChangeInput) => {
  const {unscopedDb, actor} = call;
  // Two admins who remove each other at once take turns, and the second is no longer an admin.
  await lockOrganisation(call, actor);
  const colleagues = await selectColleagues(call);
  const admins = colleagues.filter(isActiveAdmin);
  foundOrDenied(admins.filter(admin => admin.id === actor.memberId));
  const before = foundOrDenied(colleagues.filter(colleague => colleague.id === id));
  const after = {...before, ...change};
  const {isAdmin, isActive, displayName: detail} = after;
  if (!isActiveAdmin(after) && admins.every(admin => admin.id === id)) {
    throw new Refusal(409, 'last_admin');
  }

  await unscopedDb.update(members).set({isAdmin, isActive}).where(eq(members.id, id));
  if (!isActiveAdmin(after)) {
    // An invite that they sent to another address of their own would restore their access.
    await unscopedDb
      .delete(invites)
      .where(and(eq(invites.invitedById, id), isActive ? ne(invites.role, 'patient') : undefined));
  }
  if ((before.isActive && !isActive) || (before.isAdmin && !isAdmin)) {
    await expireCaches(call, eq(members.id, id));
  }
  if (isActive !== before.isActive) {
    await endSessions(call, eq(sessions.memberId, id));
    await unscopedDb
      .delete(invites)
      .where(and(workingAt(invites, actor), sql`${invites.email} = ${before.email}`));
    await auditAccess(
      call,
      actor,
      isActive ? 'member.reactivated' : 'member.deactivated',
      {id},
      detail,
    );
  }
  if (isAdmin !== before.isAdmin) {
    await auditAccess(
      call,
      actor,
      isAdmin ? 'member.admin_granted' : 'member.admin_removed',
      {id},
      detail,
    );
  }
  if (before.isActive && !isActive && actor.clinicId) {
    await leftClinic.run(call, {memberId: id, clinicId: actor.clinicId});
  }
  await announceMembers(call, actor);
  return after;
};
