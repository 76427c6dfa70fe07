import type {Call} from '../../shared/http/call';
import {defineHook} from '../../shared/work/hook';
import type {PrescriptionRow} from './tables';

/** A doctor has sent or cancelled it. */
export const prescriptionChanged = defineHook<Call<'doctor'>, PrescriptionRow>();

// Each of these runs only for a prescription that has a next dose.
export const hasNextDose = ({items}: PrescriptionRow) => items.some(item => item.nextDoseOn);

export const nextDosesSet = defineHook<Call<'doctor'>, PrescriptionRow>();

export const nextDosesCancelled = defineHook<Call<'doctor'>, PrescriptionRow>();

export const nextDosesReissued = defineHook<Call<'doctor'>, {fromId: string; toId: string}>();
