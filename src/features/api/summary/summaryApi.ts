import {defineSubject} from '../../subjects/defineSubject';

export const summaryApi = defineSubject({
  tag: 'Summary',
  events: [],
  polling: 'slow',
  reads: ({read}) => ({
    summary: read('GET /summary', {tags: ['Summary', 'Queue'], keepUnusedDataFor: 0}),
  }),
  offline: null,
  pending: null,
});

export const {useSummaryQuery} = summaryApi;
