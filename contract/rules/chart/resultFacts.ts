import type {LabKnowledge, LabTest} from '../../schemas/chartKnowledge';
import {daysBetween} from '../calendar';
import {ADULT_YEARS, ageInYears} from '../patients/age';
import {egfrOf} from './egfr';
import {sortedBy, withDate, type Fact, type NamedFact} from './fact';
import {findLabTest} from './labTests';
import {factsOfUndatedPregnancy} from './pregnancyFacts';
import {readLabValue, type LabReading, type Person, type TypedLabValue} from './readLabValue';
import type {VitalsReading} from './vitals';

/** `at` orders the values of one day. */
export type DatedLabValue = TypedLabValue & {takenOn: string; at?: string};
export type DatedVitals = VitalsReading & {date: string; takenAt: string};

/** Of the results in one series only the latest counts. One that cannot be read is passed over. */
type Result = {series: string; order: string; read: () => NamedFact[] | undefined};

export const VITALS_DAYS = 7;

const SERIES: Partial<Record<string, string>> = {
  creatinine: 'egfr',
  'fasting-glucose': 'sugar',
  'post-meal-glucose': 'sugar',
  glucose: 'sugar',
};

const TOPICS: Partial<Record<string, string>> = {
  egfr: 'kidney',
  ast: 'alt',
  bilirubin: 'alt',
  anc: 'wbc',
};

/** A value within the lab's own range raises nothing, but doses go by these two whatever it is. */
const COUNT_WHEN_NORMAL = ['egfr', 'haemoglobin'];

const SIGNS = [
  {ids: ['systolic', 'diastolic'], en: 'BP', hi: 'बीपी', unit: ''},
  {ids: ['pulse'], en: 'Pulse', hi: 'नब्ज़', unit: '/min'},
  {ids: ['spo2'], en: 'SpO₂', hi: 'SpO₂', unit: '%'},
  {ids: ['sugar'], en: 'Blood sugar', hi: 'शुगर', unit: ' mg/dL'},
] as const;

const orderOf = (date: string, at: string | undefined, tieBreak: string) =>
  `${date} ${at ? Date.parse(at) : ''} ${tieBreak}`;

const toFact = (series: string, label: Fact['words'], shown: string, date: string): Fact => ({
  kind: 'result',
  topic: TOPICS[series] ?? series,
  identity: `${series} ${shown} ${date}`,
  ...withDate({en: `${label.en} ${shown}`, hi: `${label.hi} ${shown}`}, date),
});

/** A child's is by the bedside Schwartz equation, with the usual height for the age. */
const estimateKidneys = (reading: LabReading, person: Person, takenOn: string) => {
  const age = ageInYears(person.dob, takenOn);
  if (!reading.standard?.number || reading.comparator?.startsWith('<')) {
    return null;
  }
  if (age >= ADULT_YEARS) {
    return egfrOf({...reading, comparator: null}, person, takenOn);
  }
  const heightCm = Math.min(50 + 25 * age, 77 + 6 * age, 170);
  return reading.flag === 'normal'
    ? null
    : Math.round((0.413 * heightCm) / reading.standard.number);
};

const factsOfValue = (
  {id, name, nameHi, shows}: LabTest,
  reading: LabReading,
  person: Person,
  takenOn: string,
): NamedFact[] | undefined => {
  const {standard, comparator, number, unit, flag} = reading;
  const label = {en: name, hi: nameHi};
  if (shows) {
    if (!flag || flag === 'normal') {
      return flag ? [] : undefined;
    }
    const [en, hi] = flag === 'low' ? ['low', 'कम'] : ['positive', 'पॉज़िटिव'];
    const worded = withDate({en: `${name} ${en}`, hi: `${nameHi} ${hi}`}, takenOn);
    return shows === 'pregnancy'
      ? factsOfUndatedPregnancy(takenOn, takenOn)
      : [[shows, {...toFact(shows, label, flag, takenOn), ...worded}]];
  }
  if (!standard) {
    return undefined;
  }
  if (id === 'creatinine') {
    const egfr = estimateKidneys(reading, person, takenOn);
    const fact = toFact('egfr', {en: 'eGFR', hi: 'eGFR'}, String(egfr), takenOn);
    return egfr === null ? [] : [['egfr', {...fact, figure: {number: egfr}}]];
  }
  const series = SERIES[id] ?? id;
  const shown = `${comparator ?? ''}${number}${unit === 'ratio' ? '' : ` ${unit}`}`;
  return [
    [
      series,
      {...toFact(series, label, shown, takenOn), figure: {number: standard.number, comparator}},
    ],
  ];
};

const listLabResults = (
  values: readonly DatedLabValue[],
  person: Person,
  today: string,
  knowledge: LabKnowledge,
) =>
  values.flatMap((value): Result[] => {
    const {takenOn, at} = value;
    const test = findLabTest(value.test, knowledge);
    if (!test?.shelfDays || daysBetween(takenOn, today) > test.shelfDays) {
      return [];
    }
    const series = SERIES[test.id] ?? test.id;
    // On one day, the lab's own eGFR outranks the one worked out from its creatinine.
    const order = orderOf(test.id === 'egfr' ? `${takenOn}+` : takenOn, at, value.value);
    const read = () => {
      const reading = readLabValue(value, person, takenOn, knowledge);
      const isClearedByLab =
        value.range && reading.flag === 'normal' && !COUNT_WHEN_NORMAL.includes(series);
      return isClearedByLab ? [] : factsOfValue(test, reading, person, takenOn);
    };
    return [{series, order, read}];
  });

const listSignResults = (vitals: DatedVitals) =>
  SIGNS.filter(({ids}) => ids.every(id => vitals[id])).map(({ids, unit, ...label}): Result => {
    const [series] = ids;
    const shown = ids.map(id => vitals[id]).join('/') + unit;
    const read = () =>
      ids.map((id): NamedFact => [
        id,
        {...toFact(series, label, shown, vitals.date), figure: {number: vitals[id] ?? 0}},
      ]);
    return {series, order: orderOf(vitals.date, vitals.takenAt, shown), read};
  });

/** The latest value of each test and vital sign, while it is recent enough to go by. */
export const listResultFacts = (
  {
    labValues = [],
    vitals = [],
  }: {labValues?: readonly DatedLabValue[]; vitals?: readonly DatedVitals[]},
  person: Person,
  today: string,
  knowledge: LabKnowledge,
) => {
  const results = [
    ...listLabResults(labValues, person, today, knowledge),
    ...vitals.filter(({date}) => daysBetween(date, today) <= VITALS_DAYS).flatMap(listSignResults),
  ];
  const latest = new Map<string, NamedFact[] | undefined>();
  for (const {series, read} of sortedBy(results, ({order}) => order).reverse()) {
    latest.set(series, latest.get(series) ?? read());
  }
  return [...latest.values()].flatMap(facts => facts ?? []);
};
