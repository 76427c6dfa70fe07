import type {LabValue} from '../../schemas/labValues';
import {daysBetween} from '../calendar';
import {labNameKey} from './labTests';
import {unitKey} from './labText';

/** For how long a critical value is news. An older one, typed from old papers, alerts nobody. */
export const CRITICAL_DAYS = 30;

/** One test's values, newest first. */
export type LabSeries<Value extends LabValue = LabValue> = {
  key: string;
  /** The newest that stands, or else the newest of those entered in error. */
  latest: Value;
  values: Value[];
};

export const seriesKeyOf = ({reading}: Pick<LabValue, 'reading'>) =>
  reading.testId ?? `?${labNameKey(reading.name) || reading.name}`;

/** `values` are newest first, and so is the result. */
export const groupByTest = <Value extends LabValue>(values: readonly Value[]) => {
  const byKey = new Map<string, LabSeries<Value>>();
  for (const value of values) {
    const key = seriesKeyOf(value);
    const series = byKey.get(key) ?? {key, latest: value, values: []};
    series.values.push(value);
    if (series.latest.enteredInErrorAt && !value.enteredInErrorAt) {
      series.latest = value;
      byKey.delete(key);
    }
    byKey.set(key, series);
  }
  return [...byKey.values()];
};

const RANKS = {critical: 0, low: 1, high: 1, normal: 2};

export const worstFirst = (a: LabValue, b: LabValue) =>
  RANKS[a.flag ?? 'normal'] - RANKS[b.flag ?? 'normal'];

export const isRecentCritical = (
  {flag, takenOn}: Pick<LabValue, 'flag' | 'takenOn'>,
  today: string,
) => flag === 'critical' && daysBetween(takenOn, today) <= CRITICAL_DAYS;

/** Those that no later value has replaced. One that was not judged, such as "haemolysed", replaces none. */
export const listCriticalValues = <Value extends LabValue>(
  values: readonly Value[],
  today: string,
) =>
  groupByTest(values.filter(value => value.flag && !value.enteredInErrorAt))
    .map(series => series.latest)
    .filter(value => isRecentCritical(value, today));

const figureOf = ({reading: {standard, number, unit, range}}: LabValue) =>
  standard ?? (number === null ? undefined : {number, unit: unit ?? '', range});

/** The values that can share an axis, oldest first, with the unit and range of the newest of them. */
export const trendOf = ({values}: LabSeries) => {
  const points = values.flatMap(value => {
    const figure = figureOf(value);
    return figure && !value.enteredInErrorAt ? {...figure, value} : [];
  });
  const {unit = '', range = null} =
    points.find(({value}) => value.reading.standard) ?? points[0] ?? {};
  return {
    unit,
    range,
    points: points.filter(point => unitKey(point.unit) === unitKey(unit)).reverse(),
  };
};
