import {useDeferredValue, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {v4 as newId} from 'uuid';

import {birthFrom} from '../../../contract/rules/patients/age';
import {toE164} from '../../../contract/rules/toE164';
import {
  type Patient,
  patientDetailsInput,
  type RegisterPatientInput,
} from '../../../contract/schemas/patients';
import {type Intake, intakeForm, NO_INTAKE} from '../../../contract/schemas/queue';
import {registerPatient} from '../../features/api/patients/patientWrites';
import {selectPatient} from '../../features/api/patients/selectPatients';
import {useLookAlikes} from '../../features/api/patients/useLookAlikes';
import {useToday} from '../../features/clock/useClock';
import {useSend} from '../../features/outbox/useSend';
import {useAppStore} from '../../features/redux/hooks';
import {useSession} from '../../features/session/useSession';
import {useConfirm, useConfirmDiscard} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';
import {NOT_SUBMITTED, useAppForm} from '../forms/useAppForm';
import {allergiesOf, type AllergyAnswer, answersNoneKnown, NOT_ASKED} from './AllergyField';
import {PatientRow} from './PatientRow';
import {useCarryOver} from './useCarryOver';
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

/**
 * `onDone` gets the new patient, or the look-alike that was chosen instead. If it throws, the form
 * stays. Nothing is saved unless `isReady` agrees.
 */
export const useRegistration = (
  onDone: (patient: Patient, intake?: Intake) => unknown,
  isReady = () => true,
) => {
  const {t} = useTranslation('patients');
  const send = useSend();
  const store = useAppStore();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const carryOver = useCarryOver();
  const [sentId, setSentId] = useState<string>();
  const form: PatientForm = useAppForm({
    schema: usePatientSchema(),
    defaultValues: {
      name: '',
      phone: '',
      dob: '',
      age: '',
      sex: undefined,
      allergyAnswer: NOT_ASKED,
      intake: NO_INTAKE,
      registered: undefined,
    },
    keep: {id: ['registration'], title: t('register')},
    onSubmit: async ({allergyAnswer, intake, registered: before, ...details}) => {
      const own = before && selectPatient(store.getState(), before.id);
      // Under another name it may be someone else, who must not overwrite that record.
      const isSameName = own && details.name === before.details.name;
      const choice =
        isReady() && (isSameName ? own : await askIfKnown(own ? [own, ...lookAlikes] : lookAlikes));
      if (choice !== 'new' && (!choice || choice !== own)) {
        return choice ? finishWith(choice) : NOT_SUBMITTED;
      }
      const patient =
        before && choice === own
          ? await carryOver.toRegistered(choice, before, details, allergyAnswer)
          : await register(details, allergyAnswer);
      if (patient) {
        form.setValue('registered', {
          id: patient.id,
          details,
          allergies: allergiesOf(allergyAnswer),
        });
        return onDone(patient, intake);
      }
    },
  });
  const registered = useWatch({control: form.control, name: 'registered'});
  // Once it is sent, the record that the form itself makes would be listed.
  const found = useTypedLookAlikes(form.control);
  const lookAlikes = found.filter(({id}) => id !== sentId && id !== registered?.id);

  const register = async (details: RegisterPatientInput, answer: AllergyAnswer) => {
    const id = newId();
    const listed = allergiesOf(answer);
    const allergies = listed.length > 0 || answersNoneKnown(answer) ? listed : undefined;
    setSentId(id);
    return (
      (await send(registerPatient({...details, id, allergies}))) ??
      selectPatient(store.getState(), id)
    );
  };

  const askIfKnown = async (known: Patient[]) => {
    let picked: Patient | undefined;
    const isNew =
      known.length === 0 ||
      (await confirm({
        title: t('lookAlikes.title'),
        text: t('lookAlikes.help'),
        confirmLabel: t('lookAlikes.confirm'),
        children: known.map(patient => (
          <PatientRow
            key={patient.id}
            patient={patient}
            onPress={() => {
              picked = patient;
              void confirm(null);
            }}
          />
        )),
      }));
    return isNew ? 'new' : picked;
  };

  const finishWith = async (lookAlike: Patient) => {
    if (!(await form.trigger('intake', {shouldFocus: true}))) {
      return NOT_SUBMITTED;
    }
    const {allergyAnswer, intake, ...typed} = form.getValues();
    const patient = await carryOver.toLookAlike(lookAlike, typed, allergyAnswer);
    return patient ? onDone(patient, intakeForm.parse(intake)) : NOT_SUBMITTED;
  };

  /** Carries over what was typed into a search that found nobody, but never onto another's details. */
  const startFrom = async (typed: string) => {
    if (typed && (!form.isDirty || (await confirmDiscard()))) {
      form.reset(undefined, {keepFieldsRef: true});
      form.setValue(/^[\p{Nd}\s()+-]+$/u.test(typed) ? 'phone' : 'name', typed, {
        shouldDirty: true,
      });
    }
  };

  return {
    form,
    lookAlikes,
    registeredName: registered?.details.name,
    startFrom,
    isAbout: (patient: Patient) => found.some(({id}) => id === patient.id),
    pick: (lookAlike: Patient) => isReady() && form.run(() => finishWith(lookAlike)),
  };
};

export type Registration = ReturnType<typeof useRegistration>;
