import {eq} from 'drizzle-orm';

import {applyBillChange} from '../../../../contract/rules/money/charges';
import {FEE_KEY, toFeeLine} from '../../../../contract/rules/money/fees';
import type {BilledVisit} from '../../../../contract/schemas/bills';
import type {TeamCall} from '../../shared/http/call';
import {accessDenied} from '../../shared/refusals/Refusal';
import {requireDoctor} from '../accounts/members/requireDoctor';
import {findPatient} from '../patients/findPatient';
import {feeLines} from './feeLines';
import {insertBill, updateBill} from './saveBill';
import {type BillRow, bills} from './tables';
import {findBillAfterTransfer, lockVisitBills, reconcileVisitBill} from './visitBills';

/**
 * A check-in that waited on a device is priced when it arrives. The fee that the patient was told
 * stands instead, unless someone else has already acted on the bill.
 */
const keepQuotedFee = (call: TeamCall, bill: BillRow, {fee}: BilledVisit) => {
  const charged = bill.lines.find(({key}) => key === FEE_KEY);
  if (!fee || bill.editedAt || bill.paid > 0 || charged?.amount === fee.amount) {
    return bill;
  }
  const {lines} = applyBillChange(bill, {setLines: [toFeeLine(fee)]});
  return updateBill(call, bill, 'edited', {lines});
};

/** The visit's one bill, locked. If there is none, it is made. */
const lockBillOfVisit = async (call: TeamCall, visit: BilledVisit, newId: string) => {
  const {patientId, doctorId, date, fee} = visit;
  const dayBills = await lockVisitBills(call, visit);
  const own = dayBills.find(bill => bill.doctorId === doctorId);
  if (own) {
    return keepQuotedFee(call, own, visit);
  }
  const moved = await findBillAfterTransfer(call, visit, dayBills);
  if (moved) {
    return moved;
  }
  const lines = fee ? [toFeeLine(fee)] : await feeLines(call, visit);
  const made = await insertBill(call, {
    id: newId,
    patientId,
    doctorId,
    date,
    lines,
    isForVisit: true,
  });
  if (!made) {
    throw accessDenied();
  }
  await reconcileVisitBill(call, visit);
  return call.scope.find(bills, made.id);
};

/** The bill that a write is for: the one with this ID, or else that of the visit which it names. */
export const lockBill = async (call: TeamCall, id: string, visit?: BilledVisit) => {
  if (visit) {
    const {id: patientId} = await findPatient(call, visit.patientId);
    await requireDoctor(call.scope, visit.doctorId);
    if ((await call.scope.count(bills, eq(bills.id, id))) === 0) {
      const date = visit.date < call.today ? visit.date : call.today;
      return lockBillOfVisit(call, {...visit, patientId, date}, id);
    }
  }
  return call.scope.lock(bills, id);
};
