import {StyleSheet, View} from 'react-native';

import {formatMoney, sumAmounts} from '../../../contract/rules/money/currency';
import type {Bill} from '../../../contract/schemas/bills';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {colors} from '../../shared/theme/colors';
import {radii, space} from '../../shared/theme/metrics';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AmountRow} from './AmountRow';
import {useBillText} from './useBillText';

export const BillDetails = ({bill}: {bill: Bill}) => {
  const {t} = useTranslation('bills');
  const {nameLine, namePayment} = useBillText();
  const {dayAndTime} = useTimeFormats();
  const {lines, payments, total, due} = bill;
  const money = (amount: number) => formatMoney(amount, bill.currency);
  const reduction = total - sumAmounts(lines);

  return (
    <View style={styles.slab}>
      {lines.map(line => (
        <AmountRow key={line.key} label={nameLine(line)} amount={money(line.amount)} />
      ))}
      {reduction !== 0 && (
        <AmountRow
          label={t(bill.isCancelled ? 'cancelled' : bill.isWaived ? 'waived' : 'discount')}
          amount={money(reduction)}
        />
      )}
      <AmountRow isTotal label={t('total')} amount={money(total)} />
      {payments.length > 0 && (
        <View style={styles.payments}>
          {payments.map(payment => (
            <AmountRow
              key={payment.id}
              label={`${namePayment(payment)} · ${t(`methods.${payment.method}`)}`}
              detail={[dayAndTime(payment.takenAt), payment.takenByName, payment.reason]
                .filter(Boolean)
                .join(' · ')}
              amount={money(payment.amount)}
            />
          ))}
          {due === 0 ? (
            <AmountRow isTotal tone="success" label={t('paid')} amount={money(bill.paid)} />
          ) : (
            <AmountRow
              isTotal
              tone={due > 0 ? 'warning' : 'danger'}
              label={t(due > 0 ? 'due' : 'toGiveBack')}
              amount={money(Math.abs(due))}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  slab: {gap: space.sm, padding: space.md, borderRadius: radii.row, backgroundColor: colors.page},
  payments: {gap: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.track},
});
