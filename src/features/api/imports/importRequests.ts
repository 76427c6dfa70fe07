import {IMPORT_ANSWER_LIMIT_MS} from '../../../../contract/schemas/imports';
import {defineRequest} from '../../cache/useRequest';
import {TIMEOUT_MS} from '../../http/createHttp';

const timeoutMs = IMPORT_ANSWER_LIMIT_MS + TIMEOUT_MS;

export const importRequests = {
  patients: defineRequest('POST /imports/patients', {timeoutMs}),
  medicines: defineRequest('POST /imports/medicines', {timeoutMs}),
  failedRows: defineRequest('GET /imports/:id/failed-rows', {wantsFile: true}),
};
