import {useMemo} from 'react';

import {
  type CurrentMedicine,
  listCurrentMedicines,
} from '../../../../contract/rules/chart/currentMedicines';
import {isOneDoseHere} from '../../../../contract/rules/prescribing/givenHere';
import type {Prescription} from '../../../../contract/schemas/prescriptions';
import {useToday} from '../../clock/useClock';
import {useAppSelector} from '../../redux/hooks';
import {useLabValues} from '../labValues/useLabValues';
import {useSafetyKnowledge} from '../medicines/medicinesApi';
import {selectFindMedicine} from '../medicines/selectMedicines';
import {useHistory} from '../prescriptions/useHistory';
import {useVitals} from '../vitals/useVitals';
import {useChart} from './useChart';

export type TakenNow = CurrentMedicine<Prescription['items'][number]>;

/** What bears on a new prescription. A screen reads it once, since every query hook is costly. */
export const usePatientPast = (patientId: string) => {
  const history = useHistory(patientId);
  const vitals = useVitals(patientId);
  const labValues = useLabValues(patientId);
  const chart = useChart(patientId);
  const knowledge = useSafetyKnowledge();
  const findListed = useAppSelector(selectFindMedicine);
  const today = useToday();
  const {medicineHistory, medicines} = chart;

  const taken = useMemo(() => {
    const findMedicine = (id: string) => findListed(id) ?? medicines.find(each => each.id === id);
    const running = knowledge
      ? listCurrentMedicines(medicineHistory, {today, findMedicine, knowledge})
      : [];
    const current = running.filter(each => !isOneDoseHere(each));
    /** The stop that took a medicine off the list, if one did. */
    const findStop = (id: string) =>
      current.some(({medicineId}) => medicineId === id)
        ? undefined
        : medicineHistory.stops.find(({medicineId}) => medicineId === id);
    return {running, current, findStop, findMedicine, knowledge};
  }, [medicineHistory, medicines, findListed, knowledge, today]);

  return useMemo(() => {
    const weighing = vitals.find(reading => reading.weightKg !== null);
    return {...taken, history, chart, labValues, vitals, weighing};
  }, [taken, history, chart, labValues, vitals]);
};

export type PatientPast = ReturnType<typeof usePatientPast>;
