import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Patient} from '../../../contract/schemas/patients';
import type {Measure, Vitals} from '../../../contract/schemas/visits';
import {useVitals} from '../../features/api/vitals/useVitals';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {FigurePill} from '../../shared/ui/FigurePill';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {TrendChart} from './TrendChart';
import {useVitalsText} from './useVitalsText';
import {VitalsSheet} from './VitalsSheet';

const TREND_POINTS = 10;

const trendOf = (readings: Vitals[], measures: Measure[]) =>
  readings
    .map(reading => ({
      date: reading.date,
      values: measures.flatMap(measure => reading[measure] ?? []),
    }))
    .filter(point => point.values.length === measures.length)
    .slice(0, TREND_POINTS)
    .reverse();

export const VitalsCard = ({patient}: {patient: Patient}) => {
  const {t} = useTranslation('records');
  const formats = useFormats();
  const today = useToday();
  const describe = useVitalsText();
  const readings = useVitals(patient.id);
  const [sheet, setSheet] = useState<{reading?: Vitals}>();
  const [latest] = readings;

  return (
    <GroupedCard
      caption={latest ? [t('vitals.title'), formats.day(latest.date, today)] : t('vitals.title')}>
      <View style={styles.body}>
        {latest && (
          <>
            <View style={styles.wrap}>
              {describe(latest).map(figure => (
                <FigurePill key={figure.label} {...figure} style={styles.figure} />
              ))}
            </View>
            <View style={styles.wrap}>
              <TrendChart
                title={t('vitals.fields.weightKg')}
                points={trendOf(readings, ['weightKg'])}
              />
              <TrendChart
                title={t('vitals.pressureTrend')}
                points={trendOf(readings, ['systolic', 'diastolic'])}
              />
            </View>
          </>
        )}
        <ButtonRow>
          {latest && (
            <Button
              variant="grey"
              isCompact
              label={t('vitals.correct')}
              onPress={() => setSheet({reading: latest})}
            />
          )}
          <Button
            variant="tint"
            isCompact
            icon={Plus}
            label={t('vitals.add')}
            onPress={() => setSheet({})}
          />
        </ButtonRow>
      </View>
      {sheet && (
        <VitalsSheet
          patient={patient}
          reading={sheet.reading}
          onClose={() => setSheet(undefined)}
        />
      )}
    </GroupedCard>
  );
};

const styles = StyleSheet.create({
  body: {gap: space.sm, padding: space.gutter},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  figure: {flexGrow: 1, flexBasis: 170},
});
