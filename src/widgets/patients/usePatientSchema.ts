import * as z from 'zod';

import {problem} from '../../../contract/problems/problems';
import {toE164} from '../../../contract/rules/toE164';
import {patientDetailsInput} from '../../../contract/schemas/patients';
import {useToday} from '../../features/clock/useClock';
import {useSession} from '../../features/session/useSession';
import type {AppForm} from '../forms/useAppForm';
import {allergyForm} from './AllergyField';

// Checked even while another field is wrong, so that one submit shows every error.
const at = (field: string, error: string) => ({path: [field], error, when: () => true});

const formSchema = (country: string | undefined, today: string) =>
  patientDetailsInput
    .extend({
      dob: z
        .string()
        .transform((typed): string | null | undefined => typed || null)
        .pipe(patientDetailsInput.shape.dob),
      ...allergyForm.shape,
    })
    .refine(
      ({dob, ageYears}) => dob || typeof ageYears === 'number',
      at('dob', problem('dob_or_age_required')),
    )
    .refine(({dob}) => !dob || dob <= today, at('dob', problem('dob_in_future')))
    .refine(({phone}) => !phone || toE164(phone, country), at('phone', problem('phone_invalid')));

export const usePatientSchema = () => formSchema(useSession().clinic?.country, useToday());

type Schema = ReturnType<typeof formSchema>;
export type PatientForm = AppForm<z.input<Schema>, z.output<Schema>>;
