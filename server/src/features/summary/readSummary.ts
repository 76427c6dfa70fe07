import {shiftDate} from '../../../../contract/rules/calendar';
import {periodOf, shiftPeriod} from '../../../../contract/rules/periods';
import type {Figures, Summary, SummaryQuery} from '../../../../contract/schemas/summary';
import type {TeamCall} from '../../shared/http/call';
import {atClinicTime} from '../../shared/time/clinicTime';
import {selectFigures, selectTotal} from './selectFigures';

const USUAL_HOURS = [9, 20];
const EARLIER_BY = {day: 7, month: 1};

const NO_FIGURES: Figures = {
  seen: 0,
  waitMin: null,
  longestWaitMin: null,
  consultMin: null,
  tokens: 0,
  noShows: 0,
  followUpsDue: 0,
  followUpsKept: 0,
  results: 0,
  turnaroundMin: null,
  takings: 0,
  receipts: 0,
};

const spanning = (numbers: number[]) => {
  const first = Math.min(...numbers);
  return Array.from({length: Math.max(...numbers) - first + 1}, (_, step) => first + step);
};

export const readSummary = async (
  {scope, actor, today}: TeamCall,
  {period, date}: SummaryQuery,
): Promise<Summary> => {
  const {timezone} = actor.clinic;

  const rangeOf = (day: string) => {
    const days = periodOf(period, day);
    const startsAt = atClinicTime(timezone, days.from, '00:00');
    const endsAt = atClinicTime(timezone, shiftDate(days.to, 1), '00:00');
    return {timezone, today, period, startsAt, endsAt, ...days};
  };

  const range = rangeOf(date ?? today);
  const earlier = rangeOf(shiftPeriod(period, date ?? today, -EARLIER_BY[period]));
  const [rows, [earlierTotal = NO_FIGURES]] = await Promise.all([
    selectFigures(scope, range),
    selectTotal(scope, earlier),
  ]);
  const {from, to} = range;
  const figuresOf = (slot: number) => rows.find(row => row.slot === slot) ?? NO_FIGURES;
  const listHours = () =>
    spanning([...USUAL_HOURS, ...rows.flatMap(row => row.slot ?? [])]).map(hour => ({
      ...figuresOf(hour),
      date: from,
      hour,
    }));
  const listDays = () =>
    spanning([1, Number(to.slice(8))]).map(day => ({
      ...figuresOf(day),
      date: shiftDate(from, day - 1),
      hour: null,
    }));

  return {
    period,
    from,
    to,
    total: rows.find(row => row.slot === null && !row.doctorId) ?? NO_FIGURES,
    earlier: {...earlierTotal, from: earlier.from},
    slots: period === 'day' ? listHours() : listDays(),
    doctors: rows.flatMap(({doctorId: id, displayName, ...figures}) =>
      id && displayName ? {...figures, id, displayName} : [],
    ),
  };
};
