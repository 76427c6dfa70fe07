import {and, eq, inArray, sql, type SQL} from 'drizzle-orm';
import type {AnyPgColumn} from 'drizzle-orm/pg-core';

import {shiftDate} from '../../../../contract/rules/calendar';
import {whyDisplaced} from '../../../../contract/rules/hours/slots';
import type {ClinicDoctor} from '../../../../contract/schemas/clinics';
import {lockPatientOf} from '../../shared/access/accessScope';
import type {Sweep} from '../../shared/jobs/job';
import {atClinicTime, clinicDay} from '../../shared/time/clinicTime';
import {runWork} from '../../shared/work/startWork';
import type {Work} from '../../shared/work/work';
import {readClinic} from '../accounts/readClinic';
import {members} from '../accounts/tables';
import type {appointments} from '../appointments/tables';
import {clinics} from '../clinics/tables';
import type {followUps} from '../followUps/tables';
import {patients} from '../patients/tables';
import {type DateNoticeKind, notifyOfDate} from './notifyOfDate';

const REMINDER_TIME = '09:00';
const BATCH_SIZE = 100;

type Reminded = {
  kind: DateNoticeKind;
  table: typeof followUps | typeof appointments;
  date: AnyPgColumn<{data: string; notNull: true}>;
  time?: AnyPgColumn<{data: string; notNull: true}>;
  /** True for a row whose patient is reminded by another record. */
  isCovered?: SQL;
};

type Due = {timezone: string; date: string};

const reminderTimeOf = ({timezone, date}: Due) =>
  atClinicTime(timezone, shiftDate(date, -1), REMINDER_TIME);

/** Nobody is reminded to come in vain. The desk has such visits on its list to move. */
const isDoctorAbsent = (
  doctors: ClinicDoctor[],
  visit: Record<'doctorId' | 'date' | 'time', string>,
) => {
  const reason = whyDisplaced(
    doctors.find(({id}) => id === visit.doctorId),
    visit,
  );
  return visit.time ? Boolean(reason) : reason === 'leave';
};

/** Clearing the flag and queueing the message commit together, so no second server repeats it. */
const remindSome = async (work: Work, {kind, table, date, time, isCovered}: Reminded, due: Due) => {
  const batch = await work.unscopedDb
    .select({
      id: table.id,
      time: time ?? sql<string>`''`,
      doctorId: table.doctorId,
      doctorName: members.displayName,
      datedAt: table.datedAt,
      isCovered: sql<boolean>`${isCovered ?? sql`false`}`,
      patient: patients,
      clinic: {name: clinics.name, timezone: clinics.timezone, hasHours: clinics.hasHours},
    })
    .from(table)
    .innerJoin(clinics, eq(clinics.id, table.clinicId))
    .innerJoin(patients, eq(patients.id, table.patientId))
    .innerJoin(members, eq(members.id, table.doctorId))
    .where(
      and(
        sql`${table.isReminderOwed}`,
        eq(date, due.date),
        eq(clinics.timezone, due.timezone),
        lockPatientOf(table),
      ),
    )
    .limit(BATCH_SIZE)
    .for('no key update', {of: table, skipLocked: true});
  const ids = batch.map(({id}) => id);
  await work.unscopedDb.update(table).set({isReminderOwed: false}).where(inArray(table.id, ids));

  const withHours = batch.filter(({clinic}) => clinic.hasHours);
  const doctors: ClinicDoctor[] = [];
  for (const clinicId of new Set(withHours.map(({patient}) => patient.clinicId))) {
    doctors.push(...(await readClinic(work, clinicId)).doctors);
  }

  const hasPassed = due.date < clinicDay(due.timezone, work.now).today;
  const remindAt = reminderTimeOf(due).toISOString();
  for (const {patient, clinic, ...row} of batch) {
    const subject = {...row, date: due.date};
    const isOwed = !hasPassed && !row.isCovered && row.datedAt < remindAt;
    if (isOwed && !(clinic.hasHours && isDoctorAbsent(doctors, subject))) {
      await notifyOfDate(work, kind, {subject, patient, clinic});
    }
  }
  return batch.length;
};

/** Reminds each patient once, at 09:00 on the day before. */
export const createReminderSweep =
  (reminded: Reminded): Sweep =>
  async services => {
    const {table, date} = reminded;
    const now = services.clock();
    const soon = await services.unscopedDb
      .selectDistinct({timezone: clinics.timezone, date})
      .from(table)
      .innerJoin(clinics, eq(clinics.id, table.clinicId))
      .where(sql`${table.isReminderOwed} and ${date} <= ${now.toISOString()}::date + 2`);
    for (const due of soon.filter(each => reminderTimeOf(each) <= now)) {
      let count;
      do {
        count = await runWork(services, work => remindSome(work, reminded, due));
      } while (count === BATCH_SIZE);
    }
  };
