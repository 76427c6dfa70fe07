import type {Directions} from '../../schemas/directions';
import type {TypedDirections} from '../../schemas/prescriptions';
import {ofKind, statesAmount} from '../directions/grammar/clause';
import {parseClauses} from '../directions/grammar/parseClauses';
import type {Product} from '../directions/product';
import {readDirections} from '../directions/readDirections';
import {sum} from '../directions/schedule';
import {joinPresent, PHRASES} from '../directions/wording/phrases';
import {toTypedDirections} from '../directions/wording/wordDirections';
import {isSingleDose} from './editTiming';

/** One row of the dose editor. A single dose's days are those until the next step. */
export type StepFields = {dose: string; frequency: string; days: string};
export type DoseFields = {steps: StepFields[]; instructions: string};

export const hasSeveralSteps = ({steps, asNeeded}: Directions) =>
  steps.length > 1 || Boolean(asNeeded?.isAfterSteps);

const toStepFields = ({dose, frequency, days}: TypedDirections): StepFields => ({
  dose,
  frequency,
  days: String(days),
});

/** A row for each step. As-needed doses and a daily maximum go in the last. */
export const splitIntoSteps = (directions: Directions): DoseFields => {
  const {steps, asNeeded, maxAmount, days} = directions;
  const parts = steps.map(step => ({steps: [step], days: step.days}));
  if (asNeeded?.isAfterSteps || steps.length === 0) {
    parts.push({steps: [], days: days - sum(steps.map(step => step.days))});
  }
  const ending = {asNeeded: asNeeded && {...asNeeded, isAfterSteps: false}, maxAmount};
  return {
    steps: parts.map(part =>
      toStepFields(toTypedDirections({...part, ...(part === parts.at(-1) && ending), advice: []})),
    ),
    instructions: toTypedDirections(directions).instructions,
  };
};

/** A course of several steps opens as those steps, and anything else as it was typed. */
export const toDoseFields = (typed: TypedDirections, product?: Product): DoseFields => {
  const reading = readDirections(typed, product);
  return reading.status === 'read' && hasSeveralSteps(reading.directions)
    ? splitIntoSteps(reading.directions)
    : {
        steps: [{...toStepFields(typed), days: String(typed.days || '')}],
        instructions: typed.instructions,
      };
};

/** A row that holds only a schedule, and needs no other row to be understood. */
const readStep = ({dose, frequency, days}: StepFields, isLast: boolean, product?: Product) => {
  const reading = readDirections({dose, frequency, days: Number(days)}, product);
  // "5" after "10 mg" is 5 mg, which only the whole text can tell.
  const lacksUnit = ofKind(parseClauses(dose).clauses, 'dose').some(clause => !clause.dose.unit);
  if (reading.status !== 'read' || lacksUnit) {
    return undefined;
  }
  const {directions} = reading;
  const endsCourse = directions.asNeeded ?? directions.maxAmount;
  if (toTypedDirections(directions).instructions || (endsCourse && !isLast)) {
    return undefined;
  }
  const gap = {days: Number(days)};
  return isSingleDose(frequency) && directions.steps.length === 1 && !isLast
    ? {...directions, ...gap, steps: directions.steps.map(step => ({...step, ...gap}))}
    : directions;
};

const joinAsRead = (parts: Directions[]) => {
  const {steps: lastSteps = [], asNeeded, maxAmount} = parts.at(-1) ?? {};
  return toTypedDirections({
    steps: parts.flatMap(part => part.steps),
    asNeeded: asNeeded && {...asNeeded, isAfterSteps: asNeeded.isAfterSteps || !lastSteps.length},
    maxAmount,
    days: sum(parts.map(part => part.days)),
    advice: [],
  });
};

const joinAsTyped = (steps: StepFields[]) => {
  const words = PHRASES.en;
  const texts = steps.flatMap(({dose, frequency, days}, index) => {
    const earlier = steps[index - 1];
    const gap = earlier && isSingleDose(earlier.frequency) && Number(earlier.days);
    return [
      earlier && joinPresent([words.then, gap && `${words.afterDays(gap)},`, dose], ' '),
      frequency,
      !isSingleDose(frequency) && Number(days) > 0 && words.forDays(Number(days)),
    ];
  });
  return {
    dose: steps[0]?.dose ?? '',
    frequency: joinPresent(texts, ', '),
    days: sum(steps.map(step => Number(step.days))),
  };
};

const joinSchedules = (steps: StepFields[], product?: Product) => {
  const [first] = steps;
  if (first && steps.length === 1) {
    return {...first, days: Number(first.days)};
  }
  const parts = steps.flatMap(
    (step, index) => readStep(step, index === steps.length - 1, product) ?? [],
  );
  return parts.length === steps.length ? joinAsRead(parts) : joinAsTyped(steps);
};

const hasDoseInFrequency = ({dose, frequency}: Pick<StepFields, 'dose' | 'frequency'>) =>
  !dose.trim() && statesAmount(parseClauses(frequency).clauses);

/** The editor's rows as an item's four fields. Days that are left blank come from the text. */
export const joinSteps = (
  {steps, instructions}: DoseFields,
  product?: Product,
): TypedDirections => {
  const joined = {...joinSchedules(steps, product), instructions};
  // An item must have a dose, so "12-0-8" alone is stored there.
  const typed = hasDoseInFrequency(joined)
    ? {...joined, dose: joined.frequency, frequency: ''}
    : joined;
  if (typed.days) {
    return typed;
  }
  const reading = readDirections(typed, product);
  return {...typed, days: reading.status === 'read' ? reading.directions.days : 0};
};

/** The fields that must still be filled. None is needed whose content another field gives. */
export const listBlankFields = (fields: DoseFields, product?: Product) => {
  const isUnderstood = (step: StepFields) =>
    readDirections({...step, days: Number(step.days), instructions: fields.instructions}, product)
      .status !== 'unread';
  return fields.steps.flatMap((step, index) =>
    (['dose', 'frequency', 'days'] as const)
      .filter(field => !step[field].trim())
      .filter(field => !isUnderstood(step) || (field === 'dose' && !hasDoseInFrequency(step)))
      .map(field => ({index, field})),
  );
};
