import {and, desc, eq, getTableColumns, sql} from 'drizzle-orm';

import type {Role} from '../../../../../contract/schemas/accounts';
import type {PageQuery} from '../../../../../contract/schemas/common';
import type {InviteInput} from '../../../../../contract/schemas/members';
import type {Actor} from '../../../shared/access/actor';
import {isPastCursor, newestFirst, toPage} from '../../../shared/database/paging';
import type {Call} from '../../../shared/http/call';
import {accessDenied, foundOrDenied, Refusal} from '../../../shared/refusals/Refusal';
import {readLinkablePatient} from '../linking/readLinkablePatient';
import {inOrganisation, auditAccess, workingAt} from '../organisations';
import {invites, members, users} from '../tables';
import {announceInvite, sendInvite} from './sendInvite';

export const inviteColumns = (at: string) => ({
  ...getTableColumns(invites),
  isExpired: sql<boolean>`${invites.expiresAt} <= ${at}`,
});

/** Anyone on the team invites a patient. Only an admin invites colleagues, to their own organisation. */
const mayInvite = (actor: Actor, role: Role) =>
  (actor.role === 'centre') === (role === 'centre') && (actor.isAdmin || role === 'patient');

const isMemberAlready = async ({unscopedDb, actor}: Call, {email, role}: InviteInput) => {
  const found = await unscopedDb
    .select({id: members.id})
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(
      and(
        inOrganisation(members, actor),
        eq(users.email, email),
        eq(members.role, role),
        eq(members.isActive, true),
      ),
    );
  return found.length > 0;
};

export const createInvite = async (call: Call, input: InviteInput) => {
  const {actor} = call;
  const {email, role} = input;
  if (!mayInvite(actor, role)) {
    throw accessDenied();
  }
  const patient = input.patientId ? await readLinkablePatient(call, input.patientId) : undefined;
  if (role !== 'patient' && (await isMemberAlready(call, input))) {
    throw new Refusal(409, 'already_member', {field: 'email'});
  }
  const {invite} = await sendInvite(call, {
    ...(actor.role === 'centre' ? {centreId: actor.centreId} : {clinicId: actor.clinicId}),
    ...(role === 'patient' ? {patientId: patient?.id} : {isAdmin: input.isAdmin}),
    email,
    role,
    invitedBy: actor,
  });
  return invite;
};

export const listInvites = async ({unscopedDb, actor, at}: Call, query: PageQuery) => {
  const page = newestFirst(query);
  const rows = await unscopedDb
    .select(inviteColumns(at))
    .from(invites)
    .where(and(workingAt(invites, actor), isPastCursor(invites.createdAt, invites.id, page)))
    .orderBy(desc(invites.createdAt), desc(invites.id))
    .limit(page.fetchCount);
  return toPage(rows, query.limit, row => [row.createdAt, row.id]);
};

const deleteInvite = async ({unscopedDb, actor}: Call, id: string) => {
  const deleted = await unscopedDb
    .delete(invites)
    .where(and(eq(invites.id, id), inOrganisation(invites, actor)))
    .returning();
  return foundOrDenied(deleted.filter(({role}) => mayInvite(actor, role)));
};

export const resendInvite = async (call: Call, id: string) =>
  createInvite(call, await deleteInvite(call, id));

export const revokeInvite = async (call: Call, id: string) => {
  const invite = await deleteInvite(call, id);
  await auditAccess(
    call,
    invite,
    'invite.revoked',
    {id, patientId: invite.patientId},
    invite.email,
  );
  await announceInvite(call, invite);
};
