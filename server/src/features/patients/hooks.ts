import type {TeamRole} from '../../shared/access/actor';
import type {Call} from '../../shared/http/call';
import {defineHook} from '../../shared/work/hook';
import type {PatientRow} from './tables';

export const patientEdited = defineHook<Call<TeamRole | 'patient'>, PatientRow>();

/** Runs after the patient's row has been updated. */
export const allergiesAdded = defineHook<
  Call<TeamRole>,
  {patientId: string; allergies: string[]}
>();
