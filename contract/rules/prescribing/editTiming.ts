import type {Directions, Dose} from '../../schemas/directions';
import {readDirections} from '../directions/readDirections';
import {exactly, isEveryDay, timesADay} from '../directions/schedule';
import {toTypedDirections} from '../directions/wording/wordDirections';
import {wordSchedule} from '../directions/wording/wordSchedule';
import {remember} from '../medicines/remember';

export const TIMING_KINDS = ['daily', 'hours', 'weekly', 'asNeeded'] as const;
export type TimingKind = (typeof TIMING_KINDS)[number];

const ANY_DOSE: Dose = {...exactly(1), unit: 'tablet'};
const ANY_DAYS = 28;

/** What a frequency says by itself, whatever the dose and days. */
const readTiming = remember(frequency => {
  const reading = readDirections({dose: '1 tablet', frequency, days: ANY_DAYS});
  return reading.status === 'read' ? reading.directions : undefined;
});

const toFrequency = ({steps, asNeeded}: Pick<Directions, 'steps' | 'asNeeded'>) =>
  toTypedDirections({steps, asNeeded, days: ANY_DAYS, advice: []}).frequency;

/** One key for every way to say a timing, such as "q8h" and "8 hourly". */
const standardise = remember(frequency => {
  const timing = readTiming(frequency);
  return timing ? JSON.stringify(wordSchedule(timing, 'en', false)) : frequency;
});

export const isSameTiming = (a: string, b: string) => standardise(a) === standardise(b);

/** The as-needed doses of a frequency that has no fixed ones. */
export const asNeededOf = (frequency: string) => {
  const timing = readTiming(frequency);
  return timing?.steps.length === 0 ? timing.asNeeded : undefined;
};

export const isSingleDose = (frequency: string) =>
  readTiming(frequency)?.steps.at(-1)?.repeat.kind === 'once';

export const timingKindOf = (frequency: string): TimingKind => {
  const step = readTiming(frequency)?.steps[0];
  if (!step) {
    return asNeededOf(frequency) ? 'asNeeded' : 'daily';
  }
  if (step.repeat.kind !== 'once' && !isEveryDay(step.repeat)) {
    return 'weekly';
  }
  return step.doses.kind === 'hours' ? 'hours' : 'daily';
};

export const weekdaysOf = (frequency: string) => {
  const repeat = readTiming(frequency)?.steps[0]?.repeat;
  return repeat?.kind === 'weekdays' ? repeat.weekdays : [];
};

/** Adds or removes a weekday. Several doses a day are kept only if they were on weekdays already. */
export const toggleWeekday = (frequency: string, weekday: number) => {
  const chosen = weekdaysOf(frequency);
  const weekdays = chosen.includes(weekday)
    ? chosen.filter(day => day !== weekday)
    : [...chosen, weekday];
  const held = readTiming(frequency)?.steps[0]?.doses;
  const doses =
    held && (chosen.length > 0 || timesADay(held).most === 1)
      ? held
      : {kind: 'times' as const, dose: ANY_DOSE, times: exactly(1)};
  return weekdays.length > 0
    ? toFrequency({steps: [{doses, repeat: {kind: 'weekdays', weekdays}, days: ANY_DAYS}]})
    : '';
};

/** "When needed", keeping what it is needed for. */
export const toAsNeeded = (frequency: string, maxDoses?: number) =>
  toFrequency({steps: [], asNeeded: {dose: ANY_DOSE, ...asNeededOf(frequency), maxDoses}});
