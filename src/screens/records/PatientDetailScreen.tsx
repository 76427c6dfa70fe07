import Activity from 'lucide-react-native/icons/activity';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Flower2 from 'lucide-react-native/icons/flower-2';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useState} from 'react';

import {hasSittings} from '../../../contract/rules/hours/sittings';
import type {Patient} from '../../../contract/schemas/patients';
import {useHasFees} from '../../features/api/bills/useBills';
import {useClinic} from '../../features/api/clinic/useClinic';
import {usePatient} from '../../features/api/patients/usePatient';
import {selectOwnLine} from '../../features/api/queue/selectQueue';
import {useStartVisit} from '../../features/api/visits/useStartVisit';
import {useOpenVisits} from '../../features/api/visits/useVisits';
import {useToday} from '../../features/clock/useClock';
import type {RouteProps} from '../../features/navigation/routes';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useAppSelector} from '../../features/redux/hooks';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {IconButton} from '../../shared/ui/IconButton';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {NotLoadedScreen} from '../../shared/ui/screen/NotLoadedScreen';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {PatientAccessCard} from '../../widgets/accounts/PatientAccessCard';
import {ExportPatientCard} from '../../widgets/exports/ExportPatientCard';
import {PatientFollowUpSheet} from '../../widgets/followUps/PatientFollowUpSheet';
import {useReopen} from '../../widgets/forms/useReopen';
import {LetterSheet} from '../../widgets/letters/LetterSheet';
import {DeathSheet} from '../../widgets/patients/DeathSheet';
import {EditPatientSheet} from '../../widgets/patients/EditPatientSheet';
import {usePatientFacts} from '../../widgets/patients/usePatientFacts';
import {useOpenEntry} from '../../widgets/queue/useOpenEntry';
import {useRecordCheckIn} from '../../widgets/queue/useRecordCheckIn';
import {PatientPanes} from '../../widgets/records/PatientPanes';
import {VitalsSheet} from '../../widgets/vitals/VitalsSheet';

type Task = 'menu' | 'edit' | 'vitals' | 'followUp' | 'letter' | 'access' | 'export' | 'death';

const StartVisitButton = ({patient}: {patient: Patient}) => {
  const {t} = useTranslation('records');
  const navigation = useAppNavigation();
  const toaster = useToaster();
  const startVisit = useStartVisit();
  const today = useToday();
  const open = useOpenVisits().find(
    visit => visit.patientId === patient.id && visit.date === today,
  );
  const openEntry = useOpenEntry();
  const entry = useAppSelector(state =>
    selectOwnLine(state)?.waiting.find(({patientId}) => patientId === patient.id),
  );

  const consult = async () => {
    // A waiting patient's entry is opened, or it would stay in the queue after the visit.
    if (entry && (!open || open.id === entry.visitId)) {
      return openEntry(entry);
    }
    const visitId = open?.id ?? (await startVisit(patient.id, patient.name));
    navigation.navigate('Consultation', {visitId, patientId: patient.id});
  };
  return (
    <Button
      icon={Stethoscope}
      label={t(open ? 'patient.continueVisit' : 'patient.startVisit')}
      onPress={() => consult().catch(toaster.problem)}
    />
  );
};

const PatientDetail = ({patient}: {patient: Patient}) => {
  const {t} = useTranslation([
    'records',
    'patients',
    'queue',
    'appointments',
    'letters',
    'bills',
    'common',
  ]);
  const navigation = useAppNavigation();
  const describePatient = usePatientFacts();
  const member = useMember();
  const doctors = useClinic()?.doctors ?? [];
  const mayVisit = doctors.length > 0 && !patient.diedOn;
  const isDoctor = member?.role === 'doctor';
  const hasFees = useHasFees();
  const checkIn = useRecordCheckIn(patient);
  const {hasTwoPanes} = useLayout();
  const [task, setTask] = useState<Task>();
  const handleClose = () => setTask(undefined);
  useReopen(['patient', patient.id], () => setTask('edit'));
  useReopen(['death', patient.id], () => setTask('death'));
  useReopen(['invite', patient.id], () => setTask('access'));

  const menu = [
    {value: 'vitals' as const, label: t('vitals.add'), icon: Activity},
    ...(mayVisit && isDoctor
      ? [{value: 'checkIn' as const, label: t('queue:checkIn.title'), icon: ListPlus}]
      : []),
    ...(mayVisit && doctors.some(({hours}) => hasSittings(hours))
      ? [{value: 'book' as const, label: t('appointments:actions.book'), icon: CalendarPlus}]
      : []),
    ...(mayVisit
      ? [{value: 'followUp' as const, label: t('patient.followUp'), icon: CalendarClock}]
      : []),
    ...(isDoctor ? [{value: 'letter' as const, label: t('letters:write'), icon: FilePenLine}] : []),
    ...(hasFees ? [{value: 'bills' as const, label: t('bills:bills'), icon: ReceiptText}] : []),
    {value: 'access' as const, label: t('patient.access'), icon: KeyRound},
    {value: 'merge' as const, label: t('patient.merge'), icon: Merge},
    ...(member?.isAdmin
      ? [{value: 'export' as const, label: t('patient.export'), icon: Download}]
      : []),
    {
      value: 'death' as const,
      label: t(patient.diedOn ? 'patients:death.correct' : 'patients:death.record'),
      icon: Flower2,
    },
  ];
  const handleChoice = (chosen: (typeof menu)[number]['value']) => {
    if (chosen === 'bills') {
      return navigation.navigate('PatientBills', {patientId: patient.id});
    }
    if (chosen === 'merge' || chosen === 'book') {
      return navigation.navigate(chosen === 'book' ? 'Book' : 'MergePatients', {
        patientId: patient.id,
      });
    }
    return chosen === 'checkIn' ? checkIn.start() : setTask(chosen);
  };
  const startButton = isDoctor ? (
    <StartVisitButton patient={patient} />
  ) : (
    mayVisit && <Button icon={ListPlus} label={t('queue:checkIn.title')} onPress={checkIn.start} />
  );

  return (
    <Screen
      width="full"
      title={patient.name}
      subtitle={describePatient(patient)}
      actions={
        <>
          <IconButton icon={Pencil} label={t('patient.edit')} onPress={() => setTask('edit')} />
          {!hasTwoPanes && (
            <IconButton
              icon={Ellipsis}
              label={t('common:actions.more')}
              onPress={() => setTask('menu')}
            />
          )}
        </>
      }
      footer={!hasTwoPanes && startButton}>
      <PatientPanes
        patient={patient}
        aside={
          <>
            {startButton}
            <Card variant="rows">
              {menu.map(({value, label, icon}) => (
                <SettingsRow
                  key={value}
                  label={label}
                  icon={icon}
                  onPress={() => handleChoice(value)}
                />
              ))}
            </Card>
          </>
        }
      />
      <OptionSheet
        isOpen={task === 'menu'}
        title={patient.name}
        options={menu}
        onSelect={handleChoice}
        onClose={handleClose}
      />
      {checkIn.sheet}
      {task === 'edit' && <EditPatientSheet patient={patient} onClose={handleClose} />}
      {task === 'vitals' && <VitalsSheet patient={patient} onClose={handleClose} />}
      {task === 'death' && <DeathSheet patient={patient} onClose={handleClose} />}
      <PatientFollowUpSheet isOpen={task === 'followUp'} patient={patient} onClose={handleClose} />
      <LetterSheet isOpen={task === 'letter'} patient={patient} onClose={handleClose} />
      <Sheet isOpen={task === 'access'} title={patient.name} onClose={handleClose}>
        <PatientAccessCard patientId={patient.id} />
      </Sheet>
      <Sheet isOpen={task === 'export'} title={patient.name} onClose={handleClose}>
        <ExportPatientCard patient={patient} />
      </Sheet>
    </Screen>
  );
};

export const PatientDetailScreen = ({route}: RouteProps<'PatientDetail'>) => {
  const {t} = useTranslation('records');
  const source = usePatient(route.params.patientId);
  if (!source.data) {
    return <NotLoadedScreen title={t('patient.title')} source={source} />;
  }
  return <PatientDetail key={source.data.id} patient={source.data} />;
};
