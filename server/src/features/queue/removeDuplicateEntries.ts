import {and, inArray, sql} from 'drizzle-orm';

import type {TeamCall} from '../../shared/http/call';
import {selectActive} from './activeEntries';
import {closeEntriesBefore} from './closeOvernight';
import {IS_ACTIVE, queueDates} from './entries';
import {replaceEntry} from './replaceEntry';
import {closeEntry} from './saveEntry';
import {waitEntries} from './tables';
import {notifyMovedUp} from './turnNotices';

/** Where two records of one person are in one doctor's queue, the entry further ahead stays. */
export const removeDuplicateEntries = async (call: TeamCall, patientIds: string[]) => {
  const {clinicId, clinic} = call.actor;
  await closeEntriesBefore(call, queueDates(clinic.timezone, call.now).openFrom, {clinicId});
  const entries = await call.scope
    .select(waitEntries, and(inArray(waitEntries.patientId, patientIds), IS_ACTIVE))
    .orderBy(sql`${waitEntries.status} <> 'in_consultation'`, waitEntries.orderKey);
  for (const entry of entries) {
    const kept = entries.find(other => other.doctorId === entry.doctorId) ?? entry;
    if (kept !== entry) {
      await closeEntry(call, entry, 'removed');
      await replaceEntry(call, entry.id, kept);
      await notifyMovedUp(call, await selectActive(call.scope, entry));
    }
  }
};
