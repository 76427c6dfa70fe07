import {useDeferredValue, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';

import {birthFrom} from '../../../contract/rules/patients/age';
import {toE164} from '../../../contract/rules/toE164';
import {patientDetailsInput} from '../../../contract/schemas/patients';
import type {Patient} from '../../../contract/schemas/patients';
import type {ApiError} from '../../features/http/apiError';
import {registerPatient} from '../../features/api/patients/patientWrites';
import {selectPatient} from '../../features/api/patients/selectPatients';
import {useLookAlikes} from '../../features/api/patients/useLookAlikes';
import {useToday} from '../../features/clock/useClock';
import {useSend} from '../../features/outbox/useSend';
import {useAppStore} from '../../features/redux/hooks';
import {useSession} from '../../features/session/useSession';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useLockedPress} from '../../shared/ui/useLockedPress';
import {allergiesOf} from './AllergyField';
import type {AllergyAnswer} from './AllergyField';
import {PatientRow} from './PatientRow';
import {usePatientForm} from './usePatientForm';
import type {PatientForm} from './usePatientForm';

const useTypedLookAlikes = (control: PatientForm['control']) => {
  const today = useToday();
  const {clinic} = useSession();
  const {name = '', phone, dob, ageYears} = useDeferredValue(useWatch({control}));
  const {shape} = patientDetailsInput;
  const birth = birthFrom(
    {dob: shape.dob.safeParse(dob).data, ageYears: shape.ageYears.safeParse(ageYears).data},
    today,
  );
  return useLookAlikes({name, phone: toE164(phone ?? '', clinic?.country), ...birth});
};

/** `onDone` gets the new patient, or the look-alike that was chosen instead. */
export const useRegistration = (onDone: (patient: Patient) => unknown) => {
  const {t} = useTranslation('patients');
  const send = useSend();
  const store = useAppStore();
  const confirm = useConfirm();
  const form = usePatientForm({name: '', phone: '', dob: '', ageYears: null});
  const [id] = useState(() => newId());
  const [answer, setAnswer] = useState<AllergyAnswer>({
    allergies: [],
    isNoneKnown: false,
    typed: '',
  });
  const [problem, setProblem] = useState<ApiError>();
  const lookAlikes = useTypedLookAlikes(form.control).filter(patient => patient.id !== id);
  const allergies = allergiesOf(answer);

  const isReallyNew = () =>
    lookAlikes.length === 0 ||
    confirm({
      title: t('lookAlikes.title'),
      text: t('lookAlikes.help'),
      confirmLabel: t('lookAlikes.confirm'),
      children: lookAlikes.map(patient => (
        <PatientRow
          key={patient.id}
          patient={patient}
          onPress={() => {
            void confirm(null);
            onDone(patient);
          }}
        />
      )),
    });

  const {handlePress: submit, isRunning: isSaving} = useLockedPress(
    form.handleSubmit(async details => {
      if (await isReallyNew()) {
        const wasAsked = allergies.length > 0 || answer.isNoneKnown;
        await send(
          registerPatient({...details, id, allergies: wasAsked ? allergies : undefined}),
        ).then(reply => {
          const patient = reply ?? selectPatient(store.getState(), id);
          return patient && onDone(patient);
        }, setProblem);
      }
    }),
  );

  /** Carries over what was typed into a search that found nobody. */
  const startFrom = (typed: string) =>
    typed &&
    form.setValue(/^[\d\s()+-]+$/.test(typed) ? 'phone' : 'name', typed, {shouldDirty: true});

  const isDirty = Object.keys(form.formState.dirtyFields).length > 0 || allergies.length > 0;
  return {
    control: form.control,
    answer,
    setAnswer,
    lookAlikes,
    problem,
    isDirty,
    isSaving,
    submit,
    startFrom,
    onDone,
  };
};

export type Registration = ReturnType<typeof useRegistration>;
