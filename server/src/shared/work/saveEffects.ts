import {sql, type SQL} from 'drizzle-orm';

import {notices} from '../../features/notices/tables';
import type {Caller} from '../access/actor';
import {sessions} from '../access/tables';
import {auditLog} from '../audit/tables';
import type {Database} from '../database/connect';
import {byShape, type Params, preparedText} from '../database/statements';
import {type Broadcast, EVENT_CHANNEL} from '../events/listen';
import {idempotencyKeys} from '../idempotency/tables';
import {type QueuedJob, queueJobs} from '../jobs/queueJobs';

export type Effects = {
  at: string;
  doneAt?: string;
  caller: Caller | null;
  audits: Partial<typeof auditLog.$inferInsert>[];
  broadcasts: Broadcast[];
  notices: Omit<typeof notices.$inferInsert, 'createdAt'>[];
  jobs: QueuedJob[];
  replies?: Omit<typeof idempotencyKeys.$inferInsert, 'body'>[];
  /** Sent by itself, since it is long and would be escaped and parsed again inside JSON. */
  replyBody?: string | null;
  extensions?: {sessionId: string; expiresAt: string}[];
};

type Part = Exclude<keyof Effects, 'at' | 'doneAt' | 'caller' | 'replyBody'>;

type Values = {at: string} & Partial<
  Record<Part | 'doneAt' | 'clinicId' | 'userId' | 'memberId' | 'replyBody', string | null>
>;

const STEPS: Record<Part, (params: Params<Values>) => SQL> = {
  audits: params => sql`
    insert into ${auditLog}
      (clinic_id, user_id, member_id, action, entity_id, patient_id, detail, record_count, at, done_at)
    select coalesce("clinicId", ${params.clinicId}), coalesce("userId", ${params.userId}),
      coalesce("memberId", ${params.memberId}), action, "entityId", "patientId", detail, "recordCount",
      ${params.at}, ${params.doneAt}
    from json_to_recordset(${params.audits}) as entry("clinicId" uuid, "userId" uuid, "memberId" uuid,
      action text, "entityId" uuid, "patientId" uuid, detail text, "recordCount" int)
    returning 1`,
  broadcasts: params => sql`
    select pg_notify(${EVENT_CHANNEL}, value::text) from json_array_elements(${params.broadcasts})`,
  notices: params => sql`
    insert into ${notices} (id, clinic_id, audience, kind, subject_id, patient_id, "values", created_at)
    select id, "clinicId", audience, kind, "subjectId", "patientId", "values", ${params.at}
    from json_to_recordset(${params.notices}) as notice(
      id uuid, "clinicId" uuid, audience text, kind text, "subjectId" uuid, "patientId" uuid, "values" jsonb)
    returning 1`,
  jobs: params => queueJobs(params.jobs),
  replies: params => sql`
    insert into ${idempotencyKeys} (member_id, key, request_hash, clinic_id, status, expires_at, body)
    select *, ${params.replyBody} from json_to_recordset(${params.replies}) as reply("memberId" uuid, key text,
      "requestHash" text, "clinicId" uuid, status int, "expiresAt" timestamptz)
    returning 1`,
  extensions: params => sql`
    update ${sessions}
    set expires_at = least(ends_at, (${params.extensions}::json #>> '{0,expiresAt}')::timestamptz)
    where id = (${params.extensions}::json #>> '{0,sessionId}')::uuid
    returning 1`,
};

const PARTS = Object.keys(STEPS) as Part[];

const statementFor = byShape((parts: Part[]) =>
  preparedText((params: Params<Values>) => {
    const nameOf = (part: Part) => sql.identifier(`saved_${part}`);
    const steps = parts.map(part => sql`${nameOf(part)} as (${STEPS[part](params)})`);
    // PostgreSQL skips a step that writes no table unless its rows are read.
    const counts = parts.map(part => sql`(select count(*) from ${nameOf(part)})`);
    return sql`with ${sql.join(steps, sql`, `)} select ${sql.join(counts, sql` + `)}`;
  }),
);

/** Everything that goes with a write, as a single statement. */
export const toStatement = (effects: Effects) => {
  const parts = PARTS.filter(part => effects[part]?.length);
  if (parts.length === 0) {
    return undefined;
  }
  return statementFor(parts)({
    at: effects.at,
    doneAt: effects.doneAt,
    clinicId: effects.caller?.clinicId,
    userId: effects.caller?.userId,
    memberId: effects.caller?.memberId,
    replyBody: effects.replyBody,
    ...Object.fromEntries(parts.map(part => [part, JSON.stringify(effects[part])])),
  });
};

export const saveEffects = async (db: Database, effects: Effects) => {
  const statement = toStatement(effects);
  if (statement) {
    await db.$client.query(statement);
  }
};
