import {useRef} from 'react';
import {shallowEqual} from 'react-redux';
import * as z from 'zod';

import {problem} from '../../../contract/problems/problems';
import {formatMoney} from '../../../contract/rules/money/currency';
import {typedAmount} from '../../../contract/rules/money/readAmount';
import type {PaymentMethod} from '../../../contract/schemas/bills';
import {receiptOf} from '../../features/api/bills/receipt';
import {selectEarlierDues, sumDue} from '../../features/api/bills/selectBills';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useAddPayment} from '../../features/api/bills/useBills';
import {useAppSelector} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useTranslation} from '../../shared/ui/useTranslation';
import {usePaper} from '../documents/usePaper';
import {useAppForm} from '../forms/useAppForm';
import {keepFor} from './openBill';

/** A blank amount is all that is due, so the usual fee needs no typing and follows any change. */
export const usePayForm = (bill: ShownBill, onTaken: (isSettled: boolean) => void) => {
  const {t} = useTranslation('bills');
  const addPayment = useAddPayment();
  const toaster = useToaster();
  const {print} = usePaper();
  const earlier = useAppSelector(
    state => selectEarlierDues(state, bill.patientId, bill.date).filter(({due}) => due > 0),
    shallowEqual,
  );
  const taking = useRef<{method: PaymentMethod; isWhole: boolean}>(undefined);

  const listPayable = (withEarlier: boolean) =>
    [bill, ...(withEarlier ? earlier : [])].filter(({due}) => due > 0);
  const amountUpTo = (due: number) =>
    typedAmount(bill.currency, due)
      .refine(amount => amount > 0, problem('amount_zero'))
      .refine(amount => amount <= due, problem('amount_over_due'));

  /** This bill first, then the earlier ones from the oldest. */
  const pay = async (bills: ShownBill[], amount: number, method: PaymentMethod) => {
    const taken = [];
    let left = amount;
    for (const each of bills) {
      const share = Math.min(left, each.due);
      left -= share;
      if (share > 0) {
        taken.push(await addPayment(each, {amount: share, method, reason: ''}));
      }
    }
    const numbers = taken.map(payment => payment?.receiptNumber);
    if (taken[0] && numbers.every(Boolean)) {
      const receipt = receiptOf({...bill, id: taken[0].billId});
      const values = {amount: formatMoney(amount, bill.currency), number: numbers.join(', ')};
      toaster
        .about(bill.patientName)
        .success(t('pay.received', values), {label: t('print'), onPress: () => print(receipt)});
    }
  };

  const form = useAppForm({
    schema: z.object({amount: z.string(), withEarlier: z.boolean()}).transform((typed, context) => {
      const bills = listPayable(typed.withEarlier);
      const {data: amount = 0, error} = amountUpTo(sumDue(bills)).safeParse(typed.amount);
      error?.issues.forEach(({message}) =>
        context.addIssue({code: 'custom', message, path: ['amount']}),
      );
      return {bills, amount};
    }),
    defaultValues: {amount: '', withEarlier: false},
    keep: keepFor({bill, task: 'pay'}, t('pay.title')),
    onSubmit: ({bills, amount}) => taking.current && pay(bills, amount, taking.current.method),
    onSuccess: () => onTaken(!!taking.current?.isWhole),
  });

  const due = sumDue(listPayable(form.watch('withEarlier')));
  const {data: amount} = amountUpTo(due).safeParse(form.watch('amount'));

  const take = (method: PaymentMethod) => {
    taking.current = {method, isWhole: amount === due};
    form.submit();
  };

  return {form, due, amount, earlierDue: sumDue(earlier), take};
};
