import {Keyboard, StyleSheet, View} from 'react-native';

import {formatMoney, toAmountText} from '../../../contract/rules/money/currency';
import {PAYMENT_METHODS} from '../../../contract/schemas/bills';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {Text} from '../../shared/ui/Text';
import {useDoubleTapGuard} from '../../shared/ui/useDoubleTapGuard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormCheckbox} from '../forms/FormCheckbox';
import {FormTextField} from '../forms/FormTextField';
import {BillActions} from './BillActions';
import {BillChanges} from './BillChanges';
import {BillDetails} from './BillDetails';
import type {BillTask} from './openBill';
import {OtherExcessNotices} from './OtherExcessNotices';
import {ReceiptChips} from './ReceiptChips';
import {UpiCode} from './UpiCode';
import {usePayForm} from './usePayForm';

type PaySheetProps = {bill: ShownBill; onStart: (task: BillTask) => void; onClose: () => void};

/** A bill, with a button for each way to pay. After a part payment it stays open for the rest. */
export const PaySheet = ({bill, onStart, onClose}: PaySheetProps) => {
  const {t} = useTranslation('bills');
  const {day} = useTimeFormats();
  const {form, due, amount, earlierDue, take} = usePayForm(bill, (isSettled): void =>
    isSettled ? onClose() : form.setValue('amount', '', {shouldDirty: true}),
  );
  const isTooSoon = useDoubleTapGuard(bill.due + earlierDue);
  const money = (value: number) => formatMoney(value, bill.currency);

  const handleClose = () => {
    form.forget();
    onClose();
  };

  const methods = due > 0 && (
    <>
      <ProblemNotice problem={form.problem} />
      <Text variant="label" isCentred>
        {t('pay.receivedBy', {amount: amount ? money(amount) : '…'})}
      </Text>
      <View style={styles.methods}>
        {PAYMENT_METHODS.map(method => (
          <Button
            key={method}
            label={t(`methods.${method}`)}
            variant={method === 'cash' ? 'gradient' : 'tint'}
            isBusy={form.isBusy || isTooSoon}
            onPress={() => take(method)}
            style={styles.method}
          />
        ))}
      </View>
    </>
  );
  const giveBack = bill.due < 0 && (
    <Button
      label={t('giveBackAmount', {amount: money(-bill.due)})}
      onPress={() => onStart('refund')}
    />
  );

  return (
    <Sheet
      title={bill.patientName}
      subtitle={[bill.patientCode, bill.doctorName, day(bill.date)].filter(Boolean).join(' · ')}
      isDirty={due > 0 && form.watch('amount') !== ''}
      footer={methods || giveBack}
      onClose={handleClose}>
      <BillDetails bill={bill} />
      {!!bill.editedAt && <BillChanges bill={bill} />}
      <OtherExcessNotices bill={bill} />
      {earlierDue > 0 && (
        <FormCheckbox
          form={form}
          name="withEarlier"
          label={t('pay.withEarlier', {amount: money(earlierDue)})}
        />
      )}
      <BillActions bill={bill} onStart={onStart} />
      {due > 0 && (
        <FormTextField
          form={form}
          name="amount"
          kind="decimal"
          label={t('pay.part')}
          placeholder={toAmountText(due, bill.currency)}
          // Enter cannot say how it was paid.
          onSubmitEditing={Keyboard.dismiss}
        />
      )}
      {!!amount && <UpiCode amount={amount} />}
      {bill.payments.length > 0 && <ReceiptChips bill={bill} />}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  methods: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  method: {flexGrow: 1, minWidth: 96},
});
