import {and, eq, getTableName, or, sql} from 'drizzle-orm';
import type {AnyPgColumn} from 'drizzle-orm/pg-core';

import {toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {keyColumns, type RecordKind} from '../../shared/records/recordKind';
import type {PatientRow} from '../patients/tables';

/** Row IDs by table name. */
type Moved = Record<string, string[]>;

const depthOf = ({parent}: RecordKind): number => (parent ? depthOf(parent.kind) + 1 : 0);

const isAmong = (column: AnyPgColumn, ids: Moved, {table}: RecordKind) =>
  sql`${column} = any (${sql.param(ids[getTableName(table)] ?? [])}::uuid[])`;

/** With `only`, moves those rows and whatever has since been added under them, such as a result. */
export const moveRecords = async (call: Call, from: PatientRow, to: PatientRow, only?: Moved) => {
  const moved: Moved = {};
  for (const kind of call.services.recordKinds.toSorted((a, b) => depthOf(a) - depthOf(b))) {
    const {table, event, parent} = kind;
    if (!table.patientId) {
      continue;
    }
    const isChosen =
      only &&
      or(
        isAmong(table.id, only, kind),
        parent ? isAmong(parent.column, moved, parent.kind) : undefined,
      );
    const rows = await call.scope
      .update(table, and(eq(table.patientId, from.id), isChosen), {patientId: to.id})
      .returning({id: keyColumns(kind).id});
    moved[getTableName(table)] = rows.map(row => row.id);
    if (event) {
      rows.forEach(row => call.emit(event, row.id, toTeam(to.clinicId)));
    }
  }
  return moved;
};
