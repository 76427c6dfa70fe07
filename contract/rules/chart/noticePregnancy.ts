import {isExists} from 'date-fns/isExists';

import type {ChartKnowledge} from '../../schemas/chartKnowledge';
import {dateAt} from '../calendar';
import {foldMedicineText} from '../medicines/spelling';
import {dueDateFromLastPeriod, dueDateFromWeeks, isPossibleDueDate} from './pregnancy';
import {conditionIdsOf} from './readConditions';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKS_IN_MONTH = 4.35;
const DAY_FIRST =
  '\\b[ :=-]*(?:on |was )?(\\d\\d?)(?:st|nd|rd|th)?[ /.-]*(\\d\\d?|[a-z]{3,9})(?:(?:[/.-]|,? (?=\\d{4}))(\\d{4}|\\d\\d))?';
const LAST_PERIOD = new RegExp(`\\b(?:lmp|last period)${DAY_FIRST}`);
const DUE_DATE = new RegExp(`\\b(?:edd|due date|due)${DAY_FIRST}`);
const LENGTH =
  /(\d\d?)(?: ?[+.] ?([0-6]))?(?:st|nd|rd|th)?[ -]*(?:(weeks?|wks?|w\b|\/40|हफ्त\S*|सप्ताह)|months?|महीन\S*|माह)(?:[ +]*([0-6]) ?d(?:ays?)?\b)?/g;
const PREGNANCY_WORD =
  /preg|gestat|gravid|primi|pog|\bga\b|\banc\b|antenatal|amenorr|g ?\d ?p|गर्भ|प्रेग/;
const ONLY_JOINING_WORDS = /^(?:[^a-z\u0900-\u097f]|\b(?:at|of|now|about|by|dates|scan|usg)\b)*$/;

/** The dates that a day and month can mean. With no year written, it is one of those round today. */
const readDates = (pattern: RegExp, text: string, today: string) => {
  const [, day, monthText = '', year] = pattern.exec(text) ?? [];
  const month = Number(monthText) ? Number(monthText) - 1 : MONTHS.indexOf(monthText.slice(0, 3));
  const thisYear = Number(today.slice(0, 4));
  return (year ? [2000 + (Number(year) % 100)] : [thisYear, thisYear - 1, thisYear + 1])
    .filter(each => isExists(each, month, Number(day)))
    .map(each => dateAt(Date.UTC(each, month, Number(day)), 0));
};

/** A length counts beside a word for pregnancy, or alone. In "cough for 2 weeks" it is the cough's. */
const readLengths = (text: string, date: string) =>
  text.split(/[,;\n]|\bwith\b|\bc\/o\b/).flatMap(part =>
    [...part.matchAll(LENGTH)].flatMap(
      ({0: whole, 1: count, 2: plus, 3: isWeeks, 4: days, index}) => {
        const [before, after] = [part.slice(0, index), part.slice(index + whole.length)];
        const neighbours = `${before
          .replace(/\W*(?:\b(?:at|of|is))?\W*$/, '')
          .split(' ')
          .at(-1)} ${after.trim().split(' ', 2).join(' ')}`;
        const isOwn =
          PREGNANCY_WORD.test(neighbours) ||
          /(?:\bat|गर्भ\S*) $/.test(before) ||
          ONLY_JOINING_WORDS.test(`${before} ${after}`);
        const weeks = Number(count) * (isWeeks ? 1 : WEEKS_IN_MONTH);
        return isOwn && !/^ ?(ago|back)/.test(after)
          ? dueDateFromWeeks(weeks, date, Number(plus ?? days ?? 0))
          : [];
      },
    ),
  );

const readDueDate = (text: string, date: string) =>
  [
    ...readDates(DUE_DATE, text, date),
    ...readLengths(text, date),
    ...readDates(LAST_PERIOD, text, date).map(dueDateFromLastPeriod),
  ].find(dueDate => isPossibleDueDate(dueDate, date)) ?? null;

/** Whether a diagnosis written on `date` says that the patient is pregnant or breastfeeding. */
export const noticePregnancy = (text: string, date: string, knowledge: ChartKnowledge) => {
  const ids = conditionIdsOf(text, knowledge);
  return {
    pregnancy: ids.includes('pregnancy')
      ? {dueDate: readDueDate(foldMedicineText(text), date)}
      : null,
    isBreastfeeding: ids.includes('breastfeeding'),
  };
};
