import {daysBetween, shiftDate} from '../calendar';

const TERM_DAYS = 280;
const SECOND_TRIMESTER_WEEKS = 14;
const THIRD_TRIMESTER_WEEKS = 28;
const REVIEW_WEEKS = 42;
const BREASTFEEDING_REVIEW_DAYS = 365;

/** No pregnancy lasts this long, even with its dates a little out. */
export const LONGEST_PREGNANCY_WEEKS = 44;

export const dueDateFromLastPeriod = (lastPeriod: string) => shiftDate(lastPeriod, TERM_DAYS);

export const dueDateFromWeeks = (weeks: number, onDate: string, days = 0) =>
  shiftDate(onDate, TERM_DAYS - Math.round(weeks * 7) - days);

/** The completed weeks and days on a day, and whether the pregnancy should have ended by then. */
export const pregnancyOn = (dueDate: string, day: string) => {
  const elapsed = Math.max(0, TERM_DAYS - daysBetween(day, dueDate));
  const weeks = Math.floor(elapsed / 7);
  return {
    weeks,
    days: elapsed % 7,
    trimester: 1 + Number(weeks >= SECOND_TRIMESTER_WEEKS) + Number(weeks >= THIRD_TRIMESTER_WEEKS),
    needsReview: weeks >= REVIEW_WEEKS,
  };
};

/** Whether someone who is pregnant today can have this due date. */
export const isPossibleDueDate = (dueDate: string, today: string) =>
  daysBetween(today, dueDate) <= TERM_DAYS &&
  pregnancyOn(dueDate, today).weeks < LONGEST_PREGNANCY_WEEKS;

/** `since` is the day on which it was recorded, or last confirmed. */
export const breastfeedingNeedsReview = (since: string, today: string) =>
  daysBetween(since, today) >= BREASTFEEDING_REVIEW_DAYS;

/** Saying so again keeps the first date, unless it answers the request for a review. */
export const setBreastfeeding = (isBreastfeeding: boolean, since: string | null, today: string) => {
  const known = since && !breastfeedingNeedsReview(since, today) ? since : today;
  return {isBreastfeeding, breastfeedingSince: isBreastfeeding ? known : null};
};
