import type {Page} from '../../../../contract/schemas/common';
import type {Merge, MergeInput} from '../../../../contract/schemas/patients';
import {api} from '../../cache/api';

const MOVED_BY_A_MERGE = [
  'Merge',
  'Patient',
  'PatientLink',
  'Queue',
  'Visit',
  'Prescription',
  'Order',
  'Report',
  'FollowUp',
] as const;

// A merge needs its answer at once, so it never waits in the send queue.
export const {useMergesQuery, useMergePatientsMutation, useUndoMergeMutation} = api.injectEndpoints(
  {
    endpoints: build => ({
      merges: build.query<Page<Merge>, string>({
        query: patientId => ({path: '/merges', params: {patientId}}),
        providesTags: ['Merge'],
        extraOptions: {isSaved: false},
      }),
      mergePatients: build.mutation<Merge, MergeInput>({
        query: body => ({path: '/merges', method: 'POST', body}),
        invalidatesTags: MOVED_BY_A_MERGE,
      }),
      undoMerge: build.mutation<Merge, string>({
        query: id => ({path: `/merges/${id}/undo`, method: 'POST'}),
        invalidatesTags: MOVED_BY_A_MERGE,
      }),
    }),
  },
);
