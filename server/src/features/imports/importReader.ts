import {getHeapStatistics} from 'node:v8';

import {limitMemory} from '../../shared/processes/limitMemory';
import {serveTask} from '../../shared/processes/serveTask';
import {packBatch} from './packBatch';
import type {ListKnown, PlanRequest} from './plan';
import {planImport} from './planImport';

const MAX_BYTES_BESIDE_HEAP = 140 * 1024 ** 2;
// A file this small cannot unpack to much, and is read sooner without the watch.
const MAX_UNWATCHED_BYTES = 16 * 1024;

type Callbacks = {listKnown: ListKnown; addBatch: (batch: Uint8Array) => unknown};

export const readImport = async (request: PlanRequest, {listKnown, addBatch}: Callbacks) => {
  if (request.bytes.length > MAX_UNWATCHED_BYTES) {
    limitMemory(getHeapStatistics().heap_size_limit + MAX_BYTES_BESIDE_HEAP);
  }
  const {batches, ...plan} = await planImport(request, listKnown);
  // Sent one by one, since receiving a message takes three times its size in memory.
  for (const batch of batches) {
    await addBatch(packBatch(batch));
  }
  return plan;
};

void serveTask(readImport);
