import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line} from 'react-native-svg';

import {useFormats} from '../../features/localisation/useFormats';
import {colors} from '../../shared/theme/colors';
import {space} from '../../shared/theme/metrics';
import {ChartFrame} from '../../shared/ui/ChartFrame';
import {Text} from '../../shared/ui/Text';

const HEIGHT = 64;
const INSET = 6;
const INSET_PERCENT = 3;
const LINE_COLORS = [colors.accent, colors.unread];

type TrendPoint = {date: string; values: number[]};

type TrendChartProps = {
  title: string;
  unit: string;
  /** Oldest first. Each point has one value for each line. */
  points: TrendPoint[];
};

/** Draws nothing until there are two points to compare. */
export const TrendChart = ({title, unit, points}: TrendChartProps) => {
  const formats = useFormats();
  const [first] = points;
  const last = points[points.length - 1];
  if (!first || !last || first === last) {
    return null;
  }
  const all = points.flatMap(point => point.values);
  const least = Math.min(...all);
  const range = Math.max(...all) - least;
  const describe = ({date, values}: TrendPoint) =>
    `${values.join('/')} ${unit} · ${formats.shortDate(date)}`;

  const renderLine = (color: string, line: number) => {
    const dots = points.map(({values}, index) => ({
      x: `${INSET_PERCENT + (index * (100 - 2 * INSET_PERCENT)) / (points.length - 1)}%`,
      y:
        HEIGHT -
        INSET -
        (HEIGHT - 2 * INSET) * (range ? ((values[line] ?? least) - least) / range : 0.5),
    }));
    return dots.map(({x, y}, index) => (
      <G key={`${line} ${index}`}>
        <Line
          x1={dots[index - 1]?.x ?? x}
          y1={dots[index - 1]?.y ?? y}
          x2={x}
          y2={y}
          stroke={color}
          strokeWidth={2}
        />
        <Circle cx={x} cy={y} r={3.5} fill={color} />
      </G>
    ));
  };

  return (
    <ChartFrame title={title} readings={points.map(describe)} style={styles.chart}>
      <Text variant="small">{`${title} (${unit})`}</Text>
      <Svg width="100%" height={HEIGHT}>
        {LINE_COLORS.slice(0, first.values.length).map(renderLine)}
      </Svg>
      <View style={styles.ends}>
        <Text variant="caption" tone="secondary">
          {describe(first)}
        </Text>
        <Text variant="caption">{describe(last)}</Text>
      </View>
    </ChartFrame>
  );
};

const styles = StyleSheet.create({
  chart: {flexGrow: 1, flexBasis: 220, gap: space.xs, padding: space.sm},
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
