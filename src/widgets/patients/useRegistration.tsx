import {useDeferredValue, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';

import {birthFrom} from '../../../contract/rules/patients/age';
import {toE164} from '../../../contract/rules/toE164';
import {type Patient, patientDetailsInput} from '../../../contract/schemas/patients';
import {registerPatient} from '../../features/api/patients/patientWrites';
import {selectPatient} from '../../features/api/patients/selectPatients';
import {useLookAlikes} from '../../features/api/patients/useLookAlikes';
import {useToday} from '../../features/clock/useClock';
import {useSend} from '../../features/outbox/useSend';
import {useAppStore} from '../../features/redux/hooks';
import {useSession} from '../../features/session/useSession';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useAppForm} from '../forms/useAppForm';
import {allergiesOf, NOT_ASKED} from './AllergyField';
import {PatientRow} from './PatientRow';
import {type PatientForm, usePatientSchema} from './usePatientSchema';

const useTypedLookAlikes = (control: PatientForm['control']) => {
  const today = useToday();
  const {clinic} = useSession();
  const [name, phone, dob, age, sex] = useDeferredValue(
    useWatch({control, name: ['name', 'phone', 'dob', 'age', 'sex']}),
  );
  const birth = birthFrom({dob: patientDetailsInput.shape.dob.safeParse(dob).data, age}, today);
  return useLookAlikes({name, sex, phone: toE164(phone ?? '', clinic?.country), ...birth});
};

/** `onDone` gets the new patient, or the look-alike that was chosen instead. */
export const useRegistration = (onDone: (patient: Patient) => unknown) => {
  const {t} = useTranslation('patients');
  const send = useSend();
  const store = useAppStore();
  const confirm = useConfirm();
  const [id] = useState(() => newId());
  const form: PatientForm = useAppForm({
    schema: usePatientSchema(),
    defaultValues: {
      name: '',
      phone: '',
      dob: '',
      age: '',
      sex: undefined,
      allergyAnswer: NOT_ASKED,
    },
    onSubmit: async ({allergyAnswer, ...details}) => {
      if (await isReallyNew()) {
        const listed = allergiesOf(allergyAnswer);
        const allergies = listed.length > 0 || allergyAnswer.isNoneKnown ? listed : undefined;
        const reply = await send(registerPatient({...details, id, allergies}));
        const patient = reply ?? selectPatient(store.getState(), id);
        return patient && onDone(patient);
      }
    },
  });
  const lookAlikes = useTypedLookAlikes(form.control).filter(patient => patient.id !== id);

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

  /** Carries over what was typed into a search that found nobody. */
  const startFrom = (typed: string) =>
    typed &&
    form.setValue(/^[\p{Nd}\s()+-]+$/u.test(typed) ? 'phone' : 'name', typed, {shouldDirty: true});

  return {form, lookAlikes, startFrom, onDone};
};

export type Registration = ReturnType<typeof useRegistration>;
