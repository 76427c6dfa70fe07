import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import {type ReactNode, useState} from 'react';

import {receiptOf} from '../../features/api/bills/receipt';
import {usePatientBills} from '../../features/api/bills/useBills';
import {useFormats} from '../../features/localisation/useFormats';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {DataList} from '../../shared/ui/lists/DataList';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {useTranslation} from '../../shared/ui/useTranslation';
import {usePaper} from '../documents/usePaper';
import {BillDetails} from './BillDetails';
import {BillRow} from './BillRow';

/** A patient's own bills, leaving out those on which nothing was charged or paid. */
export const ReceiptList = ({patientId, header}: {patientId: string; header?: ReactNode}) => {
  const {t} = useTranslation('bills');
  const {date} = useFormats();
  const {print, share} = usePaper();
  const source = usePatientBills(patientId);
  const [openId, setOpenId] = useState<string>();
  const items = source.items?.filter(({total, payments}) => total > 0 || payments.length > 0);
  const open = items?.find(({id}) => id === openId);

  return (
    <>
      <DataList
        source={{...source, items}}
        header={header}
        keyOf={bill => bill.id}
        renderRow={bill => <BillRow isOfOnePatient bill={bill} onPress={({id}) => setOpenId(id)} />}
        empty={{icon: ReceiptText, text: t('noReceipts')}}
      />
      {open && (
        <Sheet
          title={t(open.payments.length > 0 ? 'receipt' : 'bill')}
          subtitle={`${open.doctorName} · ${date(open.date)}`}
          onClose={() => setOpenId(undefined)}
          footer={
            <ButtonRow>
              <Button
                variant="tint"
                icon={Printer}
                label={t('print')}
                onPress={() => print(receiptOf(open))}
              />
              <Button icon={Share2} label={t('share')} onPress={() => share(receiptOf(open))} />
            </ButtonRow>
          }>
          <BillDetails bill={open} />
        </Sheet>
      )}
    </>
  );
};
