import {useCallback, useContext, useEffect, useRef} from 'react';
import {type FieldPath, type FieldValues, useController} from 'react-hook-form';

import type {TextFieldProps} from '../../shared/ui/fields/TextField';
import {type Measurable, RevealContext} from '../../shared/ui/screen/ScrollContent';
import type {AppForm} from './useAppForm';

export type BoundField<Values extends FieldValues, Output> = {
  form: AppForm<Values, Output>;
  name: FieldPath<Values>;
};

export type BoundInputProps<Values extends FieldValues, Output> = BoundField<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'>;

/**
 * Binds a field that shows its own error. Any other field's error becomes the form's `problem`.
 * A form with a secret field is never saved, whatever its `keep` says.
 */
export const useField = <Values extends FieldValues, Output>(
  {control, submit, shownFields}: AppForm<Values, Output>,
  name: FieldPath<Values>,
  {isSecret = false} = {},
) => {
  const {field, fieldState} = useController({control, name});
  const {value, onChange, onBlur, ref: register} = field;
  const error = fieldState.error?.message;
  const reveal = useContext(RevealContext);
  const element = useRef<Measurable>(null);

  const ref = useCallback(
    (node: Measurable | null) => {
      element.current = node;
      register(node);
    },
    [register],
  );

  useEffect(() => {
    shownFields.set(name, {isSecret, reveal: () => element.current && reveal(element.current)});
    return () => {
      shownFields.delete(name);
    };
  }, [shownFields, name, isSecret, reveal]);

  return {value, onChange, error, inputProps: {ref, error, onBlur, onSubmitEditing: submit}};
};
