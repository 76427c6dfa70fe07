import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ChoiceChips} from '../ChoiceChips';
import type {Option} from '../option';
import type {BoundField} from './boundField';
import {type FieldProps, FieldShell} from './FieldShell';

type ChipsProps<Value> = FieldProps & {options: readonly Option<Value>[]; isCompact?: boolean};

/** A choice among a few options, made in one tap. */
export const FormChipsField = <Values extends FieldValues, Output, Value>({
  control,
  name,
  options,
  isCompact,
  ...shell
}: BoundField<Values, Output> & ChipsProps<Value>) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const error = fieldState.error?.message;

  return (
    <FieldShell error={error === 'required' ? t('fields.chooseOne') : error} {...shell}>
      <ChoiceChips<Value>
        label={shell.label}
        options={options}
        isCompact={isCompact}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldShell>
  );
};
