import {memo, type ReactNode} from 'react';

import {formatMoney} from '../../../contract/rules/money/currency';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useFormats} from '../../features/localisation/useFormats';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {WillSendTag} from '../outbox/WillSendTag';
import {useBillText} from './useBillText';

type BillRowProps = {
  bill: ShownBill;
  /** In one patient's list, the date and total stand in for their name. */
  isOfOnePatient?: boolean;
  /** Shown instead of the bill's state. */
  trailing?: ReactNode;
  onPress: ((bill: ShownBill) => void) | null;
};

export const BillRow = memo(({bill, isOfOnePatient, trailing, onPress}: BillRowProps) => {
  const {date} = useFormats();
  const {nameLine, describeState} = useBillText();
  const total = formatMoney(bill.total, bill.currency);
  return (
    <ListRow
      title={isOfOnePatient ? `${date(bill.date)} · ${total}` : bill.patientName}
      subtitle={[
        isOfOnePatient ? null : bill.patientCode,
        bill.doctorName,
        bill.lines.map(nameLine).join(', '),
      ]}
      trailing={trailing ?? <StatusTag {...describeState(bill)} />}
      onPress={() => onPress?.(bill)}>
      {bill.isUnsent && <WillSendTag />}
    </ListRow>
  );
});
