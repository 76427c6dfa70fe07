import {endOfDay} from 'date-fns/endOfDay';
import {useMemo} from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type {DatePickerProps} from '../device/controls';
import {fromPickerDate, toPickerDate} from '../device/pickerDates';
import {colors} from '../theme/colors';
import {useTranslation} from '../ui/useTranslation';

/** iOS confirms the date that it was given if the user moves nothing, so that date must be allowed. */
const initialDate = (value?: string, min?: string, max?: string) => {
  const wanted = value || fromPickerDate(new Date());
  if (min && wanted < min) {
    return min;
  }
  return max && wanted > max ? max : wanted;
};

export const PhoneDatePicker = ({
  isOpen,
  value,
  min,
  max,
  title,
  onPick,
  onCancel,
}: DatePickerProps) => {
  const {t, i18n} = useTranslation(['device', 'common']);
  const shown = initialDate(value, min, max);
  const date = useMemo(() => toPickerDate(shown), [shown]);
  const last = toPickerDate(max);

  return (
    <DateTimePickerModal
      mode="date"
      isVisible={isOpen}
      date={date}
      minimumDate={toPickerDate(min)}
      maximumDate={last && endOfDay(last)}
      accessibilityLabel={title}
      locale={i18n.language}
      isDarkModeEnabled={false}
      buttonTextColorIOS={colors.accent}
      confirmTextIOS={t('chooseDate')}
      cancelTextIOS={t('common:actions.cancel')}
      onConfirm={picked => onPick(fromPickerDate(picked))}
      onCancel={onCancel}
    />
  );
};
