import {isRecentCritical} from '../../../../contract/rules/chart/labSeries';
import type {Order} from '../../../../contract/schemas/orders';
import type {OutsideReportInput, ResultInput} from '../../../../contract/schemas/reports';
import {clinicScope} from '../../shared/access/accessScope';
import {toCentre, toPatient, toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {StoredFile} from '../../shared/files/storedFiles';
import type {Call, TeamCall} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {doctorAudiences} from '../accounts/members/doctorAudiences';
import {prepareLabValues, storeLabValues} from '../observations/recordLabValues';
import {answerOrders} from '../orders/anyLabOrders';
import {lockOrder, moveOrder, refuseIfOrderIs} from '../orders/orderMoves';
import {findPatient} from '../patients/findPatient';
import type {AcceptedFile} from './acceptFile';
import {presentReport} from './presentReport';
import {reports} from './tables';

type NewReport = Omit<
  typeof reports.$inferInsert,
  keyof (AcceptedFile & StoredFile) | 'resultedAt'
>;

const insertReport = async (call: Call, fields: NewReport, {claim, ...file}: AcceptedFile) => {
  const stored = await claim(call.unscopedDb);
  const row = foundOrDenied(
    await clinicScope(call, fields.clinicId)
      .insert(reports, {...fields, ...file, ...stored, resultedAt: call.doneAt})
      .onConflictDoNothing()
      .returning(),
  );
  const centreAudiences = row.centreId ? [toCentre(row.centreId)] : [];
  call.emit(
    'report.resulted',
    ofPatient(row),
    toTeam(row.clinicId),
    toPatient(row.patientId),
    ...centreAudiences,
  );
  return row;
};

/** An urgent result is taken even for a cancelled order, since the doctor must hear of it. */
export const acceptResult = async (call: Call, order: Order, input: ResultInput) => {
  const {patientCode} = input;
  const values = await prepareLabValues(call, order, input);
  const isUrgent = input.isUrgent || values.some(value => value.flag === 'critical');
  if (!isUrgent) {
    refuseIfOrderIs('cancelled', order);
  }
  if (patientCode && patientCode.toUpperCase() !== order.patient.code) {
    throw new Refusal(409, 'order_of_another_patient', {field: 'patientCode'});
  }
  return {values, isUrgent};
};

export const addResult = async (
  call: Call<'centre'>,
  orderId: string,
  input: ResultInput,
  file: AcceptedFile,
) => {
  const order = await lockOrder(call, orderId);
  const {values, isUrgent} = await acceptResult(call, order, input);
  const {id, summary} = input;
  const {clinicId, patientId, centreId, doctorId, centreName} = order;
  const ofOrder = {clinicId, patientId, centreId, doctorId, orderId, title: order.testType};
  const row = await insertReport(call, {id, summary, isUrgent, ...ofOrder}, file);
  if (order.status !== 'cancelled') {
    await moveOrder(call, order, 'resulted');
  }
  await storeLabValues(call, values, row);
  call.notify(isUrgent ? 'reportUrgent' : 'reportReady', row, await doctorAudiences(call, row));
  call.notify('reportReady', row, [toPatient(patientId)]);
  return presentReport(call, {...row, patientName: order.patient.name, centreName}, 'uploaded');
};

export const attachOutsideReport = async (
  call: TeamCall,
  input: OutsideReportInput,
  file: AcceptedFile,
) => {
  const {id: patientId, clinicId, name} = await findPatient(call, input.patientId);
  const {order, values} = await answerOrders(call, {
    ...input,
    patientId,
    values: await prepareLabValues(call, {clinicId, patientId}, input),
  });
  const isUrgent = values.some(value => isRecentCritical(value, call.today));
  const {id, title, summary} = input;
  const owners = {clinicId, patientId, orderId: order?.id, doctorId: order?.doctorId};
  const row = await insertReport(call, {id, title, summary, isUrgent, ...owners}, file);
  await storeLabValues(call, values, row);
  if (isUrgent && call.actor.role !== 'doctor') {
    call.notify('reportUrgent', row, await doctorAudiences(call, row));
  }
  return presentReport(call, {...row, patientName: name, centreName: null}, 'attached');
};
