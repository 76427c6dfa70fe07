import {useMemo} from 'react';

import {useHistory, useRunningCourses} from './useHistory';
import {useVitals} from '../vitals/useVitals';

/** What bears on a new prescription. A screen reads it once, since every query hook is costly. */
export const usePatientPast = (patientId: string) => {
  const history = useHistory(patientId);
  const runningCourses = useRunningCourses(history.known);
  const weighing = useVitals(patientId).find(vitals => vitals.weightKg !== null);
  return useMemo(() => ({history, runningCourses, weighing}), [history, runningCourses, weighing]);
};

export type PatientPast = ReturnType<typeof usePatientPast>;
