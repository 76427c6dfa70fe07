import {sql} from 'drizzle-orm';

import {oldestOpenDate} from '../../../../contract/rules/queue/queueDay';
import {clinicDay} from '../../shared/time/clinicTime';
import {waitEntries} from './tables';

export type EntryRow = typeof waitEntries.$inferSelect;

// Written out, not passed as values, so that a prepared plan can use the index of active entries.
export const IS_ACTIVE = sql`${waitEntries.status} in ('waiting', 'in_consultation')`;

export const queueDates = (timezone: string, now: Date) => {
  const {today, utcOffsetMin} = clinicDay(timezone, now);
  return {today, openFrom: oldestOpenDate(now, utcOffsetMin)};
};
