import {eq, sql} from 'drizzle-orm';

import {timesOutWhenIdle} from '../../../../../contract/rules/sessionLimits';
import type {Session, SessionDetails} from '../../../../../contract/schemas/accounts';
import {digest} from '../../../shared/access/secrets';
import {endSessions, openSession} from '../../../shared/access/sessions';
import {sessions} from '../../../shared/access/tables';
import type {AnyCall, SignedInCall} from '../../../shared/http/call';
import {foundOrDenied, Refusal} from '../../../shared/refusals/Refusal';
import type {Work} from '../../../shared/work/work';
import {readUser} from '../findUser';
import {auditAccess} from '../organisations';
import {rememberDevice} from '../passwords/deviceCookie';
import {readClinic} from '../readClinic';
import {members} from '../tables';
import {type CheckedUser, unlockKeyFor} from '../twoStep/checkSecondStep';
import {describeDevice} from './describeDevice';
import {listMemberships, type Membership} from './listMemberships';

type Choice = {member: Membership | null; memberships: Membership[]};
type Proof = Pick<typeof sessions.$inferSelect, 'userId' | 'provedBy'> & Pick<Session, 'unlockKey'>;

const describe = async (work: Work, {member, memberships}: Choice) => ({
  member,
  memberships,
  clinic: member?.clinicId ? await readClinic(work, member.clinicId) : null,
  dataKey: member?.dataKey ?? null,
  cacheVersion: member?.cacheVersion ?? null,
});

export const proofByPassword = async (work: Work, user: CheckedUser): Promise<Proof> => ({
  userId: user.id,
  provedBy: 'password',
  unlockKey: await unlockKeyFor(work, user),
});

export const chooseMember = (choices: Membership[], wantedId?: string) =>
  choices.find(({id}) => id === wantedId) ?? choices[0] ?? null;

export const readSession = async (call: SignedInCall): Promise<SessionDetails> => {
  const {userId, memberId, endsAt} = call.actor;
  const memberships = await listMemberships(call, userId);
  const member = memberships.find(({id}) => id === memberId) ?? null;
  return {...(await describe(call, {member, memberships})), endsAt};
};

export const startSession = async (
  call: AnyCall,
  {userId, provedBy, unlockKey}: Proof,
  choice: Choice,
): Promise<Session> => {
  const {member} = choice;
  if (member?.requiresTwoStep && !(await readUser(call, userId)).totpSecret) {
    const session = await startSession(call, {userId, provedBy}, {...choice, member: null});
    return {...session, twoStepMemberId: member.id};
  }
  if (provedBy === 'password') {
    await rememberDevice(call, userId);
  }
  const deviceName = describeDevice(call.http.req.header('user-agent'));
  if (member) {
    const stamped = await call.unscopedDb
      .update(members)
      .set({lastSignedInAt: call.at})
      .where(eq(members.id, member.id))
      .returning({isActive: members.isActive});
    // A deactivation that commits first must not leave a session waiting for a reactivation.
    foundOrDenied(stamped.filter(({isActive}) => isActive));
    const {id, patientId} = member;
    const actor = {userId, memberId: id};
    await auditAccess(
      call,
      member,
      'member.signed_in',
      {id, patientId, actor},
      deviceName ?? undefined,
    );
  }
  return {
    ...(await openSession(call, {userId, provedBy, member, deviceName})),
    ...(await describe(call, choice)),
    unlockKey,
  };
};

/** Swaps the caller's session for one as another Member. Only a new proof extends it. */
export const replaceSession = async (call: SignedInCall, choice: Choice, newProof?: Proof) => {
  const {actor, unscopedDb} = call;
  const ended = await endSessions(call, eq(sessions.id, actor.sessionId));
  if (ended.length === 0) {
    throw new Refusal(401, 'session_expired');
  }
  const session = await startSession(call, newProof ?? actor, choice);
  if (newProof || timesOutWhenIdle(actor.role) !== timesOutWhenIdle(choice.member?.role)) {
    return session;
  }
  const {endsAt} = actor;
  await unscopedDb
    .update(sessions)
    .set({endsAt, expiresAt: sql`least(${sessions.expiresAt}, ${endsAt})`})
    .where(eq(sessions.tokenHash, digest(session.token)));
  return {...session, endsAt};
};
