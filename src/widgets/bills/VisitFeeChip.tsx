import {formatMoney} from '../../../contract/rules/money/currency';
import {feeOfDoctor, findLastCharged} from '../../../contract/rules/money/fees';
import type {Patient} from '../../../contract/schemas/patients';
import type {Visit} from '../../../contract/schemas/visits';
import {estimateBill} from '../../features/api/bills/selectBills';
import type {ShownBill, VisitKeys} from '../../features/api/bills/shownBill';
import {useBillOfVisit, useHasFees, usePatientBills} from '../../features/api/bills/useBills';
import {useClinic} from '../../features/api/clinic/useClinic';
import {selectOpenFrom, selectQueue} from '../../features/api/queue/selectQueue';
import {usePatientVisits} from '../../features/api/visits/useVisits';
import {useAppSelector} from '../../features/redux/hooks';
import {Chip} from '../../shared/ui/Chip';
import {useTranslation} from '../../shared/ui/useTranslation';
import {BillSheets} from './BillSheets';
import {useOpenBill} from './openBill';
import {useBillText} from './useBillText';

type VisitFeeChipProps = {
  visit: Pick<Visit, 'id' | 'doctorId' | 'date' | 'status'>;
  patient: Patient;
};

const BillChip = ({bill}: {bill: ShownBill}) => {
  const {t} = useTranslation('bills');
  const openBill = useOpenBill();
  const {label: state, tone} = useBillText().describeState(bill);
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

/** A visit with no token has no bill until Finish, so its fee is worked out from the record. */
const EstimateChip = ({keys, patient}: {keys: VisitKeys; patient: Patient}) => {
  const clinic = useClinic();
  const finished = usePatientVisits(patient.id).known.filter(({status}) => status === 'done');
  const {items: bills = [], isLoading} = usePatientBills(patient.id);
  const lastVisitDate =
    finished.length > 0 ? findLastCharged(keys, finished, bills) : patient.lastVisitDate;
  return (
    clinic &&
    !isLoading && <BillChip bill={estimateBill(clinic, keys, {...patient, lastVisitDate})} />
  );
};

const FeeChip = ({visit, patient}: VisitFeeChipProps) => {
  const tokenDate = useAppSelector(
    state => selectQueue(state).find(({visitId}) => visitId === visit.id)?.date,
  );
  const keys = {patientId: patient.id, doctorId: visit.doctorId, date: tokenDate ?? visit.date};
  // An earlier visit may have a settled bill that the device does not keep.
  const isUnderWay = keys.date >= useAppSelector(selectOpenFrom) && visit.status === 'open';
  const bill = useBillOfVisit(keys);
  const clinic = useClinic();

  if (bill || !clinic || !isUnderWay) {
    return bill && <BillChip bill={bill} />;
  }
  return feeOfDoctor(clinic.fees, visit.doctorId) ? (
    <EstimateChip keys={keys} patient={patient} />
  ) : (
    <BillChip bill={estimateBill(clinic, keys, patient)} />
  );
};

/** Opens the visit's bill over the consultation. */
export const VisitFeeChip = (props: VisitFeeChipProps) =>
  useHasFees() && (
    <BillSheets>
      <FeeChip {...props} />
    </BillSheets>
  );
