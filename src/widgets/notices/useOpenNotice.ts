import {NOTICE_SUBJECTS} from '../../../contract/schemas/noticeKinds';
import type {Notice} from '../../../contract/schemas/notices';
import {readNotices} from '../../features/api/notices/noticesApi';
import {rootNavigation} from '../../features/navigation/rootNavigation';
import {enqueue} from '../../features/outbox/outboxActions';
import {useAppDispatch} from '../../features/redux/hooks';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';

/** Opens what a notice is about, and marks it read. */
export const useOpenNotice = () => {
  const dispatch = useAppDispatch();
  const toaster = useToaster();
  const role = useMember()?.role;

  return ({id, kind, subjectId}: Pick<Notice, 'id' | 'kind' | 'subjectId'>) => {
    const open = {
      waitEntry: () => rootNavigation.navigate('Wait'),
      followUp: () => rootNavigation.navigate('Wait'),
      appointment: () => rootNavigation.navigate('Wait'),
      doctor: () => rootNavigation.navigate('Displaced'),
      // A patient cannot open a withdrawn report.
      report: () =>
        role === 'patient' && kind === 'reportWithdrawn'
          ? rootNavigation.navigate('MyRecords')
          : rootNavigation.navigate('Report', {reportId: subjectId}),
      letter: () => rootNavigation.navigate('Letter', {letterId: subjectId}),
      order: () => rootNavigation.navigate('Order', {orderId: subjectId}),
      patient: () => rootNavigation.navigate('PatientDetail', {patientId: subjectId}),
      member: () => rootNavigation.navigate('Members'),
      prescription: () =>
        rootNavigation.navigate(role === 'centre' ? 'Dispense' : 'Prescription', {
          prescriptionId: subjectId,
        }),
    };
    open[NOTICE_SUBJECTS[kind]]();
    dispatch(enqueue(readNotices({ids: [id]}))).catch(toaster.problem);
  };
};
