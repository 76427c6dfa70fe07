import {getTableColumns, sql} from 'drizzle-orm';

import type {TeamCall} from '../../shared/http/call';
import {visits} from '../visits/tables';
import {readActiveEntries} from './activeEntries';
import {openFromWhenDone} from './entries';
import {lockQueues} from './lockQueues';
import {closeEntry} from './saveEntry';
import {waitEntries} from './tables';
import {notifyMovedUp} from './turnNotices';

const {visitId, patientId, doctorId, closedAt, joinedAt, date} = waitEntries;

/** The token that the patient held for this doctor when the visit ended, even if it was never called. */
const selectHeldEntry = (call: TeamCall, id: string) =>
  call.scope
    .select(
      waitEntries,
      sql`${closedAt} is null and ${date} >= ${openFromWhenDone(call)}
        and (${visitId} = ${id}
          or ${visitId} is null and ${visits.status} = 'open' and ${joinedAt} <= ${call.doneAt}
            and ${date} <= ${visits.date})`,
      {...getTableColumns(waitEntries), startedAt: visits.createdAt},
    )
    .innerJoin(
      visits,
      sql`${visits.id} = ${id} and ${visits.patientId} = ${patientId} and ${visits.doctorId} = ${doctorId}`,
    )
    .orderBy(visitId)
    .limit(1);

/**
 * A finished visit ends its token: also one that was sent back to wait, or that was closed at 04:00
 * while the Finish waited on a device. An entry that someone closed is left alone.
 */
export const closeEntryOfVisit = async (call: TeamCall, visit: {visitId: string}) => {
  const {memberId} = call.actor;
  await lockQueues(call.scope, [memberId]);
  const queue = await readActiveEntries(call, memberId);
  const [entry] = await selectHeldEntry(call, visit.visitId);
  if (entry) {
    const calledAt = entry.visitId ? entry.calledAt : entry.startedAt;
    await closeEntry(call, entry, 'finished', {...visit, calledAt});
    if (entry.status === 'waiting') {
      await notifyMovedUp(call, queue);
    }
  }
};
