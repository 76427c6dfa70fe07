import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {zodResolver} from '@hookform/resolvers/zod';
import * as z from 'zod';

import {problem} from '../../../contract/problems/problems';
import {toE164} from '../../../contract/rules/toE164';
import {patientDetailsInput} from '../../../contract/schemas/patients';
import {useToday} from '../../features/clock/useClock';
import {useSession} from '../../features/session/useSession';

// Checked even while another field is wrong, so that one try shows every fault.
const at = (field: string, error: string) => ({path: [field], error, when: () => true});

const formSchema = (country: string | undefined, today: string) =>
  patientDetailsInput
    .extend({
      dob: z
        .string()
        .transform((typed): string | null | undefined => typed || null)
        .pipe(patientDetailsInput.shape.dob),
    })
    .refine(
      ({dob, ageYears}) => dob || typeof ageYears === 'number',
      at('dob', problem('dob_or_age_required')),
    )
    .refine(({dob}) => !dob || dob <= today, at('dob', problem('dob_in_future')))
    .refine(({phone}) => !phone || toE164(phone, country), at('phone', problem('phone_invalid')));

type Schema = ReturnType<typeof formSchema>;
export type PatientForm = ReturnType<typeof usePatientForm>;

export const usePatientForm = (defaultValues: Partial<z.input<Schema>>) => {
  const today = useToday();
  const {clinic} = useSession();
  const form = useForm<z.input<Schema>, unknown, z.output<Schema>>({
    resolver: zodResolver(formSchema(clinic?.country, today)),
    defaultValues,
  });

  // An age answers the error that is shown under the date of birth.
  useEffect(
    () =>
      form.watch((_values, {name}) => {
        if (name === 'ageYears' && form.getFieldState('dob').invalid) {
          void form.trigger('dob');
        }
      }).unsubscribe,
    [form],
  );
  return form;
};
