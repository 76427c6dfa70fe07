import type {ClinicCall, TeamCall} from '../../shared/http/call';
import {defineHook} from '../../shared/work/hook';
import type {PatientRow} from './tables';

export const patientEdited = defineHook<ClinicCall, PatientRow>();

/** Runs after the patient's row has been updated. */
export const allergiesAdded = defineHook<TeamCall, {patientId: string; allergies: string[]}>();
