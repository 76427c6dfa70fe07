import {accountApi} from '../../features/api/accounts/accountApi';
import {appointmentsApi} from '../../features/api/appointments/appointmentsApi';
import {auditApi} from '../../features/api/audit/auditApi';
import {billsApi, duesApi} from '../../features/api/bills/billsApi';
import {cashBookApi} from '../../features/api/cashBook/cashBookApi';
import {centresApi} from '../../features/api/centres/centresApi';
import {chartApi} from '../../features/api/chart/chartApi';
import {clinicApi} from '../../features/api/clinic/clinicApi';
import {followUpsApi} from '../../features/api/followUps/followUpsApi';
import {groupsApi, habitsApi} from '../../features/api/groups/groupsApi';
import {importsApi} from '../../features/api/imports/importsApi';
import {labTestsApi, labValuesApi} from '../../features/api/labValues/labValuesApi';
import {lettersApi} from '../../features/api/letters/lettersApi';
import {medicinesApi} from '../../features/api/medicines/medicinesApi';
import {membersApi} from '../../features/api/members/membersApi';
import {mergesApi} from '../../features/api/merges/mergesApi';
import {noticesApi} from '../../features/api/notices/noticesApi';
import {ordersApi} from '../../features/api/orders/ordersApi';
import {paperApi} from '../../features/api/paper/paperApi';
import {patientsApi} from '../../features/api/patients/patientsApi';
import {prescriptionsApi} from '../../features/api/prescriptions/prescriptionsApi';
import {queueApi} from '../../features/api/queue/queueApi';
import {recallApi} from '../../features/api/recall/recallApi';
import {reportsApi} from '../../features/api/reports/reportsApi';
import {summaryApi} from '../../features/api/summary/summaryApi';
import {visitsApi} from '../../features/api/visits/visitsApi';
import {dangerApi} from '../../features/api/vitals/dangerApi';
import {vitalsApi} from '../../features/api/vitals/vitalsApi';
import {waitingRoomApi} from '../../features/api/waitingRoom/waitingRoomApi';
import type {TagType} from '../../features/cache/tags';
import type {Subject} from '../../features/subjects/defineSubject';

const SUBJECT_BY_TAG: {[Type in TagType]: Subject<Type>} = {
  Queue: queueApi,
  Danger: dangerApi,
  Habit: habitsApi,
  Session: accountApi,
  Patient: patientsApi,
  Medicine: medicinesApi,
  Group: groupsApi,
  Chart: chartApi,
  Prescription: prescriptionsApi,
  Visit: visitsApi,
  Vitals: vitalsApi,
  Paper: paperApi,
  Report: reportsApi,
  LabValue: labValuesApi,
  LabTest: labTestsApi,
  Letter: lettersApi,
  FollowUp: followUpsApi,
  Bill: billsApi,
  Due: duesApi,
  CashBook: cashBookApi,
  Appointment: appointmentsApi,
  Recall: recallApi,
  Order: ordersApi,
  Centre: centresApi,
  Notice: noticesApi,
  Clinic: clinicApi,
  Member: membersApi,
  Merge: mergesApi,
  DisplayLink: waitingRoomApi,
  Import: importsApi,
  Audit: auditApi,
  Summary: summaryApi,
};

/** Offline reads of equal priority are fetched in this order. */
export const SUBJECTS: readonly Subject[] = Object.values(SUBJECT_BY_TAG);
