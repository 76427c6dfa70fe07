import {useEffect} from 'react';
import {type FieldPath, type FieldValues, useController} from 'react-hook-form';

import type {TextFieldProps} from '../../shared/ui/fields/TextField';
import type {AppForm} from './useAppForm';

export type BoundField<Values extends FieldValues, Output> = {
  form: AppForm<Values, Output>;
  name: FieldPath<Values>;
};

export type BoundInputProps<Values extends FieldValues, Output> = BoundField<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'>;

/** Binds a field that shows its own error. Any other field's error becomes the form's `problem`. */
export const useField = <Values extends FieldValues, Output>(
  {control, submit, fieldsShowingErrors}: AppForm<Values, Output>,
  name: FieldPath<Values>,
) => {
  const {field, fieldState} = useController({control, name});
  const {value, onChange, onBlur, ref} = field;
  const error = fieldState.error?.message;

  useEffect(() => {
    fieldsShowingErrors.add(name);
    return () => {
      fieldsShowingErrors.delete(name);
    };
  }, [fieldsShowingErrors, name]);

  return {value, onChange, error, inputProps: {ref, error, onBlur, onSubmitEditing: submit}};
};
