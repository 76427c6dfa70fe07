import {and, eq, not, sql} from 'drizzle-orm';

import {clinicScope} from '../../shared/access/accessScope';
import {toTeam} from '../../shared/events/audiences';
import type {Job} from '../../shared/jobs/job';
import {runWork} from '../../shared/work/startWork';
import type {Work} from '../../shared/work/work';
import {saveMedicines} from './medicines/saveMedicines';
import {savePatients} from './patients/savePatients';
import {isStalled} from './stalledImports';
import {importBatches, imports} from './tables';

const LISTS = {
  patients: {save: savePatients, event: 'patient.changed'},
  medicines: {save: saveMedicines, event: 'medicine.changed'},
} as const;

// A job ends after this many, so that mail is not delayed and a server can stop promptly.
const BATCHES_PER_JOB = 20;

/** Saves one batch together with the import's progress. Returns whether more are left. */
export const saveNextBatch = async (work: Work, id: string) => {
  const [running] = await work.unscopedDb
    .select()
    .from(imports)
    .where(and(eq(imports.id, id), eq(imports.status, 'running'), not(isStalled)))
    .for('no key update');
  if (!running) {
    return false;
  }
  const {clinicId, kind, batchesSaved, batchCount} = running;
  const scope = clinicScope(work, clinicId);
  const isNext = and(eq(importBatches.importId, id), eq(importBatches.position, batchesSaved));
  const {records} = await scope.find(importBatches, isNext);
  const created = await LISTS[kind].save(work, clinicId, JSON.parse(records ?? '[]'));
  const hasMore = batchesSaved + 1 < batchCount;

  await scope.update(importBatches, isNext, {records: null});
  await scope.update(imports, id, {
    status: hasMore ? 'running' : 'done',
    created: running.created + created,
    batchesSaved: batchesSaved + 1,
    movedAt: sql`clock_timestamp()`,
  });
  if (!hasMore) {
    work.emit(LISTS[kind].event, id, toTeam(clinicId));
    work.audit('import.finished', {id, clinicId}, kind);
  }
  return hasMore;
};

export const continueImport: Job<{id: string}> = {
  name: 'continueImport',
  maxAttempts: 3,
  run: async (services, {id}) => {
    for (let count = 0; count < BATCHES_PER_JOB; count++) {
      if (!(await runWork(services, work => saveNextBatch(work, id)))) {
        return;
      }
    }
    await runWork(services, async work => work.enqueue(continueImport, {id}));
  },
};
