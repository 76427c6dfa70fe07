import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Rect} from 'react-native-svg';

import {type LabSeries, trendOf} from '../../../contract/rules/chart/labSeries';
import {useFormats} from '../../features/localisation/useFormats';
import {colors} from '../../shared/theme/colors';
import {FIXED_PART_SCALE} from '../../shared/theme/largeText';
import {radii, space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {ChartFrame} from '../../shared/ui/ChartFrame';
import {DetailText} from '../../shared/ui/DetailText';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useLabText, writtenUnit} from './useLabText';

const HEIGHT = 156;
/** The top leaves room for the highest point's figure. */
const INSET = {top: 32, bottom: 12};
const MOST_POINTS = {phone: 6, wide: 9};
const BAND = {fill: colors.success10, edge: colors.success};

/** The latest values in even steps, over a band for the normal range. */
export const LabTrendChart = ({series}: {series: LabSeries}) => {
  const {t} = useTranslation('labs');
  const formats = useFormats();
  const text = useLabText();
  const {isWide} = useLayout();
  const {unit, range, points} = trendOf(series);
  const shown = points.slice(-MOST_POINTS[isWide ? 'wide' : 'phone']);
  if (shown.length === 0) {
    return null;
  }

  const edges = [range?.low, range?.high].flatMap(edge => edge ?? []);
  const numbers = [...edges, ...shown.map(point => point.number)];
  const [least, most] = [Math.min(...numbers), Math.max(...numbers)];
  const yOf = (number: number) =>
    INSET.top +
    (HEIGHT - INSET.top - INSET.bottom) * (most > least ? (most - number) / (most - least) : 0.5);
  const bandTop = range?.high === undefined ? 0 : yOf(range.high);
  const bandBottom = range?.low === undefined ? HEIGHT : yOf(range.low);
  const dots = shown.map(({number, value}, index) => ({
    id: value.id,
    x: `${((index + 0.5) * 100) / shown.length}%`,
    y: yOf(number),
    date: value.takenOn,
    figure: `${value.reading.comparator ?? ''}${text.rounded(number)}`,
    tone: text.tagOf(value)?.tone ?? ('accent' as const),
  }));
  const name = text.nameOf(series.latest.reading);
  const title = writtenUnit(unit) ? `${name} (${unit})` : name;
  const rangeText = text.spanOf(range) && t('range.normal', {range: text.spanOf(range)});
  const readings = dots.map(({figure, date}) => `${figure} · ${formats.date(date)}`);

  return (
    <ChartFrame
      title={title}
      readings={[rangeText, ...readings].filter(Boolean)}
      style={styles.chart}>
      <View style={styles.head}>
        <Text variant="label">{title}</Text>
        {!!rangeText && (
          <View style={styles.legend}>
            <View style={styles.swatch} />
            <DetailText>{rangeText}</DetailText>
          </View>
        )}
      </View>
      <View>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height={HEIGHT}>
            {edges.length > 0 && (
              <Rect y={bandTop} width="100%" height={bandBottom - bandTop} fill={BAND.fill} />
            )}
            {edges.map(yOf).map((y, index) => (
              <Line key={index} x2="100%" y1={y} y2={y} stroke={BAND.edge} strokeDasharray="2 4" />
            ))}
            {dots.slice(1).map(({id, x, y}, before) => (
              <Line
                key={id}
                x1={dots[before]?.x}
                y1={dots[before]?.y}
                x2={x}
                y2={y}
                stroke={colors.icon}
                strokeWidth={2}
              />
            ))}
            {dots.map(({id, x, y, tone}) => (
              <Circle
                key={id}
                cx={x}
                cy={y}
                r={6}
                fill={colors[tone]}
                stroke={colors.surface}
                strokeWidth={2}
              />
            ))}
          </Svg>
        </View>
        <View style={styles.columns}>
          {dots.map(({id, y, date, figure, tone}) => (
            <View key={id} style={styles.column}>
              <View style={[styles.aboveDot, {height: y - space.sm}]}>
                <Text variant="label" tone={tone} maxFontSizeMultiplier={FIXED_PART_SCALE}>
                  {figure}
                </Text>
              </View>
              <Text
                isCentred
                variant="caption"
                tone="secondary"
                maxFontSizeMultiplier={FIXED_PART_SCALE}>
                {`${formats.shortDate(date)}\n${date.slice(0, 4)}`}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </ChartFrame>
  );
};

const styles = StyleSheet.create({
  chart: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.gutter,
  },
  legend: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {
    width: 14,
    height: 10,
    borderWidth: 1,
    borderStyle: 'dotted',
    borderColor: BAND.edge,
    backgroundColor: BAND.fill,
  },
  columns: {flexDirection: 'row'},
  column: {flex: 1, paddingTop: HEIGHT + space.xs},
  aboveDot: {
    position: 'absolute',
    top: 0,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
