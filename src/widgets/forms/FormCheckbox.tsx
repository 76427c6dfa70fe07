import type {ComponentProps} from 'react';
import {type FieldValues, useController} from 'react-hook-form';

import {TickBox} from '../../shared/ui/TickBox';
import type {BoundField} from './useField';

export const FormCheckbox = <Values extends FieldValues, Output>({
  form: {control},
  name,
  ...rest
}: BoundField<Values, Output> & Omit<ComponentProps<typeof TickBox>, 'isChecked' | 'onChange'>) => {
  const {field} = useController({control, name});
  return <TickBox {...rest} isChecked={Boolean(field.value)} onChange={field.onChange} />;
};
