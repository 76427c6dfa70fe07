import {and, eq, getTableColumns, gte, ne, sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';

import type {AppointmentQuery} from '../../../../contract/schemas/appointments';
import {dateInput, idInput} from '../../../../contract/schemas/common';
import {timeInput} from '../../../../contract/schemas/hours';
import {type AccessScope, clinicScope} from '../../shared/access/accessScope';
import {readCursor, toPage} from '../../shared/database/paging';
import type {ClinicCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {requireDoctor} from '../accounts/members/requireDoctor';
import {members} from '../accounts/tables';
import {hasTextFailed} from '../notices/hasTextFailed';
import {findPatient} from '../patients/findPatient';
import {patients} from '../patients/tables';
import {type Place, readDiary} from './readDiary';
import {appointments} from './tables';

const cursorSchema = z.tuple([dateInput, timeInput, idInput]);

const WITH_NAMES = {
  ...getTableColumns(appointments),
  patientName: patients.name,
  patientPhone: patients.phone,
  doctorName: members.displayName,
  smsFailed: hasTextFailed(appointments.id),
};

export const selectAppointments = (scope: AccessScope, ...conditions: (SQL | undefined)[]) =>
  scope
    .select(appointments, and(...conditions), WITH_NAMES)
    .innerJoin(patients, eq(patients.id, appointments.patientId))
    .innerJoin(members, eq(members.id, appointments.doctorId))
    .orderBy(appointments.date, appointments.time, appointments.id);

export const findAppointment = async ({scope}: {scope: AccessScope}, id: string) =>
  foundOrDenied(await selectAppointments(scope, eq(appointments.id, id)));

/** A patient's own scope holds no doctors. */
export const requireClinicDoctor = (call: ClinicCall, doctorId: string) =>
  requireDoctor(clinicScope(call, call.actor.clinicId), doctorId);

export const listAppointments = async (call: ClinicCall, query: AppointmentQuery) => {
  const {id, date, time, status, doctorId, patientId} = appointments;
  const patient = query.patientId ? await findPatient(call, query.patientId) : undefined;
  const doctor = query.doctorId ? await requireClinicDoctor(call, query.doctorId) : undefined;
  const after = readCursor(query.cursor, cursorSchema);
  const rows = await selectAppointments(
    call.scope,
    query.date
      ? and(eq(date, query.date), ne(status, 'cancelled'))
      : and(gte(date, call.today), eq(status, 'booked')),
    patient && eq(patientId, patient.id),
    doctor && eq(doctorId, doctor.id),
    after ? sql`(${date}, ${time}, ${id}) > (${after[0]}, ${after[1]}, ${after[2]})` : undefined,
  ).limit(query.limit + 1);
  return toPage(rows, query.limit, row => [row.date, row.time, row.id]);
};

export const listSlots = async (call: ClinicCall, day: Omit<Place, 'time'>) => {
  await requireClinicDoctor(call, day.doctorId);
  const times = (await readDiary(call, day)).freeOn(day);
  return {items: times.map(time => ({date: day.date, time})), nextCursor: null};
};
