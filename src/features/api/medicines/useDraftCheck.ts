import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';

import {recentWeight} from '../../../../contract/rules/patients/recentWeight';
import {checkPrescription} from '../../../../contract/rules/safety/checkPrescription';
import {listUndispensed} from '../../../../contract/rules/safety/checkUndispensed';
import type {Patient} from '../../../../contract/schemas/patients';
import type {PrescriptionItem, Warning} from '../../../../contract/schemas/prescriptions';
import {useToday} from '../../clock/useClock';
import {useAppSelector} from '../../redux/hooks';
import type {PatientPast} from '../prescriptions/usePatientPast';
import {useSafetyKnowledge} from './medicinesApi';
import {selectFindMedicine} from './selectMedicines';

/** The safety checks against one patient's record, as far as the device has what they need. */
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
    // A Finalise that waits in the send queue will reach the pharmacy ahead of this one.
    const undispensed = listUndispensed(
      history.known.map(each =>
        each.status === 'draft' && !each.isStuck ? {...each, status: 'sent'} : each,
      ),
    );
    const facts = {
      patient: {dob, allergies, weightKg},
      today,
      runningCourses,
      undispensed,
      findMedicine,
    };
    // The server's warnings may rest on facts that this device does not have yet.
    const run = weakMapMemoize((items: PrescriptionItem[], fromServer: Warning[] = []) => {
      const found = knowledge && checkPrescription({...facts, items, knowledge});
      const byKey = new Map(
        [...(found?.warnings ?? []), ...fromServer].map(each => [each.key, each]),
      );
      return {warnings: [...byKey.values()], notes: found?.notes ?? []};
    });
    return {run, isComplete};
  }, [
    dob,
    allergies,
    weightKg,
    today,
    runningCourses,
    history.known,
    findMedicine,
    knowledge,
    isComplete,
  ]);
};

export type DraftCheck = ReturnType<typeof useDraftCheck>;
