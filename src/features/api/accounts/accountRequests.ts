import {defineRequest} from '../../cache/useRequest';

const CHANGES_SESSION = {refreshes: ['Session']} as const;

export const accountRequests = {
  endSession: defineRequest('DELETE /me/sessions/:id', CHANGES_SESSION),
  endOtherSessions: defineRequest('DELETE /me/sessions', CHANGES_SESSION),
  linkRecord: defineRequest('POST /auth/link'),
  switchMember: defineRequest('POST /auth/switch'),
  changePassword: defineRequest('POST /auth/password/change', CHANGES_SESSION),
  startTotp: defineRequest('POST /me/totp'),
  confirmTotp: defineRequest('POST /me/totp/confirm', {refreshes: ['Session', 'Member']}),
  removeTotp: defineRequest('POST /me/totp/remove', {refreshes: ['Session', 'Member']}),
  requestOwnCode: defineRequest('POST /me/phone/request'),
  verifyOwnPhone: defineRequest('POST /me/phone/verify', CHANGES_SESSION),
  removeOwnPhone: defineRequest('POST /me/phone/remove', CHANGES_SESSION),
};
