import {ageInYears} from '../patients/age';
import type {VitalsReading} from './vitals';

type Span = [least: number, most: number];

/** Well outside the growth charts on both sides, so that a small or heavy patient is not queried. */
const SIZES: {underYears: number; weightKg: Span; heightCm: Span}[] = [
  {underYears: 1 / 12, weightKg: [0.8, 6.5], heightCm: [32, 62]},
  {underYears: 0.25, weightKg: [1.2, 9], heightCm: [38, 70]},
  {underYears: 0.6, weightKg: [2.5, 12.5], heightCm: [46, 78]},
  {underYears: 1, weightKg: [3.5, 15], heightCm: [54, 86]},
  {underYears: 2, weightKg: [4.5, 20], heightCm: [60, 100]},
  {underYears: 5, weightKg: [6, 35], heightCm: [68, 128]},
  {underYears: 10, weightKg: [9, 70], heightCm: [85, 162]},
  {underYears: 14, weightKg: [15, 115], heightCm: [105, 190]},
  {underYears: 18, weightKg: [22, 160], heightCm: [120, 205]},
  {underYears: Infinity, weightKg: [25, 220], heightCm: [120, 215]},
];
const BODY_MASS_INDEX: Span = [8, 70];
const PULSE: Span = [30, 240];
const PULSE_PRESSURE: Span = [10, 150];
const SPO2: Span = [60, 100];
/** A lower figure is likely to be in mmol/L, and a glucometer shows none that is higher. */
const SUGAR: Span = [25, 600];

const isOutside = (value?: number | null, [least, most]: Span = [0, Infinity]) =>
  Boolean(value && (value < least || value > most));

/** The entries that are more likely a slip than true, to be asked about before they are saved. */
export const queryVitals = (reading: VitalsReading, dob: string, date: string) => {
  const {weightKg, heightCm, systolic, diastolic} = reading;
  const size = SIZES.find(({underYears}) => ageInYears(dob, date) < underYears);
  const isOddWeight = isOutside(weightKg, size?.weightKg);
  const isOddHeight = isOutside(heightCm, size?.heightCm);
  const isOddPair =
    !isOddWeight &&
    !isOddHeight &&
    isOutside(weightKg && heightCm && weightKg / (heightCm / 100) ** 2, BODY_MASS_INDEX);
  const doubts: [keyof VitalsReading, boolean][] = [
    ['weightKg', isOddWeight || isOddPair],
    ['heightCm', isOddHeight || isOddPair],
    ['systolic', isOutside(systolic && diastolic && systolic - diastolic, PULSE_PRESSURE)],
    ['pulse', isOutside(reading.pulse, PULSE)],
    ['spo2', isOutside(reading.spo2, SPO2)],
    ['sugar', isOutside(reading.sugar, SUGAR)],
  ];
  return doubts.filter(([, isOdd]) => isOdd).map(([measure]) => measure);
};
