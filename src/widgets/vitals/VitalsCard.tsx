import Plus from 'lucide-react-native/icons/plus';
import {Fragment, memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {latestOfDay} from '../../../contract/rules/visits/latestOfDay';
import type {Patient} from '../../../contract/schemas/patients';
import type {Measure, Vitals} from '../../../contract/schemas/visits';
import {useVitalsList} from '../../features/api/vitals/useVitals';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {Divider} from '../../shared/ui/Divider';
import {FigurePill} from '../../shared/ui/FigurePill';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useReopen} from '../forms/useReopen';
import {ReadingRow} from './ReadingRow';
import {TrendChart} from './TrendChart';
import {useVitalsText} from './useVitalsText';
import {VitalsSheet} from './VitalsSheet';

const TREND_POINTS = 10;
const EARLIER_AT_ONCE = 10;

const trendOf = (readings: Vitals[], measures: Measure[]) =>
  readings
    .map(reading => ({
      date: reading.date,
      values: measures.flatMap(measure => reading[measure] ?? []),
    }))
    .filter(point => point.values.length === measures.length)
    .slice(0, TREND_POINTS)
    .reverse();

export const VitalsCard = memo(({patient}: {patient: Patient}) => {
  const {t} = useTranslation('records');
  const formats = useFormats();
  const today = useToday();
  const describe = useVitalsText();
  const {all, valid, loadMore} = useVitalsList(patient.id);
  const [sheet, setSheet] = useState<{reading?: Vitals}>();
  useReopen<{reading?: Vitals}>(['vitals', patient.id], setSheet);
  const [earlierCount, setEarlierCount] = useState(0);
  const date = valid[0]?.date;
  const shownCount = all.filter(reading => reading.date >= (date ?? today)).length + earlierCount;

  const showEarlier = () => {
    setEarlierCount(earlierCount + EARLIER_AT_ONCE);
    if (shownCount + EARLIER_AT_ONCE >= all.length) {
      loadMore?.();
    }
  };

  return (
    <GroupedCard caption={date ? [t('vitals.title'), formats.day(date, today)] : t('vitals.title')}>
      {!!date && (
        <View style={styles.body}>
          <View style={styles.wrap}>
            {describe(latestOfDay(valid, date)).map(figure => (
              <FigurePill key={figure.label} {...figure} style={styles.figure} />
            ))}
          </View>
          <View style={styles.wrap}>
            <TrendChart
              title={t('vitals.weight')}
              unit={t('vitals.weightUnit')}
              points={trendOf(valid, ['weightKg'])}
            />
            <TrendChart
              title={t('vitals.pressureTrend')}
              unit="mmHg"
              points={trendOf(valid, ['systolic', 'diastolic'])}
            />
          </View>
        </View>
      )}
      {all.slice(0, shownCount).map(reading => (
        <Fragment key={reading.id}>
          <Divider />
          <View style={styles.reading}>
            <ReadingRow reading={reading} onCorrect={() => setSheet({reading})} />
          </View>
        </Fragment>
      ))}
      <ButtonRow style={styles.buttons}>
        {(shownCount < all.length || loadMore) && (
          <Button variant="grey" isCompact label={t('vitals.earlier')} onPress={showEarlier} />
        )}
        <Button
          variant="tint"
          isCompact
          icon={Plus}
          label={t('vitals.add')}
          onPress={() => setSheet({})}
        />
      </ButtonRow>
      {sheet && (
        <VitalsSheet
          patient={patient}
          reading={all.find(({id}) => id === sheet.reading?.id) ?? sheet.reading}
          onClose={() => setSheet(undefined)}
        />
      )}
    </GroupedCard>
  );
});

const styles = StyleSheet.create({
  body: {gap: space.sm, padding: space.gutter},
  reading: {paddingHorizontal: space.sm},
  buttons: {padding: space.gutter},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  figure: {flexGrow: 1, flexBasis: 170},
});
