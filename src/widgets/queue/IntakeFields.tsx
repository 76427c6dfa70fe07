import type {FieldPath} from 'react-hook-form';

import {type Intake, MAX_COMPLAINT_LENGTH} from '../../../contract/schemas/queue';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormTextField} from '../forms/FormTextField';
import type {AppForm} from '../forms/useAppForm';
import {VitalsFields} from '../vitals/VitalsFields';

/** The complaint and vitals, in any form that holds an `intake`. */
export const IntakeFields = <Values extends {intake?: Intake}, Output>({
  form,
  autoFocus,
}: {
  form: AppForm<Values, Output>;
  autoFocus?: boolean;
}) => {
  const {t} = useTranslation('queue');
  return (
    <>
      <FormTextField
        form={form}
        name={'intake.complaint' as FieldPath<Values>}
        label={t('complaint.label')}
        hint={t('complaint.hint')}
        maxLength={MAX_COMPLAINT_LENGTH}
        autoFocus={autoFocus}
      />
      <VitalsFields form={form} pathOf={name => `intake.measures.${name}` as FieldPath<Values>} />
    </>
  );
};
