import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import {defineSubject} from '../../subjects/defineSubject';
import {AT_START, keepLive} from '../../subjects/offlineRead';
import {vitalsApi} from './vitalsApi';

/** The vitals that mark rows of the queue. Its own event spares it a refetch on each saved note. */
export const dangerApi = defineSubject({
  tag: 'Danger',
  events: ['danger.changed', ...RECORD_EVENTS],
  polling: 'fast',
  reads: ({read}) => ({dangerousVitals: read('GET /vitals/dangerous')}),
  offline: ({dangerousVitals}) => {
    const reads = [keepLive(dangerousVitals, undefined, AT_START)];
    return {doctor: reads, staff: reads};
  },
  pending: vitalsApi.pending,
});
