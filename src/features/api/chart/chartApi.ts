import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import {defineSubject} from '../../subjects/defineSubject';
import {keepLive, prefetch} from '../../subjects/offlineRead';
import {pendingChart} from './pendingChart';

export const chartApi = defineSubject({
  tag: 'Chart',
  events: ['chart.changed', 'order.changed', ...RECORD_EVENTS],
  polling: 'fast',
  reads: ({read}) => ({
    chart: read('GET /chart', {showsSavedAtOnce: true, trustsEvents: true}),
    conditionHistory: read('GET /conditions/:id/history'),
  }),
  // The next patient's is in memory, so that it shows in the first frame.
  offline: ({chart}, patientIds) => ({
    doctor: patientIds.map((patientId, position) =>
      (position === 0 ? keepLive : prefetch)(chart, {patientId}),
    ),
  }),
  pending: pendingChart,
});
