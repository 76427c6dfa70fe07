import type {DailyDoses, Dose, Food} from '../../schemas/directions';
import type {Language} from '../../schemas/languages';
import type {PrintedItem} from '../../schemas/prescriptions';
import {isEveryDay, isPieceUnit} from '../directions/schedule';
import {isUncounted} from '../directions/terms/units';
import {wordDose} from '../directions/wording/wordAmounts';
import {type DoseGrid, GRID_TIMES, type GridTime} from './pageContent';
import {SHEET_WORDS} from './sheetWords';

type Placed = {time: GridTime; dose: Dose};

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

/** By doses a day, where the directions name no times. One dose gets no time of day. */
const USUAL_TIMES: Record<number, readonly GridTime[]> = {
  1: ['daily'],
  2: ['morning', 'night'],
  3: ['morning', 'noon', 'night'],
  4: GRID_TIMES,
};

/** Their last dose is usually by day, so night is never assumed. Model-labelled. */
const DAYTIME_MEDICINES =
  /semide|bumetanide|thiazide|talidone|thalidone|indapamide|metolazone|spironolactone|isosorbide|glyceryl|nitroglycerin|phenidate|modafinil|selegiline|midodrine|hydrocortisone/i;

const placeDoses = (doses: DailyDoses, isDaytime: boolean, food?: Food) => {
  if (doses.kind === 'slots') {
    return doses.slots.map(({time, dose}): Placed => ({time: COLUMN_OF[time], dose}));
  }
  if (doses.kind !== 'times' || doses.times.least !== doses.times.most) {
    return [];
  }
  const count = doses.times.most;
  const usual = isDaytime && count > 1 ? [] : (USUAL_TIMES[count] ?? []);
  const times = food?.meals?.map(meal => COLUMN_OF[meal]) ?? usual;
  return times.length === count ? times.map((time): Placed => ({time, dose: doses.dose})) : [];
};

const fitsGrid = (placed: Placed[]) =>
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
export const toDoseGrid = (item: PrintedItem, language: Language): DoseGrid | null => {
  const {steps = [], asNeeded, food} = item.directions ?? {};
  const isDaytime = DAYTIME_MEDICINES.test(`${item.name} ${item.genericName}`);
  const placed = steps.map(({doses}) => placeDoses(doses, isDaytime, food));
  const used = new Set(placed.flat().map(({time}) => time));
  const isDaily = steps.length > 0 && steps.every(({repeat}) => isEveryDay(repeat));
  if (asNeeded || !isDaily || !placed.every(fitsGrid) || (used.has('daily') && used.size > 1)) {
    return null;
  }
  const times = used.has('daily')
    ? [...used]
    : GRID_TIMES.filter(time => time !== 'evening' || used.has(time));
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
