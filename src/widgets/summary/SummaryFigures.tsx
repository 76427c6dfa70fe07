import ChartColumn from 'lucide-react-native/icons/chart-column';
import {StyleSheet, View} from 'react-native';

import type {Summary} from '../../../contract/schemas/summary';
import {useFormats} from '../../features/localisation/useFormats';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {SectionHeading} from '../../shared/ui/SectionHeading';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FigureRow} from './FigureRow';
import {MetricCard} from './MetricCard';
import {hasActivity, useMetrics} from './useMetrics';
import {useSlotName} from './useSlotName';

type SummaryFiguresProps = {summary: Summary; onOpenDay: (date: string) => void};

export const SummaryFigures = ({summary, onOpenDay}: SummaryFiguresProps) => {
  const {t} = useTranslation('summary');
  const {weekdayDate} = useFormats();
  const nameOf = useSlotName();
  const metrics = Object.values(useMetrics());
  const slots = summary.slots.filter(hasActivity);

  if (!hasActivity(summary.total)) {
    return <EmptyState icon={ChartColumn} title={t('empty')} text={t('emptyHelp')} />;
  }
  return (
    <>
      <View style={styles.cards}>
        {metrics.map(metric => (
          <MetricCard key={metric.title} metric={metric} summary={summary} />
        ))}
      </View>
      {summary.doctors.length > 1 && (
        <>
          <SectionHeading title={t('byDoctor')} />
          <Card variant="rows">
            {summary.doctors.map(doctor => (
              <FigureRow key={doctor.id} name={doctor.displayName} figures={doctor} />
            ))}
          </Card>
        </>
      )}
      {slots.length > 0 && <SectionHeading title={t(`bySlot.${summary.period}`)} />}
      <Card variant="rows">
        {slots.map(slot =>
          slot.hour === null ? (
            <FigureRow
              key={slot.date}
              name={weekdayDate(slot.date)}
              figures={slot}
              onPress={() => onOpenDay(slot.date)}
            />
          ) : (
            <FigureRow key={slot.hour} name={nameOf(slot)} figures={slot} />
          ),
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({cards: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md}});
