import type {Page} from '../../../../contract/schemas/common';
import type {FollowUp, FollowUpView} from '../../../../contract/schemas/followUps';
import {api, BY_CURSOR} from '../../cache/api';
import {readTags} from '../../cache/tags';

export type FollowUpFilter = {view: Exclude<FollowUpView, 'all'>; patientId?: string};

export const followUpsApi = api.injectEndpoints({
  endpoints: build => ({
    followUps: build.infiniteQuery<Page<FollowUp>, FollowUpFilter, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg, pageParam: cursor}) => ({
        path: '/followups',
        params: {...queryArg, cursor},
      }),
      providesTags: (_page, _error, {patientId}) => readTags('FollowUp', patientId),
    }),
  }),
});

export const {useFollowUpsInfiniteQuery} = followUpsApi;
