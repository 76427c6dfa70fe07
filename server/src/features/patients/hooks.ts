import type {ClinicCall} from '../../shared/http/call';
import {defineHook} from '../../shared/work/hook';
import type {Work} from '../../shared/work/work';
import type {PatientRow} from './tables';

export const patientEdited = defineHook<ClinicCall, PatientRow>();

/** Run it after storing anything that a prescription states or the safety checks read. */
export const factsChanged = defineHook<Work, Pick<PatientRow, 'id' | 'clinicId'>>();

/** Runs before the patient list is locked, for a listener whose own locks come earlier. */
export const deathChanging = defineHook<Work, {clinicId: string}>();

/**
 * A listener ends what the patient had coming if `diedOn` is set, and otherwise gives back what it
 * ended. It also runs after a merge and its undo, so there may be nothing to do.
 */
export const deathChanged = defineHook<Work, PatientRow>();
