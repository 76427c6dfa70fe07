import {inArray} from 'drizzle-orm';

import type {Call} from '../../shared/http/call';
import {patients} from '../patients/tables';
import {lockPatients} from '../patients/takeNumbers';
import {lockQueues} from '../queue/lockQueues';

/** A merge may move any doctor's tokens, so it locks every queue as well as the patient list. */
export const lockClinicForMerge = async ({scope}: Call) => {
  await lockQueues(scope);
  await lockPatients(scope);
};

/** Waits for writes under way on these records, and makes later ones wait for this transaction. */
export const lockPatientRows = ({scope}: Call, ids: string[]) =>
  scope
    .select(patients, inArray(patients.id, ids), {id: patients.id})
    .orderBy(patients.createdAt, patients.id)
    .for('update');
