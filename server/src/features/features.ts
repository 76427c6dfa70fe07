import {rateLimits, sessions} from '../shared/access/tables';
import {clearOrphans} from '../shared/files/clearOrphans';
import {batchRoute} from '../shared/http/batchRoute';
import type {Feature} from '../shared/http/route';
import {idempotencyKeys} from '../shared/idempotency/tables';
import {clearExpired} from '../shared/jobs/clearExpired';
import {sendMail} from '../shared/mail/sendMail';
import {noticeRestore} from '../shared/restore/noticeRestore';
import type {Registry} from '../shared/services';
import {sendSms} from '../shared/sms/sendSms';
import {accountsFeature} from './accounts/routes';
import {appointmentsFeature} from './appointments/routes';
import {auditFeature} from './audit/routes';
import {billsFeature} from './bills/routes';
import {cashBookFeature} from './cashBook/routes';
import {centresFeature} from './centres/routes';
import {chartFeature} from './chart/routes';
import {clinicsFeature} from './clinics/routes';
import {exportsFeature} from './exports/routes';
import {feesFeature} from './fees/routes';
import {followUpsFeature} from './followUps/routes';
import {groupsFeature} from './groups/routes';
import {historyFeature} from './history/routes';
import {importsFeature} from './imports/routes';
import {lettersFeature} from './letters/routes';
import {liveFeature} from './live/routes';
import {medicinesFeature} from './medicines/routes';
import {mergesFeature} from './merges/routes';
import {noticesFeature} from './notices/routes';
import {observationsFeature} from './observations/routes';
import {ordersFeature} from './orders/routes';
import {paperFeature} from './paper/routes';
import {patientsFeature} from './patients/routes';
import {prescriptionsFeature} from './prescriptions/routes';
import {queueFeature} from './queue/routes';
import {recallFeature} from './recall/routes';
import {reportsFeature} from './reports/routes';
import {summaryFeature} from './summary/routes';
import {visitsFeature} from './visits/routes';
import {waitingRoomFeature} from './waitingRoom/routes';
import {writesFeature} from './writes/routes';

const sharedJobs: Feature = {
  routes: [],
  jobs: [sendMail, sendSms],
  sweeps: [noticeRestore, clearExpired(sessions, rateLimits, idempotencyKeys), clearOrphans],
};

const FEATURES: Feature[] = [
  sharedJobs,
  liveFeature,
  writesFeature,
  accountsFeature,
  clinicsFeature,
  patientsFeature,
  mergesFeature,
  queueFeature,
  visitsFeature,
  observationsFeature,
  medicinesFeature,
  groupsFeature,
  prescriptionsFeature,
  paperFeature,
  lettersFeature,
  chartFeature,
  centresFeature,
  ordersFeature,
  reportsFeature,
  followUpsFeature,
  feesFeature,
  billsFeature,
  cashBookFeature,
  appointmentsFeature,
  recallFeature,
  waitingRoomFeature,
  noticesFeature,
  importsFeature,
  exportsFeature,
  auditFeature,
  historyFeature,
  summaryFeature,
];

export const REGISTRY: Registry = {
  recordKinds: FEATURES.flatMap(feature => feature.recordKinds ?? []),
  listeners: FEATURES.flatMap(feature => feature.listeners ?? []),
};
export const DATA_MIGRATIONS = FEATURES.flatMap(feature => feature.dataMigrations ?? []);
const FEATURE_ROUTES = FEATURES.flatMap(feature => feature.routes);
export const ROUTES = [...FEATURE_ROUTES, batchRoute(FEATURE_ROUTES)];
export const JOBS = FEATURES.flatMap(feature => feature.jobs ?? []);
export const SWEEPS = FEATURES.flatMap(feature => feature.sweeps ?? []);
