import {serveTask} from '../../shared/processes/serveTask';
import type {ListKnown, Plan, PlanRequest} from './plan';
import {planImport} from './planImport';

type Callbacks = {listKnown: ListKnown; addBatch: (batch: Plan['batches'][number]) => unknown};

export const readImport = async (request: PlanRequest, {listKnown, addBatch}: Callbacks) => {
  const {batches, ...plan} = await planImport(request, listKnown);
  // Sent one by one, since receiving a message takes three times its size in memory.
  for (const batch of batches) {
    await addBatch(batch);
  }
  return plan;
};

void serveTask(readImport);
