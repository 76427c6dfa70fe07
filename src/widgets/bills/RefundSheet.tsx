import * as z from 'zod';

import {problem} from '../../../contract/problems/problems';
import {dueAgainAfter, toReduction} from '../../../contract/rules/money/charges';
import {formatMoney, toAmountText} from '../../../contract/rules/money/currency';
import {typedAmount} from '../../../contract/rules/money/readAmount';
import {PAYMENT_METHODS, reasonInput} from '../../../contract/schemas/bills';
import {changeBill} from '../../features/api/bills/billWrites';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useAddPayment} from '../../features/api/bills/useBills';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormCheckbox} from '../forms/FormCheckbox';
import {FormChipsField} from '../forms/FormChipsField';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {NOT_SUBMITTED, useAppForm} from '../forms/useAppForm';
import {keepFor} from './openBill';

const USUAL_REASONS = ['twice', 'waived', 'left', 'mistake'] as const;
const REASONS_NOT_TO_CHARGE = ['waived', 'left'] as const;

export const RefundSheet = ({bill, onClose}: {bill: ShownBill; onClose: () => void}) => {
  const {t} = useTranslation('bills');
  const addPayment = useAddPayment();
  const send = useSend();
  const confirm = useConfirm();
  const toaster = useToaster();
  const {currency, paid, due} = bill;

  const form = useAppForm({
    schema: z.object({
      amount: typedAmount(currency)
        .refine(amount => amount > 0, problem('amount_zero'))
        .refine(amount => amount <= paid, problem('refund_too_high')),
      method: z.enum(PAYMENT_METHODS),
      reason: reasonInput.min(1, problem('refund_needs_reason')),
      reducesBill: z.boolean(),
    }),
    defaultValues: {
      amount: toAmountText(due < 0 ? -due : paid, currency),
      method: bill.payments.at(-1)?.method ?? 'cash',
      reason: '',
      reducesBill: false,
    },
    keep: keepFor({bill, task: 'refund'}, t('refund.title')),
    onSubmit: async ({reducesBill, ...refund}) => {
      const amount = formatMoney(refund.amount, currency);
      const reduction = reducesBill ? dueAgainAfter(bill, refund.amount) : 0;
      const dueAfter = due + refund.amount - reduction;
      const outcome =
        dueAfter > 0
          ? t('refund.thenDue', {amount: formatMoney(dueAfter, currency)})
          : t('refund.thenClear');
      const question = {
        title: t('refund.confirm', {amount}),
        text: `${outcome} ${t('refund.final')}`,
      };
      if (!(await confirm({...question, confirmLabel: t('refund.yes'), isDanger: true}))) {
        return NOT_SUBMITTED;
      }
      // This goes first, so that trying again after a failure cannot refund twice.
      if (reduction > 0) {
        await send(changeBill({bill, change: toReduction(bill, reduction)}));
      }
      const number = (await addPayment(bill, {...refund, amount: -refund.amount}))?.receiptNumber;
      return number && toaster.about(bill.patientName).success(t('refund.done', {amount, number}));
    },
    onSuccess: onClose,
  });

  const {data: typed = 0} = typedAmount(currency).safeParse(form.watch('amount'));
  const chooseReason = (reason: string) => {
    const isUncharged = REASONS_NOT_TO_CHARGE.some(key => t(`refund.reasons.${key}`) === reason);
    form.setValue('reason', reason, {shouldDirty: true, shouldValidate: true});
    form.setValue('reducesBill', isUncharged, {shouldDirty: true});
  };

  return (
    <FormSheet
      title={t('refund.title')}
      subtitle={bill.patientName}
      submitLabel={t('refund.title')}
      form={form}
      onClose={onClose}>
      <FormTextField
        form={form}
        name="amount"
        kind="decimal"
        label={t('pay.amount')}
        hint={t('refund.most', {amount: formatMoney(paid, currency)})}
      />
      <FormChipsField
        form={form}
        name="method"
        label={t('refund.method')}
        options={PAYMENT_METHODS.map(value => ({value, label: t(`methods.${value}`)}))}
      />
      <FormTextField
        form={form}
        name="reason"
        label={t('refund.reason')}
        hint={t('refund.reasonHint')}
      />
      <ChoiceChips
        isCompact
        label={t('refund.usualReasons')}
        options={USUAL_REASONS.map(key => t(`refund.reasons.${key}`)).map(label => ({
          value: label as string,
          label,
        }))}
        value={form.watch('reason')}
        onChange={chooseReason}
      />
      {dueAgainAfter(bill, typed) > 0 && (
        <FormCheckbox form={form} name="reducesBill" label={t('refund.reducesBill')} />
      )}
    </FormSheet>
  );
};
