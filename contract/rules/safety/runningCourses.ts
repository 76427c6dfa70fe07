import type {CheckedItem} from './exposure';

export type RunningCourse<Item = CheckedItem> = Item & {startDate: string; endDate: string};

const DAY_MS = 24 * 60 * 60 * 1000;

// A plain date parses as UTC midnight, so none of this depends on the device's zone.
export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

const lastDayOf = (startDate: string, days: number) =>
  new Date(Date.parse(startDate) + (days - 1) * DAY_MS).toISOString().slice(0, 10);

/**
 * The items of sent or dispensed prescriptions whose days include today, newest first. A medicine
 * that was prescribed more than once appears as its newest running course.
 */
export const listRunningCourses = <Item extends CheckedItem>(
  prescriptions: readonly {date: string; items: readonly Item[]}[],
  today: string,
): RunningCourse<Item>[] => {
  // Every tie is broken, so that the device and the server pick the same course.
  const orderOf = (course: RunningCourse) =>
    `${course.startDate} ${course.endDate} ${course.name} ${course.dose} ${course.frequency}`;
  const seen = new Set<string>();
  return prescriptions
    .flatMap(({date, items}) =>
      items.map(item => ({...item, startDate: date, endDate: lastDayOf(date, item.days)})),
    )
    .filter(course => course.endDate >= today)
    .sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1))
    .filter(({medicineId, name}) => !seen.has(medicineId + name) && seen.add(medicineId + name));
};
