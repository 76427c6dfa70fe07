import {and, eq, lt, min, sql} from 'drizzle-orm';

import type {Sweep} from '../../shared/jobs/job';
import {runWork} from '../../shared/work/startWork';
import type {Work} from '../../shared/work/work';
import {clinics} from '../clinics/tables';
import {announce} from './announce';
import {IS_ACTIVE, queueDates} from './entries';
import {waitEntries} from './tables';

/** Closes what was left over at 04:00. A visit that was under way stays open for its doctor. */
export const closeEntriesBefore = async (work: Work, clinicId: string, openFrom: string) => {
  const closed = await work.db
    .update(waitEntries)
    .set({status: sql`case when ${waitEntries.status} = 'waiting' then 'removed' else 'done' end`})
    .where(and(eq(waitEntries.clinicId, clinicId), IS_ACTIVE, lt(waitEntries.date, openFrom)))
    .returning();
  closed.forEach(entry => announce(work, entry));
};

export const closeOvernight: Sweep = async services => {
  const queues = await services.db
    .select({clinicId: clinics.id, timezone: clinics.timezone, oldest: min(waitEntries.date)})
    .from(waitEntries)
    .innerJoin(clinics, eq(clinics.id, waitEntries.clinicId))
    .where(IS_ACTIVE)
    .groupBy(clinics.id);
  for (const {clinicId, timezone, oldest} of queues) {
    const {openFrom} = queueDates(timezone, services.clock());
    if (oldest && oldest < openFrom) {
      await runWork(services, work => closeEntriesBefore(work, clinicId, openFrom));
    }
  }
};
