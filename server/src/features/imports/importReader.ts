import {serveTask} from '../../shared/processes/serveTask';
import {packBatch} from './packBatch';
import type {ListKnown, PlanRequest} from './plan';
import {planImport} from './planImport';

type Callbacks = {listKnown: ListKnown; addBatch: (batch: Uint8Array) => unknown};

export const readImport = async (request: PlanRequest, {listKnown, addBatch}: Callbacks) => {
  const {batches, ...plan} = await planImport(request, listKnown);
  // Sent one by one, since receiving a message takes three times its size in memory.
  for (const batch of batches) {
    await addBatch(packBatch(batch));
  }
  return plan;
};

void serveTask(readImport);
