import {TEAM} from '../../../../contract/schemas/accounts';
import {idParams} from '../../../../contract/schemas/common';
import {
  IMPORT_KINDS,
  importInput,
  importSchema,
  MAX_IMPORT_BYTES,
} from '../../../../contract/schemas/imports';
import {type Feature, route} from '../../shared/http/route';
import {clearExpired} from '../../shared/jobs/clearExpired';
import {downloadFailedRows, findImport} from './findImport';
import {continueImport} from './saveNextBatch';
import {failStalledImports} from './stalledImports';
import {prepareImport, startImport} from './startImport';
import {importFailures} from './tables';

export const importsFeature: Feature = {
  routes: [
    ...IMPORT_KINDS.map(kind =>
      route({
        method: 'post',
        path: `/imports/${kind}`,
        summary: `Import ${kind} from a CSV or XLSX file, or preview that with dryRun`,
        allow: TEAM,
        adminOnly: true,
        upload: {maxBytes: MAX_IMPORT_BYTES},
        body: importInput,
        reply: importSchema,
        status: 201,
        before: (call, {file, body}) => prepareImport(call, kind, file, body),
        handle: (call, {before}) => startImport(call, before),
      }),
    ),
    route({
      method: 'get',
      path: '/imports/:id',
      summary: "Read an import's progress and result",
      allow: TEAM,
      adminOnly: true,
      params: idParams,
      reply: importSchema,
      handle: (call, {params}) => findImport(call, params.id),
    }),
    route({
      method: 'get',
      path: '/imports/:id/failed-rows',
      summary: 'Download the rows that failed, each with its reason',
      allow: TEAM,
      adminOnly: true,
      params: idParams,
      reply: 'text/csv',
      handle: (call, {params}) => downloadFailedRows(call, params.id),
    }),
  ],
  jobs: [continueImport],
  sweeps: [({inTransaction}) => inTransaction(failStalledImports), clearExpired(importFailures)],
};
