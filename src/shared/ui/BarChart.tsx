import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {FIXED_PART_SCALE} from '../theme/largeText';
import {space} from '../theme/metrics';
import {ChartFrame} from './ChartFrame';
import {Text} from './Text';

const PLOT_HEIGHT = 96;
const BAR_RADIUS = 5;
const TICK_COUNT = 4;

type Bar = {
  label: string;
  /** Null where nothing was measured. */
  value: number | null;
};

type BarChartProps = {
  title: string;
  bars: Bar[];
  color: string;
  format: (value: number) => string;
  tallestCaption: string;
};

/** Bars start at zero. The tallest is highlighted and labelled with its value. */
export const BarChart = ({title, bars, color, format, tallestCaption}: BarChartProps) => {
  const barsPerTick = Math.floor(bars.length / TICK_COUNT);
  const most = Math.max(...bars.map(bar => bar.value ?? 0));
  const tallest = most > 0 ? bars.find(bar => bar.value === most) : undefined;
  const describe = ({label, value}: Bar) => (value === null ? [] : `${format(value)} (${label})`);

  return (
    <ChartFrame title={title} readings={bars.flatMap(describe)} style={styles.chart}>
      {tallest && (
        <Text variant="caption" tone="secondary">
          {tallestCaption} {describe(tallest)}
        </Text>
      )}
      <View style={styles.plot}>
        <View style={styles.halfway} />
        {bars.map(({label, value}) => (
          <View key={label} style={styles.slot}>
            {value !== null && value > 0 && (
              <View
                style={[
                  styles.bar,
                  value < most && styles.lesser,
                  {height: `${(100 * value) / most}%`, backgroundColor: color},
                ]}
              />
            )}
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {bars.map(
          ({label}, index) =>
            index % barsPerTick === 0 && (
              <View key={label} style={{flex: Math.min(barsPerTick, bars.length - index)}}>
                {bars.length - index > barsPerTick / 2 && (
                  <Text variant="caption" tone="secondary" maxFontSizeMultiplier={FIXED_PART_SCALE}>
                    {label}
                  </Text>
                )}
              </View>
            ),
        )}
      </View>
    </ChartFrame>
  );
};

const styles = StyleSheet.create({
  chart: {gap: space.xs},
  plot: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.track,
    borderBottomWidth: 1,
    borderBottomColor: colors.pale,
  },
  halfway: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: 1,
    backgroundColor: colors.field,
  },
  slot: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  bar: {
    width: '68%',
    minHeight: 2,
    borderTopLeftRadius: BAR_RADIUS,
    borderTopRightRadius: BAR_RADIUS,
  },
  lesser: {opacity: 0.75},
  axis: {flexDirection: 'row'},
});
