import {ROLES, TEAM} from '../../../../contract/schemas/accounts';
import {idParams, pageOf, pageQuery} from '../../../../contract/schemas/common';
import {
  MAX_REPORT_BYTES,
  outsideReportInput,
  reportQuery,
  reportSchema,
  resultInput,
  withdrawalInput,
} from '../../../../contract/schemas/reports';
import {type Feature, route} from '../../shared/http/route';
import {findOrder} from '../orders/readOrders';
import {findPatient} from '../patients/findPatient';
import {acceptFile} from './acceptFile';
import {addResult, attachOutsideReport, requireFitForResult} from './addReport';
import {openReportFile} from './openReportFile';
import {presentReport} from './presentReport';
import {findReport, listReports, listUnseenReports} from './readReports';
import {reports} from './tables';
import {withdrawReport} from './withdrawReport';

const auditRefusals = {subject: 'report', table: reports};
const upload = {maxBytes: MAX_REPORT_BYTES};

export const reportsFeature: Feature = {
  routes: [
    route({
      method: 'post',
      path: '/orders/:id/report',
      summary: 'Upload a result: a PDF, JPEG or PNG of up to 20 MB',
      allow: ['centre'],
      params: idParams,
      upload,
      body: resultInput,
      reply: reportSchema,
      status: 201,
      before: async (call, {params, body, file}) => {
        requireFitForResult(await findOrder(call, params.id), body);
        return acceptFile(file);
      },
      handle: (call, {params, body, before}) => addResult(call, params.id, body, before),
    }),
    route({
      method: 'post',
      path: '/reports',
      summary: 'Attach a report that a patient brought from elsewhere',
      allow: TEAM,
      upload,
      body: outsideReportInput,
      reply: reportSchema,
      status: 201,
      before: async (call, {body, file}) => {
        await findPatient(call, body.patientId);
        return acceptFile(file);
      },
      handle: (call, {body, before}) => attachOutsideReport(call, body, before),
    }),
    route({
      method: 'get',
      path: '/reports',
      summary: 'List reports, newest first',
      allow: ROLES,
      query: reportQuery,
      reply: pageOf(reportSchema),
      auditRefusals,
      handle: (call, {query}) => listReports(call, query),
    }),
    route({
      method: 'get',
      path: '/inbox/reports',
      summary: 'List the results that wait for this doctor, urgent ones first',
      allow: ['doctor'],
      query: pageQuery,
      reply: pageOf(reportSchema),
      handle: (call, {query}) => listUnseenReports(call, query),
    }),
    route({
      method: 'get',
      path: '/reports/:id',
      summary: 'Read a report',
      allow: ROLES,
      params: idParams,
      reply: reportSchema,
      auditRefusals,
      handle: async (call, {params}) => presentReport(call, await findReport(call, params.id)),
    }),
    route({
      method: 'get',
      path: '/reports/:id/file',
      summary: "Open a report's file. When a doctor does, the report is seen",
      allow: ROLES,
      params: idParams,
      reply: '*/*',
      auditRefusals,
      handle: (call, {params}) => openReportFile(call, params.id),
    }),
    route({
      method: 'post',
      path: '/reports/:id/withdrawal',
      summary: 'Withdraw a wrong report. Staff may withdraw only one from outside',
      allow: [...TEAM, 'centre'],
      params: idParams,
      body: withdrawalInput,
      reply: reportSchema,
      auditRefusals,
      handle: (call, {params, body}) => withdrawReport(call, params.id, body.reason),
    }),
  ],
};
