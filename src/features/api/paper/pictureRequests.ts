import {defineRequest} from '../../cache/useRequest';

const options = {refreshes: ['Clinic']} as const;

export const PICTURE_REQUESTS = {
  logo: {
    add: defineRequest('POST /clinic/logo', options),
    remove: defineRequest('DELETE /clinic/logo', options),
  },
  signature: {
    add: defineRequest('POST /me/signature', options),
    remove: defineRequest('DELETE /me/signature', options),
  },
};
