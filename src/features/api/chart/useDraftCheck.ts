import {weakMapMemoize} from '@reduxjs/toolkit';
import {useCallback, useDeferredValue, useMemo} from 'react';

import {recentWeight} from '../../../../contract/rules/patients/recentWeight';
import {checkPrescription} from '../../../../contract/rules/safety/checkPrescription';
import {listUndispensed} from '../../../../contract/rules/safety/checkUndispensed';
import {listConfirmedKeys} from '../../../../contract/rules/safety/confirmedBefore';
import type {SafetyNote} from '../../../../contract/rules/safety/findings';
import type {Patient} from '../../../../contract/schemas/patients';
import type {PrescriptionItem, Warning} from '../../../../contract/schemas/prescriptions';
import type {Visit} from '../../../../contract/schemas/visits';
import {useToday} from '../../clock/useClock';
import {useAppSelector} from '../../redux/hooks';
import type {RootState} from '../../redux/storeTypes';
import {useMember} from '../../session/useSession';
import {selectDiagnosis} from '../visits/typedText';
import {useEarlierDiagnoses} from '../visits/useEarlierDiagnoses';
import type {PatientPast} from './usePatientPast';

type Findings = {warnings: Warning[]; notes: SafetyNote[]};

const findNothing = (): Findings => ({warnings: [], notes: []});

/** The safety checks against one patient's record, as far as the device has what they need. */
export const useDraftCheck = (patient: Patient, past: PatientPast, visit?: Visit) => {
  const today = useToday();
  const doctorId = useMember()?.id ?? '';
  const {dob, sex, allergies, pregnancyDueDate, breastfeedingSince} = patient;
  const {id: visitId, date = today, diagnosis = ''} = visit ?? {};
  const earlierDiagnoses = useEarlierDiagnoses(patient.id, visitId);

  const run = useMemo(() => {
    const {chart, running, vitals, weighing, findMedicine, knowledge} = past;
    const facts = {
      patient: {dob, allergies, weightKg: recentWeight(dob, today, weighing)},
      today,
      runningCourses: running,
      undispensed: listUndispensed(chart.medicineHistory.prescriptions),
      confirmedBefore: listConfirmedKeys(chart.medicineHistory, doctorId, today),
      findMedicine,
    };
    const conditions = chart.conditions.filter(({status}) => status === 'active');
    const labValues = [
      ...past.labValues.valid.map(value => ({...value, at: value.recordedAt})),
      ...chart.labValues.filter(({id}) => !past.labValues.all.some(value => value.id === id)),
    ];
    const known = {
      ...chart,
      sex,
      pregnancyDueDate,
      breastfeedingSince,
      conditions,
      earlierDiagnoses,
      labValues,
      vitals,
    };

    // The server's warnings may rest on facts that this device does not have yet.
    return weakMapMemoize((items: PrescriptionItem[], text: string, fromServer: Warning[] = []) => {
      const {warnings, notes} =
        knowledge && items.length > 0
          ? checkPrescription({
              ...facts,
              items,
              knowledge,
              chart: {...known, diagnosis: {text, date}},
            })
          : findNothing();
      const byKey = new Map([...warnings, ...fromServer].map(each => [each.key, each]));
      return {warnings: [...byKey.values()], notes};
    });
  }, [
    dob,
    sex,
    allergies,
    pregnancyDueDate,
    breastfeedingSince,
    earlierDiagnoses,
    past,
    today,
    date,
    doctorId,
  ]);

  return useMemo(
    () => ({
      run,
      isComplete: Boolean(past.knowledge) && past.chart.isKnown,
      selectDiagnosis: (state: RootState) =>
        visitId ? selectDiagnosis(state, {id: visitId, diagnosis}).trim() : '',
      findStop: past.findStop,
    }),
    [run, past, visitId, diagnosis],
  );
};

export type DraftCheck = ReturnType<typeof useDraftCheck>;

/** For display: rows are drawn first and their findings a moment later. Finalise checks for itself. */
export const useFindings = (
  check: DraftCheck,
  items: PrescriptionItem[],
  fromServer?: Warning[],
) => {
  const {run} = check;
  const diagnosis = useAppSelector(check.selectDiagnosis);
  const find = useCallback(
    () => run(items, diagnosis, fromServer),
    [run, items, diagnosis, fromServer],
  );
  return useDeferredValue<() => Findings>(find, findNothing)();
};
