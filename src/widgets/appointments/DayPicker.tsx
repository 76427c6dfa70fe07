import {useState} from 'react';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';

import {daysBetween, shiftDate} from '../../../contract/rules/calendar';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useDevice} from '../../shared/device/useDevice';
import {colors} from '../../shared/theme/colors';
import {radii, sizes, space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {IconButton} from '../../shared/ui/IconButton';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const MAX_TEXT_SCALE = 1.3;

type DayPickerProps = {
  value: string;
  onChange: (date: string) => void;
  /** Such days are marked with a dot. */
  hasSitting: (date: string) => boolean;
  min?: string;
  max?: string;
};

/** Seven days at a time, counted from today, and a calendar for those further off. */
export const DayPicker = ({value, onChange, hasSitting, min, max}: DayPickerProps) => {
  const {t} = useTranslation(['appointments', 'common']);
  const formats = useFormats();
  const today = useToday();
  const {DatePicker} = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  const first = shiftDate(today, Math.floor(daysBetween(today, value) / WEEK.length) * WEEK.length);

  const clamp = (date: string) => (min && date < min ? min : max && date > max ? max : date);
  const isAllowed = (date: string) => clamp(date) === date;

  const renderDay = (date: string) => {
    const isChosen = date === value;
    const text = {
      tone: isChosen ? 'inverse' : hasSitting(date) ? 'ink' : 'secondary',
      maxFontSizeMultiplier: MAX_TEXT_SCALE,
    } as const;
    return (
      <Tappable
        key={date}
        role="radio"
        aria-checked={isChosen}
        aria-label={[formats.weekdayDate(date), !hasSitting(date) && t('noSitting')]
          .filter(Boolean)
          .join(', ')}
        disabled={!isAllowed(date)}
        onPress={() => onChange(date)}
        style={[styles.day, isChosen && styles.chosen, !isAllowed(date) && styles.disabled]}>
        <Text variant="small" {...text}>
          {date === today ? t('common:day.today') : formats.shortWeekday(date)}
        </Text>
        <Text variant="rowTitle" {...text}>
          {Number(date.slice(8))}
        </Text>
        <View
          style={[styles.dot, hasSitting(date) && (isChosen ? styles.whiteDot : styles.blueDot)]}
        />
      </Tappable>
    );
  };

  return (
    <View style={styles.picker}>
      <View style={styles.head}>
        <Chip
          icon={CalendarDays}
          label={formats.month(value)}
          onPress={() => setIsPicking(true)}
          style={styles.month}
        />
        <IconButton
          icon={ChevronLeft}
          label={t('earlierWeek')}
          isDisabled={!isAllowed(shiftDate(first, -1))}
          onPress={() => onChange(clamp(shiftDate(value, -WEEK.length)))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('laterWeek')}
          isDisabled={!isAllowed(shiftDate(first, WEEK.length))}
          onPress={() => onChange(clamp(shiftDate(value, WEEK.length)))}
        />
      </View>
      <View role="radiogroup" aria-label={t('fields.day')} style={styles.week}>
        {WEEK.map(days => renderDay(shiftDate(first, days)))}
      </View>
      <DatePicker
        isOpen={isPicking}
        title={t('fields.day')}
        value={value}
        min={min}
        max={max}
        onPick={date => {
          setIsPicking(false);
          onChange(date);
        }}
        onCancel={() => setIsPicking(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {gap: space.sm},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  month: {flexShrink: 1, marginRight: 'auto'},
  week: {flexDirection: 'row'},
  day: {
    flex: 1,
    minHeight: sizes.option,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radii.row,
  },
  chosen: {backgroundColor: colors.accent},
  disabled: {opacity: 0.4},
  dot: {width: 5, height: 5, borderRadius: radii.pill},
  blueDot: {backgroundColor: colors.accent},
  whiteDot: {backgroundColor: colors.inverse},
});
