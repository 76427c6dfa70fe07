import type {Call} from '../../shared/http/call';
import {lockPatients} from '../patients/takeNumbers';
import {lockQueues} from '../queue/lockQueues';

/** A merge may move any doctor's tokens, so it locks every queue as well as the patient list. */
export const lockClinicForMerge = async ({scope}: Call) => {
  await lockQueues(scope);
  await lockPatients(scope);
};
