import type {FieldValues} from 'react-hook-form';

import {Button} from '../../shared/ui/Button';
import {TextField} from '../../shared/ui/fields/TextField';
import {useTranslation} from '../../shared/ui/useTranslation';
import {type BoundInputProps, useField} from '../forms/useField';
import {readTypedTime, toTypedTime, type TypedTime} from './typedTime';

/** Its value is a `TypedTime`. */
export const FormTimeField = <Values extends FieldValues, Output>({
  form,
  name,
  ...rest
}: BoundInputProps<Values, Output>) => {
  const {t} = useTranslation('appointments');
  const {value, onChange, inputProps} = useField(form, name);
  // A removed row renders once more, without its value.
  const typed = (value as TypedTime | undefined) ?? {text: '', isPm: false};
  const time = readTypedTime(typed);
  const read = time ? toTypedTime(time) : typed;
  const half = read.isPm ? 'pm' : 'am';

  return (
    <TextField
      kind="integer"
      maxLength={5}
      selectTextOnFocus
      trailing={
        <Button
          variant="link"
          label={half}
          accessibilityLabel={t('hours.switchHalf', {half, label: rest.label})}
          onPress={() => onChange({...read, isPm: !read.isPm})}
        />
      }
      {...inputProps}
      {...rest}
      value={typed.text}
      onChangeText={text => onChange({...typed, text})}
      onBlur={() => onChange(read)}
    />
  );
};
