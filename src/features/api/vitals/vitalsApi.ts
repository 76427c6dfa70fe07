import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import type {Vitals} from '../../../../contract/schemas/visits';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {prefetch} from '../../subjects/offlineRead';
import {recordVitals, removeVitals} from './vitalsWrites';

export const vitalsApi = defineSubject({
  tag: 'Vitals',
  events: ['danger.changed', ...RECORD_EVENTS],
  polling: 'fast',
  reads: ({read, pagedRead}) => ({
    vitals: pagedRead('GET /vitals', {input: {include: 'errors'}, trustsEvents: true}),
    vitalsHistory: read('GET /vitals/:id/history'),
  }),
  offline: ({vitals}, patientIds) => ({
    doctor: patientIds.map((patientId, position) => prefetch(vitals, {patientId}, position)),
  }),
  pending: definePending<Vitals>(({add, update}) => [
    add(recordVitals, ({input}) => [input.vitals]),
    update(
      recordVitals,
      ({input, reply}, {id}) => id === input.vitals.id && (reply ?? input.vitals),
    ),
    update(
      removeVitals,
      ({input, queuedAt}, {id, enteredInErrorAt}) =>
        id === input.vitals.id && !enteredInErrorAt && {enteredInErrorAt: queuedAt},
    ),
  ]),
});
