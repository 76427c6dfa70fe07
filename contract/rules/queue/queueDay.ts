import {dateAt} from '../calendar';

export const QUEUE_CLOSING_HOUR = 4;

/** The earliest date whose entries are still open: yesterday until 04:00 clinic time, then today. */
export const oldestOpenDate = (now: Date, utcOffsetMin: number) =>
  dateAt(now, utcOffsetMin - QUEUE_CLOSING_HOUR * 60);
