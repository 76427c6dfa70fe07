import * as z from 'zod';

import {problem} from '../../../contract/problems/problems';
import {findBirthProblem} from '../../../contract/rules/patients/age';
import {hasWrongLength, toE164} from '../../../contract/rules/toE164';
import {editPatientInput, patientDetailsInput} from '../../../contract/schemas/patients';
import {intakeForm} from '../../../contract/schemas/queue';
import {useToday} from '../../features/clock/useClock';
import {useSession} from '../../features/session/useSession';
import type {AppForm} from '../forms/useAppForm';
import {allergyForm} from './AllergyField';
import type {TypedDetails} from './findDifferences';

/** What a registration form has already sent, if the step after that then failed. */
export type Registered = {id: string; details: TypedDetails; allergies: string[]};

/** The number that is already stored passes, so that it blocks no other edit. */
const findPhoneProblem = (typed?: string | null, country?: string, stored?: string | null) => {
  const phone = typed ? toE164(typed, country) : undefined;
  if (phone === null) {
    return 'phone_invalid';
  }
  return phone && phone !== stored && hasWrongLength(phone) ? 'phone_wrong_length' : undefined;
};

const formSchema = (country: string | undefined, today: string, storedPhone?: string | null) =>
  patientDetailsInput
    .extend({
      dob: z
        .string()
        .transform((typed): string | null | undefined => typed || null)
        .pipe(patientDetailsInput.shape.dob),
      otherPhones: editPatientInput.shape.otherPhones,
      ...allergyForm.shape,
      intake: intakeForm.optional(),
      registered: z.custom<Registered>().optional(),
    })
    .superRefine(
      ({dob, age, phone}, context) => {
        const problems = {
          dob: dob || age ? findBirthProblem({dob, age}, today) : 'dob_or_age_required',
          phone: findPhoneProblem(phone, country, storedPhone),
        } as const;
        for (const [field, code] of Object.entries(problems)) {
          if (code) {
            context.addIssue({code: 'custom', path: [field], message: problem(code)});
          }
        }
      },
      // Checked even while another field is wrong, so that one submit shows every error.
      {when: () => true},
    );

export const usePatientSchema = (storedPhone?: string | null) =>
  formSchema(useSession().clinic?.country, useToday(), storedPhone);

type Schema = ReturnType<typeof formSchema>;
export type PatientForm = AppForm<z.input<Schema>, z.output<Schema>>;
