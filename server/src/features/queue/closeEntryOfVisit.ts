import {and, eq} from 'drizzle-orm';

import type {TeamCall} from '../../shared/http/call';
import {readActiveEntries} from './activeEntries';
import {IS_ACTIVE} from './entries';
import {lockQueues} from './lockQueues';
import {closeEntry} from './saveEntry';
import {waitEntries} from './tables';
import {notifyNearFront} from './turnNotices';

/** A finished visit ends its token, also one that was sent back to wait. A closed entry is left alone. */
export const closeEntryOfVisit = async (call: TeamCall, {visitId}: {visitId: string}) => {
  const {doctorId} = waitEntries;
  const [found] = await call.scope.select(
    waitEntries,
    and(IS_ACTIVE, eq(waitEntries.visitId, visitId)),
    {doctorId},
  );
  if (!found) {
    return;
  }
  await lockQueues(call.scope, [found.doctorId]);
  const queue = await readActiveEntries(call, found.doctorId);
  const entry = queue.find(other => other.visitId === visitId);
  if (entry) {
    await closeEntry(call, entry, 'done');
    await notifyNearFront(call, entry.doctorId, queue);
  }
};
