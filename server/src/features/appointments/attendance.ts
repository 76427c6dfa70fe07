import {and, eq, inArray, lte, type SQL} from 'drizzle-orm';

import {isLate} from '../../../../contract/rules/hours/placement';
import {clockTimeAt, joinOpensAt, sittingsOn} from '../../../../contract/rules/hours/sittings';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import type {ClinicCall} from '../../shared/http/call';
import {atClinicTime, clinicDay} from '../../shared/time/clinicTime';
import {readHours} from '../hours/readHours';
import type {EntryVerb} from '../queue/announceEntry';
import type {EntryRow} from '../queue/entries';
import type {CheckedIn} from '../queue/hooks';
import {placeEntry} from '../queue/placeEntry';
import type {visits} from '../visits/tables';
import {announceAppointment} from './announceAppointment';
import {type AppointmentRow, appointments} from './tables';

type Arrival = Pick<AppointmentRow, 'patientId' | 'doctorId' | 'date'> & {at: string};

// Someone who is taken off the queue, after a wrong tap for one, is expected again.
const STATUS_AFTER: Partial<Record<EntryVerb, AppointmentRow['status']>> = {
  removed: 'booked',
  missed: 'missed',
  restored: 'arrived',
};

const startOf = ({actor}: ClinicCall, {date, time}: AppointmentRow) =>
  atClinicTime(actor.clinic.timezone, date, time).toISOString();

const isExpected = ({patientId, date}: Arrival | Params<Arrival>) =>
  and(
    eq(appointments.patientId, patientId),
    eq(appointments.date, date),
    inArray(appointments.status, ['booked', 'missed']),
  );

const selectExpected = prepared((scope, arrival: Params<Arrival>) => {
  const {doctorId, at} = arrival;
  const isTheirs = and(eq(appointments.doctorId, doctorId), lte(appointments.createdAt, at));
  return scope.select(appointments, and(isExpected(arrival), isTheirs)).orderBy(appointments.time);
});

/** The appointment that someone has come for. A morning walk-in leaves their evening booking alone. */
const findDue = async (call: ClinicCall, arrival: Arrival) => {
  const {clinicId, clinic} = call.actor;
  const {doctorId, date, at} = arrival;
  const rows = await selectExpected(call.scope, arrival);
  if (rows.length === 0) {
    return undefined;
  }
  const hours = (await readHours(call, clinicId, date)).get(doctorId);
  const {utcOffsetMin} = clinicDay(clinic.timezone, new Date(at));
  const now = clockTimeAt(at, utcOffsetMin);
  const laterSitting = sittingsOn(hours, date).find(
    (sitting, index) => index > 0 && now.time < joinOpensAt(sitting),
  );
  const due = rows.filter(({time}) => !laterSitting || time < laterSitting.from);
  return due.find(row => !isLate(startOf(call, row), at)) ?? due.at(-1);
};

const setStatus = async (
  call: ClinicCall,
  which: SQL | undefined,
  status: AppointmentRow['status'],
  entryId?: string,
) => {
  const changed = await call.scope
    .update(appointments, which, {status, entryId, isReminderOwed: false})
    .returning();
  changed.forEach(row => announceAppointment(call, row, status === 'booked' ? 'restored' : status));
};

/** Marks the patient's appointment as kept, and places them by its time unless they are late. */
export const applyCheckIn = async (call: ClinicCall, {entry, isNew, appointmentId}: CheckedIn) => {
  const arrival = {...entry, at: call.doneAt};
  const named = appointmentId ? await call.scope.find(appointments, appointmentId) : undefined;
  const due = await findDue(call, arrival);
  const kept = named ?? due;
  if (kept) {
    const isIt = and(eq(appointments.id, kept.id), isExpected(arrival));
    await setStatus(call, isIt, 'arrived', entry.id);
  }
  if (isNew) {
    const start = due && due.id === kept?.id && startOf(call, due);
    await placeEntry(call, entry, start && !isLate(start, arrival.at) ? start : undefined);
  }
};

export const applyEntryMove = async (
  call: ClinicCall,
  {entry, verb}: {entry: EntryRow; verb: EntryVerb},
) => {
  const status = STATUS_AFTER[verb];
  if (status && call.actor.clinic.hasHours) {
    const isOfEntry = and(
      eq(appointments.patientId, entry.patientId),
      eq(appointments.entryId, entry.id),
      inArray(appointments.status, ['booked', 'arrived', 'missed']),
    );
    await setStatus(call, isOfEntry, status);
  }
};

/** So that a no-show or a removal in the other queue still reaches the appointment. */
export const applyTransfer = (call: ClinicCall, {from, toId}: {from: EntryRow; toId: string}) =>
  call.scope.update(
    appointments,
    and(eq(appointments.patientId, from.patientId), eq(appointments.entryId, from.id)),
    {entryId: toId},
  );

/** For a visit that began from the patient's record, with no token. */
export const applyVisit = async (call: ClinicCall, visit: typeof visits.$inferSelect) => {
  const arrival = {...visit, at: visit.createdAt};
  const due = call.actor.clinic.hasHours && (await findDue(call, arrival));
  if (due && due.datedAt <= visit.createdAt) {
    await setStatus(call, and(eq(appointments.id, due.id), isExpected(arrival)), 'arrived');
  }
};
