import {StyleSheet, View} from 'react-native';

import {SUMMARY_PERIODS, type SummaryPeriod} from '../../../contract/schemas/summary';
import {space} from '../../shared/theme/metrics';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {useTranslation} from '../../shared/ui/useTranslation';
import {PeriodStepper} from './PeriodStepper';

export type ChosenPeriod = {period: SummaryPeriod; date: string};

type PeriodPickerProps = ChosenPeriod & {onChange: (chosen: ChosenPeriod) => void};

export const PeriodPicker = ({period, date, onChange}: PeriodPickerProps) => {
  const {t} = useTranslation('summary');
  return (
    <View style={styles.picker}>
      <SegmentedTabs
        options={SUMMARY_PERIODS.map(value => ({value, label: t(`periods.${value}`)}))}
        value={period}
        onChange={chosen => onChange({period: chosen, date})}
        style={styles.half}
      />
      <PeriodStepper
        period={period}
        date={date}
        onChange={day => onChange({period, date: day})}
        style={styles.half}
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
});
