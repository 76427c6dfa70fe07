import {createAction} from '@reduxjs/toolkit';
import {createApi} from '@reduxjs/toolkit/query/react';

import {baseQuery} from './baseQuery';
import type {Tag, TagType} from './tags';

/**
 * The one cache. `defineSubject` adds each subject's tag and reads. Events keep it current, so only a
 * read that changes without one needs `refetchOnMountOrArgChange`.
 */
export const api = createApi({
  baseQuery,
  tagTypes: [] as TagType[],
  // By default one slow read would delay every live update.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: 120,
  endpoints: () => ({}),
});

/** Every event, poll and write refreshes through this action, so saved replies can follow it. */
export const invalidateTags = createAction<readonly Tag[]>(api.util.invalidateTags.type);
