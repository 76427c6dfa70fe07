import {sessionSchema} from '../schemas/accounts';
import {
  changePasswordInput,
  forgotPasswordInput,
  loginInput,
  resetPasswordInput,
  resetSessionSchema,
} from '../schemas/signIn';
import type {EndpointTable} from './endpoint';

export const passwordEndpoints = {
  'POST /auth/login': {
    summary: 'Sign in with e-mail and password',
    allow: 'anyone',
    hasSecret: true,
    body: loginInput,
    reply: sessionSchema,
  },
  'POST /auth/password/forgot': {
    summary: 'Ask for a password reset link by mail',
    allow: 'anyone',
    body: forgotPasswordInput,
    status: 202,
  },
  'POST /auth/password/reset': {
    summary: 'Set a new password from a reset link, and sign in',
    allow: 'anyone',
    hasSecret: true,
    body: resetPasswordInput,
    reply: resetSessionSchema,
  },
  'POST /auth/password/change': {
    summary: 'Change your password and end your other sessions',
    allow: 'signedIn',
    hasSecret: true,
    body: changePasswordInput,
  },
} as const satisfies EndpointTable;
