import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {v4 as newId} from 'uuid';

import type {Patient} from '../../../contract/schemas/patients';
import {EMPTY_BILL, withSums} from '../../features/api/bills/shownBill';
import {useMoney, usePatientBills} from '../../features/api/bills/useBills';
import {useClinic} from '../../features/api/clinic/useClinic';
import {usePatient} from '../../features/api/patients/usePatient';
import {useToday} from '../../features/clock/useClock';
import type {RouteProps} from '../../features/navigation/routes';
import {useMember} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {DataList} from '../../shared/ui/lists/DataList';
import {NotLoadedScreen} from '../../shared/ui/screen/NotLoadedScreen';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {BillRow} from '../../widgets/bills/BillRow';
import {BillSheets} from '../../widgets/bills/BillSheets';
import {useOpenBill} from '../../widgets/bills/openBill';

const PatientBills = ({patient}: {patient: Patient}) => {
  const {t} = useTranslation('bills');
  const {currency} = useMoney();
  const source = usePatientBills(patient.id);
  const openBill = useOpenBill();
  const date = useToday();
  const memberId = useMember()?.id;
  const doctors = useClinic()?.doctors ?? [];

  const startBill = () => {
    const blank = withSums({
      ...EMPTY_BILL,
      id: newId(),
      patientId: patient.id,
      patientName: patient.name,
      patientCode: patient.code,
      doctorId: doctors.find(({id}) => id === memberId || doctors.length === 1)?.id ?? '',
      doctorName: '',
      isForVisit: false,
      date,
      currency,
    });
    openBill?.(blank, 'create');
  };

  return (
    <Screen
      title={t('bills')}
      subtitle={patient.name}
      footer={<Button icon={Plus} label={t('edit.new')} onPress={startBill} />}>
      <DataList
        source={source}
        keyOf={bill => bill.id}
        renderRow={bill => <BillRow isOfOnePatient bill={bill} onPress={openBill} />}
        empty={{icon: ReceiptText, title: t('none'), text: t('noneHelp')}}
      />
    </Screen>
  );
};

export const PatientBillsScreen = ({route}: RouteProps<'PatientBills'>) => {
  const {t} = useTranslation('bills');
  const source = usePatient(route.params.patientId);
  return source.data ? (
    <BillSheets key={source.data.id}>
      <PatientBills patient={source.data} />
    </BillSheets>
  ) : (
    <NotLoadedScreen title={t('bills')} source={source} />
  );
};
