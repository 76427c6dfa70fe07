import {and, desc, eq, getTableColumns, getTableName, inArray, sql, type SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {AnyPgColumn} from 'drizzle-orm/pg-core';

import {READ_SUBJECTS} from '../../../../contract/schemas/auditActions';
import type {AccessScope} from '../../shared/access/accessScope';
import {auditRead} from '../../shared/audit/auditRead';
import {keyColumns, type RecordKind, type RecordTable} from '../../shared/records/recordKind';
import {accessDenied} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {members} from '../accounts/tables';
import {listMergedIds} from '../merges/listMerges';
import {recordHistory} from './tables';

const toRowFields = <Table extends RecordTable>(table: Table, stored: Record<string, unknown>) =>
  Object.fromEntries(
    Object.entries<AnyPgColumn>(getTableColumns(table)).flatMap(([field, column]) => {
      const value = stored[column.keyAsName ? toSnakeCase(field) : column.name];
      return value === undefined ? [] : [[field, value && column.mapFromDriverValue(value)]];
    }),
  ) as Partial<Table['$inferSelect']>;

/** The changes to a patient's records of one kind, or to one of them, newest first. */
export const readHistory = async <Table extends RecordTable>(
  call: Work & {scope: AccessScope},
  kind: RecordKind<Table>,
  {patientId, recordId}: {patientId: string; recordId?: string},
) => {
  const {scope} = call;
  // History holds drafts, notes and withdrawn reports, which only the team may see.
  if (scope.access.level !== 'clinic') {
    throw accessDenied();
  }
  const patientIds = await listMergedIds(call, patientId);
  const keys = keyColumns(kind);
  const present = scope.select<RecordTable, {id: SQL}>(kind, inArray(keys.patientId, patientIds), {
    id: keys.id,
  });
  const removed = scope.select(
    recordHistory,
    and(sql`${recordHistory.isRemoval}`, inArray(recordHistory.patientId, patientIds)),
    {id: recordHistory.recordId},
  );
  const changes = await scope
    .select(
      recordHistory,
      and(
        sql`${recordHistory.recordId} = any(array(${present} union all ${removed}))`,
        eq(recordHistory.tableName, getTableName(kind.table)),
        recordId ? eq(recordHistory.recordId, recordId) : undefined,
      ),
      {...getTableColumns(recordHistory), memberName: members.displayName},
    )
    .leftJoin(members, eq(members.id, recordHistory.memberId))
    .orderBy(desc(recordHistory.sequence));

  const subject = READ_SUBJECTS.find(each => each === kind.auditSubject);
  if (subject) {
    const records = new Map(
      changes.map(({recordId: id, clinicId}) => [id, {id, clinicId, patientId}]),
    );
    auditRead(call, subject, [...records.values()]);
  }
  return changes.map(change => ({...change, before: toRowFields(kind.table, change.before)}));
};
