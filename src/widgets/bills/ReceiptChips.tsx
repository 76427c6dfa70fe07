import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';

import {receiptOf} from '../../features/api/bills/receipt';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {usePaper} from '../documents/usePaper';

export const ReceiptChips = ({bill}: {bill: ShownBill}) => {
  const {t} = useTranslation('bills');
  const {print, share} = usePaper();

  return (
    <ChipRow>
      <Chip isCompact icon={Printer} label={t('print')} onPress={() => print(receiptOf(bill))} />
      <Chip
        isCompact
        icon={ReceiptText}
        label={t('printSlip')}
        onPress={() => print(receiptOf(bill, 'slip'))}
      />
      <Chip isCompact icon={Share2} label={t('share')} onPress={() => share(receiptOf(bill))} />
    </ChipRow>
  );
};
