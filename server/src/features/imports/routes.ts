import {IMPORT_KINDS} from '../../../../contract/schemas/imports';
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
      route(`POST /imports/${kind}`, {
        before: (call, {file, body}) => prepareImport(call, kind, file, body),
        handle: (call, {before}) => startImport(call, before),
      }),
    ),
    route('GET /imports/:id', (call, {params}) => findImport(call, params.id)),
    route('GET /imports/:id/failed-rows', (call, {params}) => downloadFailedRows(call, params.id)),
  ],
  jobs: [continueImport],
  sweeps: [({inTransaction}) => inTransaction(failStalledImports), clearExpired(importFailures)],
};
