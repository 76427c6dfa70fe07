import type {DailyDoses, Directions, Dose, Food} from '../../schemas/directions';
import type {Language} from '../../schemas/languages';
import {isEveryDay, isPieceUnit} from '../directions/schedule';
import {isUncounted} from '../directions/terms/units';
import {wordDose} from '../directions/wording/wordAmounts';
import {SHEET_WORDS} from './sheetWords';

const GRID_TIMES = ['morning', 'noon', 'evening', 'night'] as const;

export type GridTime = (typeof GRID_TIMES)[number];

export type DoseGrid = {
  columns: {time: GridTime; label: string}[];
  /** One for each step. `days` is empty unless there are several. A null cell is no dose. */
  rows: {days: string; cells: ({amount: string; unit: string} | null)[]}[];
};

const COLUMN_OF = {
  morning: 'morning',
  breakfast: 'morning',
  afternoon: 'noon',
  lunch: 'noon',
  evening: 'evening',
  night: 'night',
  dinner: 'night',
  bedtime: 'night',
} as const;

/** "Twice a day" names no times, unless it names two meals. */
const placeDoses = (doses: DailyDoses, food?: Food): {time: GridTime; dose: Dose}[] => {
  if (doses.kind === 'slots') {
    return doses.slots.map(({time, dose}) => ({time: COLUMN_OF[time], dose}));
  }
  const meals = food?.meals ?? [];
  const isAtMeals =
    doses.kind === 'times' &&
    doses.times.least === meals.length &&
    doses.times.most === meals.length;
  return isAtMeals ? meals.map(meal => ({time: COLUMN_OF[meal], dose: doses.dose})) : [];
};

const fitsGrid = (placed: ReturnType<typeof placeDoses>) =>
  placed.length > 0 &&
  new Set(placed.map(({time}) => time)).size === placed.length &&
  placed.every(({dose}) => !dose.isPerKg);

// Only pieces go without their unit: a bare 40 would be read as forty tablets.
const toCell = (dose: Dose, language: Language) => {
  const [amount = '', ...unit] = wordDose(dose, language).split(' ');
  return isUncounted(dose.unit)
    ? {amount: '✓', unit: ''}
    : {amount, unit: isPieceUnit(dose.unit) ? '' : unit.join(' ')};
};

/** Null unless the grid shows every dose of every day of the course. */
export const toDoseGrid = (directions: Directions | null, language: Language): DoseGrid | null => {
  const {steps = [], asNeeded, food} = directions ?? {};
  const placed = steps.map(({doses}) => placeDoses(doses, food));
  const isDaily = steps.length > 0 && steps.every(({repeat}) => isEveryDay(repeat));
  if (asNeeded || !isDaily || !placed.every(fitsGrid)) {
    return null;
  }
  const hasEvening = placed.flat().some(({time}) => time === 'evening');
  const times = GRID_TIMES.filter(time => hasEvening || time !== 'evening');
  let lastDay = 0;

  return {
    columns: times.map(time => ({time, label: SHEET_WORDS[time][language]})),
    rows: steps.map(({days}, index) => {
      const span = [...new Set([lastDay + 1, (lastDay += days)])].join('–');
      return {
        days: steps.length > 1 ? `${SHEET_WORDS.day[language]} ${span}` : '',
        cells: times.map(time => {
          const dose = placed[index]?.find(each => each.time === time)?.dose;
          return dose ? toCell(dose, language) : null;
        }),
      };
    }),
  };
};
