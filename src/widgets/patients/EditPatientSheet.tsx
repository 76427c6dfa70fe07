import {ageOn} from '../../../contract/rules/patients/age';
import type {Patient} from '../../../contract/schemas/patients';
import {useEditPatient} from '../../features/api/patients/useEditPatient';
import {useToday} from '../../features/clock/useClock';
import {formatPhone} from '../../features/localisation/formatPhone';
import {LANGUAGE_OPTIONS} from '../../features/localisation/languages';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormChipsField} from '../forms/FormChipsField';
import {FormSheet} from '../forms/FormSheet';
import {FormSwitch} from '../forms/FormSwitch';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {NOT_ASKED} from './AllergyField';
import {OtherPhonesField} from './OtherPhonesField';
import {PatientFields} from './PatientFields';
import {type PatientForm, usePatientSchema} from './usePatientSchema';

const AGE_SUFFIXES = {years: '', months: 'm', days: 'd'};

export const EditPatientSheet = ({patient, onClose}: {patient: Patient; onClose: () => void}) => {
  const {t} = useTranslation('patients');
  const editPatient = useEditPatient();
  const today = useToday();
  const {name, sex, address, language, wantsNotices, dob, dobIsEstimate} = patient;
  const {count, unit} = ageOn(dob, today);
  const form: PatientForm = useAppForm({
    schema: usePatientSchema(patient.phone),
    defaultValues: {
      name,
      sex,
      address,
      language,
      wantsNotices,
      phone: formatPhone(patient.phone),
      otherPhones: patient.otherPhones,
      dob: dobIsEstimate ? '' : dob,
      age: dobIsEstimate ? `${count}${AGE_SUFFIXES[unit]}` : '',
      // Never changed here: allergies have their own sheet.
      allergyAnswer: NOT_ASKED,
    },
    keep: {id: ['patient', patient.id], title: t('edit'), about: name},
    // Only changed fields are sent, so that someone else's edit to another field survives.
    onSubmit: values => {
      const changes = Object.fromEntries(
        Object.entries(values).filter(([field]) => field in dirtyFields),
      );
      return form.isDirty && editPatient(patient, changes);
    },
    onSuccess: onClose,
  });
  const {dirtyFields} = form.formState;

  return (
    <FormSheet
      title={t('edit')}
      subtitle={patient.code}
      form={form}
      cancelLabel={null}
      onClose={onClose}>
      <PatientFields form={form} />
      {dirtyFields.phone && <Notice tone="warning" text={t('phoneChange')} />}
      <OtherPhonesField form={form} />
      <FormTextField
        form={form}
        name="address"
        label={t('fields.address')}
        autoComplete="off"
        multiline
      />
      <FormChipsField
        form={form}
        name="language"
        label={t('fields.language')}
        options={LANGUAGE_OPTIONS}
      />
      <FormSwitch
        form={form}
        name="wantsNotices"
        label={t('fields.wantsNotices')}
        detail={t('fields.wantsNoticesHelp')}
      />
    </FormSheet>
  );
};
