import {millisecondsInDay} from 'date-fns/constants';
import {and, eq, gt} from 'drizzle-orm';

import {
  acceptAsNewUserInput,
  type AcceptInviteInput,
} from '../../../../../contract/schemas/members';
import {digest} from '../../../shared/access/secrets';
import type {PublicCall} from '../../../shared/http/call';
import {foundOrDenied, Refusal} from '../../../shared/refusals/Refusal';
import {validate} from '../../../shared/refusals/validate';
import {later} from '../../../shared/time/later';
import {findUserByEmail} from '../findUser';
import {centreRecognised} from '../hooks';
import {spendAddressTry} from '../limits';
import {announceMembers} from '../members/announceMembers';
import {checkPassword, lockCheckedUser} from '../passwords/checkPassword';
import {hashNewPassword} from '../passwords/hashNewPassword';
import {inOrganisation, auditAccess, readOrganisationName} from '../organisations';
import {listMemberships} from '../sessions/listMemberships';
import {proofByPassword, startSession} from '../sessions/startSession';
import {invites, members, patientClaims, users} from '../tables';
import {type CheckedUser, checkSecondStep} from '../twoStep/checkSecondStep';
import {findOwnCentre} from './findOwnCentre';

const CLAIM_LIFETIME_MS = 30 * millisecondsInDay;

type StoredInvite = typeof invites.$inferSelect;
type Credentials = {user: CheckedUser} | {passwordHash: string};

const isLiveInvite = (token: string, at: string) =>
  and(eq(invites.tokenHash, digest(token)), gt(invites.expiresAt, at));

const foundOrExpired = ([invite]: StoredInvite[]) => {
  if (!invite) {
    throw new Refusal(401, 'invite_expired');
  }
  return invite;
};

const findInvite = async ({unscopedDb, at}: PublicCall, token: string) =>
  foundOrExpired(await unscopedDb.select().from(invites).where(isLiveInvite(token, at)));

export const previewInvite = async (call: PublicCall, token: string) => {
  const invite = await findInvite(call, token);
  return {
    ...invite,
    placeName: await readOrganisationName(call, invite),
    hasAccount: Boolean(await findUserByEmail(call, invite.email)),
    ownCentreName: (await findOwnCentre(call, invite))?.name ?? null,
  };
};

/** An invite sets a new user's password, and never replaces an existing one. */
export const checkInvitePassword = async (
  call: PublicCall,
  input: AcceptInviteInput,
): Promise<Credentials> => {
  await spendAddressTry(call);
  const {email} = await findInvite(call, input.token);
  if (!(await findUserByEmail(call, email))) {
    return {
      passwordHash: await hashNewPassword(validate(acceptAsNewUserInput, input).password, email),
    };
  }
  const user = await checkPassword(call, email, input.password);
  if (!user) {
    throw new Refusal(401, 'password_wrong', {field: 'password'});
  }
  return {user: await checkSecondStep(call, user, input)};
};

const claimRecord = async (
  {unscopedDb, now}: PublicCall,
  claim: {userId: string; clinicId: string; patientId: string},
) => {
  const expiresAt = later(now, CLAIM_LIFETIME_MS);
  await unscopedDb
    .insert(patientClaims)
    .values({...claim, expiresAt})
    .onConflictDoUpdate({
      target: [patientClaims.userId, patientClaims.patientId],
      set: {expiresAt},
    });
  return null;
};

/** Someone who comes back gets their earlier Member, so their history stays theirs. */
const join = async (
  call: PublicCall,
  invite: StoredInvite,
  userId: string,
  displayName: string,
) => {
  const {role, isAdmin, clinicId, centreId} = invite;
  const [earlier] = await call.unscopedDb
    .update(members)
    .set({isActive: true, isAdmin, displayName})
    .where(and(eq(members.userId, userId), inOrganisation(members, invite), eq(members.role, role)))
    .returning();
  const {id} =
    earlier ??
    foundOrDenied(
      await call.unscopedDb
        .insert(members)
        .values({userId, role, isAdmin, clinicId, centreId, displayName, createdAt: call.at})
        .returning(),
    );
  await auditAccess(call, invite, 'member.joined', {id}, displayName);
  await announceMembers(call, invite);
  return id;
};

/** Gives the Member at the centre that now stands for the invited one, if there is such a centre. */
const linkOwnCentre = async (call: PublicCall, invite: StoredInvite) => {
  const own = await findOwnCentre(call, invite);
  if (!own || !invite.centreId) {
    return undefined;
  }
  if (!own.isAdmin) {
    throw new Refusal(403, 'centre_admin_needed', {values: {name: own.name}});
  }
  await centreRecognised.run(call, {invitedId: invite.centreId, existingId: own.id});
  return own.memberId;
};

export const acceptInvite = async (
  call: PublicCall,
  {token, displayName, isNewCentre}: AcceptInviteInput,
  credentials: Credentials,
) => {
  const {unscopedDb, at} = call;
  const invite = foundOrExpired(
    await unscopedDb.delete(invites).where(isLiveInvite(token, at)).returning(),
  );
  const {email, clinicId, patientId} = invite;
  const user =
    'user' in credentials
      ? await lockCheckedUser(call, credentials.user)
      : foundOrDenied(
          await unscopedDb
            .insert(users)
            .values({...credentials, email, createdAt: at})
            .returning(),
        );
  const {id: userId} = user;
  const ownMemberId = isNewCentre ? undefined : await linkOwnCentre(call, invite);
  const memberId =
    clinicId && patientId
      ? await claimRecord(call, {userId, clinicId, patientId})
      : (ownMemberId ?? (await join(call, invite, userId, displayName)));
  const memberships = await listMemberships(call, userId);
  const member = memberships.find(({id}) => id === memberId) ?? null;
  return startSession(call, await proofByPassword(call, user), {member, memberships});
};
