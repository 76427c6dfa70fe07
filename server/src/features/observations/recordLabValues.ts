import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';

import {findTakenOnProblem} from '../../../../contract/rules/chart/judgeLabValue';
import {isRecentCritical} from '../../../../contract/rules/chart/labSeries';
import type {AuditVerbs} from '../../../../contract/schemas/auditActions';
import type {NewLabValue, RecordLabValuesInput} from '../../../../contract/schemas/labValues';
import {clinicScope} from '../../shared/access/accessScope';
import {summariseRecords} from '../../shared/audit/auditRead';
import {toPatient, toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {TeamCall} from '../../shared/http/call';
import {accessDenied, foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import type {Work} from '../../shared/work/work';
import {doctorAudiences} from '../accounts/members/doctorAudiences';
import {clinics} from '../clinics/tables';
import {answerOrders} from '../orders/anyLabOrders';
import {findPatient} from '../patients/findPatient';
import {factsChanged} from '../patients/hooks';
import type {PatientRow} from '../patients/tables';
import {withJudgement} from './listLabValues';
import {type LabValueRow, labValues} from './tables';

type Owner = Pick<LabValueRow, 'clinicId' | 'patientId'>;
type Entered = {values?: NewLabValue[]; takenOn?: string};

/** Every change to lab values ends here. `rows` are one patient's. */
export const announceLabValues = async (
  work: Work,
  verb: AuditVerbs['labValue'],
  rows: (Owner & {id: string})[],
) => {
  const [first] = rows;
  if (first) {
    const {clinicId, patientId} = first;
    work.audit(`labValue.${verb}`, summariseRecords(first, rows));
    work.emit(
      'observation.changed',
      ofPatient({id: patientId}),
      toTeam(clinicId),
      toPatient(patientId),
    );
    await factsChanged.run(work, {id: patientId, clinicId});
  }
};

export const requirePossibleDate = (takenOn: string, patient: PatientRow, today: string) => {
  const code = findTakenOnProblem(takenOn, patient, today);
  if (code) {
    throw new Refusal(400, code, {field: 'takenOn'});
  }
};

/** Dates and judges values for a patient whom the caller is known to reach. It stores nothing. */
export const prepareLabValues = async (
  work: Work,
  {clinicId, patientId}: Owner,
  {values = [], takenOn}: Entered,
) => {
  if (values.length === 0) {
    return [];
  }
  const patient = await findPatient({scope: clinicScope(work, clinicId)}, patientId);
  const {timezone} = foundOrDenied(
    await work.unscopedDb
      .select({timezone: clinics.timezone})
      .from(clinics)
      .where(eq(clinics.id, clinicId)),
  );
  const shared = {
    clinicId,
    patientId: patient.id,
    takenOn: takenOn ?? clinicDay(timezone, new Date(work.doneAt)).today,
    recordedAt: work.doneAt,
  };
  requirePossibleDate(shared.takenOn, patient, clinicDay(timezone, work.now).today);
  return values.map(({id = randomUUID(), test, value, unit, range}, position) =>
    withJudgement(
      {...shared, id, position, test, value, unit: unit || null, range: range || null},
      patient,
    ),
  );
};

export type PreparedLabValues = Awaited<ReturnType<typeof prepareLabValues>>;

export const storeLabValues = async (
  work: Work,
  prepared: PreparedLabValues,
  report?: {id: string; centreId: string | null},
) => {
  const [first] = prepared;
  if (!first) {
    return [];
  }
  const source = {reportId: report?.id ?? null, centreId: report?.centreId ?? null};
  const rows = prepared.map(value => ({...value, ...source, batchId: report?.id ?? first.id}));
  const stored = await clinicScope(work, first.clinicId)
    .insert(labValues, ...rows)
    .onConflictDoNothing()
    .returning({id: labValues.id});
  if (stored.length < rows.length) {
    throw accessDenied();
  }
  await announceLabValues(work, 'recorded', rows);
  return rows;
};

/** A doctor who types a critical value has seen it. When the desk does, the doctors are told. */
export const alertIfCritical = async (call: TeamCall, values: PreparedLabValues) => {
  const critical = values.find(value => isRecentCritical(value, call.today));
  if (critical && call.actor.role !== 'doctor') {
    const {clinicId, patientId} = critical;
    const doctors = await doctorAudiences(call, {clinicId, doctorId: null});
    call.notify('criticalValue', {id: patientId, clinicId, patientId}, doctors);
  }
};

export const recordLabValues = async (call: TeamCall, input: RecordLabValuesInput) => {
  const owner = {clinicId: call.actor.clinicId, patientId: input.patientId};
  const values = await prepareLabValues(call, owner, input);
  const {patientId} = foundOrDenied(values);
  const answered = await answerOrders(call, {patientId, orderId: input.orderId, values});
  const rows = await storeLabValues(call, answered.values);
  await alertIfCritical(call, rows);
  return rows;
};
