import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';

import {TextField} from '../../shared/ui/fields/TextField';
import {type BoundInputProps, useField} from './useField';

export const parseNumber = (text: string) =>
  text.trim() === '' ? null : Number(text.replace(',', '.'));

/** Its value is a number, or `null` while it is empty. */
export const FormNumberField = <Values extends FieldValues, Output>({
  form,
  name,
  ...rest
}: BoundInputProps<Values, Output>) => {
  const {value, onChange, inputProps} = useField(form, name);
  // The text is kept as typed, or "37." would lose its point.
  const [typed, setTyped] = useState('');

  return (
    <TextField
      kind="integer"
      {...inputProps}
      {...rest}
      value={Object.is(parseNumber(typed), value) ? typed : String(value ?? '')}
      onChangeText={text => {
        setTyped(text);
        onChange(parseNumber(text));
      }}
    />
  );
};
