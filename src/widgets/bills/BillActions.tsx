import HandHeart from 'lucide-react-native/icons/hand-heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';

import type {ChangeBillInput} from '../../../contract/schemas/bills';
import {changeBill} from '../../features/api/bills/billWrites';
import {receiptOf} from '../../features/api/bills/receipt';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useSend} from '../../features/outbox/useSend';
import {useIsOffline} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {Notice} from '../../shared/ui/Notice';
import {usePaper} from '../documents/usePaper';
import type {BillTask} from './openBill';

type BillActionsProps = {bill: ShownBill; onStart: (task: BillTask) => void};

/** What the team should know about a bill, and all that they can do with it but take a payment. */
export const BillActions = ({bill, onStart}: BillActionsProps) => {
  const {t} = useTranslation('bills');
  const send = useSend();
  const toaster = useToaster();
  const isOffline = useIsOffline();
  const {print, share} = usePaper();
  const {isCancelled, isWaived} = bill;
  const isUnchecked = !bill.editedAt && !isCancelled && !isWaived;
  const unpriced = bill.lines.find(({kind, amount}) => kind === 'given' && amount === 0);
  const apply = (change: ChangeBillInput) =>
    send(changeBill({bill, change})).catch(toaster.about(bill.patientName).problem);

  return (
    <>
      {isCancelled && (
        <Notice
          text={t('notHeld')}
          action={{label: t('chargeAnyway'), onPress: () => apply({isCancelled: false})}}
        />
      )}
      {isUnchecked && isOffline && bill.estimate?.fee && !bill.isUnsent && (
        <Notice text={t('estimated')} />
      )}
      {isUnchecked && unpriced && <Notice tone="warning" text={t('noPrice', unpriced)} />}
      <ChipRow>
        {bill.payments.length > 0 && (
          <>
            <Chip icon={Printer} label={t('print')} onPress={() => print(receiptOf(bill))} />
            <Chip
              icon={ReceiptText}
              label={t('printSlip')}
              onPress={() => print(receiptOf(bill, 'slip'))}
            />
            <Chip icon={Share2} label={t('share')} onPress={() => share(receiptOf(bill))} />
          </>
        )}
        {!isCancelled && !isWaived && (
          <Chip icon={Pencil} label={t('edit.title')} onPress={() => onStart('change')} />
        )}
        {!isCancelled && (isWaived || bill.total > 0) && (
          <Chip
            icon={HandHeart}
            label={t(isWaived ? 'edit.unwaive' : 'edit.waive')}
            onPress={() => apply({isWaived: !isWaived})}
          />
        )}
        {bill.paid > 0 && bill.due >= 0 && (
          <Chip icon={Undo2} label={t('refund.title')} onPress={() => onStart('refund')} />
        )}
      </ChipRow>
    </>
  );
};
