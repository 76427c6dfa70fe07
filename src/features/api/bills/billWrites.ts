import {v4 as newId} from 'uuid';

import {formatMoney} from '../../../../contract/rules/money/currency';
import type {ChangeBillInput, Payment} from '../../../../contract/schemas/bills';
import {changeTags, type Tag} from '../../cache/tags';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';
import type {ShownBill} from './shownBill';

type BillChange = {bill: ShownBill; change: ChangeBillInput};
type NewPayment = {bill: ShownBill; payment: Omit<Payment, 'billId' | 'receiptNumber' | 'takenAt'>};

const idFor = (bill: ShownBill) => (bill.estimate ? newId() : bill.id);

const about = ({id, patientId}: ShownBill, mayBeEarlier = true) => ({
  needs: [id, patientId],
  refreshes: [...changeTags('Bill', patientId), ...(mayBeEarlier ? ['Due'] : [])] as Tag[],
});

export const createBill = defineWrite('createBill', ({bill}: {bill: ShownBill}) => {
  const {id, patientId, doctorId, lines, discount} = bill;
  return {
    ...toRequest('POST /bills', {id, patientId, doctorId, lines, discount}),
    ...about(bill, false),
    creates: [id],
    needs: [patientId],
    title: {key: 'bills:writes.create', values: {name: bill.patientName}},
  };
});

export const changeBill = defineWrite('changeBill', ({bill, change}: BillChange) => ({
  ...toRequest('PATCH /bills/:id', {...change, id: idFor(bill), visit: bill.estimate}),
  ...about(bill),
  title: {key: 'bills:writes.change', values: {name: bill.patientName}},
}));

export const addPayment = defineWrite('addPayment', ({bill, payment}: NewPayment) => {
  const {id, amount, method, reason} = payment;
  return {
    ...toRequest('POST /bills/:id/payments', {
      id: idFor(bill),
      $body: {id, amount, method, reason, visit: bill.estimate},
    }),
    ...about(bill, bill.date < payment.date),
    title: {
      key: amount > 0 ? 'bills:writes.payment' : 'bills:writes.refund',
      values: {name: bill.patientName, amount: formatMoney(Math.abs(amount), bill.currency)},
    },
    caveat: {key: 'bills:noNumberYet'},
  };
});
