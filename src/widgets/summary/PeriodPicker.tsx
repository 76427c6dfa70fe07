import {useState} from 'react';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {periodOf, shiftPeriod} from '../../../contract/rules/periods';
import {SUMMARY_PERIODS, type SummaryPeriod} from '../../../contract/schemas/summary';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useDevice} from '../../shared/device/useDevice';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {IconButton} from '../../shared/ui/IconButton';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';

export type ChosenPeriod = {period: SummaryPeriod; date: string};

type PeriodPickerProps = ChosenPeriod & {onChange: (chosen: ChosenPeriod) => void};

export const PeriodPicker = ({period, date, onChange}: PeriodPickerProps) => {
  const {t} = useTranslation('summary');
  const {DatePicker} = useDevice();
  const {month, weekdayDate} = useFormats();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  const goTo = (day: string) => onChange({period, date: day < today ? day : today});

  return (
    <View style={styles.picker}>
      <SegmentedTabs
        options={SUMMARY_PERIODS.map(value => ({value, label: t(`periods.${value}`)}))}
        value={period}
        onChange={chosen => onChange({period: chosen, date})}
        style={styles.half}
      />
      <View style={[styles.half, styles.stepper]}>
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
      </View>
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
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.gutter,
  },
  half: {flexGrow: 1, flexBasis: 290, maxWidth: 420},
  stepper: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  date: {flex: 1, paddingHorizontal: space.sm},
});
