import {createSelector} from '@reduxjs/toolkit';

import type {Habits} from '../../../../contract/schemas/groups';
import {useAppSelector} from '../../redux/hooks';
import type {RootState} from '../../redux/storeTypes';
import {habitsApi} from './groupsApi';
import {changeAdviceLines} from './groupWrites';

const NO_HABITS: Habits = {
  frequentMedicineIds: [],
  ownDefaults: [],
  sentStarterIds: [],
  diagnoses: [],
  adviceLines: [],
};

const selectRead = habitsApi.endpoints.habits.select();

const selectHabits = createSelector(
  [
    (state: RootState) => selectRead(state).data ?? NO_HABITS,
    habitsApi.pending.selectWrites,
    changeAdviceLines.selectPending,
  ],
  (habits, writes, adviceWrites) => ({
    ...habits,
    ownDefaults: [...habitsApi.pending.apply(habits.ownDefaults, writes)],
    adviceLines: adviceWrites.reduce(
      (lines, {input: {add = [], remove = []}}) => [
        ...new Set([...lines.filter(line => !remove.includes(line)), ...add]),
      ],
      habits.adviceLines,
    ),
  }),
);

/** Empty for anyone but a doctor. */
export const useHabits = () => useAppSelector(selectHabits);
