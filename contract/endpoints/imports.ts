import {TEAM} from '../schemas/accounts';
import {idParams} from '../schemas/common';
import {importInput, type ImportKind, importSchema, MAX_IMPORT_BYTES} from '../schemas/imports';
import type {EndpointTable} from './endpoint';

const importOf = (kind: ImportKind) =>
  ({
    summary: `Import ${kind} from a CSV or XLSX file, or preview that with dryRun`,
    allow: TEAM,
    adminOnly: true,
    upload: {maxBytes: MAX_IMPORT_BYTES},
    body: importInput,
    reply: importSchema,
    status: 201,
  }) as const;

export const importEndpoints = {
  'POST /imports/patients': importOf('patients'),
  'POST /imports/medicines': importOf('medicines'),
  'GET /imports/:id': {
    summary: "Read an import's progress and result",
    allow: TEAM,
    adminOnly: true,
    params: idParams,
    reply: importSchema,
  },
  'GET /imports/:id/failed-rows': {
    summary: 'Download the rows that failed, each with its reason',
    allow: TEAM,
    adminOnly: true,
    params: idParams,
    reply: 'text/csv',
  },
} as const satisfies EndpointTable;
