import {eq} from 'drizzle-orm';

import type {CodeSignInInput} from '../../../../../contract/schemas/signIn';
import type {PublicCall} from '../../../shared/http/call';
import {foundOrDenied, Refusal} from '../../../shared/refusals/Refusal';
import {auditFailedSignIn} from '../sessions/auditFailedSignIn';
import {listMemberships} from '../sessions/listMemberships';
import {chooseMember, startSession} from '../sessions/startSession';
import {users} from '../tables';
import type {FoundPhone} from './findPhone';
import {redeemCode, wrongCode} from './phoneCodes';

export const signInByCode = async (
  call: PublicCall,
  {phone, isKnown, isOnRecord}: FoundPhone,
  {code, memberId}: CodeSignInInput,
) => {
  if (!(await redeemCode(call, phone, code)) || !isKnown) {
    await auditFailedSignIn(call, eq(users.phone, phone));
    return wrongCode(401);
  }
  const {id: userId, totpSecret} = foundOrDenied(
    await call.unscopedDb
      .insert(users)
      .values({phone, createdAt: call.at})
      .onConflictDoUpdate({target: users.phone, set: {phone}})
      .returning(),
  );
  if (totpSecret && !isOnRecord) {
    return new Refusal(401, 'two_step_needs_password');
  }
  const memberships = await listMemberships(call, userId);
  // A phone on a patient's record may be shared, so it opens only patient members.
  const choices = memberships.filter(({role}) => !isOnRecord || role === 'patient');
  return startSession(
    call,
    {userId, provedBy: 'phone'},
    {member: chooseMember(choices, memberId), memberships},
  );
};
