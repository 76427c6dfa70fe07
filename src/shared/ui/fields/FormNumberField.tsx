import {useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';

import type {BoundField} from './boundField';
import {TextField, type TextFieldProps} from './TextField';

const readNumber = (text: string) => (text.trim() === '' ? null : Number(text.replace(',', '.')));

/** Holds a number in the form, or `null` while it is empty. */
export const FormNumberField = <Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: BoundField<Values, Output> & Omit<TextFieldProps, 'value' | 'onChangeText'>) => {
  const {field, fieldState} = useController({control, name});
  // The text is kept as typed, or "37." would lose its point.
  const [typed, setTyped] = useState('');

  return (
    <TextField
      ref={field.ref}
      kind="integer"
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      {...rest}
      value={Object.is(readNumber(typed), field.value) ? typed : String(field.value ?? '')}
      onChangeText={text => {
        setTyped(text);
        field.onChange(readNumber(text));
      }}
    />
  );
};
