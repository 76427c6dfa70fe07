import {defineRequest} from '../../cache/useRequest';

export const displayLinkRequests = {
  create: defineRequest('POST /display-links', {refreshes: ['DisplayLink']}),
  revoke: defineRequest('DELETE /display-links/:id', {refreshes: ['DisplayLink']}),
};
