/** From Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** For naming a weekday: 1 January 2024 was a Monday. */
export const dateOnWeekday = (weekday: number) => `2024-01-0${weekday}`;
