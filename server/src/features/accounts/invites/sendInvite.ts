import {millisecondsInDay} from 'date-fns/constants';
import {and, eq} from 'drizzle-orm';

import {hideLinkSecret} from '../../../../../contract/privateAddresses';
import type {Role} from '../../../../../contract/schemas/accounts';
import type {Actor} from '../../../shared/access/actor';
import {digest, newSecret} from '../../../shared/access/secrets';
import {toTeam} from '../../../shared/events/audiences';
import {sendMail} from '../../../shared/mail/sendMail';
import {foundOrDenied} from '../../../shared/refusals/Refusal';
import {later} from '../../../shared/time/later';
import type {Work} from '../../../shared/work/work';
import {invitesByMember, invitesToEmail} from '../limits';
import {inviteMail} from '../mail/inviteMail';
import {announceMembers} from '../members/announceMembers';
import {
  inOrganisation,
  auditAccess,
  type Organisation,
  readOrganisationName,
} from '../organisations';
import {invites} from '../tables';

const LIFETIME_DAYS = 7;

type NewInvite = Organisation & {
  email: string;
  role: Role;
  isAdmin?: boolean;
  patientId?: string | null;
  invitedBy?: Actor;
};

const nameInviter = (inviter: Actor, role: Role) =>
  role === 'centre' && inviter.role !== 'centre'
    ? `${inviter.displayName} of ${inviter.clinic.name}`
    : inviter.displayName;

/** A patient's invite is listed on their record, and any other with the members. */
export const announceInvite = async (work: Work, invite: typeof invites.$inferSelect) =>
  invite.clinicId && invite.patientId
    ? work.emit('patient.changed', invite.patientId, toTeam(invite.clinicId))
    : announceMembers(work, invite);

/** Stores, audits and mails an invite. An earlier one for the same person and role stops working. */
export const sendInvite = async (
  work: Work,
  {email, role, isAdmin, patientId, invitedBy, clinicId, centreId}: NewInvite,
) => {
  const {unscopedDb, now, at, services} = work;
  const organisation = centreId ? {centreId} : {clinicId};
  await invitesToEmail.spend(work, email);
  if (invitedBy) {
    await invitesByMember.spend(work, invitedBy.memberId);
  }
  await unscopedDb
    .delete(invites)
    .where(
      and(
        inOrganisation(invites, organisation),
        eq(invites.email, email),
        eq(invites.role, role),
        patientId ? eq(invites.patientId, patientId) : undefined,
      ),
    );
  const token = newSecret();
  const invite = foundOrDenied(
    await unscopedDb
      .insert(invites)
      .values({
        ...organisation,
        email,
        role,
        isAdmin,
        patientId,
        invitedById: invitedBy?.memberId,
        tokenHash: digest(token),
        createdAt: at,
        expiresAt: later(now, LIFETIME_DAYS * millisecondsInDay),
      })
      .returning(),
  );

  // The link names its clinic and role, but only the stored invite decides them.
  const idParameter = centreId ? `centreId=${centreId}` : `clinicId=${clinicId}`;
  const link = hideLinkSecret(
    `${services.publicUrl}/app/invite?${idParameter}&role=${role}&token=${token}`,
  );
  const placeName = await readOrganisationName(work, organisation);
  const inviterName = invitedBy && nameInviter(invitedBy, role);
  work.enqueue(sendMail, {
    ...inviteMail({email, role, placeName, inviterName, link, days: LIFETIME_DAYS}),
    expiresAt: invite.expiresAt,
  });
  await auditAccess(work, organisation, 'invite.sent', {id: invite.id, patientId}, email);
  await announceInvite(work, invite);
  return {invite: {...invite, isExpired: false}, link};
};
