import {type FieldValues, useController} from 'react-hook-form';

import type {BoundField} from './boundField';
import {SelectField, type SelectFieldProps} from './SelectField';

export const FormSelectField = <Values extends FieldValues, Output, Value>({
  control,
  name,
  ...rest
}: BoundField<Values, Output> & Omit<SelectFieldProps<Value>, 'value' | 'onChange'>) => {
  const {field, fieldState} = useController({control, name});

  return (
    <SelectField<Value>
      error={fieldState.error?.message}
      {...rest}
      value={field.value}
      onChange={field.onChange}
    />
  );
};
