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
import {redeemDeskCode} from './deskCodes';

const WRONG_TRIES_A_DAY = 5;

// A right answer neither counts nor clears the count: linking one's own record gives no more tries.
const requireTryLeft = async ({unscopedDb, at, now}: SignedInCall, user: User) => {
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
  const blocking = failures.at(-WRONG_TRIES_A_DAY);
  if (blocking) {
    const minutes = differenceInMinutes(blocking.expiresAt, now, {roundingMethod: 'ceil'});
    throw new Refusal(429, 'link_tries_used', {
      values: {minutes, hours: Math.ceil(minutes / minutesInHour)},
    });
  }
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
export const linkRecord = async (call: SignedInCall, {dob, code}: LinkInput) => {
  const user = await lockUser(call, call.actor.userId);
  await requireTryLeft(call, user);
  const candidates = await findCandidates(call, user);
  const proved = code
    ? await redeemDeskCode(call, candidates, code)
    : matchBirthDate(candidates, dob);
  const [first] = proved;
  if (!first) {
    await call.unscopedDb
      .insert(failedLinks)
      .values({userId: user.id, phone: user.phone, expiresAt: later(call.now, millisecondsInDay)});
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
