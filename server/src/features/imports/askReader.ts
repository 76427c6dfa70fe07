import {IMPORT_READ_LIMIT_MS} from '../../../../contract/schemas/imports';
import {inChildProcess} from '../../shared/processes/inChildProcess';
import {Refusal} from '../../shared/refusals/Refusal';
import type {readImport} from './importReader';
import type {ListKnown, Plan, PlanRequest} from './plan';

const MAX_HEAP_MB = 2048;

const readInChild = inChildProcess<typeof readImport>(import.meta.url, 'importReader', {
  execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
  timeoutMs: IMPORT_READ_LIMIT_MS,
  concurrency: 2,
  killedError: () => new Refusal(413, 'import_unpacks_too_large', {field: 'file'}),
});

/** Reads a file in a child process, so that no file can stall the server or use up its memory. */
export const askReader = async (request: PlanRequest, listKnown: ListKnown) => {
  const batches: Plan['batches'] = [];
  const plan = await readInChild(request, {listKnown, addBatch: batch => batches.push(batch)});
  return {...plan, batches};
};
