import type {CashEntry} from '../../../contract/schemas/cashBook';
import {useFetchBill, useMoney} from '../../features/api/bills/useBills';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {useToaster} from '../../features/toasts/useToaster';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useOpenBill} from '../bills/openBill';
import {useBillText} from '../bills/useBillText';
import {WillSendTag} from '../outbox/WillSendTag';

export const CashEntryRow = ({entry}: {entry: CashEntry}) => {
  const {t} = useTranslation('bills');
  const {money} = useMoney();
  const {time} = useTimeFormats();
  const {namePayment} = useBillText();
  const fetchBill = useFetchBill();
  const openBill = useOpenBill();
  const toaster = useToaster();

  return (
    <ListRow
      title={entry.patientName}
      subtitle={[
        namePayment(entry),
        t(`methods.${entry.method}`),
        time(entry.takenAt),
        entry.takenByName,
        entry.reason,
      ]}
      trailing={
        <Text variant="figure" tone={entry.amount < 0 ? 'danger' : 'ink'}>
          {money(entry.amount)}
        </Text>
      }
      onPress={() => fetchBill(entry.billId).then(openBill, toaster.problem)}>
      {entry.isLate && <StatusTag tone="warning" label={t('cashBook.late')} />}
      {entry.receiptNumber === 0 && <WillSendTag />}
    </ListRow>
  );
};
