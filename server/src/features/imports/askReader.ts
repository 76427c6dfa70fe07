import {Semaphore} from 'async-mutex';

import {IMPORT_READ_LIMIT_MS} from '../../../../contract/schemas/imports';
import {forkBeside} from '../../shared/processes/forkBeside';
import {fromOutcome, type Outcome} from '../../shared/processes/outcome';
import type {ListKnown, Plan, PlanRequest, ReaderMessage} from './plan';

const MAX_HEAP_MB = 2048;

const readers = new Semaphore(2);

const runReader = async (request: PlanRequest, listKnown: ListKnown) => {
  const reader = forkBeside(import.meta.url, 'importReader', {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
    timeout: IMPORT_READ_LIMIT_MS,
  });
  const batches: Plan['batches'] = [];
  const outcome = await new Promise<Outcome<Omit<Plan, 'batches'>>>((resolve, reject) => {
    reader.on('error', reject).on('message', (message: ReaderMessage) => {
      if ('outcome' in message) {
        resolve(message.outcome);
      } else if ('batch' in message) {
        batches.push(message.batch);
      } else {
        listKnown(message.sought).then(pages => reader.send(pages), reject);
      }
    });
    // A signal means that it ran out of memory or of time.
    reader.once('exit', (status, signal) =>
      signal
        ? resolve({refusal: {status: 413, code: 'import_unpacks_too_large'}})
        : reject(new Error(`The import reader ended with status ${status}`)),
    );
    reader.send(request);
  }).finally(() => reader.kill());
  return {...fromOutcome(outcome), batches};
};

/** Reads a file in a process of its own, so that no file can stall the server or use up its memory. */
export const askReader = async (request: PlanRequest, listKnown: ListKnown) =>
  readers.runExclusive(() => runReader(request, listKnown));
