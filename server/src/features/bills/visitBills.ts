import {and, eq, sql} from 'drizzle-orm';

import {FEE_KEY} from '../../../../contract/rules/money/fees';
import {clinicScope} from '../../shared/access/accessScope';
import {prepared, preparedSql} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import {prescriptions} from '../prescriptions/tables';
import {waitEntries} from '../queue/tables';
import {visits} from '../visits/tables';
import {feeLines} from './feeLines';
import {type BillingWork, insertBill, updateBill} from './saveBill';
import {type BillRow, bills} from './tables';

type PatientDay = {patientId: string; date: string};

/** `isBillable`: the patient is waiting for this doctor, is with them or was seen by them. */
type Attendance = {doctorId: string; visitId: string | null; isBillable: boolean};

const selectVisitBills = prepared((scope, {patientId, date}: Params<PatientDay>) =>
  scope
    .select(bills, and(eq(bills.patientId, patientId), eq(bills.date, date), bills.isForVisit))
    .orderBy(bills.isCancelled, bills.createdAt)
    .for('no key update'),
);

/**
 * The patient's visit bills of one day, those that stand first. The lock is on the day, since a
 * bill that is not yet made has no row to lock.
 */
export const lockVisitBills = async (work: BillingWork, {patientId, date}: PatientDay) => {
  await work.unscopedDb.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`bills ${patientId} ${date}`}, 0))`,
  );
  return selectVisitBills(clinicScope(work, work.actor.clinicId), {patientId, date});
};

// A visit that was opened by a wrong tap is neither finished nor prescribed in, so it counts for
// nothing. One that began after midnight belongs to the day of its token.
const selectAttendances = preparedSql<Attendance, PatientDay>(
  (scope, {patientId, date}) => sql`
    with entries as (
      select * from ${waitEntries} where ${scope.covers(waitEntries)} and patient_id = ${patientId}
        and date between ${date}::date - 1 and ${date})
    select doctor_id as "doctorId", bool_or(is_billable) as "isBillable",
      (array_agg(visit_id order by started_at))[1] as "visitId"
    from (
      select doctor_id, status not in ('no_show', 'removed') as is_billable,
        null::uuid as visit_id, null::timestamptz as started_at
      from entries where date = ${date}
      union all
      select doctor_id, true, id, created_at from ${visits}
      where ${scope.covers(visits)} and patient_id = ${patientId}
        and coalesce((select min(date) from entries where visit_id = visits.id), date) = ${date}
        and (status = 'done' or exists (
          select from ${prescriptions} where visit_id = visits.id and status in ('sent', 'dispensed')))
    ) signs
    group by doctor_id`,
);

const listAttendances = (work: BillingWork, {patientId, date}: PatientDay) =>
  selectAttendances(clinicScope(work, work.actor.clinicId), {patientId, date});

/** The payments go with it. The first doctor's fee and waiver do not. */
const moveToDoctor = async (work: BillingWork, bill: BillRow, {doctorId, visitId}: Attendance) => {
  const others = bill.lines.filter(({key}) => key !== FEE_KEY);
  const lines = [...(await feeLines(work, {...bill, doctorId})), ...others];
  const changes = {doctorId, visitId, lines, isWaived: false, isCancelled: false};
  await updateBill(work, bill, 'transferred', changes);
};

/**
 * Makes a patient's bill with one doctor agree with the queue and the visits of that day. A bill
 * that was cancelled with another doctor is taken over, which is how it follows a transfer.
 */
export const reconcileVisitBill = async (
  work: BillingWork,
  visit: PatientDay & {doctorId: string},
) => {
  const {patientId, doctorId, date} = visit;
  const dayBills = await lockVisitBills(work, visit);
  const attendances = await listAttendances(work, visit);
  const attendanceWith = (id: string) => attendances.find(each => each.doctorId === id);
  const attendance = attendanceWith(doctorId);
  const bill = dayBills.find(each => each.doctorId === doctorId);

  if (!attendance?.isBillable) {
    if (attendance && bill && !bill.isCancelled) {
      await updateBill(work, bill, 'cancelled', {isCancelled: true});
    }
    return;
  }
  const {visitId} = attendance;
  const spare = dayBills.find(
    each => each.isCancelled && !attendanceWith(each.doctorId)?.isBillable,
  );
  if (bill?.isCancelled) {
    await updateBill(work, bill, 'restored', {isCancelled: false, visitId});
  } else if (bill) {
    if (visitId && !bill.visitId) {
      // No screen shows this, so nobody is sent an event.
      await clinicScope(work, bill.clinicId).update(bills, bill.id, {visitId});
      work.audit('bill.linked', bill);
    }
  } else if (spare) {
    await moveToDoctor(work, spare, attendance);
  } else {
    const lines = await feeLines(work, visit);
    if (lines.length > 0) {
      await insertBill(work, {patientId, doctorId, date, visitId, lines, isForVisit: true});
    }
  }
};

/** For a write that names a doctor whose queue the patient has since left for another's. */
export const findBillAfterTransfer = async (
  work: BillingWork,
  visit: PatientDay & {doctorId: string},
  dayBills: BillRow[],
) => {
  const attendances = dayBills.length > 0 ? await listAttendances(work, visit) : [];
  const hasLeft = attendances.some(each => each.doctorId === visit.doctorId && !each.isBillable);
  return hasLeft ? dayBills[0] : undefined;
};
