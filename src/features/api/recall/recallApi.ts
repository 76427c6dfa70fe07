import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import type {RecalledPatient} from '../../../../contract/schemas/recall';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {recordDeath} from '../patients/patientWrites';

export const recallApi = defineSubject({
  tag: 'Recall',
  events: ['chart.changed', 'patient.changed', ...RECORD_EVENTS],
  polling: 'slow',
  reads: ({pagedRead}) => ({
    // Only a list's first page is saved, so it is long enough for a day's calls.
    recall: pagedRead('GET /recall', {tags: ['Recall', 'FollowUp'], input: {limit: 100}}),
  }),
  offline: null,
  pending: definePending<RecalledPatient>(({transform}) => [
    transform(recordDeath, (rows, {input}) =>
      rows.filter(({id}) => !input.diedOn || id !== input.id),
    ),
  ]),
});
