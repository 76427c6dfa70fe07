import {eq} from 'drizzle-orm';

import {newSecret} from '../../../shared/access/secrets';
import type {SignedInCall} from '../../../shared/http/call';
import {lockUser, type User} from '../findUser';
import {auditForUser} from '../members/auditForUser';
import {endUserSessions} from '../sessions/endUserSessions';
import {users} from '../tables';
import {unlockKeyStore} from '../userKeys';
import {codeRefusal, resetTwoStepTries} from './checkSecondStep';
import {newRecoveryCodes} from './recoveryCodes';
import {findTotpStep, newTotpSecret, toTotpUri} from './totp';

/** Nothing changes until a first code confirms it, so an abandoned set-up locks nobody out. */
export const startTotp = async ({unscopedDb}: SignedInCall, {id, email}: User) => {
  const secret = newTotpSecret();
  await unscopedDb.update(users).set({unconfirmedTotpSecret: secret}).where(eq(users.id, id));
  return {secret, uri: toTotpUri(secret, email ?? '')};
};

export const confirmTotp = async (call: SignedInCall, code: string) => {
  const {userId, sessionId} = call.actor;
  const {unconfirmedTotpSecret: totpSecret} = await lockUser(call, userId);
  const lastTotpStep = totpSecret && findTotpStep(totpSecret, code, call.now);
  if (!lastTotpStep) {
    throw codeRefusal(call, 'two_step_code_wrong');
  }
  const {recoveryCodes, recoveryCodeHashes} = newRecoveryCodes(userId);
  await call.unscopedDb
    .update(users)
    .set({totpSecret, unconfirmedTotpSecret: null, lastTotpStep, recoveryCodeHashes})
    .where(eq(users.id, userId));
  await resetTwoStepTries(call, userId);
  await endUserSessions(call, userId, sessionId);
  await auditForUser(call, userId, 'member.two_step_set_up');
  return {recoveryCodes, unlockKey: await unlockKeyStore.add(call, userId, newSecret())};
};
