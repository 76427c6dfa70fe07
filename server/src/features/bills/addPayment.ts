import {randomUUID} from 'node:crypto';

import {formatMoney} from '../../../../contract/rules/money/currency';
import {billSchema, type PaymentInput} from '../../../../contract/schemas/bills';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {dayDone} from '../../shared/time/dayDone';
import {lockBill} from './lockBill';
import {findBill} from './readBills';
import {takeReceiptNumber} from './receiptNumbers';
import {announceBill} from './saveBill';
import {bills, payments} from './tables';

/** More than is due is accepted, since the money has changed hands. The bill shows the excess. */
export const addPayment = async (call: TeamCall, billId: string, input: PaymentInput) => {
  const {scope, actor} = call;
  const {id = randomUUID(), amount, method, reason} = input;
  const bill = await findBill(call, (await lockBill(call, billId, input.visit)).id);
  const earlier = bill.payments.find(payment => payment.id === id);
  if (earlier?.amount === amount && earlier.method === method) {
    return earlier;
  }
  if (earlier || bill.paid + amount < 0) {
    const code = earlier ? 'payment_never_changes' : 'refund_too_high';
    throw new Refusal(409, code, {field: 'amount', current: billSchema.parse(bill)});
  }

  await scope.update(bills, bill.id, {paid: bill.paid + amount});
  const receiptNumber = await takeReceiptNumber(scope);
  const payment = foundOrDenied(
    await scope
      .insert(payments, {
        id,
        billId: bill.id,
        receiptNumber,
        amount,
        method,
        reason,
        date: dayDone(call),
        takenAt: call.doneAt,
        takenById: actor.memberId,
      })
      .onConflictDoNothing({target: payments.id})
      .returning(),
  );
  const detail = `#${receiptNumber} · ${formatMoney(Math.abs(amount), bill.currency)}`;
  announceBill(call, bill, amount > 0 ? 'paid' : 'refunded', detail);
  return {...payment, takenByName: actor.displayName};
};
