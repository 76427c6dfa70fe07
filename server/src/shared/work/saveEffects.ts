import {type SQL, sql} from 'drizzle-orm';

import {notices} from '../../features/notices/tables';
import type {Caller} from '../access/actor';
import {sessions} from '../access/tables';
import {auditLog} from '../audit/tables';
import type {Database} from '../database/connect';
import {given, preparedText} from '../database/prepared';
import type {Audience} from '../events/audiences';
import {type Broadcast, EVENT_CHANNEL} from '../events/listen';
import {idempotencyKeys} from '../idempotency/tables';
import type {AuditEntry, NewNotice} from './work';

export type Effects = {
  at: string;
  caller: Caller | null;
  audits: AuditEntry[];
  broadcasts: Broadcast[];
  notices: (NewNotice & {id: string; audience: Audience})[];
  jobs: {name: string; maxAttempts?: number; payload: unknown}[];
  replies?: (typeof idempotencyKeys.$inferInsert)[];
  extensions?: {sessionId: string; expiresAt: string}[];
};

type Part = Exclude<keyof Effects, 'at' | 'caller'>;

const PARTS: Record<Part, SQL> = {
  audits: sql`
    insert into ${auditLog} (clinic_id, user_id, member_id, action, entity_id, patient_id, detail, at)
    select coalesce("clinicId", ${given('clinicId')}), ${given('userId')}, ${given('memberId')},
      action, "entityId", "patientId", detail, ${given('at')}
    from json_to_recordset(${given('audits')})
      as entry("clinicId" uuid, action text, "entityId" uuid, "patientId" uuid, detail text)
    returning 1`,
  broadcasts: sql`
    select pg_notify(${EVENT_CHANNEL}, value::text) from json_array_elements(${given('broadcasts')})`,
  notices: sql`
    insert into ${notices} (id, clinic_id, audience, kind, subject_id, patient_id, "values", created_at)
    select id, "clinicId", audience, kind, "subjectId", "patientId", coalesce("values", '{}'), ${given('at')}
    from json_to_recordset(${given('notices')}) as notice(
      id uuid, "clinicId" uuid, audience text, kind text, "subjectId" uuid, "patientId" uuid, "values" jsonb)
    returning 1`,
  jobs: sql`
    select graphile_worker.add_job(name, payload, max_attempts => "maxAttempts")
    from json_to_recordset(${given('jobs')}) as job(name text, payload json, "maxAttempts" int)`,
  replies: sql`
    insert into ${idempotencyKeys} (member_id, key, request_hash, clinic_id, status, body, expires_at)
    select * from json_to_recordset(${given('replies')}) as reply("memberId" uuid, key text,
      "requestHash" text, "clinicId" uuid, status int, body text, "expiresAt" timestamptz)
    returning 1`,
  extensions: sql`
    update ${sessions}
    set expires_at = least(ends_at, (${given('extensions')}::json #>> '{0,expiresAt}')::timestamptz)
    where id = (${given('extensions')}::json #>> '{0,sessionId}')::uuid
    returning 1`,
};

const PART_NAMES = Object.keys(PARTS) as Part[];

const statements = new Map<string, ReturnType<typeof preparedText>>();

const combine = (parts: Part[]) => {
  const steps = parts.map(part => sql`${sql.identifier(`saved_${part}`)} as (${PARTS[part]})`);
  // PostgreSQL skips a step that writes no table unless its rows are read.
  const counts = parts.map(part => sql`(select count(*) from ${sql.identifier(`saved_${part}`)})`);
  return preparedText(sql`with ${sql.join(steps, sql`, `)} select ${sql.join(counts, sql` + `)}`);
};

/** Everything that goes with a write, as a single statement. */
export const toStatement = (effects: Effects) => {
  const parts = PART_NAMES.filter(part => effects[part]?.length);
  if (parts.length === 0) {
    return undefined;
  }
  const key = parts.join();
  const statement = statements.get(key) ?? combine(parts);
  statements.set(key, statement);
  return statement({
    at: effects.at,
    clinicId: effects.caller?.clinicId,
    userId: effects.caller?.userId,
    memberId: effects.caller?.memberId,
    ...Object.fromEntries(parts.map(part => [part, JSON.stringify(effects[part])])),
  });
};

export const saveEffects = async (db: Database, effects: Effects) => {
  const statement = toStatement(effects);
  if (statement) {
    await db.$client.query(statement);
  }
};
