import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import type {Vitals} from '../../../../contract/schemas/visits';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {prefetch} from '../../subjects/offlineRead';
import {recordVitals, removeVitals} from './vitalsWrites';

export const vitalsApi = defineSubject({
  tag: 'Vitals',
  events: ['visit.changed', ...RECORD_EVENTS],
  polling: 'fast',
  reads: ({read}) => ({vitals: read('GET /vitals')}),
  offline: ({vitals}, patientIds) => ({
    doctor: patientIds.map((patientId, position) => prefetch(vitals, {patientId}, position)),
  }),
  pending: definePending<Vitals>(({add, remove}) => [
    add(recordVitals, ({input}) => [input.vitals]),
    remove(removeVitals, ({vitals}) => vitals.id),
  ]),
});
