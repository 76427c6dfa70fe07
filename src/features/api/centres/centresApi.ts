import {defineSubject} from '../../subjects/defineSubject';
import {keepLive} from '../../subjects/offlineRead';

export const centresApi = defineSubject({
  tag: 'Centre',
  events: ['centre.changed'],
  polling: 'slow',
  reads: ({read}) => ({centres: read('GET /centres')}),
  offline: ({centres}) => ({
    doctor: [keepLive(centres, undefined)],
    centre: [keepLive(centres, undefined)],
  }),
  pending: null,
});

export const {useCentresQuery} = centresApi;
