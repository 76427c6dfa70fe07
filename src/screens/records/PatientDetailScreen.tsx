import Activity from 'lucide-react-native/icons/activity';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyRound from 'lucide-react-native/icons/key-round';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Patient} from '../../../contract/schemas/patients';
import {useClinic} from '../../features/api/clinic/useClinic';
import {usePatient} from '../../features/api/patients/usePatient';
import {useReportHistoryViews} from '../../features/api/prescriptions/useHistory';
import {useStartVisit} from '../../features/api/visits/useStartVisit';
import {useOpenVisits} from '../../features/api/visits/useVisits';
import {useToday} from '../../features/clock/useClock';
import type {RouteProps} from '../../features/navigation/routes';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {IconButton} from '../../shared/ui/IconButton';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {Screen} from '../../shared/ui/screen/Screen';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {PatientAccessCard} from '../../widgets/accounts/PatientAccessCard';
import {ExportPatientCard} from '../../widgets/exports/ExportPatientCard';
import {PatientFollowUpSheet} from '../../widgets/followUps/PatientFollowUpSheet';
import {EditPatientSheet} from '../../widgets/patients/EditPatientSheet';
import {usePatientFacts} from '../../widgets/patients/usePatientFacts';
import {PatientHeader} from '../../widgets/records/PatientHeader';
import {RecordPane} from '../../widgets/records/RecordPane';
import {type RecordTab, useRecordTabs} from '../../widgets/records/useRecordTabs';
import {VitalsSheet} from '../../widgets/visits/VitalsSheet';

type Task = 'menu' | 'edit' | 'vitals' | 'followUp' | 'access' | 'export';

const StartVisitButton = ({patient}: {patient: Patient}) => {
  const {t} = useTranslation('records');
  const navigation = useAppNavigation();
  const toaster = useToaster();
  const startVisit = useStartVisit();
  const today = useToday();
  const open = useOpenVisits().find(
    visit => visit.patientId === patient.id && visit.date === today,
  );

  const consult = async () => {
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
  const {t} = useTranslation(['records', 'common']);
  const navigation = useAppNavigation();
  const describePatient = usePatientFacts();
  const member = useMember();
  const hasDoctors = !!useClinic()?.doctors.length;
  const tabs = useRecordTabs(patient.id);
  useReportHistoryViews(patient.id);
  const [tab, setTab] = useState<RecordTab>('history');
  const [task, setTask] = useState<Task>();
  const handleClose = () => setTask(undefined);

  const menu = [
    {value: 'vitals' as const, label: t('vitals.add'), icon: Activity},
    ...(hasDoctors
      ? [{value: 'followUp' as const, label: t('patient.followUp'), icon: CalendarClock}]
      : []),
    {value: 'access' as const, label: t('patient.access'), icon: KeyRound},
    {value: 'merge' as const, label: t('patient.merge'), icon: Merge},
    ...(member?.isAdmin
      ? [{value: 'export' as const, label: t('patient.export'), icon: Download}]
      : []),
  ];

  return (
    <Screen
      title={patient.name}
      subtitle={describePatient(patient)}
      actions={
        <>
          <IconButton icon={Pencil} label={t('patient.edit')} onPress={() => setTask('edit')} />
          <IconButton
            icon={Ellipsis}
            label={t('common:actions.more')}
            onPress={() => setTask('menu')}
          />
        </>
      }
      footer={member?.role === 'doctor' && <StartVisitButton patient={patient} />}>
      <Gutter style={styles.tabs}>
        <SegmentedTabs options={tabs} value={tab} onChange={setTab} />
      </Gutter>
      <RecordPane
        tab={tab}
        patient={patient}
        header={<PatientHeader patient={patient} showsContact />}
      />
      <OptionSheet
        isOpen={task === 'menu'}
        title={patient.name}
        options={menu}
        onSelect={chosen =>
          chosen === 'merge'
            ? navigation.navigate('MergePatients', {patientId: patient.id})
            : setTask(chosen)
        }
        onClose={handleClose}
      />
      {task === 'edit' && <EditPatientSheet patient={patient} onClose={handleClose} />}
      {task === 'vitals' && <VitalsSheet patient={patient} onClose={handleClose} />}
      <PatientFollowUpSheet isOpen={task === 'followUp'} patient={patient} onClose={handleClose} />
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
    return (
      <Screen title={t('patient.title')}>
        <NotLoaded source={source} />
      </Screen>
    );
  }
  return <PatientDetail key={source.data.id} patient={source.data} />;
};

const styles = StyleSheet.create({tabs: {paddingBottom: space.gutter}});
