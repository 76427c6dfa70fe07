import {useMemo} from 'react';

import {
  checkPrescription,
  type SafetyCheck,
} from '../../../../contract/rules/safety/checkPrescription';
import {useSafetyKnowledge} from './medicinesApi';
import {useFindMedicine} from './useFindMedicine';

type Grounds = Pick<SafetyCheck, 'patient' | 'today' | 'runningCourses'>;

/** Returns a check that gives a draft's warnings and notes, once the device holds the safety data. */
export const useDraftCheck = ({
  patient: {dob, allergies, weightKg},
  today,
  runningCourses,
}: Grounds) => {
  const knowledge = useSafetyKnowledge();
  const findMedicine = useFindMedicine();

  return useMemo(() => {
    const grounds = {patient: {dob, allergies, weightKg}, today, runningCourses, findMedicine};
    return (
      knowledge &&
      ((items: SafetyCheck['items']) => checkPrescription({...grounds, items, knowledge}))
    );
  }, [dob, allergies, weightKg, today, runningCourses, findMedicine, knowledge]);
};
