import {and, eq, sql} from 'drizzle-orm';

import {given, prepared, preparedSql} from '../../shared/database/prepared';
import {closeEntriesBefore} from './closeOvernight';
import {IS_ACTIVE, type QueueCall, queueDates} from './entries';
import {waitEntries} from './tables';

const takeLock = preparedSql(
  sql`select pg_advisory_xact_lock(hashtextextended(${given('name')}, 0))`,
);

const selectActive = prepared(db =>
  db
    .select()
    .from(waitEntries)
    .where(
      and(
        eq(waitEntries.clinicId, given('clinicId')),
        eq(waitEntries.doctorId, given('doctorId')),
        IS_ACTIVE,
      ),
    )
    .orderBy(waitEntries.orderKey),
);

/** One doctor's active entries in order. Nobody else moves them until this transaction ends. */
export const lockQueue = async (call: QueueCall, doctorId: string) => {
  const {clinicId, clinic} = call.actor;
  const {openFrom} = queueDates(clinic.timezone, call.now);
  await takeLock(call.db, {name: `queue:${clinicId}:${doctorId}`});
  const entries = await selectActive(call.db, {clinicId, doctorId});
  if (entries.some(entry => entry.date < openFrom)) {
    await closeEntriesBefore(call, clinicId, openFrom);
  }
  return entries.filter(entry => entry.date >= openFrom);
};
