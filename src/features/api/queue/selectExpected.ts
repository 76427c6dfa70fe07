import {createSelector} from '@reduxjs/toolkit';

import {isActiveFollowUp} from '../../../../contract/rules/followUps';
import {isActive} from '../../../../contract/rules/queue/moves';
import type {FollowUp} from '../../../../contract/schemas/followUps';
import {clinicToday} from '../../clock/serverTime';
import type {MaybeUnsent} from '../../outbox/definePending';
import type {RootState} from '../../redux/storeTypes';
import {appointmentsApi} from '../appointments/appointmentsApi';
import {followUpsApi} from '../followUps/followUpsApi';
import {selectQueue} from './selectQueue';

/** An appointment if it has a time, and otherwise a follow-up. */
export type Expected = MaybeUnsent<
  Pick<FollowUp, 'id' | 'patientId' | 'patientName' | 'doctorId' | 'time' | 'note'>
>;

const selectUpcoming = followUpsApi.endpoints.followUps.select({view: 'upcoming'});
const selectDayReader = createSelector([clinicToday], date =>
  appointmentsApi.endpoints.appointments.select({date}),
);

const selectBookedToday = createSelector(
  [
    (state: RootState) => selectDayReader(state)(state).data?.pages,
    appointmentsApi.pending.selectWrites,
    clinicToday,
  ],
  (pages = [], writes, today) =>
    appointmentsApi.pending
      .apply(
        pages.flatMap(page => page.items),
        writes,
      )
      .filter(({date, status}) => date === today && status === 'booked')
      .sort((a, b) => a.time.localeCompare(b.time)),
);

const selectDueToday = createSelector(
  [
    (state: RootState) => selectUpcoming(state).data?.pages,
    followUpsApi.pending.selectWrites,
    clinicToday,
  ],
  (pages = [], writes, today) =>
    followUpsApi.pending
      .apply(
        pages.flatMap(page => page.items),
        writes,
      )
      .filter(row => isActiveFollowUp(row) && row.dueDate === today)
      .map(row => ({...row, time: null}))
      .sort((a, b) => a.patientName.localeCompare(b.patientName)),
);

type Visitor = {patientId: string; doctorId: string};

const isSameAs = (a: Visitor) => (b: Visitor) =>
  a.patientId === b.patientId && a.doctorId === b.doctorId;

/** Who has yet to come today: appointments by time, then follow-ups that are due. */
export const selectExpected = createSelector(
  [selectBookedToday, selectDueToday, selectQueue],
  (booked, due, entries): Expected[] => [
    ...booked.filter(row => !entries.filter(isActive).some(isSameAs(row))),
    ...due.filter(
      row =>
        due.find(isSameAs(row)) === row &&
        !booked.some(isSameAs(row)) &&
        !entries.some(({patientId, status}) => patientId === row.patientId && status !== 'removed'),
    ),
  ],
);
