import {useMemo} from 'react';

import {
  checkPrescription,
  type SafetyCheck,
} from '../../../../contract/rules/safety/checkPrescription';
import {useSafetyKnowledge} from './medicinesApi';
import {useFindMedicine} from './useFindMedicine';

type Draft = Pick<SafetyCheck, 'today' | 'items' | 'runningCourses'> &
  Partial<Pick<SafetyCheck, 'patient'>>;

/** A draft's warnings and notes. Null until the device holds the patient and the safety data. */
export const useDraftCheck = ({patient, today, items, runningCourses}: Draft) => {
  const knowledge = useSafetyKnowledge();
  const findMedicine = useFindMedicine();
  const {dob, allergies, weightKg} = patient ?? {};

  return useMemo(() => {
    if (!knowledge || !dob || !allergies) {
      return null;
    }
    return checkPrescription({
      patient: {dob, allergies, weightKg},
      today,
      items,
      runningCourses,
      findMedicine,
      knowledge,
    });
  }, [dob, allergies, weightKg, today, items, runningCourses, findMedicine, knowledge]);
};
