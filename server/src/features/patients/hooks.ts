import type {ClinicCall} from '../../shared/http/call';
import {defineHook} from '../../shared/work/hook';
import type {Work} from '../../shared/work/work';
import type {PatientRow} from './tables';

export const patientEdited = defineHook<ClinicCall, PatientRow>();

/** Run it after storing anything that a prescription states or the safety checks read. */
export const factsChanged = defineHook<Work, Pick<PatientRow, 'id' | 'clinicId'>>();
