import {defineRequest} from '../../cache/useRequest';

export const centreRequests = {
  invite: defineRequest('POST /centres', {refreshes: ['Centre', 'Clinic']}),
  inviteAgain: defineRequest('POST /centres/:id/invite', {refreshes: ['Centre']}),
  makeLinkCode: defineRequest('POST /centres/codes'),
  linkClinic: defineRequest('POST /centres/link', {refreshes: ['Centre']}),
  unlink: defineRequest('DELETE /centres/:id', {refreshes: ['Centre', 'Order', 'Session']}),
};
