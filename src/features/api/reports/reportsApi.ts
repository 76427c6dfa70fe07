import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import type {Report} from '../../../../contract/schemas/reports';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {prefetch} from '../../subjects/offlineRead';
import {withdrawReport} from './reportWrites';

export const reportsApi = defineSubject({
  tag: 'Report',
  events: [
    'report.resulted',
    'order.changed',
    'observation.changed',
    'centre.changed',
    ...RECORD_EVENTS,
  ],
  polling: 'fast',
  reads: ({read, pagedRead}) => ({
    reports: pagedRead('GET /reports', {trustsEvents: true}),
    unseenReports: pagedRead('GET /inbox/reports'),
    report: read('GET /reports/:id'),
    reportFile: read('GET /reports/:id/file', {wantsFile: true}),
  }),
  offline: ({reports}, patientIds) => ({
    doctor: patientIds.map((patientId, position) => prefetch(reports, {patientId}, position)),
  }),
  // A report is marked as unsent, and stays open until the server has its withdrawal.
  pending: definePending<Report>(({update}) => [
    update(withdrawReport, ({input}, {id}) => id === input.report.id && {}),
  ]),
});

export const {useReportsInfiniteQuery, useReportQuery, useReportFileQuery} = reportsApi;
