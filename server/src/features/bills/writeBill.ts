import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {and, eq} from 'drizzle-orm';

import {applyBillChange} from '../../../../contract/rules/money/charges';
import {sumAmounts} from '../../../../contract/rules/money/currency';
import {
  type BillLine,
  type ChangeBillInput,
  type CreateBillInput,
  MAX_LINES,
} from '../../../../contract/schemas/bills';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {dayDone} from '../../shared/time/dayDone';
import {requireDoctor} from '../accounts/members/requireDoctor';
import {findPatient} from '../patients/findPatient';
import {lockBill} from './lockBill';
import {findBill, selectBills} from './readBills';
import {insertBill, updateBill} from './saveBill';
import {bills} from './tables';

const requireFittingDiscount = (lines: BillLine[], discount = 0) => {
  if (discount > sumAmounts(lines)) {
    throw new Refusal(400, 'discount_too_high', {field: 'discount'});
  }
};

export const createBill = async (call: TeamCall, input: CreateBillInput) => {
  const {id = randomUUID(), doctorId, discount} = input;
  const {id: patientId} = await findPatient(call, input.patientId);
  await requireDoctor(call.scope, doctorId);
  const lines = input.lines.map((line, index): BillLine => ({
    ...line,
    key: String(index + 1),
    kind: 'other',
  }));
  requireFittingDiscount(lines, discount);
  await insertBill(call, {id, patientId, doctorId, date: dayDone(call), lines, discount});
  const isSame = and(eq(bills.id, id), eq(bills.patientId, patientId));
  return foundOrDenied(await selectBills(call.scope, isSame));
};

export const changeBill = async (call: TeamCall, id: string, change: ChangeBillInput) => {
  const bill = await lockBill(call, id, change.visit);
  const {total, ...charges} = applyBillChange(bill, change);
  requireFittingDiscount(charges.lines, change.discount);
  if (charges.lines.length > Math.max(MAX_LINES, bill.lines.length)) {
    throw new Refusal(400, 'too_many', {field: 'setLines', values: {limit: MAX_LINES}});
  }
  if (!isDeepStrictEqual({...bill, ...charges, total}, bill)) {
    const verb = charges.isWaived && !bill.isWaived ? 'waived' : 'edited';
    await updateBill(call, bill, verb, {...charges, editedAt: call.doneAt});
  }
  return findBill(call, bill.id);
};
