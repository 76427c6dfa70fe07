import type {Page} from '../../../../contract/schemas/common';
import type {Prescription} from '../../../../contract/schemas/prescriptions';
import {api, BY_CURSOR} from '../../cache/api';
import {readTags} from '../../cache/tags';

type Filter = {patientId?: string; status?: string; q?: string};

export const prescriptionsApi = api.injectEndpoints({
  endpoints: build => ({
    prescriptions: build.infiniteQuery<Page<Prescription>, Filter, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg, pageParam: cursor}) => ({
        path: '/prescriptions',
        params: {...queryArg, cursor},
        showsSavedAtOnce: queryArg.patientId !== undefined,
      }),
      providesTags: (_page, _error, {patientId}) => readTags('Prescription', patientId),
    }),
    prescription: build.query<Prescription, string>({
      query: id => `/prescriptions/${encodeURIComponent(id)}`,
      providesTags: found => readTags('Prescription', found?.patientId),
    }),
    ownDrafts: build.query<Page<Prescription>, void>({
      query: () => ({path: '/prescriptions', params: {status: 'draft'}}),
      providesTags: readTags('Prescription'),
    }),
  }),
});

export const {usePrescriptionsInfiniteQuery, usePrescriptionQuery} = prescriptionsApi;
export const useOwnDraftsQuerySubscription =
  prescriptionsApi.endpoints.ownDrafts.useQuerySubscription;
