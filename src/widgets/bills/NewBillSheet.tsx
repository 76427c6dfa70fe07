import {createBill} from '../../features/api/bills/billWrites';
import {type ShownBill, withSums} from '../../features/api/bills/shownBill';
import {useClinic} from '../../features/api/clinic/useClinic';
import {useSend} from '../../features/outbox/useSend';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormChipsField} from '../forms/FormChipsField';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';
import {BillFields} from './BillFields';
import {billFormSchema, toBillValues} from './billForm';
import {keepFor} from './openBill';

type NewBillSheetProps = {blank: ShownBill; onMade: (bill: ShownBill) => void; onClose: () => void};

/** For what is charged with no visit, such as a dressing or a certificate. */
export const NewBillSheet = ({blank, onMade, onClose}: NewBillSheetProps) => {
  const {t} = useTranslation('bills');
  const send = useSend();
  const doctors = useClinic()?.doctors ?? [];
  const form = useAppForm({
    schema: billFormSchema(blank.currency, 1),
    defaultValues: toBillValues(blank),
    keep: keepFor({bill: blank, task: 'create'}, t('edit.new')),
    onSubmit: values => {
      const doctorName = doctors.find(({id}) => id === values.doctorId)?.displayName ?? '';
      return send(createBill({bill: withSums({...blank, ...values, doctorName})}));
    },
    onSuccess: () => onMade(blank),
  });

  return (
    <FormSheet title={t('edit.new')} subtitle={blank.patientName} form={form} onClose={onClose}>
      {doctors.length !== 1 && (
        <FormChipsField
          isCompact
          form={form}
          name="doctorId"
          label={t('edit.doctor')}
          options={doctors.map(({id, displayName}) => ({value: id, label: displayName}))}
        />
      )}
      <BillFields form={form} bill={blank} />
    </FormSheet>
  );
};
