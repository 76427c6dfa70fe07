import {sql} from 'drizzle-orm';

import {oldestOpenDate} from '../../../../contract/rules/queue/queueDay';
import type {WaitStatus} from '../../../../contract/schemas/queue';
import type {ClinicCall} from '../../shared/http/call';
import {clinicDay} from '../../shared/time/clinicTime';
import {waitEntries} from './tables';

export type EntryRow = typeof waitEntries.$inferSelect;

export type TokenKeys = Pick<EntryRow, 'id' | 'clinicId' | 'patientId' | 'doctorId' | 'token'>;

/** With this many people ahead or fewer, a patient's turn is near. */
export const NEAR_FRONT_AHEAD = 2;

// Written out, not passed as values, so that a prepared plan can use the index of active entries.
export const IS_ACTIVE = sql`${waitEntries.status} in ('waiting', 'in_consultation')`;

export const queueDates = (timezone: string, now: Date) => {
  const {today, utcOffsetMin} = clinicDay(timezone, now);
  return {today, openFrom: oldestOpenDate(now, utcOffsetMin)};
};

/** The earliest date whose entries were still open when the caller acted. */
export const openFromWhenDone = ({actor, doneAt}: ClinicCall) =>
  queueDates(actor.clinic.timezone, new Date(doneAt)).openFrom;

export const hasDayClosed = ({actor, now}: ClinicCall, {date}: EntryRow) =>
  date < queueDates(actor.clinic.timezone, now).openFrom;

/** What becomes of an entry that is still active at 04:00. It gets no `closedAt`. */
export const statusAfterClose = (status: WaitStatus): WaitStatus =>
  status === 'waiting' ? 'removed' : status === 'in_consultation' ? 'done' : status;

export const statusBeforeClose = ({status, closedAt}: EntryRow) =>
  (['waiting', 'in_consultation'] as const).find(
    active => !closedAt && statusAfterClose(active) === status,
  ) ?? status;
