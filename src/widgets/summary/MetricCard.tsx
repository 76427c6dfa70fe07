import {StyleSheet, View} from 'react-native';

import type {Summary} from '../../../contract/schemas/summary';
import {tones} from '../../shared/theme/colors';
import {space} from '../../shared/theme/metrics';
import {BarChart} from '../../shared/ui/BarChart';
import {Card} from '../../shared/ui/Card';
import {DetailText} from '../../shared/ui/DetailText';
import {IconDisc} from '../../shared/ui/IconDisc';
import {ProgressBar} from '../../shared/ui/ProgressBar';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {hasActivity, type Metric, formatMetric} from './useMetrics';
import {useSlotName} from './useSlotName';

type MetricCardProps = {metric: Metric; summary: Summary};

export const MetricCard = ({metric, summary}: MetricCardProps) => {
  const {t} = useTranslation('summary');
  const nameOf = useSlotName();
  const {title, icon, tone, read, format, explain} = metric;
  const {period, total, earlier, slots} = summary;
  const value = read(total);
  const bars = slots.map(slot => ({
    label: nameOf(slot),
    value: hasActivity(slot) ? read(slot) : null,
  }));
  const hasBars = bars.some(bar => bar.value !== null);

  return (
    <Card variant="text" role="group" aria-label={title} style={styles.card}>
      <View style={styles.top}>
        <IconDisc icon={icon} tone={tone} />
        <View style={styles.figure}>
          <Text variant="label" tone="secondary">
            {title}
          </Text>
          <Text variant="headline">{formatMetric(metric, total)}</Text>
        </View>
        {hasActivity(earlier) && read(earlier) !== null && (
          <View style={styles.earlier}>
            <Text variant="caption" tone="secondary">
              {t(`earlier.${period}`)}
            </Text>
            <Text variant="label">{formatMetric(metric, earlier)}</Text>
          </View>
        )}
      </View>
      <DetailText style={hasBars && styles.aboveChart}>
        {value === null ? t('notes.none') : explain(total)}
      </DetailText>
      {hasBars && (
        <BarChart
          title={title}
          bars={bars}
          color={tones[tone].text}
          format={format}
          tallestCaption={t('highest')}
        />
      )}
      {/* Follow-ups have no hour, so a day shows their share as a single bar. */}
      {!hasBars && value !== null && <ProgressBar label={title} fraction={value} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexShrink: 1, flexBasis: 320},
  top: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.gutter},
  figure: {flexGrow: 1},
  earlier: {alignItems: 'flex-end', gap: space.xs},
  aboveChart: {flexGrow: 1, paddingBottom: space.sm},
});
