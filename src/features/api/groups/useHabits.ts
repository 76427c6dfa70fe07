import {createSelector} from '@reduxjs/toolkit';

import type {Habits} from '../../../../contract/schemas/groups';
import {useAppSelector} from '../../redux/hooks';
import type {RootState} from '../../redux/storeTypes';
import {groupsApi} from './groupsApi';
import {setOwnDefault} from './groupWrites';

const NO_HABITS: Habits = {
  frequentMedicineIds: [],
  ownDefaults: [],
  sentStarterIds: [],
  diagnoses: [],
};

const selectRead = groupsApi.endpoints.habits.select();

const selectHabits = createSelector(
  [(state: RootState) => selectRead(state).data ?? NO_HABITS, setOwnDefault.selectPending],
  (habits, changes): Habits => {
    let {ownDefaults} = habits;
    for (const {medicineId, directions} of changes.map(write => write.input)) {
      const others = ownDefaults.filter(own => own.medicineId !== medicineId);
      ownDefaults = directions ? [...others, {...directions, medicineId}] : others;
    }
    return {...habits, ownDefaults};
  },
);

/** A doctor's are kept from the start of the session. Nobody else has any. */
export const useHabits = () => useAppSelector(selectHabits);
