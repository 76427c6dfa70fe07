import {useState} from 'react';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useTranslation} from 'react-i18next';

import {useDevice} from '../../device/useDevice';
import {IconButton} from '../IconButton';
import {TextField, type TextFieldProps} from './TextField';
import {readTypedDate, shapeTypedDate, showDate} from './typedDate';

export type DateFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> & {
  /** `YYYY-MM-DD` once it is a real date; until then what was typed, which a schema refuses. */
  value: string;
  onChange: (value: string) => void;
  /** Limits for the calendar. Typed dates are left to the form's schema. */
  min?: string;
  max?: string;
};

export const DateField = ({value, onChange, min, max, ...field}: DateFieldProps) => {
  const {t} = useTranslation();
  const {DatePicker} = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  const shown = showDate(value);

  const handleType = (typed: string) => {
    const text = shapeTypedDate(typed);
    onChange(readTypedDate(text) ?? text);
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
        {...field}
        value={shown}
        onChangeText={handleType}
      />
      <DatePicker
        isOpen={isPicking}
        title={field.label}
        value={readTypedDate(shown)}
        min={min}
        max={max}
        onPick={handlePick}
        onCancel={() => setIsPicking(false)}
      />
    </>
  );
};
