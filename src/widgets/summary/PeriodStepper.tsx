import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {periodOf, shiftPeriod} from '../../../contract/rules/periods';
import type {SummaryPeriod} from '../../../contract/schemas/summary';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useDevice} from '../../shared/device/useDevice';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {IconButton} from '../../shared/ui/IconButton';
import {useTranslation} from '../../shared/ui/useTranslation';

type PeriodStepperProps = {
  period: SummaryPeriod;
  date: string;
  onChange: (date: string) => void;
  style?: StyleProp<ViewStyle>;
};

/** Chooses a day or a month, up to today. */
export const PeriodStepper = ({period, date, onChange, style}: PeriodStepperProps) => {
  const {t} = useTranslation('summary');
  const {DatePicker} = useDevice();
  const {month, weekdayDate} = useFormats();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  const goTo = (day: string) => onChange(day < today ? day : today);

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon={ChevronLeft}
        variant="tint"
        label={t(`previous.${period}`)}
        onPress={() => goTo(shiftPeriod(period, date, -1))}
      />
      <Chip
        icon={CalendarDays}
        tone="accent"
        label={period === 'day' ? weekdayDate(date) : month(date)}
        onPress={() => setIsPicking(true)}
        style={styles.date}
      />
      <IconButton
        icon={ChevronRight}
        variant="tint"
        label={t(`next.${period}`)}
        isDisabled={periodOf(period, date).to >= today}
        onPress={() => goTo(shiftPeriod(period, date, 1))}
      />
      <DatePicker
        isOpen={isPicking}
        title={t('pickDay')}
        value={date}
        max={today}
        onPick={day => {
          setIsPicking(false);
          goTo(day);
        }}
        onCancel={() => setIsPicking(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  date: {flex: 1, paddingHorizontal: space.sm},
});
