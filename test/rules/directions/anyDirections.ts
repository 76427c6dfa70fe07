import fc from 'fast-check';

import {ADVICE_TERMS} from '../../../contract/rules/directions/terms/advice';
import {SITE_TERMS} from '../../../contract/rules/directions/terms/administration';
import {
  ADMINISTRATION_ROUTES,
  DOSE_UNITS,
  SYMPTOMS,
  TIMES_OF_DAY,
} from '../../../contract/schemas/directions';

const between = (min, max) => fc.integer({min, max});
const rangeOf = value =>
  fc.oneof(
    value.map(only => ({least: only, most: only})),
    fc.tuple(value, value).map(ends => ({least: Math.min(...ends), most: Math.max(...ends)})),
  );
const ofKind = (kind, fields = {}) => fc.record({kind: fc.constant(kind), ...fields});

const amountIn = unit => {
  if (unit.startsWith('thin') || unit === 'application') {
    return fc.constant(1);
  }
  if (['puff', 'spray', 'drop'].includes(unit)) {
    return between(1, 10);
  }
  return ['ml', 'mg', 'mcg', 'g', 'unit'].includes(unit)
    ? fc.oneof(
        between(1, 2000).map(n => n / 100),
        between(1, 2_400_000),
        fc.constant(0.125),
      )
    : between(1, 24).map(n => n / 4);
};

const doseIn = unit => rangeOf(amountIn(unit)).map(range => ({...range, unit}));
const exactDoseIn = unit => amountIn(unit).map(amount => ({least: amount, most: amount, unit}));

const dayTimes = fc.oneof(
  fc
    .subarray(
      TIMES_OF_DAY.map(time => ({time})),
      {minLength: 1},
    )
    .filter(times => times.at(-2)?.time !== 'night'),
  fc.subarray(
    [
      {time: 'morning', clock: '08:00'},
      {time: 'afternoon', clock: '13:00'},
      {time: 'evening', clock: '18:30'},
      {time: 'night', clock: '22:00'},
    ],
    {minLength: 1},
  ),
);

const dailyDoses = unit =>
  fc.oneof(
    ofKind('times', {dose: doseIn(unit), times: rangeOf(between(1, 8))}),
    ofKind('hours', {dose: doseIn(unit), hours: rangeOf(between(1, 24))}),
    ofKind('slots', {
      slots: dayTimes.chain(times =>
        fc.tuple(...times.map(time => exactDoseIn(unit).map(dose => ({...time, dose})))),
      ),
    }),
  );

const repeat = fc.oneof(
  {weight: 3, arbitrary: fc.constant({kind: 'every', count: 1, period: 'day'})},
  ofKind('every', {count: between(1, 12), period: fc.constantFrom('day', 'week', 'month')}),
  ofKind('weekdays', {weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1, maxLength: 6})}),
  ofKind('daysIn', {count: between(2, 6), period: fc.constantFrom('week', 'month')}),
);

const step = unit =>
  fc.oneof(
    {weight: 5, arbitrary: fc.record({doses: dailyDoses(unit), repeat, days: between(1, 60)})},
    fc.record({
      doses: ofKind('times', {dose: doseIn(unit), times: fc.constant({least: 1, most: 1})}),
      repeat: fc.constantFrom({kind: 'once'}, {kind: 'once', isNow: true}),
      days: between(1, 30),
    }),
  );

const asNeeded = unit =>
  fc.record(
    {
      dose: doseIn(unit),
      symptoms: fc.oneof(
        fc.constant(['eachLooseStool']),
        fc.subarray(
          SYMPTOMS.filter(name => name !== 'eachLooseStool'),
          {minLength: 1, maxLength: 3},
        ),
      ),
      times: dayTimes,
      hoursApart: rangeOf(between(1, 12)),
      maxDoses: between(1, 8),
    },
    {requiredKeys: ['dose']},
  );

const food = fc.oneof(
  fc.constantFrom({relation: 'emptyStomach'}, {relation: 'with'}),
  fc.record(
    {relation: fc.constantFrom('before', 'after'), minutes: between(1, 120)},
    {requiredKeys: ['relation']},
  ),
);

// A line such as "For fever" is advice only where it cannot belong to the schedule.
const ADVICE = ADVICE_TERMS.map(([en]) => en.replaceAll('#', '5')).filter(
  line => !/^(For |On an empty|Not every)/.test(line),
);

export const anyDirections = fc
  .constantFrom(...DOSE_UNITS.filter(unit => unit !== 'dose'))
  .chain(unit =>
    fc.record(
      {
        steps: fc.array(step(unit), {maxLength: 4}),
        asNeeded: asNeeded(unit),
        daysAfterSteps: between(0, 5),
        route: fc.constantFrom(...ADMINISTRATION_ROUTES),
        site: fc.constantFrom(...SITE_TERMS.map(([site]) => site)),
        food,
        advice: fc.subarray(ADVICE, {maxLength: 2}),
      },
      {requiredKeys: ['steps', 'daysAfterSteps', 'advice']},
    ),
  )
  .filter(value => value.steps.length > 0 || (value.asNeeded && value.daysAfterSteps > 0))
  .map(({daysAfterSteps, ...value}) => {
    const last = value.steps.at(-1);
    const isAfterSteps = value.asNeeded && last && daysAfterSteps > 0;
    if (isAfterSteps && last.repeat.kind === 'once') {
      value.steps = value.steps.with(-1, {...last, days: 0});
    }
    const stepDays = value.steps.reduce((total, {days}) => total + days, 0);
    return {
      ...value,
      ...(isAfterSteps && {asNeeded: {...value.asNeeded, isAfterSteps}}),
      days: stepDays + (value.asNeeded ? daysAfterSteps : 0),
    };
  });
