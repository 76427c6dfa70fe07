import {and, eq, lt, max, sql} from 'drizzle-orm';

import {chooseFee, feeOfDoctor, toFeeLine} from '../../../../contract/rules/money/fees';
import type {BilledVisit} from '../../../../contract/schemas/bills';
import {clinicScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {patientRecord} from '../patients/record';
import {patients} from '../patients/tables';
import {visits} from '../visits/tables';
import type {BillingWork} from './saveBill';
import {bills} from './tables';

type Visit = Omit<BilledVisit, 'fee'>;

const selectLastSeen = prepared((scope, {patientId, doctorId, date}: Params<Visit>) => {
  const isFinished = and(eq(visits.patientId, patientId), eq(visits.status, 'done'));
  // Counting from a free review would make every later visit free too.
  const wasNoReview = sql`not exists (
    select from ${bills} bill
    where bill.patient_id = ${patientId} and bill.doctor_id = ${doctorId} and not bill.is_cancelled
      and (bill.visit_id = visits.id or bill.date = visits.date)
      and bill.lines @> '[{"kind": "review", "amount": 0}]')`;
  const lastSeen = scope.select(
    visits,
    and(isFinished, eq(visits.doctorId, doctorId), lt(visits.date, date), wasNoReview),
    {date: max(visits.date)},
  );
  return scope.select(patientRecord, eq(patients.id, patientId), {
    lastSeenOn: sql<string | null>`(${lastSeen})::text`,
    // An imported last visit names no doctor, so it counts for any.
    importedOn: sql<string | null>`case when last_visit_date < ${date}
        and not exists (${scope.select(visits, isFinished)}) then last_visit_date::text end`,
  });
});

/** The line for the doctor's fee at today's prices, or none if the doctor has no fee. */
export const feeLines = async (work: BillingWork, {patientId, doctorId, date}: BilledVisit) => {
  const fee = feeOfDoctor(work.actor.clinic.fees, doctorId);
  if (!fee) {
    return [];
  }
  const scope = clinicScope(work, work.actor.clinicId);
  const {lastSeenOn, importedOn} = foundOrDenied(
    await selectLastSeen(scope, {patientId, doctorId, date}),
  );
  return [toFeeLine(chooseFee(fee, date, lastSeenOn ?? importedOn))];
};
