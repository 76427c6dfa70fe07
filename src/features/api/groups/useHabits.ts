import {createSelector} from '@reduxjs/toolkit';

import type {Habits} from '../../../../contract/schemas/groups';
import {useAppSelector} from '../../redux/hooks';
import type {RootState} from '../../redux/storeTypes';
import {habitsApi} from './groupsApi';

const NO_HABITS: Habits = {
  frequentMedicineIds: [],
  ownDefaults: [],
  sentStarterIds: [],
  diagnoses: [],
};

const selectRead = habitsApi.endpoints.habits.select();

const selectHabits = createSelector(
  [(state: RootState) => selectRead(state).data ?? NO_HABITS, habitsApi.pending.selectWrites],
  (habits, writes) => ({
    ...habits,
    ownDefaults: [...habitsApi.pending.apply(habits.ownDefaults, writes)],
  }),
);

/** Empty for anyone but a doctor. */
export const useHabits = () => useAppSelector(selectHabits);
