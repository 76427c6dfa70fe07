import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ageInMonths} from '../../../contract/rules/patients/age';
import type {Patient} from '../../../contract/schemas/patients';
import {useEditPatient} from '../../features/api/patients/useEditPatient';
import {useToday} from '../../features/clock/useClock';
import {formatPhone} from '../../features/localisation/formatPhone';
import {LANGUAGE_OPTIONS} from '../../features/localisation/languages';
import {Button} from '../../shared/ui/Button';
import {FormChipsField} from '../../shared/ui/fields/FormChipsField';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {Notice} from '../../shared/ui/Notice';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {useSaving} from '../../shared/ui/useSaving';
import {PatientFields} from './PatientFields';
import {usePatientForm} from './usePatientForm';

export const EditPatientSheet = ({patient, onClose}: {patient: Patient; onClose: () => void}) => {
  const {t} = useTranslation(['patients', 'common']);
  const editPatient = useEditPatient();
  const today = useToday();
  const {problem, closeAfter} = useSaving(onClose);
  const {name, sex, address, language, wantsNotices, dob, dobIsEstimate} = patient;
  const {
    control,
    handleSubmit,
    formState: {dirtyFields, isDirty},
  } = usePatientForm({
    name,
    sex,
    address,
    language,
    wantsNotices,
    phone: formatPhone(patient.phone),
    dob: dobIsEstimate ? '' : dob,
    ageYears: dobIsEstimate ? Number((ageInMonths(dob, today) / 12).toFixed(1)) : null,
  });
  const {field: notices} = useController({control, name: 'wantsNotices'});

  // Only what was changed is sent, so that someone else's edit to another field survives.
  const handleSave = handleSubmit(values => {
    const changes = Object.fromEntries(
      Object.entries(values).filter(([field]) => field in dirtyFields),
    );
    return isDirty
      ? closeAfter(
          editPatient(patient, {...changes, ...('ageYears' in changes && {dob: values.dob})}),
        )
      : onClose();
  });

  return (
    <Sheet
      title={t('edit')}
      subtitle={patient.code}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} onPress={handleSave} />}>
      <ProblemNotice problem={problem} />
      <PatientFields control={control} onSubmit={handleSave} />
      {dirtyFields.phone && <Notice tone="warning" text={t('phoneChange')} />}
      <FormTextField
        control={control}
        name="address"
        label={t('fields.address')}
        autoComplete="off"
        multiline
      />
      <FormChipsField
        control={control}
        name="language"
        label={t('fields.language')}
        options={LANGUAGE_OPTIONS}
      />
      <SwitchRow
        label={t('fields.wantsNotices')}
        detail={t('fields.wantsNoticesHelp')}
        isOn={!!notices.value}
        onChange={notices.onChange}
      />
    </Sheet>
  );
};
