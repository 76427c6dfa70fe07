import {shallowEqual} from 'react-redux';

import {changeBill} from '../../features/api/bills/billWrites';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useSend} from '../../features/outbox/useSend';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';
import {BillFields} from './BillFields';
import {billFormSchema, toBillValues} from './billForm';
import {keepFor} from './openBill';

type ChangeBillSheetProps = {
  bill: ShownBill;
  /** The bill when the form opened. Only what differs from it is sent, so others' changes survive. */
  before: ShownBill;
  onClose: () => void;
};

export const ChangeBillSheet = ({bill, before, onClose}: ChangeBillSheetProps) => {
  const {t} = useTranslation('bills');
  const send = useSend();
  const form = useAppForm({
    schema: billFormSchema(bill.currency),
    defaultValues: toBillValues(before),
    keep: keepFor({bill: before, task: 'change'}, t('edit.title')),
    onSubmit: ({lines, discount}) => {
      const keys = lines.map(({key}) => key);
      const change = {
        setLines: lines.filter(line => !before.lines.some(old => shallowEqual(old, line))),
        removeLines: before.lines.map(({key}) => key).filter(key => !keys.includes(key)),
        discount: discount === before.discount ? undefined : discount,
      };
      return send(changeBill({bill, change}));
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet title={t('edit.title')} subtitle={bill.patientName} form={form} onClose={onClose}>
      <BillFields form={form} bill={bill} />
    </FormSheet>
  );
};
