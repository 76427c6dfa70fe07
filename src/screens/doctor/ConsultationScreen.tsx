import {memo, useDeferredValue, useMemo, useState} from 'react';

import type {Patient} from '../../../contract/schemas/patients';
import type {ListedVisit} from '../../../contract/schemas/visits';
import {useReportViews} from '../../features/api/audit/useReportViews';
import {usePatient} from '../../features/api/patients/usePatient';
import {useOwnDraftsQuerySubscription} from '../../features/api/prescriptions/prescriptionsApi';
import {selectHasDraft} from '../../features/api/prescriptions/selectDrafts';
import {type PatientPast, usePatientPast} from '../../features/api/chart/usePatientPast';
import {useReportDraftViews} from '../../features/api/prescriptions/useReportDraftViews';
import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {selectOwnLine, selectQueue} from '../../features/api/queue/selectQueue';
import {findStartingVisit, isPrepared} from '../../features/api/visits/startingVisits';
import {useVisit} from '../../features/api/visits/useVisits';
import {useShared} from '../../features/cache/sharing';
import {useFocusOnPatient} from '../../features/live/useFocusOnPatient';
import type {RouteProps} from '../../features/navigation/routes';
import {useAppSelector} from '../../features/redux/hooks';
import {useMember} from '../../features/session/useSession';
import {NotLoadedScreen} from '../../shared/ui/screen/NotLoadedScreen';
import {Screen} from '../../shared/ui/screen/Screen';
import {TabPanes} from '../../shared/ui/screen/TabPanes';
import {useTranslation} from '../../shared/ui/useTranslation';
import {VisitFeeChip} from '../../widgets/bills/VisitFeeChip';
import {ConsultationPanes} from '../../widgets/consultation/ConsultationPanes';
import {EntryMovedNotice} from '../../widgets/consultation/EntryMovedNotice';
import {FinishedVisit} from '../../widgets/consultation/FinishedVisit';
import {WriteLetterButton} from '../../widgets/letters/WriteLetterButton';
import {usePatientFacts} from '../../widgets/patients/usePatientFacts';

type OpenedVisitProps = {patient: Patient; visit: ListedVisit; past: PatientPast};

/** Until a moment after a patient is called, their entry does not name the visit. */
const isEntryOf = (visit: ListedVisit, entry: ShownEntry) =>
  entry.visitId === visit.id ||
  (findStartingVisit(visit.id) !== undefined &&
    entry.status === 'waiting' &&
    entry.patientId === visit.patientId &&
    entry.doctorId === visit.doctorId);

const OpenedVisit = memo(({patient, visit, past}: OpenedVisitProps) => {
  const describePatient = usePatientFacts();
  const isOver = useAppSelector(
    state => visit.status === 'done' && !selectHasDraft(state, visit.id),
  );
  const complaint = useAppSelector(
    state => selectQueue(state).find(entry => isEntryOf(visit, entry))?.complaint,
  );
  const subject = useMemo(
    () => ({visitId: visit.id, patientId: patient.id, patientName: patient.name}),
    [visit.id, patient.id, patient.name],
  );
  // The panes show none of these three, which change as the visit is started and saved.
  const [createdAt] = useState(visit.createdAt);
  const written = useShared({...visit, createdAt, patientName: patient.name, isUnsent: false});
  useReportDraftViews(visit.id);

  return (
    <Screen
      title={patient.name}
      subtitle={[describePatient(patient), complaint].filter(Boolean).join(' · ')}
      actions={
        <>
          <VisitFeeChip visit={visit} patient={patient} />
          <WriteLetterButton patient={patient} visitId={visit.id} />
        </>
      }
      width={isOver ? 'form' : 'full'}>
      {!isOver && <EntryMovedNotice visitId={visit.id} />}
      <TabPanes
        tab={isOver ? 'finished' : 'open'}
        renderPane={stage =>
          stage === 'finished' ? (
            <FinishedVisit visit={visit} history={past.history.known} />
          ) : (
            <ConsultationPanes subject={subject} visit={written} patient={patient} past={past} />
          )
        }
      />
    </Screen>
  );
});

const Consultation = memo(({visitId, patientId}: RouteProps<'Consultation'>['route']['params']) => {
  const {t} = useTranslation('prescribing');
  const doctorId = useMember()?.id;
  const patientSource = usePatient(patientId);
  const visitSource = useVisit(visitId, patientId);
  const past = usePatientPast(patientSource.data?.id ?? patientId);
  useOwnDraftsQuerySubscription();
  useFocusOnPatient(patientSource.data?.id ?? patientId);
  const patient = patientSource.data;
  const visit = visitSource.data;
  useReportViews(
    'visit',
    patientId,
    visitSource.stored?.filter(({id}) => id === visitId),
  );

  if (!patient || !visit || visit.doctorId !== doctorId) {
    const source = patient ? visitSource : patientSource;
    return (
      <NotLoadedScreen
        title={t('consultation.title')}
        source={
          patient && visitSource.items ? {...source, problem: {code: 'access_denied'}} : source
        }
      />
    );
  }
  return <OpenedVisit patient={patient} visit={visit} past={past} />;
});

export const ConsultationScreen = ({route, navigation}: RouteProps<'Consultation'>) => {
  const {visitId, patientId} = route.params;
  const isPreloaded = navigation.getState().preloadedRoutes.some(({key}) => key === route.key);
  const isWaiting = useAppSelector(
    state =>
      isPreloaded && selectOwnLine(state)?.waiting.some(entry => entry.patientId === patientId),
  );
  // Drawing ahead is deferred, so that it gives way to taps.
  const isDue = useDeferredValue(true, !isPreloaded);

  // The key gives each visit a fresh tree, so that no state carries over to the next patient.
  return (
    (!isPreloaded || (isDue && isWaiting && isPrepared(visitId))) && (
      <Consultation key={`${visitId} ${patientId}`} visitId={visitId} patientId={patientId} />
    )
  );
};
