import {ROLES, sessionSchema} from '../schemas/accounts';
import {accountSchema} from '../schemas/members';
import {codeAnswerInput, codeRequestInput, codeSignInInput, ownPhoneInput} from '../schemas/signIn';
import type {EndpointTable} from './endpoint';

export const phoneEndpoints = {
  'POST /auth/otp/request': {
    summary: 'Ask for a sign-in code by SMS',
    allow: 'anyone',
    body: codeRequestInput,
    status: 202,
  },
  'POST /auth/otp/verify': {
    summary: 'Sign in with a phone code',
    allow: 'anyone',
    hasSecret: true,
    body: codeSignInInput,
    reply: sessionSchema,
  },
  'POST /me/phone/request': {
    summary: 'Ask for a code to verify your own phone',
    allow: ROLES,
    hasSecret: true,
    body: ownPhoneInput,
    status: 202,
  },
  'POST /me/phone/verify': {
    summary: 'Verify your own phone, so that it can sign you in',
    allow: ROLES,
    hasSecret: true,
    body: codeAnswerInput,
    reply: accountSchema,
  },
  'POST /me/phone/remove': {
    summary: 'Stop your phone from signing you in',
    allow: ROLES,
    hasSecret: true,
    body: ownPhoneInput.pick({password: true}),
  },
} as const satisfies EndpointTable;
