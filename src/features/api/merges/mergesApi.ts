import {defineSubject} from '../../subjects/defineSubject';

export const mergesApi = defineSubject({
  tag: 'Merge',
  events: ['patient.changed'],
  polling: 'slow',
  reads: ({read}) => ({
    merges: read('GET /merges', {isSaved: false}),
    mergeAdditions: read('GET /merges/:id/additions', {isSaved: false, keepUnusedDataFor: 0}),
  }),
  offline: null,
  pending: null,
});

export const {useMergesQuery, useMergeAdditionsQuery} = mergesApi;
