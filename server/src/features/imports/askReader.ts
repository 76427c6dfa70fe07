import {IMPORT_READ_LIMIT_MS} from '../../../../contract/schemas/imports';
import type {Claim} from '../../shared/fairness/fairShare';
import {inChildProcess} from '../../shared/processes/inChildProcess';
import {Refusal} from '../../shared/refusals/Refusal';
import type {readImport} from './importReader';
import type {ListKnown, PlanRequest} from './plan';

const MAX_SMALL_BYTES = 2 * 1024 ** 2;

class ReaderKilled extends Refusal {}

const createReader = (concurrency: number, heapMb: number, timeoutMs: number) =>
  inChildProcess<typeof readImport>(import.meta.url, 'importReader', {
    execArgv: [`--max-old-space-size=${heapMb}`, '--max-semi-space-size=8'],
    timeoutMs,
    concurrency,
    killedError: () => new ReaderKilled(413, 'import_unpacks_too_large', {field: 'file'}),
  });

// There is memory for one large file at a time, and a small one must not wait behind it.
const readSmall = createReader(2, 96, 30_000);
const readLarge = createReader(1, 640, IMPORT_READ_LIMIT_MS);

/** Reads a file in a child process, so that no file can stall the server or use up its memory. */
export const askReader = (claim: Claim, request: PlanRequest, listKnown: ListKnown) => {
  const readWith = async (read: typeof readLarge) => {
    const batches: Uint8Array[] = [];
    const plan = await read(claim, request, {listKnown, addBatch: batch => batches.push(batch)});
    return {...plan, batches};
  };
  if (request.bytes.length > MAX_SMALL_BYTES) {
    return readWith(readLarge);
  }
  // A small file may unpack to a large one, or be matched against a large register.
  return readWith(readSmall).catch(error =>
    error instanceof ReaderKilled && !claim.signal?.aborted
      ? readWith(readLarge)
      : Promise.reject(error),
  );
};
