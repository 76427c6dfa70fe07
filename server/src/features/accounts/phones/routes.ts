import {route} from '../../../shared/http/route';
import {codesByUser} from '../limits';
import {confirmOwnPassword} from '../passwords/checkPassword';
import {findPhone} from './findPhone';
import {readOwnPhone, setPhone, verifyOwnPhone} from './ownPhone';
import {countCodeRequest, countCodeTry, requireSms, sendCode} from './phoneCodes';
import {signInByCode} from './signInByCode';

export const phoneRoutes = [
  route('POST /auth/otp/request', {
    before: async (call, {body}) => {
      requireSms(call);
      const found = await findPhone(call, body.phone);
      await countCodeRequest(call, found.phone);
      return found;
    },
    handle: (call, {body, before: {phone, isKnown}}) =>
      isKnown && sendCode(call, phone, body.language),
  }),
  route('POST /auth/otp/verify', {
    before: async (call, {body}) => {
      const found = await findPhone(call, body.phone);
      await countCodeTry(call, found.phone);
      return found;
    },
    handle: (call, {body, before}) => signInByCode(call, before, body),
  }),
  route('POST /me/phone/request', {
    before: async (call, {body}) => {
      requireSms(call);
      const phone = await readOwnPhone(call, body.phone);
      await confirmOwnPassword(call, body.password);
      await codesByUser.spend(call, call.actor.userId);
      await countCodeRequest(call, phone);
      return phone;
    },
    handle: (call, {body, before}) => sendCode(call, before, body.language),
  }),
  route('POST /me/phone/verify', {
    before: async (call, {body}) => {
      const phone = await readOwnPhone(call, body.phone);
      await countCodeTry(call, phone);
      return phone;
    },
    handle: (call, {body, before}) => verifyOwnPhone(call, before, body.code),
  }),
  route('POST /me/phone/remove', {
    before: (call, {body}) => confirmOwnPassword(call, body.password),
    handle: call => setPhone(call, call.actor.userId, null),
  }),
];
