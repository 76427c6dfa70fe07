import type {FieldValues} from 'react-hook-form';

import {TextField} from '../../shared/ui/fields/TextField';
import {type BoundInputProps, useField} from './useField';

export const FormTextField = <Values extends FieldValues, Output>({
  form,
  name,
  ...rest
}: BoundInputProps<Values, Output>) => {
  const {value, onChange, inputProps} = useField(form, name, {isSecret: rest.kind === 'password'});
  return (
    <TextField {...inputProps} {...rest} value={String(value ?? '')} onChangeText={onChange} />
  );
};
