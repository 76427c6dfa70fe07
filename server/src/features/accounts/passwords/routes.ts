import {hash} from '@node-rs/argon2';

import {sessionSchema} from '../../../../../contract/schemas/accounts';
import {
  changePasswordInput,
  forgotPasswordInput,
  loginInput,
  resetPasswordInput,
  resetSessionSchema,
} from '../../../../../contract/schemas/signIn';
import {route} from '../../../shared/http/route';
import {resetsToEmail, spendAddressMessage} from '../limits';
import {confirmOwnPassword, holdPassword} from './checkPassword';
import {hashResetPassword, resetPassword, sendResetLink} from './resetPassword';
import {setPassword} from './setPassword';
import {checkLogin, signInByPassword} from './signInByPassword';

export const passwordRoutes = [
  route({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with e-mail and password',
    allow: 'anyone',
    holdsSecret: true,
    body: loginInput,
    reply: sessionSchema,
    before: (call, {body}) => checkLogin(call, body),
    handle: async (call, {body, before}) =>
      signInByPassword(call, await holdPassword(call, before), body.memberId),
  }),
  route({
    method: 'post',
    path: '/auth/password/forgot',
    summary: 'Ask for a password reset link by mail',
    allow: 'anyone',
    body: forgotPasswordInput,
    status: 202,
    before: async (call, {body}) => {
      await resetsToEmail.spend(call, body.email);
      await spendAddressMessage(call);
    },
    handle: (call, {body}) => sendResetLink(call, body.email),
  }),
  route({
    method: 'post',
    path: '/auth/password/reset',
    summary: 'Set a new password from a reset link, and sign in',
    allow: 'anyone',
    holdsSecret: true,
    body: resetPasswordInput,
    reply: resetSessionSchema,
    before: (call, {body}) => hashResetPassword(call, body),
    handle: (call, {body, before}) => resetPassword(call, body.token, before),
  }),
  route({
    method: 'post',
    path: '/auth/password/change',
    summary: 'Change your password and end your other sessions',
    allow: 'signedIn',
    holdsSecret: true,
    body: changePasswordInput,
    before: async (call, {body}) => ({
      user: await confirmOwnPassword(call, body.currentPassword, 'currentPassword'),
      passwordHash: await hash(body.password),
    }),
    handle: async (call, {before: {user, passwordHash}}) => {
      await holdPassword(call, user);
      await setPassword(call, user.id, passwordHash);
    },
  }),
];
