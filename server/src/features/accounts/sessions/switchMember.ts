import {needsPasswordToSwitch} from '../../../../../contract/rules/needsPasswordToSwitch';
import type {SignedInCall} from '../../../shared/http/call';
import {foundOrDenied, Refusal} from '../../../shared/refusals/Refusal';
import type {CheckedUser} from '../twoStep/checkSecondStep';
import {listMemberships} from './listMemberships';
import {proofByPassword, replaceSession} from './startSession';

export const switchMember = async (call: SignedInCall, memberId: string, checked?: CheckedUser) => {
  const {userId, role} = call.actor;
  const memberships = await listMemberships(call, userId);
  const member = foundOrDenied(memberships.filter(({id}) => id === memberId));
  if (needsPasswordToSwitch(role, member.role) && !checked) {
    throw new Refusal(403, 'password_needed', {field: 'password'});
  }
  return replaceSession(
    call,
    {member, memberships},
    checked && (await proofByPassword(call, checked)),
  );
};
