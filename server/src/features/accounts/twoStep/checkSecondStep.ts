import {and, eq, lt} from 'drizzle-orm';

import type {SecondStepInput} from '../../../../../contract/schemas/signIn';
import {newSecret} from '../../../shared/access/secrets';
import type {AnyCall} from '../../../shared/http/call';
import {Refusal} from '../../../shared/refusals/Refusal';
import {runWork} from '../../../shared/work/startWork';
import type {Work} from '../../../shared/work/work';
import type {User} from '../findUser';
import {dailyTwoStepTries, twoStepTries} from '../limits';
import {auditFailedSignIn} from '../sessions/auditFailedSignIn';
import {users} from '../tables';
import {unlockKeyStore} from '../userKeys';
import {redeemRecoveryCode} from './recoveryCodes';
import {findTotpStep} from './totp';

/** A user who has passed both steps, or has only one. */
export type CheckedUser = User & {unlockKey?: string; hasGivenCode?: boolean};

const LIMITS = [twoStepTries, dailyTwoStepTries];

export const countTwoStepTry = async (work: Work, userId: string) => {
  for (const limit of LIMITS) {
    await limit.spend(work, userId);
  }
};

export const resetTwoStepTries = async (work: Work, userId: string) => {
  for (const limit of LIMITS) {
    await limit.reset(work, userId);
  }
};

/** Inside a session, a 401 would tell the device that the session had ended. */
export const codeRefusal = ({actor}: AnyCall, code: 'code_required' | 'two_step_code_wrong') =>
  new Refusal(actor ? 403 : 401, code, {field: 'code'});

const redeemTotpStep = async ({unscopedDb}: Work, userId: string, step: number) => {
  const {rowCount} = await unscopedDb
    .update(users)
    .set({lastTotpStep: step})
    .where(and(eq(users.id, userId), lt(users.lastTotpStep, step)));
  return Boolean(rowCount);
};

/** For a `before` step, so that a wrong try stays counted. A right code is used up. */
export const checkSecondStep = async (
  call: AnyCall,
  user: User,
  {code, unlockKey}: SecondStepInput,
): Promise<CheckedUser> => {
  const {id, totpSecret} = user;
  if (!totpSecret) {
    return user;
  }
  if (unlockKey && (await unlockKeyStore.has(call, id, unlockKey))) {
    return {...user, unlockKey};
  }
  if (!code) {
    throw codeRefusal(call, 'code_required');
  }
  await countTwoStepTry(call, id);
  const step = findTotpStep(totpSecret, code, call.now);
  if (!(await (step ? redeemTotpStep(call, id, step) : redeemRecoveryCode(call, id, code)))) {
    await runWork(call.services, work =>
      auditFailedSignIn({...work, http: call.http}, eq(users.id, id)),
    );
    throw codeRefusal(call, 'two_step_code_wrong');
  }
  await resetTwoStepTries(call, id);
  return {...user, hasGivenCode: true};
};

/** Only a code earns a new key, so unlocking never puts off the next code. */
export const unlockKeyFor = async (work: Work, {id, hasGivenCode, unlockKey}: CheckedUser) =>
  hasGivenCode ? unlockKeyStore.add(work, id, newSecret()) : unlockKey;
