import {route} from '../../../shared/http/route';
import {resetsToEmail, spendAddressMessage} from '../limits';
import {confirmOwnPassword, lockCheckedUser} from './checkPassword';
import {rememberDevice} from './deviceCookie';
import {hashNewPassword} from './hashNewPassword';
import {checkReset, resetPassword, sendResetLink} from './resetPassword';
import {setPassword} from './setPassword';
import {checkLogin, signInByPassword} from './signInByPassword';

export const passwordRoutes = [
  route('POST /auth/login', {
    before: (call, {body}) => checkLogin(call, body),
    handle: async (call, {body, before}) =>
      signInByPassword(call, await lockCheckedUser(call, before), body.memberId),
  }),
  route('POST /auth/password/forgot', {
    before: async (call, {body}) => {
      await resetsToEmail.spend(call, body.email);
      await spendAddressMessage(call);
    },
    handle: (call, {body}) => sendResetLink(call, body.email),
  }),
  route('POST /auth/password/reset', {
    before: (call, {body}) => checkReset(call, body),
    handle: (call, {body, before}) => resetPassword(call, body.token, before),
  }),
  route('POST /auth/password/change', {
    before: async (call, {body}) => {
      const user = await confirmOwnPassword(call, body.currentPassword, 'currentPassword');
      return {user, passwordHash: await hashNewPassword(body.password, user.email)};
    },
    handle: async (call, {before: {user, passwordHash}}) => {
      await lockCheckedUser(call, user);
      await setPassword(call, user.id, passwordHash);
      await rememberDevice(call, user.id);
    },
  }),
];
