import {type FieldValues, useController} from 'react-hook-form';

import type {BoundField} from './boundField';
import {DateField, type DateFieldProps} from './DateField';

export const FormDateField = <Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: BoundField<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange'>) => {
  const {field, fieldState} = useController({control, name});

  return (
    <DateField
      ref={field.ref}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      {...rest}
      value={field.value ?? ''}
      onChange={field.onChange}
    />
  );
};
