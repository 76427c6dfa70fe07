import type {Dosage, Quantity, TimingRepeat} from '@medplum/fhirtypes';

import {ROUTE_TERMS} from '../../../../contract/rules/directions/terms/administration';
import {wordUnit} from '../../../../contract/rules/directions/wording/wordAmounts';
import {wordFood, wordSite} from '../../../../contract/rules/directions/wording/wordDirections';
import {wordNeed} from '../../../../contract/rules/directions/wording/wordSchedule';
import {isEveryDay} from '../../../../contract/rules/directions/schedule';
import type {
  AsNeeded,
  DayTime,
  Dose,
  Range,
  Repeat,
  Step,
} from '../../../../contract/schemas/directions';
import type {PrintedItem} from '../../../../contract/schemas/prescriptions';
import {ifAny, measured} from '../../shared/fhir/elements';

type Unit = Parameters<typeof wordUnit>[0];

const UCUM: Partial<Record<Unit, string>> = {ml: 'mL', mg: 'mg', mcg: 'ug', g: 'g', unit: '[iU]'};
const PERIODS = {day: 'd', week: 'wk', month: 'mo'} as const;
const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
const WHEN = {
  morning: 'MORN',
  afternoon: 'AFT',
  evening: 'EVE',
  night: 'NIGHT',
  bedtime: 'HS',
} as const;
const ONE_DAY = measured(1, 'day', 'd');

export const toFhirQuantity = (value: number, unit: Unit, isPerKg = false): Quantity => {
  const per = isPerKg ? '/kg' : '';
  const name = `${wordUnit(unit, value, 'en')}${per}`;
  return UCUM[unit] ? measured(value, name, `${UCUM[unit]}${per}`) : {value, unit: name};
};

const toDoseAndRate = ({least, most, unit, isPerKg}: Dose): Dosage['doseAndRate'] => {
  const [low, high] = [least, most].map(value => toFhirQuantity(value, unit, isPerKg));
  return [least === most ? {doseQuantity: low} : {doseRange: {low, high}}];
};

const aDay = ({most, unit, isPerKg}: Dose) => ({
  numerator: toFhirQuantity(most, unit, isPerKg),
  denominator: ONE_DAY,
});

const topOf = ({least, most}: Range) => (most > least ? most : undefined);

const hoursApart = (hours: Range): TimingRepeat => ({
  frequency: 1,
  period: hours.least,
  periodMax: topOf(hours),
  periodUnit: 'h',
});

const atTimes = (times: DayTime[]): TimingRepeat =>
  times.every(({clock}) => clock)
    ? {timeOfDay: times.map(({clock}) => `${clock}:00`)}
    : {when: times.map(({time}) => WHEN[time])};

const onDays = (repeat: Repeat): TimingRepeat => {
  switch (repeat.kind) {
    case 'once':
      return {count: 1};
    case 'weekdays':
      return {
        frequency: 1,
        period: 1,
        periodUnit: 'd',
        dayOfWeek: WEEKDAYS.filter((_, index) => repeat.weekdays.includes(index + 1)),
      };
    case 'daysIn':
      return {frequency: repeat.count, period: 1, periodUnit: PERIODS[repeat.period]};
    case 'every':
      return {frequency: 1, period: repeat.count, periodUnit: PERIODS[repeat.period]};
  }
};

/** One Dosage for a step, or one for each of its times of day. */
const toStepDosages = ({doses, repeat, days}: Step): Dosage[] => {
  const boundsDuration = days > 0 ? measured(days, 'days', 'd') : undefined;
  const dosage = (dose: Dose, timing: TimingRepeat): Dosage => ({
    timing: {repeat: {boundsDuration, ...timing}},
    doseAndRate: toDoseAndRate(dose),
  });
  if (doses.kind === 'slots') {
    return doses.slots.map(slot => dosage(slot.dose, {...onDays(repeat), ...atTimes([slot])}));
  }
  const inDay =
    doses.kind === 'hours'
      ? hoursApart(doses.hours)
      : {frequency: doses.times.least, frequencyMax: topOf(doses.times)};
  if (isEveryDay(repeat) || repeat.kind === 'weekdays') {
    return [dosage(doses.dose, {...onDays(repeat), ...inDay})];
  }
  // A Timing has one period, so "twice a day, on alternate days" is left to the text.
  return [
    dosage(doses.dose, doses.kind === 'times' && doses.times.most === 1 ? onDays(repeat) : {}),
  ];
};

const toAsNeededDosage = (asNeeded: AsNeeded): Dosage => {
  const {dose, symptoms, times, hoursApart: hours, maxDoses} = asNeeded;
  return {
    ...(symptoms
      ? {asNeededCodeableConcept: {text: wordNeed(asNeeded, 'en')}}
      : {asNeededBoolean: true}),
    timing: (times ?? hours) && {
      repeat: {...(times && atTimes(times)), ...(hours && hoursApart(hours))},
    },
    doseAndRate: toDoseAndRate(dose),
    ...(maxDoses && {maxDosePerPeriod: aDay({...dose, most: maxDoses * dose.most})}),
  };
};

/** The first has the whole wording. Those with the same `sequence` run side by side. */
export const toDosages = ({directions, wording}: PrintedItem): Dosage[] => {
  if (!directions) {
    return [{text: wording.en}];
  }
  const {steps, asNeeded, maxAmount, route, site, food, advice} = directions;
  const parts = steps.flatMap((step, index) =>
    toStepDosages(step).map(dosage => ({sequence: index + 1, ...dosage})),
  );
  if (asNeeded) {
    const sequence = asNeeded.isAfterSteps ? steps.length + 1 : Math.max(1, steps.length);
    parts.push({sequence, ...toAsNeededDosage(asNeeded)});
  }
  return parts.map((part, index) => ({
    text: index === 0 ? wording.en : undefined,
    additionalInstruction: ifAny([...(food ? [wordFood(food, 'en')] : []), ...advice], lines =>
      lines.map(text => ({text})),
    ),
    route: route && {text: ROUTE_TERMS[route][0]},
    site: site && {text: wordSite(site, 'en')},
    maxDosePerPeriod: maxAmount && aDay(maxAmount),
    ...part,
  }));
};
