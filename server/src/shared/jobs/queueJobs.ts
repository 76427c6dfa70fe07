import {millisecondsInHour} from 'date-fns/constants';
import {sql, type SQLWrapper} from 'drizzle-orm';

import type {Expiring, Job} from './job';

/** A message that expires this soon has someone waiting for it. */
const URGENT_WITHIN_MS = 2 * millisecondsInHour;
/** This many of a clinic's urgent messages go ahead of anyone's routine ones. */
const URGENT_HEAD_START = 20;
const MAX_COUNTED = 1000;

export type QueuedJob = {
  name: string;
  maxAttempts?: number;
  payload: unknown;
  /** One clinic's urgent, or routine, messages in one channel. */
  lane?: string;
  firstTurn?: number;
};

export const toQueuedJob = <Payload>(
  {name, channel, maxAttempts}: Job<Payload>,
  payload: Payload,
  now: Date,
  clinicId?: string | null,
): QueuedJob => {
  if (!channel) {
    return {name, maxAttempts, payload};
  }
  const {expiresAt = ''} = payload as Partial<Expiring>;
  const isUrgent = Date.parse(expiresAt) - now.getTime() <= URGENT_WITHIN_MS;
  const lane = `${channel}:${clinicId ?? 'none'}:${isUrgent ? 'urgent' : 'routine'}:`;
  return {name, maxAttempts, payload, lane, firstTurn: isUrgent ? 0 : URGENT_HEAD_START};
};

/**
 * A job's priority is the number already waiting in its lane, so every clinic's first message goes
 * before anyone's second. The lane starts the job's key, whose index makes that count cheap.
 */
export const queueJobs = (jobs: SQLWrapper) => sql`
  select graphile_worker.add_job(name, payload, max_attempts => "maxAttempts",
    job_key => lane || '1' || gen_random_uuid(),
    priority => ("firstTurn" + least(waiting + row_number() over (partition by lane), ${MAX_COUNTED}))::int)
  from json_to_recordset(${jobs})
    as job(name text, payload json, "maxAttempts" int, lane text, "firstTurn" int),
  lateral (select count(*) as waiting from (
    select from graphile_worker.jobs where key between lane || '0' and lane || '2' limit ${MAX_COUNTED}
  ) as ahead) as backlog`;
