import {useMemo} from 'react';

import type {Habits} from '../../../../contract/schemas/groups';
import {useAppSelector} from '../../redux/hooks';
import {useMember} from '../../session/useSession';
import {useHabitsQuery} from './groupsApi';
import {setOwnDefault} from './groupWrites';

const NO_HABITS: Habits = {
  frequentMedicineIds: [],
  ownDefaults: [],
  sentStarterIds: [],
  diagnoses: [],
};

export const useHabits = (): Habits => {
  const isDoctor = useMember()?.role === 'doctor';
  const {habits} = useHabitsQuery(undefined, {
    skip: !isDoctor,
    selectFromResult: ({currentData}) => ({habits: currentData ?? NO_HABITS}),
  });
  const changes = useAppSelector(setOwnDefault.selectPending);

  return useMemo(() => {
    let {ownDefaults} = habits;
    for (const {medicineId, directions} of changes.map(write => write.input)) {
      const others = ownDefaults.filter(own => own.medicineId !== medicineId);
      ownDefaults = directions ? [...others, {...directions, medicineId}] : others;
    }
    return {...habits, ownDefaults};
  }, [habits, changes]);
};
