import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';

import {recentWeight} from '../../../../contract/rules/patients/recentWeight';
import {checkPrescription} from '../../../../contract/rules/safety/checkPrescription';
import type {Patient} from '../../../../contract/schemas/patients';
import type {PrescriptionItem, Warning} from '../../../../contract/schemas/prescriptions';
import {useToday} from '../../clock/useClock';
import {useAppSelector} from '../../redux/hooks';
import type {PatientPast} from '../prescriptions/usePatientPast';
import {useSafetyKnowledge} from './medicinesApi';
import {selectFindMedicine} from './selectMedicines';

/** The safety checks against one patient's record, as far as the device holds what they need. */
export const useDraftCheck = (
  {dob, allergies}: Patient,
  {history, runningCourses, weighing}: PatientPast,
) => {
  const knowledge = useSafetyKnowledge();
  const findMedicine = useAppSelector(selectFindMedicine);
  const today = useToday();
  const weightKg = recentWeight(dob, today, weighing);
  const isComplete = Boolean(knowledge && history.items);

  return useMemo(() => {
    const grounds = {patient: {dob, allergies, weightKg}, today, runningCourses, findMedicine};
    /** `held` are the server's warnings: it may know of what this device has not heard of yet. */
    const run = weakMapMemoize((items: PrescriptionItem[], held: Warning[] = []) => {
      const found = knowledge && checkPrescription({...grounds, items, knowledge});
      const byKey = new Map([...(found?.warnings ?? []), ...held].map(each => [each.key, each]));
      return {warnings: [...byKey.values()], notes: found?.notes ?? []};
    });
    return {run, isComplete};
  }, [dob, allergies, weightKg, today, runningCourses, findMedicine, knowledge, isComplete]);
};

export type DraftCheck = ReturnType<typeof useDraftCheck>;
