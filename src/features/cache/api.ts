import {createApi} from '@reduxjs/toolkit/query/react';

import {baseQuery} from './baseQuery';
import {TAG_TYPES} from './tags';

/** The one cache. Each resource's module injects its endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // By default one slow read would hold back every live update. See `refetchWhenStale`.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: 120,
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});

/** `infiniteQueryOptions` for any list that takes a cursor. */
export const BY_CURSOR = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: {nextCursor: string | null}) => page.nextCursor,
};
