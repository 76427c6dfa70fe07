import type {Page} from '../../../../contract/schemas/common';
import type {WaitEntry} from '../../../../contract/schemas/queue';
import {api} from '../../cache/api';

export const queueApi = api.injectEndpoints({
  endpoints: build => ({
    /** Every doctor's entries of today, the closed ones too. */
    queue: build.query<Page<WaitEntry>, void>({
      query: () => ({path: '/queue', params: {include: 'closed'}}),
      providesTags: ['Queue'],
    }),
  }),
});
