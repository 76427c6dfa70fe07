import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {StyleSheet, View} from 'react-native';

import {formatMoney} from '../../../contract/rules/money/currency';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useBillOfVisit} from '../../features/api/bills/useBills';
import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {tones} from '../../shared/theme/colors';
import {radii, sizes, space} from '../../shared/theme/metrics';
import {Icon} from '../../shared/ui/Icon';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useOpenBill} from './openBill';
import {useBillText} from './useBillText';

const BillButton = ({bill}: {bill: ShownBill}) => {
  const {t} = useTranslation('bills');
  const openBill = useOpenBill();
  const state = useBillText().describeState(bill);
  const tone = bill.due > 0 ? 'accent' : state.tone;

  return (
    <Tappable
      aria-label={t('billOf', {name: bill.patientName, state: state.label})}
      onPress={() => openBill?.(bill)}
      style={styles.target}>
      <View style={[styles.pill, {backgroundColor: tones[tone].wash}]}>
        {bill.due === 0 ? (
          <Icon icon={bill.total > 0 ? Check : ReceiptText} size={18} color={tones[tone].text} />
        ) : (
          <Text variant="label" tone={tone}>
            {formatMoney(bill.due, bill.currency)}
          </Text>
        )}
      </View>
    </Tappable>
  );
};

/** What a row of the Waitlist owes. A row with no bill keeps the space, so that columns line up. */
export const PayButton = ({entry}: {entry: ShownEntry}) => {
  const bill = useBillOfVisit(entry);
  return bill ? <BillButton bill={bill} /> : <View style={styles.target} />;
};

const styles = StyleSheet.create({
  target: {
    minWidth: 64,
    marginLeft: space.xs,
    minHeight: sizes.target,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pill: {
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
});
