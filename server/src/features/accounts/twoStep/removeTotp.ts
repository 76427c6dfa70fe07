import {millisecondsInDay} from 'date-fns/constants';
import {eq} from 'drizzle-orm';

import type {Call, SignedInCall} from '../../../shared/http/call';
import {sendMail} from '../../../shared/mail/sendMail';
import {foundOrDenied, Refusal} from '../../../shared/refusals/Refusal';
import {later} from '../../../shared/time/later';
import type {Work} from '../../../shared/work/work';
import {lockUser} from '../findUser';
import {twoStepResetMail} from '../mail/twoStepResetMail';
import {auditForUser} from '../members/auditForUser';
import {selectColleagues} from '../members/listColleagues';
import {endUserSessions} from '../sessions/endUserSessions';
import {listMemberships} from '../sessions/listMemberships';
import {members, users} from '../tables';
import {resetTwoStepTries} from './checkSecondStep';

const clearTotp = ({unscopedDb}: Work, userId: string) =>
  unscopedDb
    .update(users)
    .set({totpSecret: null, unconfirmedTotpSecret: null, recoveryCodeHashes: []})
    .where(eq(users.id, userId));

export const refuseIfRequired = async (call: SignedInCall) => {
  if ((await listMemberships(call, call.actor.userId)).some(member => member.requiresTwoStep)) {
    throw new Refusal(409, 'two_step_required');
  }
};

export const removeOwnTotp = async (call: SignedInCall) => {
  const {userId} = call.actor;
  await refuseIfRequired(call);
  await clearTotp(call, userId);
  await auditForUser(call, userId, 'member.two_step_removed');
};

/** For someone who has lost both their authenticator and their recovery codes. */
export const resetTotp = async (work: Work, userId: string) => {
  const {email, totpSecret} = await lockUser(work, userId);
  await clearTotp(work, userId);
  await resetTwoStepTries(work, userId);
  await auditForUser(work, userId, 'member.two_step_reset', {isOwnAct: false});
  if (email && totpSecret) {
    await endUserSessions(work, userId);
    work.enqueue(sendMail, {
      ...twoStepResetMail(email, `${work.services.publicUrl}/app/account`),
      expiresAt: later(work.now, millisecondsInDay),
    });
  }
};

export const resetColleagueTotp = async (call: Call, memberId: string) => {
  const colleagues = await selectColleagues(call, eq(members.id, memberId));
  const {userId} = foundOrDenied(colleagues.filter(({isActive}) => isActive));
  if (userId === call.actor.userId) {
    // Otherwise an unattended screen could turn it off with no code.
    throw new Refusal(409, 'own_two_step_reset');
  }
  await resetTotp(call, userId);
};
