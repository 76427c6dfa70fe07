import {ROLES, TEAM} from '../schemas/accounts';
import {idParams, pageOf, pageQuery} from '../schemas/common';
import {
  MAX_REPORT_BYTES,
  outsideReportInput,
  reportQuery,
  reportSchema,
  resultInput,
  withdrawalInput,
} from '../schemas/reports';
import type {EndpointTable} from './endpoint';

export const reportEndpoints = {
  'POST /orders/:id/report': {
    summary: 'Upload a result: a PDF, JPEG or PNG of up to 20 MB',
    allow: ['centre'],
    params: idParams,
    upload: {maxBytes: MAX_REPORT_BYTES},
    body: resultInput,
    reply: reportSchema,
    status: 201,
  },
  'POST /reports': {
    summary: 'Attach a report that a patient brought from elsewhere',
    allow: TEAM,
    upload: {maxBytes: MAX_REPORT_BYTES},
    body: outsideReportInput,
    reply: reportSchema,
    status: 201,
  },
  'GET /reports': {
    summary: 'List reports, newest first',
    allow: ROLES,
    query: reportQuery,
    reply: pageOf(reportSchema),
  },
  'GET /inbox/reports': {
    summary: 'List the results that wait for this doctor, urgent ones first',
    allow: ['doctor'],
    query: pageQuery,
    reply: pageOf(reportSchema),
  },
  'GET /reports/:id': {
    summary: 'Read a report',
    allow: ROLES,
    params: idParams,
    reply: reportSchema,
  },
  'GET /reports/:id/file': {
    summary: "Open a report's file. When a doctor does, the report is seen, unless it is encrypted",
    allow: ROLES,
    params: idParams,
    reply: '*/*',
  },
  'POST /reports/:id/seen': {
    summary: 'Mark a report seen, once its encrypted file has been opened',
    allow: ['doctor'],
    params: idParams,
  },
  'POST /reports/:id/withdrawal': {
    summary: 'Withdraw a wrong report. Staff may withdraw only one from outside',
    allow: [...TEAM, 'centre'],
    params: idParams,
    body: withdrawalInput,
    reply: reportSchema,
  },
} as const satisfies EndpointTable;
