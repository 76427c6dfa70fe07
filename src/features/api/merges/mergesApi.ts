import {defineSubject} from '../../subjects/defineSubject';

export const mergesApi = defineSubject({
  tag: 'Merge',
  events: ['patient.changed'],
  polling: 'slow',
  reads: ({read}) => ({merges: read('GET /merges', {isSaved: false})}),
  offline: null,
  pending: null,
});

export const {useMergesQuery} = mergesApi;
