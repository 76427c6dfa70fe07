import {fork} from 'node:child_process';
import {extname} from 'node:path';
import {Semaphore} from 'async-mutex';

import {IMPORT_READ_LIMIT_MS} from '../../../../contract/schemas/imports';
import {Refusal} from '../../shared/refusals/Refusal';
import type {PlanRequest, ReaderAnswer} from './plan';

const MAX_HEAP_MB = 2048;

// The reader lies beside this code, both as source and in the build.
const EXTENSION = extname(import.meta.url);
const READER = new URL(`./importReader${EXTENSION}`, import.meta.url);
const LOADER = EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

const readers = new Semaphore(2);

const runReader = (request: PlanRequest) => {
  const reader = fork(READER, {
    execArgv: [...LOADER, `--max-old-space-size=${MAX_HEAP_MB}`],
    serialization: 'advanced',
    stdio: 'ignore',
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
