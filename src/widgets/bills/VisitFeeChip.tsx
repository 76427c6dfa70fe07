import {useTranslation} from 'react-i18next';

import {formatMoney} from '../../../contract/rules/money/currency';
import type {Patient} from '../../../contract/schemas/patients';
import type {Visit} from '../../../contract/schemas/visits';
import {estimateBill} from '../../features/api/bills/selectBills';
import {useBillOfVisit, useHasFees} from '../../features/api/bills/useBills';
import {useClinic} from '../../features/api/clinic/useClinic';
import {selectOpenFrom, selectQueue} from '../../features/api/queue/selectQueue';
import {useAppSelector} from '../../features/redux/hooks';
import {Chip} from '../../shared/ui/Chip';
import {BillSheets} from './BillSheets';
import {useOpenBill} from './openBill';
import {useBillText} from './useBillText';

type VisitFeeChipProps = {
  visit: Pick<Visit, 'id' | 'doctorId' | 'date' | 'status'>;
  patient: Patient;
};

const FeeChip = ({visit, patient}: VisitFeeChipProps) => {
  const {t} = useTranslation('bills');
  const {describeState} = useBillText();
  const openBill = useOpenBill();
  const clinic = useClinic();
  const date = useAppSelector(
    state => selectQueue(state).find(({visitId}) => visitId === visit.id)?.date ?? visit.date,
  );
  const keys = {patientId: patient.id, doctorId: visit.doctorId, date};
  // An earlier visit may have a settled bill that the device does not keep.
  const isUnderWay = date >= useAppSelector(selectOpenFrom) && visit.status === 'open';
  const bill =
    useBillOfVisit(keys) ?? (clinic && isUnderWay && estimateBill(clinic, keys, patient));
  if (!bill) {
    return null;
  }
  const {label: state, tone} = describeState(bill);
  return (
    <Chip
      isCompact
      tone={bill.due > 0 ? 'accent' : tone}
      label={bill.due === 0 ? state : formatMoney(bill.due, bill.currency)}
      accessibilityLabel={t('edit.chip', {state})}
      onPress={() => openBill?.(bill)}
    />
  );
};

/** Opens the visit's bill over the consultation. */
export const VisitFeeChip = (props: VisitFeeChipProps) =>
  useHasFees() && (
    <BillSheets>
      <FeeChip {...props} />
    </BillSheets>
  );
