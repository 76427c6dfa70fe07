import {and, eq, lt, min, sql} from 'drizzle-orm';

import {clinicScope} from '../../shared/access/accessScope';
import type {Sweep} from '../../shared/jobs/job';
import {runWork} from '../../shared/work/startWork';
import type {Work} from '../../shared/work/work';
import {clinics} from '../clinics/tables';
import {announceEntry} from './announceEntry';
import {IS_ACTIVE, queueDates} from './entries';
import {entryStatusChanged} from './hooks';
import {lockQueues} from './lockQueues';
import {waitEntries} from './tables';

/** Closes what was left over at 04:00. A visit that was under way stays open for its doctor. */
export const closeEntriesBefore = async (
  work: Work,
  openFrom: string,
  {clinicId, doctorId}: {clinicId: string; doctorId?: string},
) => {
  const isLeftOver = and(
    IS_ACTIVE,
    lt(waitEntries.date, openFrom),
    doctorId ? eq(waitEntries.doctorId, doctorId) : undefined,
  );
  const status = sql`case when ${waitEntries.status} = 'waiting' then 'removed' else 'done' end`;
  const closed = await clinicScope(work, clinicId)
    .update(waitEntries, isLeftOver, {status})
    .returning();
  closed.forEach(entry => announceEntry(work, entry, 'closedOvernight'));
  await entryStatusChanged.run(work, {
    entries: closed.filter(entry => entry.status === 'removed'),
    before: 'waiting',
  });
};

export const closeOvernight: Sweep = async services => {
  const queues = await services.unscopedDb
    .select({clinicId: clinics.id, timezone: clinics.timezone, oldest: min(waitEntries.date)})
    .from(waitEntries)
    .innerJoin(clinics, eq(clinics.id, waitEntries.clinicId))
    .where(IS_ACTIVE)
    .groupBy(clinics.id);
  for (const {clinicId, timezone, oldest} of queues) {
    const {openFrom} = queueDates(timezone, services.clock());
    if (oldest && oldest < openFrom) {
      await runWork(services, async work => {
        await lockQueues(clinicScope(work, clinicId));
        await closeEntriesBefore(work, openFrom, {clinicId});
      });
    }
  }
};
