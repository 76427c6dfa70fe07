import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';

import {listDangerousVitals} from '../../../../contract/rules/chart/vitals';
import {latestOfDay} from '../../../../contract/rules/visits/latestOfDay';
import type {RootState} from '../../redux/storeTypes';
import {dangerApi} from '../vitals/dangerApi';
import type {ShownEntry} from './applyPendingToQueue';
import {selectOpenFrom} from './selectQueue';

const selectRead = dangerApi.endpoints.dangerousVitals.select();

const selectReadings = createSelector(
  [(state: RootState) => selectRead(state).data?.items, dangerApi.pending.selectWrites],
  (stored = [], writes) =>
    dangerApi.pending
      .apply(stored, writes)
      .filter(reading => !reading.enteredInErrorAt)
      .sort((a, b) => (a.takenAt < b.takenAt ? 1 : -1)),
);

const selectFinder = createSelector([selectReadings, selectOpenFrom], (readings, since) =>
  weakMapMemoize(({patientId, patient}: ShownEntry) => {
    const own = readings.filter(reading => reading.patientId === patientId);
    const isInDanger =
      own[0] && listDangerousVitals(latestOfDay(own, since), patient.dob, since)[0];
    return isInDanger ? own : undefined;
  }),
);

/** The patient's readings, unsent ones too, if the latest of any measure is dangerous. */
export const selectVitalsInDanger = (state: RootState, entry: ShownEntry) =>
  selectFinder(state)(entry);
