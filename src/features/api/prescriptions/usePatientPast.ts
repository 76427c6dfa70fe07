import {useMemo} from 'react';

import {useHistory, useRunningCourses} from './useHistory';
import {useVitals} from '../vitals/useVitals';

/** What bears on a new prescription. A screen reads it once, since every query hook is costly. */
export const usePatientPast = (patientId: string) => {
  const history = useHistory(patientId);
  const runningCourses = useRunningCourses(history.known);
  const vitals = useVitals(patientId);
  return useMemo(() => {
    const weighing = vitals.find(reading => reading.weightKg !== null);
    return {history, runningCourses, vitals, weighing};
  }, [history, runningCourses, vitals]);
};

export type PatientPast = ReturnType<typeof usePatientPast>;
