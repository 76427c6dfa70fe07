import {StyleSheet, View} from 'react-native';

import type {Figures} from '../../../contract/schemas/summary';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {RowFrame} from '../../shared/ui/rows/RowFrame';
import {Text} from '../../shared/ui/Text';
import {formatMetric, useMetrics} from './useMetrics';

type FigureRowProps = {name: string; figures: Figures; onPress?: () => void};

/** Every figure for one doctor, day or hour. */
export const FigureRow = ({name, figures, onPress}: FigureRowProps) => {
  const {hasTwoPanes} = useLayout();
  const metrics = Object.values(useMetrics());

  return (
    <RowFrame onPress={onPress} contentStyle={styles.row}>
      <Text
        variant="rowTitle"
        tone={onPress ? 'accent' : 'ink'}
        style={hasTwoPanes ? styles.nameBeside : styles.nameAbove}>
        {name}
      </Text>
      {metrics.map(metric => (
        <View key={metric.title} style={[styles.cell, hasTwoPanes ? styles.column : styles.third]}>
          <Text variant="caption" tone="secondary">
            {metric.title}
          </Text>
          <Text variant="label">{formatMetric(metric, figures)}</Text>
        </View>
      ))}
    </RowFrame>
  );
};

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    rowGap: space.sm,
    paddingVertical: space.gutter,
    paddingHorizontal: space.lg,
  },
  nameAbove: {width: '100%'},
  nameBeside: {flex: 1.5},
  cell: {gap: 2, paddingRight: space.xs},
  column: {flex: 1},
  third: {width: '33.3%', alignSelf: 'flex-end'},
});
