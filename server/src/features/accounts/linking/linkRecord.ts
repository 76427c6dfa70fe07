import {millisecondsInDay, minutesInHour} from 'date-fns/constants';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {and, eq, gt, or, sql} from 'drizzle-orm';

import type {LinkInput} from '../../../../../contract/schemas/signIn';
import {toTeam} from '../../../shared/events/audiences';
import type {SignedInCall} from '../../../shared/http/call';
import {Refusal} from '../../../shared/refusals/Refusal';
import {later} from '../../../shared/time/later';
import {lockUser, type User} from '../findUser';
import {listMemberships} from '../sessions/listMemberships';
import {replaceSession} from '../sessions/startSession';
import {failedLinks, members, patientClaims} from '../tables';
import {type Candidate, findCandidates, matchBirthDate} from './candidates';
import {redeemDeskCode, withCodeOutlasting} from './deskCodes';

const WRONG_TRIES_A_DAY = 5;

// A right answer neither counts nor clears the count: linking one's own record gives no more tries.
const findBlockedUntil = async ({unscopedDb, at}: SignedInCall, user: User) => {
  const failures = await unscopedDb
    .select()
    .from(failedLinks)
    .where(
      and(
        or(eq(failedLinks.userId, user.id), sql`${failedLinks.phone} = ${user.phone}`),
        gt(failedLinks.expiresAt, at),
      ),
    )
    .orderBy(failedLinks.expiresAt);
  return failures.at(-WRONG_TRIES_A_DAY)?.expiresAt;
};

/** With no tries left, only a code that the desk has given since can be tried, so each gets five. */
const findOpenToTry = async (call: SignedInCall, user: User, {code}: LinkInput) => {
  const blockedUntil = await findBlockedUntil(call, user);
  const candidates = await findCandidates(call, user);
  if (!blockedUntil) {
    return candidates;
  }
  // A code and a wrong try both last a day, so the later to expire is the later made.
  const withNewCode = code ? await withCodeOutlasting(call, candidates, blockedUntil) : [];
  if (withNewCode.length === 0) {
    const minutes = differenceInMinutes(blockedUntil, call.now, {roundingMethod: 'ceil'});
    throw new Refusal(429, 'link_tries_used', {
      values: {minutes, hours: Math.ceil(minutes / minutesInHour)},
    });
  }
  return withNewCode;
};

const addLink = async (call: SignedInCall, {id: patientId, clinicId, name}: Candidate) => {
  const {
    unscopedDb,
    at,
    actor: {userId},
  } = call;
  await unscopedDb
    .delete(patientClaims)
    .where(and(eq(patientClaims.userId, userId), eq(patientClaims.patientId, patientId)));
  const added = await unscopedDb
    .insert(members)
    .values({userId, clinicId, patientId, role: 'patient', displayName: name, createdAt: at})
    .onConflictDoNothing()
    .returning({id: members.id});
  if (added.length > 0) {
    call.audit('patient.linked', {id: patientId, clinicId, patientId});
    call.emit('patient.changed', patientId, toTeam(clinicId));
  }
};

/** The refusal is the same whatever the cause, so it says nothing of whose records the phone is on. */
export const linkRecord = async (call: SignedInCall, proof: LinkInput) => {
  const {dob, code} = proof;
  const user = await lockUser(call, call.actor.userId);
  const candidates = await findOpenToTry(call, user, proof);
  const proved = code
    ? await redeemDeskCode(call, candidates, code)
    : matchBirthDate(candidates, dob);
  const [first] = proved;
  if (!first) {
    // A right date is no wrong try, even where only a code will do.
    if (!candidates.some(record => record.dob === dob)) {
      const expiresAt = later(call.now, millisecondsInDay);
      await call.unscopedDb
        .insert(failedLinks)
        .values({userId: user.id, phone: user.phone, expiresAt});
    }
    return code
      ? new Refusal(403, 'link_code_refused', {field: 'code'})
      : new Refusal(403, 'link_date_refused', {field: 'dob'});
  }
  for (const record of proved) {
    await addLink(call, record);
  }
  const memberships = await listMemberships(call, user.id);
  const member = memberships.find(({patientId}) => patientId === first.id) ?? null;
  return replaceSession(call, {member, memberships});
};
