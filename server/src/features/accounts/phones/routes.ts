import {ROLES, sessionSchema} from '../../../../../contract/schemas/accounts';
import {accountSchema} from '../../../../../contract/schemas/members';
import {
  codeAnswerInput,
  codeRequestInput,
  codeSignInInput,
  ownPhoneInput,
} from '../../../../../contract/schemas/signIn';
import {route} from '../../../shared/http/route';
import {codesByUser} from '../limits';
import {confirmOwnPassword} from '../passwords/checkPassword';
import {findPhone} from './findPhone';
import {readOwnPhone, setPhone, verifyOwnPhone} from './ownPhone';
import {countCodeRequest, countCodeTry, requireSms, sendCode} from './phoneCodes';
import {signInByCode} from './signInByCode';

export const phoneRoutes = [
  route({
    method: 'post',
    path: '/auth/otp/request',
    summary: 'Ask for a sign-in code by SMS',
    allow: 'anyone',
    body: codeRequestInput,
    status: 202,
    before: async (call, {body}) => {
      requireSms(call);
      const found = await findPhone(call, body.phone);
      await countCodeRequest(call, found.phone);
      return found;
    },
    handle: (call, {before: {phone, isKnown}}) => isKnown && sendCode(call, phone),
  }),
  route({
    method: 'post',
    path: '/auth/otp/verify',
    summary: 'Sign in with a phone code',
    allow: 'anyone',
    holdsSecret: true,
    body: codeSignInInput,
    reply: sessionSchema,
    before: async (call, {body}) => {
      const found = await findPhone(call, body.phone);
      await countCodeTry(call, found.phone);
      return found;
    },
    handle: (call, {body, before}) => signInByCode(call, before, body),
  }),
  route({
    method: 'post',
    path: '/me/phone/request',
    summary: 'Ask for a code to verify your own phone',
    allow: ROLES,
    holdsSecret: true,
    body: ownPhoneInput,
    status: 202,
    before: async (call, {body}) => {
      requireSms(call);
      const phone = await readOwnPhone(call, body.phone);
      await confirmOwnPassword(call, body.password);
      await codesByUser.spend(call, call.actor.userId);
      await countCodeRequest(call, phone);
      return phone;
    },
    handle: (call, {before}) => sendCode(call, before),
  }),
  route({
    method: 'post',
    path: '/me/phone/verify',
    summary: 'Verify your own phone, so that it can sign you in',
    allow: ROLES,
    holdsSecret: true,
    body: codeAnswerInput,
    reply: accountSchema,
    before: async (call, {body}) => {
      const phone = await readOwnPhone(call, body.phone);
      await countCodeTry(call, phone);
      return phone;
    },
    handle: (call, {body, before}) => verifyOwnPhone(call, before, body.code),
  }),
  route({
    method: 'post',
    path: '/me/phone/remove',
    summary: 'Stop your phone from signing you in',
    allow: ROLES,
    holdsSecret: true,
    body: ownPhoneInput.pick({password: true}),
    before: (call, {body}) => confirmOwnPassword(call, body.password),
    handle: call => setPhone(call, call.actor.userId, null),
  }),
];
