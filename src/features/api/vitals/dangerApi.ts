import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import {defineSubject} from '../../subjects/defineSubject';
import {AT_START, keepLive} from '../../subjects/offlineRead';
import {vitalsApi} from './vitalsApi';

/** The readings on the queue's rows. Its own event spares it a refetch on each saved note. */
export const dangerApi = defineSubject({
  tag: 'Danger',
  events: ['danger.changed', 'observation.changed', ...RECORD_EVENTS],
  polling: 'fast',
  reads: ({read}) => ({readings: read('GET /vitals/dangerous', {input: {include: 'everyone'}})}),
  offline: ({readings}) => {
    const reads = [keepLive(readings, undefined, AT_START)];
    return {doctor: reads, staff: reads};
  },
  pending: vitalsApi.pending,
});
