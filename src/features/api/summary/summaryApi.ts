import type {Summary, SummaryQuery} from '../../../../contract/schemas/summary';
import {api} from '../../cache/api';

export const {useSummaryQuery} = api.injectEndpoints({
  endpoints: build => ({
    summary: build.query<Summary, SummaryQuery>({
      query: params => ({path: '/summary', params}),
      providesTags: ['Summary', 'Queue'],
      keepUnusedDataFor: 0,
    }),
  }),
});
