import {randomUUID} from 'node:crypto';

import type {Caller} from '../access/actor';
import type {Database} from '../database/connect';
import {toQueuedJob} from '../jobs/queueJobs';
import type {Services} from '../services';
import {type Effects, saveEffects} from './saveEffects';
import type {Work} from './work';

export const startWork = (
  services: Services,
  db: Database,
  caller: Caller | null,
  doneAt?: string,
) => {
  const now = services.clock();
  const at = now.toISOString();
  const effects: Effects = {at, doneAt, caller, audits: [], broadcasts: [], notices: [], jobs: []};
  const work: Work = {
    services,
    unscopedDb: db,
    now,
    at,
    doneAt: doneAt ?? at,
    audit: (action, {id: entityId, clinicId, patientId, recordCount, actor}, detail) =>
      effects.audits.push({action, entityId, clinicId, patientId, detail, recordCount, ...actor}),
    emit: (type, changed, ...to) =>
      effects.broadcasts.push({
        type,
        to,
        ...(typeof changed === 'string' ? {id: changed} : changed),
      }),
    closeStreams: audience => effects.broadcasts.push({type: 'close', to: [audience]}),
    notify: (kind, {id: subjectId, clinicId, patientId}, to, values = {}) => {
      for (const audience of to) {
        const id = randomUUID();
        effects.notices.push({id, audience, kind, subjectId, clinicId, patientId, values});
        work.emit('notice.created', id, audience);
      }
    },
    enqueue: (job, payload, clinicId) =>
      effects.jobs.push(toQueuedJob(job, payload, now, clinicId ?? caller?.clinicId)),
  };
  return {work, effects};
};

/** One transaction outside a route's own: for jobs, sweeps, commands and streamed replies. */
export const runWork = <Result>(
  services: Services,
  run: (work: Work) => Promise<Result>,
  caller: Caller | null = null,
) =>
  services.inTransaction(
    async db => {
      const {work, effects} = startWork(services, db, caller);
      const result = await run(work);
      await saveEffects(db, effects);
      return result;
    },
    {memberId: caller?.memberId},
  );
