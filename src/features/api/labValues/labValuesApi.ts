import {PAGE_LIMIT} from '../../../../contract/pageLimits';
import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import type {LabValue} from '../../../../contract/schemas/labValues';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {keepLive, prefetch} from '../../subjects/offlineRead';
import {uploadReport, withdrawReport} from '../reports/reportWrites';
import {correctLabValue, recordLabValues, removeLabValue} from './labValueWrites';

export const labValuesApi = defineSubject({
  tag: 'LabValue',
  events: ['observation.changed', ...RECORD_EVENTS],
  polling: 'fast',
  reads: ({read, pagedRead}) => ({
    labValues: pagedRead('GET /observations', {
      input: {include: 'errors', limit: PAGE_LIMIT},
      trustsEvents: true,
    }),
    reportValues: read('GET /reports/:id/observations'),
    labValueHistory: read('GET /observations/:id/history'),
  }),
  offline: ({labValues}, patientIds) => ({
    doctor: patientIds.map((patientId, position) => prefetch(labValues, {patientId}, position)),
  }),
  pending: definePending<LabValue>(({add, update, transform}) => [
    add(recordLabValues, ({input}) => input.values),
    add(uploadReport, ({input}) => input.values ?? []),
    update(correctLabValue, ({input}, {id}) => id === input.value.id && input.value),
    update(
      removeLabValue,
      ({input, queuedAt}, {id, enteredInErrorAt}) =>
        id === input.value.id && !enteredInErrorAt && {enteredInErrorAt: queuedAt},
    ),
    transform(withdrawReport, (rows, {input}) =>
      rows.filter(row => row.reportId !== input.report.id),
    ),
  ]),
});

/** The list changes only with the server's catalogue, and a restart refetches everything. */
export const labTestsApi = defineSubject({
  tag: 'LabTest',
  events: [],
  polling: 'slow',
  reads: ({read}) => ({labTests: read('GET /lab-tests', {showsSavedAtOnce: true})}),
  offline: ({labTests}) => {
    const reads = [keepLive(labTests, undefined)];
    return {doctor: reads, staff: reads, centre: reads};
  },
  pending: null,
});
