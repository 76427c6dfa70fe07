import {defineRequest} from '../../cache/useRequest';

export const mergeRequests = {
  merge: defineRequest('POST /merges', {refreshes: 'everything'}),
  undo: defineRequest('POST /merges/:id/undo', {refreshes: 'everything'}),
};
