import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';

import {useDevice} from '../../shared/device/useDevice';
import {TextField} from '../../shared/ui/fields/TextField';
import {parseTypedDate, maskTypedDate, toDayFirst} from '../../shared/ui/fields/typedDate';
import {IconButton} from '../../shared/ui/IconButton';
import {useTranslation} from '../../shared/ui/useTranslation';
import {type BoundInputProps, useField} from './useField';

/** Limits for the calendar. Typed dates are left to the form's schema. */
type DateLimits = {min?: string; max?: string};

/** Its value is `YYYY-MM-DD` once it is a real date, and until then the typed text. */
export const FormDateField = <Values extends FieldValues, Output>({
  form,
  name,
  min,
  max,
  ...rest
}: BoundInputProps<Values, Output> & DateLimits) => {
  const {t} = useTranslation();
  const {DatePicker} = useDevice();
  const {value, onChange, inputProps} = useField(form, name);
  const [isPicking, setIsPicking] = useState(false);
  const shown = toDayFirst(String(value ?? ''));

  const handleType = (typed: string) => {
    const text = maskTypedDate(typed);
    onChange(parseTypedDate(text) ?? text);
  };

  const handlePick = (date: string) => {
    setIsPicking(false);
    onChange(date);
  };

  return (
    <>
      <TextField
        kind="integer"
        placeholder={t('fields.datePattern')}
        trailing={
          <IconButton
            icon={CalendarDays}
            label={t('fields.openCalendar')}
            onPress={() => setIsPicking(true)}
          />
        }
        {...inputProps}
        {...rest}
        value={shown}
        onChangeText={handleType}
      />
      <DatePicker
        isOpen={isPicking}
        title={rest.label}
        value={parseTypedDate(shown)}
        min={min}
        max={max}
        onPick={handlePick}
        onCancel={() => setIsPicking(false)}
      />
    </>
  );
};
