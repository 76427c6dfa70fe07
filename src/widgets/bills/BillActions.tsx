import HandHeart from 'lucide-react-native/icons/hand-heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type {ChangeBillInput} from '../../../contract/schemas/bills';
import {changeBill} from '../../features/api/bills/billWrites';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useSend} from '../../features/outbox/useSend';
import {useIsOffline} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import type {BillTask} from './openBill';

type BillActionsProps = {bill: ShownBill; onStart: (task: BillTask) => void};

/** What the team should know about a bill, and the ways to change it. */
export const BillActions = ({bill, onStart}: BillActionsProps) => {
  const {t} = useTranslation('bills');
  const send = useSend();
  const toaster = useToaster();
  const isOffline = useIsOffline();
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
        {!isCancelled && !isWaived && (
          <Chip isCompact icon={Pencil} label={t('edit.title')} onPress={() => onStart('change')} />
        )}
        {!isCancelled && (isWaived || bill.total > 0) && (
          <Chip
            isCompact
            icon={HandHeart}
            label={t(isWaived ? 'edit.unwaive' : 'edit.waive')}
            onPress={() => apply({isWaived: !isWaived})}
          />
        )}
        {bill.paid > 0 && bill.due >= 0 && (
          <Chip
            isCompact
            icon={Undo2}
            label={t('refund.title')}
            onPress={() => onStart('refund')}
          />
        )}
      </ChipRow>
    </>
  );
};
