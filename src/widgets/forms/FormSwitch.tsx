import type {ComponentProps} from 'react';
import {type FieldValues, useController} from 'react-hook-form';

import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import type {BoundField} from './useField';

export const FormSwitch = <Values extends FieldValues, Output>({
  form: {control},
  name,
  ...rest
}: BoundField<Values, Output> & Omit<ComponentProps<typeof SwitchRow>, 'isOn' | 'onChange'>) => {
  const {field} = useController({control, name});
  return <SwitchRow {...rest} isOn={Boolean(field.value)} onChange={field.onChange} />;
};
