import * as z from 'zod';

import type {Patient} from '../../../contract/schemas/patients';
import {type Intake, intakeForm, NO_INTAKE} from '../../../contract/schemas/queue';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';
import {usePatientFacts} from '../patients/usePatientFacts';
import {IntakeFields} from './IntakeFields';

const schema = z.object({intake: intakeForm});

type IntakeSheetProps = {
  patient: Patient;
  onCheckIn: (patient: Patient, intake: Intake) => unknown;
  onClose: () => void;
};

/** Checks a known patient in, with their complaint and vitals. */
export const IntakeSheet = ({patient, onCheckIn, onClose}: IntakeSheetProps) => {
  const {t} = useTranslation('queue');
  const factsOf = usePatientFacts();
  const form = useAppForm({
    schema,
    defaultValues: {intake: NO_INTAKE},
    keep: {
      id: ['intake', patient.id],
      title: t('checkIn.title'),
      about: patient.name,
      openedWith: {patient},
    },
    onSubmit: ({intake}) => onCheckIn(patient, intake),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={patient.name}
      subtitle={factsOf(patient)}
      form={form}
      submitLabel={t('checkIn.title')}
      onClose={onClose}>
      <IntakeFields autoFocus form={form} />
    </FormSheet>
  );
};
