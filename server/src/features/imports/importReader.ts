import {once} from 'node:events';

import {toOutcome} from '../../shared/processes/outcome';
import type {ListKnown, PlanRequest, ReaderMessage} from './plan';
import {planImport} from './planImport';

// The entry of the process that `askReader` starts, and ends.

const tell = (message: ReaderMessage) => process.send?.(message);

const listKnown: ListKnown = async sought => {
  tell({sought});
  const [pages] = await once(process, 'message');
  return pages;
};

const read = async (request: PlanRequest) => {
  const {batches, ...plan} = await planImport(request, listKnown);
  batches.forEach(batch => tell({batch}));
  return plan;
};

process.channel?.ref();
process.once('message', async (request: PlanRequest) =>
  tell({outcome: await toOutcome(read(request))}),
);
