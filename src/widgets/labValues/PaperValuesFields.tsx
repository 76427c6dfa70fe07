import {type FieldPath, type FieldPathByValue, type FieldValues, useWatch} from 'react-hook-form';

import {useTranslation} from '../../shared/ui/useTranslation';
import {FormDateField} from '../forms/FormDateField';
import type {AppForm} from '../forms/useAppForm';
import {LabValuesField} from './LabValuesField';
import type {LabEntries, LabEntry} from './useLabEntries';

type PaperValuesFieldsProps<Values extends FieldValues, Output> = {
  form: AppForm<Values, Output>;
  name: FieldPathByValue<Values, LabEntry[]>;
  dateName: FieldPath<Values>;
  lab: LabEntries;
  ordered?: string;
  isFixed?: boolean;
};

/** A paper may be of any age, so its date is asked with its values. */
export const PaperValuesFields = <Values extends FieldValues, Output>({
  dateName,
  ...field
}: PaperValuesFieldsProps<Values, Output>) => {
  const {t} = useTranslation('labs');
  const {form, lab} = field;
  const takenOn = useWatch({control: form.control, name: dateName});
  return (
    <>
      <FormDateField form={form} name={dateName} label={t('form.takenOn')} max={lab.today} />
      <LabValuesField {...field} takenOn={takenOn} />
    </>
  );
};
