import type {
  AsNeeded,
  DailyDoses,
  DayTime,
  Directions,
  Dose,
  Repeat,
  Step,
} from '../../../schemas/directions';
import type {Language} from '../../../schemas/languages';
import {dosesOf, isEveryDay, sum, timesADay, usualDaysAfterSingleDose} from '../schedule';
import {AFTER_EACH_LOOSE_STOOL, SYMPTOM_TERMS} from '../terms/symptoms';
import {wordTerm} from '../terms/term';
import {TIME_TERMS, WEEKDAY_TERMS} from '../terms/times';
import {joinList, joinPresent, PHRASES} from './phrases';
import {wordDose, wordRange} from './wordAmounts';

const wordTaking = (dose: Dose, language: Language) =>
  dose.unit === 'application' && dose.most === 1
    ? PHRASES[language].apply
    : wordDose(dose, language);

const wordDayTime = ({time, clock}: DayTime, language: Language) => {
  const name = wordTerm(TIME_TERMS[time], language);
  if (!clock) {
    return PHRASES[language].at(name, time);
  }
  const hour = Number(clock.slice(0, 2));
  const dial = `${hour % 12 || 12}${clock.slice(2).replace(':00', '')}`;
  return PHRASES[language].atClock(dial, hour >= 12, name);
};

const wordDayTimes = (times: DayTime[], language: Language) => {
  const isBareList = times.length > 1 && times.every(({clock}) => !clock);
  const names = times.map(at =>
    isBareList ? wordTerm(TIME_TERMS[at.time], language) : wordDayTime(at, language),
  );
  return joinList(names, PHRASES[language].and);
};

const wordTimes = (doses: DailyDoses, language: Language) => {
  const words = PHRASES[language];
  switch (doses.kind) {
    case 'times':
      return words.per(words.times(wordRange(doses.times)), 'day');
    case 'hours':
      return words.everyHours(wordRange(doses.hours));
    case 'slots':
      return wordDayTimes(doses.slots, language);
  }
};

const wordRepeat = (repeat: Repeat, isOneDose: boolean, language: Language) => {
  const words = PHRASES[language];
  if (repeat.kind === 'once') {
    return repeat.isNow ? words.doseNow : words.singleDose;
  }
  if (repeat.kind === 'weekdays') {
    const names = WEEKDAY_TERMS.filter((_, index) => repeat.weekdays.includes(index + 1));
    return words.onWeekdays(
      joinList(
        names.map(name => wordTerm(name, language)),
        words.and,
      ),
    );
  }
  const {kind, count, period} = repeat;
  if (kind === 'every' && count > 1) {
    const every = isOneDose ? words.onceEvery : words.oneDayEvery;
    return count === 2 && period === 'day' ? words.alternateDays : every(count, period);
  }
  if (!isOneDose || count > 3) {
    return words.onDaysIn(count, period);
  }
  const times = words.per(words.times(String(count)), period);
  return count > 1 ? words.onSeparateDays(times) : times;
};

/** A step's amount and its timing. Amounts that differ through the day carry their own times. */
const wordStep = ({doses, repeat}: Step, earlier: Step | undefined, language: Language) => {
  const words = PHRASES[language];
  const amounts = dosesOf(doses).map(dose => wordTaking(dose, language));
  const isOneDose = timesADay(doses).most === 1;
  // After a weekly step, "at night" alone would not say that the days have changed.
  const resumesDaily = earlier && !isEveryDay(earlier.repeat) && doses.kind === 'slots';
  const days = isEveryDay(repeat)
    ? resumesDaily && words.everyDay
    : wordRepeat(repeat, isOneDose, language);
  if (doses.kind === 'slots' && new Set(amounts).size > 1) {
    const slots = doses.slots.map(
      slot => `${wordDose(slot.dose, language)} ${wordDayTime(slot, language)}`,
    );
    return {amount: joinList(slots, words.and), timing: days || ''};
  }
  const times = !(days && isOneDose && doses.kind === 'times') && wordTimes(doses, language);
  return {
    amount: amounts[0] ?? '',
    timing: joinPresent(isOneDose ? [days, times] : [times, days], ', '),
  };
};

export const wordNeed = (
  {symptoms = [], feverAbove, times, hoursApart}: AsNeeded,
  language: Language,
) => {
  const words = PHRASES[language];
  const names = symptoms.flatMap(symptom => {
    if (symptom === 'fever' && feverAbove) {
      return words.feverAbove(`${feverAbove} °${feverAbove > 50 ? 'F' : 'C'}`);
    }
    return symptom === 'eachLooseStool' ? [] : wordTerm(SYMPTOM_TERMS[symptom], language);
  });
  return (
    joinPresent(
      [
        times && wordDayTimes(times, language),
        symptoms.includes('eachLooseStool')
          ? wordTerm(AFTER_EACH_LOOSE_STOOL, language)
          : words.whenNeeded(joinList(names, words.or)),
      ],
      ' ',
    ) + (hoursApart ? `, ${words.hoursApart(wordRange(hoursApart))}` : '')
  );
};

/**
 * The first amount, and all that follows it. `showsDays` is false where the days stand in a field
 * of their own, which only a course in one part can do.
 */
export const wordSchedule = (directions: Directions, language: Language, showsDays: boolean) => {
  const {steps, asNeeded, maxAmount, days} = directions;
  const words = PHRASES[language];
  const isOnePart = steps.length < 2 && !asNeeded?.isAfterSteps;
  const withDays = (timing: string, count: number) =>
    joinPresent(
      [timing, (showsDays || !isOnePart) && count && words.forDays(count)],
      language === 'en' && !/,| for /.test(timing) ? ' ' : ', ',
    );

  const parts = steps.map((step, index) => {
    const earlier = steps[index - 1];
    const {amount, timing} = wordStep(step, earlier, language);
    const statesGap =
      earlier?.repeat.kind === 'once' &&
      (step.repeat.kind === 'once' || earlier.days !== usualDaysAfterSingleDose(step));
    return {
      lead: statesGap ? `${words.then} ${words.afterDays(earlier.days)},` : words.then,
      amount,
      timing: step.repeat.kind === 'once' ? timing : withDays(timing, step.days),
    };
  });
  if (asNeeded) {
    const isExtra = steps.length > 0 && !asNeeded.isAfterSteps;
    const last = steps.at(-1);
    const unstatedDays = isExtra && last?.repeat.kind === 'once' ? last.days : 0;
    const amount = wordTaking(asNeeded.dose, language);
    const limit = asNeeded.maxDoses && words.maxDoses(asNeeded.maxDoses, isExtra);
    parts.push({
      lead: isExtra ? words.and : words.then,
      amount: isExtra ? words.extra(amount) : amount,
      timing: withDays(
        joinPresent([wordNeed(asNeeded, language), limit], ', '),
        days - sum(steps.map(step => step.days)) + unstatedDays,
      ),
    });
  }
  const [first, ...later] = parts;
  return {
    amount: first?.amount ?? '',
    timing: joinPresent(
      [
        first?.timing,
        ...later.map(({lead, amount, timing}) => `${lead} ${amount} ${timing}`),
        maxAmount && words.maxAmount(wordDose(maxAmount, language)),
      ],
      ', ',
    ),
  };
};
