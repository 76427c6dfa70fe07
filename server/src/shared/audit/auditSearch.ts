import {sql} from 'drizzle-orm';

import type {AuditAction} from '../../../../contract/schemas/auditActions';
import type {Caller} from '../access/actor';
import {isCallerCurrent} from '../access/liveSessions';
import {CallerChanged} from '../access/rememberCallers';
import {type Params, preparedText} from '../database/statements';
import type {Services} from '../services';
import {auditLog} from './tables';

const ACTION: AuditAction = 'patient.searched';

const insertEntry = preparedText(
  ({
    sessionId,
    version,
    clinicId,
    userId,
    memberId,
    text,
    at,
  }: Params<Caller & {text: string; at: string}>) => sql`
    insert into ${auditLog} (clinic_id, user_id, member_id, action, entity_id, detail, at)
    select ${clinicId}, ${userId}, ${memberId}, ${ACTION}, ${clinicId}, ${text}, ${at}
    where ${isCallerCurrent(sessionId, version, at)}`,
);

/** Logs a search of patients by its text, and confirms the caller in the same statement. */
export const auditSearch = async ({unscopedDb, clock}: Services, caller: Caller, text: string) => {
  const values = Object.assign({text, at: clock().toISOString()}, caller);
  const {rowCount} = await unscopedDb.$client.query(insertEntry(values));
  if (!rowCount) {
    throw new CallerChanged();
  }
};
