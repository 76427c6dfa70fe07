import {definePending} from '../../outbox/definePending';
import type {QueuedWrite} from '../../outbox/write';
import {addPayment, changeBill, createBill} from './billWrites';
import {findSameBill, type ShownBill, withSums} from './shownBill';

/** A list that lacks the bill gets the write's own copy. */
const changeOne = (
  bills: readonly ShownBill[],
  {input, status}: QueuedWrite<{bill: ShownBill}>,
  storedId: string | undefined,
  change: (bill: ShownBill) => ShownBill,
) => {
  const found = bills.find(({id}) => id === storedId) ?? findSameBill(bills, input.bill);
  const changed = {...change(found ?? input.bill), isUnsent: status !== 'sent'};
  return found ? bills.map(bill => (bill === found ? changed : bill)) : [changed, ...bills];
};

export const pendingBills = definePending<ShownBill>(({add, transform}) => [
  add(createBill, ({input, reply}) => [reply ?? input.bill]),
  transform(changeBill, (bills, write) =>
    changeOne(bills, write, write.reply?.id, bill => withSums(bill, write.input.change)),
  ),
  transform(addPayment, (bills, write) =>
    changeOne(bills, write, write.reply?.billId, bill => {
      const {input, reply, queuedAt: takenAt} = write;
      const payment = reply ?? {...input.payment, billId: bill.id, receiptNumber: 0, takenAt};
      return bill.payments.some(({id}) => id === payment.id)
        ? bill
        : withSums({...bill, payments: [...bill.payments, payment]});
    }),
  ),
]);
