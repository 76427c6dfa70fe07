import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';

import {listCriticalValues} from '../../../../contract/rules/chart/labSeries';
import type {RootState} from '../../redux/storeTypes';
import {labValuesApi} from '../labValues/labValuesApi';
import {dangerApi} from '../vitals/dangerApi';
import {selectOpenFrom} from './selectQueue';

const selectRead = dangerApi.endpoints.readings.select();

const selectVitalsFinder = createSelector(
  [
    (state: RootState) => selectRead(state).data?.items,
    dangerApi.pending.selectWrites,
    selectOpenFrom,
  ],
  (stored = [], writes, since) => {
    const readings = dangerApi.pending
      .apply(stored, writes)
      .filter(reading => !reading.enteredInErrorAt && reading.date >= since)
      .sort((a, b) => (a.takenAt < b.takenAt ? 1 : -1));
    return weakMapMemoize((id: string) => readings.filter(({patientId}) => patientId === id));
  },
);

const selectCriticalFinder = createSelector(
  [
    (state: RootState) => selectRead(state).data?.criticalValues,
    labValuesApi.pending.selectWrites,
    selectOpenFrom,
  ],
  (stored = [], writes, today) => {
    const values = [...labValuesApi.pending.apply(stored, writes)].sort((a, b) =>
      a.takenOn + a.recordedAt < b.takenOn + b.recordedAt ? 1 : -1,
    );
    return weakMapMemoize((id: string) =>
      listCriticalValues(
        values.filter(({patientId}) => patientId === id),
        today,
      ),
    );
  },
);

/** The patient's vitals of the queue's day, newest first, unsent ones too. */
export const selectTodaysVitals = (state: RootState, patientId: string) =>
  selectVitalsFinder(state)(patientId);

/** The critical lab values of a patient who is in the queue, unsent ones too. */
export const selectCriticalValues = (state: RootState, patientId: string) =>
  selectCriticalFinder(state)(patientId);
