import type {Page} from '../../../../contract/schemas/common';
import type {ListedVisit, Vitals} from '../../../../contract/schemas/visits';
import {api, BY_CURSOR} from '../../cache/api';
import {readTags} from '../../cache/tags';

export const visitsApi = api.injectEndpoints({
  endpoints: build => ({
    patientVisits: build.infiniteQuery<Page<ListedVisit>, string, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg: patientId, pageParam: cursor}) => ({
        path: '/visits',
        params: {patientId, cursor},
      }),
      providesTags: (_page, _error, patientId) => readTags('Visit', patientId),
    }),
    openVisits: build.query<Page<ListedVisit>, void>({
      query: () => '/visits',
      providesTags: readTags('Visit'),
    }),
    vitals: build.query<Page<Vitals>, string>({
      query: patientId => ({path: '/vitals', params: {patientId}}),
      providesTags: (_page, _error, patientId) => readTags('Visit', patientId),
    }),
  }),
});

export const {usePatientVisitsInfiniteQuery, useOpenVisitsQuery, useVitalsQuery} = visitsApi;
