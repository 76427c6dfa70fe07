import type {ComponentProps} from 'react';
import {type FieldValues, useController} from 'react-hook-form';

import {Checkbox} from '../../shared/ui/Checkbox';
import type {BoundField} from './useField';

export const FormCheckbox = <Values extends FieldValues, Output>({
  form: {control},
  name,
  ...rest
}: BoundField<Values, Output> &
  Omit<ComponentProps<typeof Checkbox>, 'isChecked' | 'onChange'>) => {
  const {field} = useController({control, name});
  return <Checkbox {...rest} isChecked={Boolean(field.value)} onChange={field.onChange} />;
};
