import {and, eq} from 'drizzle-orm';

import type {TeamRole} from '../../shared/access/actor';
import {reach} from '../../shared/access/reach';
import type {Call} from '../../shared/http/call';
import {IS_ACTIVE} from './entries';
import {lockQueue} from './lockQueue';
import {closeEntry} from './saveEntry';
import {waitEntries} from './tables';
import {tellThoseNearlyThere} from './turnNotices';

/** A finished visit ends its token, also one that was sent back to wait. A closed entry is left alone. */
export const closeEntryOfVisit = async (call: Call<TeamRole>, visitId: string) => {
  const [found] = await call.db
    .select({doctorId: waitEntries.doctorId})
    .from(waitEntries)
    .where(and(reach(call.actor, waitEntries), IS_ACTIVE, eq(waitEntries.visitId, visitId)));
  const queue = found ? await lockQueue(call, found.doctorId) : [];
  const entry = queue.find(other => other.visitId === visitId);
  if (entry) {
    await closeEntry(call, entry, 'done');
    await tellThoseNearlyThere(call, entry.doctorId, queue);
  }
};
