import type {MedicineIngredient} from '../../schemas/medicines';
import {foldDirections, readDose, type Dose} from './readDose';
import {readFrequency, SLOT_PATTERN, type Frequency} from './readFrequency';
import {remember} from './remember';

export type Directions = {dose: string; frequency: string; instructions?: string};

export type Schedule = {
  dose: Dose | null;
  frequency: Frequency | null;
  /** In the dose's unit: the largest single dose, and a day's total at its lowest and highest. */
  single: number;
  leastDaily: number;
  mostDaily: number;
};

const MOST_UNITS_AT_ONCE = 4;
/** Anchored, so that "blood test every week" is not taken for the medicine's interval. */
const STATES_INTERVAL =
  /^ *(take )?(only )?(once|twice|weekly|monthly|every|on|alternate|\w+days?)\b/i;

/** The dose changes during the course, as in "2 tablets today, then 1 daily". */
export const isStepped = ({dose, frequency, instructions}: Directions) =>
  /\b(then|taper\w*)\b/i.test(`${dose} ${frequency} ${instructions}`);

/** "1-0-0" with "every Sunday" in the instructions is weekly; "daily" with the same is not. */
const readWrittenFrequency = ({dose, frequency, instructions = ''}: Directions) => {
  const slotsInDose = foldDirections(dose).match(SLOT_PATTERN)?.[0] ?? '';
  const written = readFrequency(`${slotsInDose} ${frequency}`) ?? readFrequency(dose);
  if (written && (!written.slots || written.everyDays > 1 || /daily|day/i.test(frequency))) {
    return written;
  }
  if (!written) {
    return readFrequency(instructions);
  }
  const interval = instructions.split(/[,;.]/).find(clause => STATES_INTERVAL.test(clause));
  return interval ? {...written, everyDays: readFrequency(interval)?.everyDays ?? 1} : written;
};

/** "1-0-1" as a dose counts tablets. "40-30-20" may be a taper, so it is not read. */
const readWrittenDose = remember(text => {
  const folded = foldDirections(text);
  const pattern = folded.match(SLOT_PATTERN)?.[0];
  if (!pattern) {
    return readDose(folded);
  }
  const counted = /\d\d|(^|[^.])[5-9]/.test(pattern) ? '' : '1';
  return readDose(folded.replace(pattern, '')) ?? readDose(/ml\b/.test(folded) ? '1 ml' : counted);
});

/** Reads an item's dose and frequency together, since each can change what the other means. */
export const readSchedule = (
  directions: Directions,
  ingredients: MedicineIngredient[],
): Schedule => {
  const dose = readWrittenDose(directions.dose);
  const frequency = readWrittenFrequency(directions);
  const {least = 0, most = 0} = dose ?? {};
  if (!dose || !frequency) {
    return {dose, frequency, single: least, leastDaily: least, mostDaily: most};
  }
  if (dose.isDailyTotal) {
    const single = least / Math.max(1, frequency.mostPerDay);
    return {dose, frequency, single, leastDaily: least, mostDaily: most};
  }
  const amounts = frequency.slots?.map(slot => slot.amount) ?? [];
  if (amounts.some(amount => amount !== 1)) {
    // 2-0-2 counts doses of "500 mg", but restates "2 tablets", as 5-0-5 restates "5 ml".
    const largest = Math.max(...amounts);
    const isMeasured = ['mg', 'ml', 'iu'].includes(dose.unit) || least > MOST_UNITS_AT_ONCE;
    const tabletMg = ingredients.find(({amount}) => amount === least / largest)?.amount;
    const countsDoses = isMeasured && largest <= MOST_UNITS_AT_ONCE && largest !== least;
    const size = countsDoses ? (dose.unit === 'mg' && tabletMg) || least : 1;
    const daily = size * amounts.reduce((sum, amount) => sum + amount, 0);
    return {dose, frequency, single: size * largest, leastDaily: daily, mostDaily: daily};
  }
  return {
    dose,
    frequency,
    single: least,
    leastDaily: least * Math.max(1, frequency.leastPerDay),
    mostDaily: most * Math.max(1, frequency.mostPerDay),
  };
};

/**
 * The strength that a dose by weight refers to. For a combination, doctors write either the total
 * (co-amoxiclav 625) or one ingredient's share (500).
 */
export const strengthMeant = (dose: Dose, ingredients: MedicineIngredient[]) => {
  const unit = dose.unit === 'iu' ? 'iu' : 'mg';
  const amounts = ingredients.filter(entry => entry.unit === unit).map(entry => entry.amount ?? 0);
  if (amounts.length === 0 || amounts.includes(0)) {
    return undefined;
  }
  const candidates = [
    amounts.reduce((sum, amount) => sum + amount),
    ...amounts.sort((a, b) => b - a),
  ];
  const isNear = (count: number, wanted: number) => Math.abs(count - wanted) < 0.01;
  return (
    candidates.find(size => isNear(dose.least / size, 1)) ??
    candidates.find(size =>
      isNear(dose.least / size, Math.round((2 * dose.least) / size) / 2 || 1),
    ) ??
    candidates[0]
  );
};

/** A bare "1" is a tablet, a bare "5" of a syrup is millilitres, and a bare "500" is a strength. */
export const meaningOfBareDose = ({least}: Dose, ingredients: MedicineIngredient[]) => {
  if (ingredients.some(entry => entry.perMl)) {
    return least <= 30 ? 'ml' : 'strength';
  }
  const isStrength = ingredients.length === 1 && ingredients[0]?.amount === least;
  return isStrength || least >= 10 ? 'strength' : 'count';
};
