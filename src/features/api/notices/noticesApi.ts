import type {NoticePage} from '../../../../contract/schemas/notices';
import {defineWrite} from '../../outbox/defineWrite';
import {api, BY_CURSOR} from '../../cache/api';

export const {useNoticesInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    notices: build.infiniteQuery<NoticePage, void, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({pageParam: cursor}) => ({path: '/notices', params: {cursor}}),
      providesTags: ['Notice'],
    }),
  }),
});

/** Without `ids`, every notice. */
export const readNotices = defineWrite<{ids?: string[]}>('readNotices', body => ({
  method: 'POST',
  path: '/notices/read',
  body,
  refreshes: ['Notice'],
}));
