import {shiftDate} from '../calendar';
import type {CheckedItem} from './exposure';

export type RunningCourse<Item = CheckedItem> = Item & {startDate: string; endDate: string};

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
      items.map(item => ({...item, startDate: date, endDate: shiftDate(date, item.days - 1)})),
    )
    .filter(course => course.endDate >= today)
    .sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1))
    .filter(({medicineId, name}) => !seen.has(medicineId + name) && seen.add(medicineId + name));
};
