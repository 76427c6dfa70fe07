import {Semaphore} from 'async-mutex';

import {IMPORT_READ_LIMIT_MS} from '../../../../contract/schemas/imports';
import {forkBeside} from '../../shared/processes/forkBeside';
import {Refusal} from '../../shared/refusals/Refusal';
import type {PlanRequest, ReaderAnswer} from './plan';

const MAX_HEAP_MB = 2048;

const readers = new Semaphore(2);

const runReader = (request: PlanRequest) => {
  const reader = forkBeside(import.meta.url, 'importReader', {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
    timeout: IMPORT_READ_LIMIT_MS,
  });
  return new Promise<ReaderAnswer>((resolve, reject) => {
    reader.once('message', resolve).on('error', reject);
    // A signal means that it ran out of memory or of time.
    reader.once('exit', (status, signal) =>
      signal
        ? resolve({refusal: {status: 413, code: 'import_unpacks_too_large'}})
        : reject(new Error(`The import reader ended with status ${status}`)),
    );
    reader.send(request);
  }).finally(() => reader.kill());
};

/** Reads a file in a process of its own, so that no file can stall the server or use up its memory. */
export const askReader = async (request: PlanRequest) => {
  const answer = await readers.runExclusive(() => runReader(request));
  if ('fault' in answer) {
    throw answer.fault;
  }
  if ('refusal' in answer) {
    const {status, code, values} = answer.refusal;
    throw new Refusal(status, code, {field: 'file', values});
  }
  return answer.plan;
};
