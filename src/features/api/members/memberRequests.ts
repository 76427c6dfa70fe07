import {defineRequest} from '../../cache/useRequest';

export const memberRequests = {
  changeAccess: defineRequest('PATCH /members/:id', {refreshes: ['Clinic']}),
  resetTwoStep: defineRequest('DELETE /members/:id/totp', {refreshes: ['Member']}),
  requireTwoStep: defineRequest('PUT /clinic/two-step', {refreshes: ['Clinic']}),
  sendInvite: defineRequest('POST /invites', {refreshes: ['Member']}),
  resendInvite: defineRequest('POST /invites/:id/resend', {refreshes: ['Member']}),
  revokeInvite: defineRequest('DELETE /invites/:id', {refreshes: ['Member']}),
  issueDeskCode: defineRequest('POST /patients/:id/access/code'),
  unlinkSignIn: defineRequest('DELETE /patients/:id/access/:memberId', {refreshes: ['Member']}),
};
