import type {Measure} from '../../schemas/visits';
import {ageInYears} from '../patients/age';
import {temperatureUnit} from '../visits/temperatureUnit';

export const VITAL_SIGNS = [
  'systolic',
  'diastolic',
  'pulse',
  'temperature',
  'spo2',
  'sugar',
] as const;

export type VitalSign = (typeof VITAL_SIGNS)[number];

/** `sugar` is a glucometer's reading in mg/dL, at any time of day. */
export type VitalsReading = Partial<Record<Measure | VitalSign, number | null>>;

export type VitalFlag = {level: 'normal' | 'abnormal' | 'dangerous'; side: 'low' | 'high' | null};

type Band = [
  underYears: number,
  dangerBelow: number,
  low: number,
  high: number,
  dangerFrom: number,
];

/** The first band that fits the age holds. `low` and `high` are themselves normal. */
const BANDS: Record<VitalSign, Band[]> = {
  systolic: [
    [1 / 12, 60, 60, 95, 115],
    [1, 70, 72, 104, 125],
    [3, 72, 80, 106, 135],
    [6, 76, 85, 111, 140],
    [10, 82, 90, 116, 145],
    [13, 90, 90, 123, 155],
    [18, 90, 90, 129, 165],
    [Infinity, 90, 90, 139, 180],
  ],
  diastolic: [
    [1, 25, 35, 62, 85],
    [6, 30, 40, 71, 95],
    [13, 35, 50, 78, 105],
    [18, 40, 55, 84, 110],
    [Infinity, 40, 60, 89, 110],
  ],
  pulse: [
    [0.25, 85, 100, 180, 205],
    [1, 80, 100, 160, 190],
    [3, 65, 90, 150, 180],
    [6, 60, 75, 135, 165],
    [12, 50, 65, 120, 150],
    [18, 42, 55, 105, 140],
    [Infinity, 41, 60, 100, 131],
  ],
  // In °C. Any fever is dangerous under three months.
  temperature: [
    [0.25, 35.5, 36.4, 37.5, 38],
    [0.5, 35, 36, 37.5, 39],
    [Infinity, 35, 35.5, 37.5, 40],
  ],
  spo2: [[Infinity, 92, 95, 100, Infinity]],
  sugar: [
    [1 / 12, 45, 50, 150, 250],
    [18, 54, 70, 199, 300],
    [Infinity, 54, 70, 199, 400],
  ],
};

const toCelsius = (degrees: number) =>
  temperatureUnit(degrees) === '°F' ? Math.round(((degrees - 32) * 50) / 9) / 10 : degrees;

const flagIn = ([, dangerBelow, low, high, dangerFrom]: Band, value: number): VitalFlag => {
  if (value >= low && value <= high) {
    return {level: 'normal', side: null};
  }
  const level = value < dangerBelow || value >= dangerFrom ? 'dangerous' : 'abnormal';
  return {level, side: value < low ? 'low' : 'high'};
};

/** Each sign that was taken, judged for the patient's age on that day. */
export const flagVitals = (reading: VitalsReading, dob: string, date: string) => {
  const age = ageInYears(dob, date);
  const flags: Partial<Record<VitalSign, VitalFlag>> = {};
  for (const sign of VITAL_SIGNS) {
    const value = reading[sign];
    const band = BANDS[sign].find(([underYears]) => age < underYears);
    if (value && band) {
      flags[sign] = flagIn(band, sign === 'temperature' ? toCelsius(value) : value);
    }
  }
  return flags;
};

export const listDangerousVitals = (reading: VitalsReading, dob: string, date: string) => {
  const flags = flagVitals(reading, dob, date);
  return VITAL_SIGNS.filter(sign => flags[sign]?.level === 'dangerous');
};
