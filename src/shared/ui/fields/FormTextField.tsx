import {type FieldValues, useController} from 'react-hook-form';

import type {BoundField} from './boundField';
import {TextField, type TextFieldProps} from './TextField';

export const FormTextField = <Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: BoundField<Values, Output> & Omit<TextFieldProps, 'value' | 'onChangeText'>) => {
  const {field, fieldState} = useController({control, name});

  return (
    <TextField
      ref={field.ref}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      {...rest}
      value={field.value ?? ''}
      onChangeText={field.onChange}
    />
  );
};
