import {ARCHIVE_TYPE, BUNDLE_TYPE} from '../rules/exportFiles';
import {TEAM} from '../schemas/accounts';
import {idParams} from '../schemas/common';
import type {EndpointTable} from './endpoint';

export const exportEndpoints = {
  'GET /exports/clinic': {
    summary: 'Download the whole clinic as CSV files and report files',
    allow: TEAM,
    adminOnly: true,
    reply: ARCHIVE_TYPE,
  },
  'GET /exports/patients/:id': {
    summary: 'Download one patient as a FHIR R4 bundle',
    allow: TEAM,
    adminOnly: true,
    params: idParams,
    reply: BUNDLE_TYPE,
  },
} as const satisfies EndpointTable;
