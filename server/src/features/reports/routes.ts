import {type Feature, route} from '../../shared/http/route';
import {listValuesOfReport} from '../observations/listLabValues';
import {findOrder} from '../orders/readOrders';
import {findPatient} from '../patients/findPatient';
import {acceptFile} from './acceptFile';
import {acceptResult, addResult, attachOutsideReport} from './addReport';
import {countInbox} from './countInbox';
import {markSeen} from './markSeen';
import {openReportFile} from './openReportFile';
import {presentReport} from './presentReport';
import {findReport, listReports, listUnseenReports} from './readReports';
import {labValueUnderReport, reportRecord} from './record';
import {withdrawReport} from './withdrawReport';

const auditRefusals = reportRecord;

export const reportsFeature: Feature = {
  routes: [
    route('POST /orders/:id/report', {
      before: async (call, {params, body, file}) => {
        await acceptResult(call, await findOrder(call, params.id), body);
        return acceptFile(call, file);
      },
      handle: (call, {params, body, before}) => addResult(call, params.id, body, before),
    }),
    route('POST /reports', {
      before: async (call, {body, file}) => {
        await findPatient(call, body.patientId);
        return acceptFile(call, file);
      },
      handle: (call, {body, before}) => attachOutsideReport(call, body, before),
    }),
    route('GET /reports', {
      auditRefusals,
      handle: (call, {query}) => listReports(call, query),
    }),
    route('GET /inbox', countInbox),
    route('GET /inbox/reports', (call, {query}) => listUnseenReports(call, query)),
    route('GET /reports/:id', {
      auditRefusals,
      handle: async (call, {params}) => presentReport(call, await findReport(call, params.id)),
    }),
    route('GET /reports/:id/observations', {
      auditRefusals,
      handle: async (call, {params}) => listValuesOfReport(call, await findReport(call, params.id)),
    }),
    route('GET /reports/:id/file', {
      auditRefusals,
      handle: (call, {params}) => openReportFile(call, params.id),
    }),
    route('POST /reports/:id/seen', {
      auditRefusals,
      handle: async (call, {params}) => markSeen(call, await findReport(call, params.id)),
    }),
    route('POST /reports/:id/withdrawal', {
      auditRefusals,
      handle: (call, {params, body}) => withdrawReport(call, params.id, body.reason),
    }),
  ],
  recordKinds: [reportRecord, labValueUnderReport],
};
