import {and, eq, gt} from 'drizzle-orm';

import type {LoginInput} from '../../../../../contract/schemas/signIn';
import type {PublicCall} from '../../../shared/http/call';
import {Refusal} from '../../../shared/refusals/Refusal';
import {auditFailedSignIn} from '../sessions/auditFailedSignIn';
import {listMemberships} from '../sessions/listMemberships';
import {chooseMember, proofByPassword, startSession} from '../sessions/startSession';
import {patientClaims, users} from '../tables';
import {type CheckedUser, checkSecondStep} from '../twoStep/checkSecondStep';
import {checkPassword} from './checkPassword';

export const checkLogin = async (
  call: PublicCall,
  {email, password, ...secondStep}: LoginInput,
) => {
  const user = await checkPassword(call, email, password);
  if (!user) {
    throw new Refusal(401, 'sign_in_refused');
  }
  return checkSecondStep(call, user, secondStep);
};

const hasRecordToLink = async ({unscopedDb, at}: PublicCall, userId: string) =>
  (await unscopedDb.$count(
    patientClaims,
    and(eq(patientClaims.userId, userId), gt(patientClaims.expiresAt, at)),
  )) > 0;

export const hasAccess = async (call: PublicCall, userId: string) =>
  (await listMemberships(call, userId)).length > 0 || hasRecordToLink(call, userId);

export const signInByPassword = async (call: PublicCall, user: CheckedUser, memberId?: string) => {
  const {id: userId} = user;
  const memberships = await listMemberships(call, userId);
  const member = chooseMember(memberships, memberId);
  if (!member && !(await hasRecordToLink(call, userId))) {
    await auditFailedSignIn(call, eq(users.id, userId));
    return new Refusal(403, 'account_inactive');
  }
  return startSession(call, await proofByPassword(call, user), {member, memberships});
};
