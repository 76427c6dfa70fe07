import {v4 as newId} from 'uuid';

import {type Letter, letterPatientSchema} from '../../../contract/schemas/letters';
import type {Patient} from '../../../contract/schemas/patients';
import type {ListedVisit} from '../../../contract/schemas/visits';
import {signLetter} from '../../features/api/letters/letterWrites';
import {serverNow} from '../../features/clock/serverTime';
import {useToday} from '../../features/clock/useClock';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSend} from '../../features/outbox/useSend';
import {useAppStore} from '../../features/redux/hooks';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useAppForm} from '../forms/useAppForm';
import {letterFormInput, type LetterValues, readLetterValues} from './letterValues';
import {useLetterFacts} from './useLetterFacts';

/** With no `visitId`, it is for the doctor's latest visit with the patient. */
export type LetterOpening = {visitId?: string; copyOf?: Pick<Letter, 'id' | 'kind' | 'text'>};

export type LetterFormOptions = Pick<LetterOpening, 'copyOf'> & {
  patient: Patient;
  visit: ListedVisit;
  onClose: () => void;
};

export const useLetterForm = ({patient, visit, copyOf, onClose}: LetterFormOptions) => {
  const {t} = useTranslation('letters');
  const navigation = useAppNavigation();
  const store = useAppStore();
  const send = useSend();
  const today = useToday();
  const {facts, isChartKnown} = useLetterFacts(patient, visit);

  const form = useAppForm({
    schema: letterFormInput(facts),
    defaultValues: {
      template: copyOf?.kind === 'referral' ? 'referral' : 'sickLeave',
      language: 'en',
      from: today,
      days: '',
      referTo: '',
      edits: copyOf
        ? [
            {
              key: `${copyOf.kind === 'referral' ? 'referral' : 'sickLeave'} en`,
              text: copyOf.text,
              chosen: '',
            },
          ]
        : [],
    },
    keep: {
      id: ['letter', patient.id, visit.id, copyOf?.id],
      title: t('write'),
      about: patient.name,
      patientId: patient.id,
      openedWith: {visitId: visit.id, copyOf} satisfies LetterOpening,
    },
    onSubmit: async written => {
      const id = newId();
      await send(
        signLetter({
          ...written,
          id,
          visitId: visit.id,
          patientId: patient.id,
          patient: letterPatientSchema.parse(patient),
          doctorId: visit.doctorId,
          doctorName: visit.doctorName,
          date: today,
          createdAt: new Date(serverNow(store.getState())).toISOString(),
          withdrawal: null,
        }),
      );
      navigation.navigate('Letter', {letterId: id});
    },
    onSuccess: onClose,
  });
  const values = form.watch();
  const change = (changes: Partial<LetterValues>) =>
    form.setValues(
      {...form.getValues(), ...changes},
      {shouldDirty: true, shouldValidate: form.formState.isSubmitted},
    );

  return {form, values, facts, isChartKnown, change, ...readLetterValues(values, facts)};
};

export type LetterEditor = ReturnType<typeof useLetterForm>;
