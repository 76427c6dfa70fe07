import {useMemo} from 'react';

import {ageInYears} from '../../../contract/rules/patients/age';
import {recentWeight} from '../../../contract/rules/patients/recentWeight';
import {offerChildDose} from '../../../contract/rules/prescribing/offerChildDose';
import type {Medicine} from '../../../contract/schemas/medicines';
import type {Patient} from '../../../contract/schemas/patients';
import {selectSafetyKnowledge} from '../../features/api/medicines/medicinesApi';
import type {PatientPast} from '../../features/api/chart/usePatientPast';
import {useToday} from '../../features/clock/useClock';
import {useAppSelector} from '../../features/redux/hooks';

/** The patient, with what a dose depends on. `weightKg` is null unless the weighing is recent. */
export const useDosedPatient = (patient: Patient, {weighing, current}: PatientPast) => {
  const today = useToday();
  const knowledge = useAppSelector(selectSafetyKnowledge);

  return useMemo(() => {
    const {dob} = patient;
    const recent = recentWeight(dob, today, weighing);
    return {
      ...patient,
      ageYears: ageInYears(dob, today),
      weighing,
      weightKg: recent,
      longTermIds: current.flatMap(each =>
        each.isLongTerm && each.endDate ? each.medicineId : [],
      ),
      offerDose: (medicine: Medicine, weightKg = recent) =>
        knowledge && offerChildDose(medicine, {dob, weightKg}, today, knowledge),
    };
  }, [patient, weighing, current, today, knowledge]);
};

export type DosedPatient = ReturnType<typeof useDosedPatient>;
