import {PAGE_LIMIT} from '../../../../contract/pageLimits';
import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import type {RootState} from '../../redux/storeTypes';
import {defineSubject} from '../../subjects/defineSubject';
import {AT_START, keepLive} from '../../subjects/offlineRead';
import {pendingBills} from './pendingBills';

export const selectHasFees = (state: RootState) => !!state.session.clinic?.fees;

export const billsApi = defineSubject({
  tag: 'Bill',
  events: ['bill.changed', ...RECORD_EVENTS],
  polling: 'fast',
  reads: ({read, pagedRead}) => ({
    todaysBills: read('GET /bills/today'),
    bills: pagedRead('GET /bills'),
    bill: read('GET /bills/:id'),
    billChanges: read('GET /bills/:id/history'),
  }),
  offline: ({todaysBills}, _patientIds, state) => {
    const reads = selectHasFees(state) ? [keepLive(todaysBills, undefined, AT_START)] : [];
    return {doctor: reads, staff: reads};
  },
  pending: pendingBills,
});

/** Unsettled bills of earlier days. Their own event spares them a refetch on each of today's payments. */
export const duesApi = defineSubject({
  tag: 'Due',
  events: ['due.changed', ...RECORD_EVENTS],
  polling: 'slow',
  reads: ({pagedRead}) => ({
    dues: pagedRead('GET /bills', {input: {view: 'dues', limit: PAGE_LIMIT}}),
  }),
  offline: ({dues}, _patientIds, state) => {
    const reads = selectHasFees(state) ? [keepLive(dues, undefined)] : [];
    return {doctor: reads, staff: reads};
  },
  pending: pendingBills,
});
