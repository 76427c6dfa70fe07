import {eq, getTableColumns, sql} from 'drizzle-orm';

import type {Call} from '../../shared/http/call';
import {keyColumns} from '../../shared/records/recordKind';

/** Every record that a patient has, of every kind, oldest first. */
export const listRecords = async ({scope, services}: Call, patientId: string) => {
  const records = [];
  for (const kind of services.recordKinds) {
    const {table, parent, merge} = kind;
    if (merge && table.patientId) {
      const rows = await scope.select(table, eq(table.patientId, patientId), {
        id: keyColumns(kind).id,
        parentId: sql<string | null>`${parent?.column ?? sql`null`}`,
        row: getTableColumns(table),
      });
      records.push(...rows.map(found => ({kind, ...found, ...merge.describe(found.row)})));
    }
  }
  return records.toSorted((a, b) => a.at.localeCompare(b.at));
};

export type PatientRecord = Awaited<ReturnType<typeof listRecords>>[number];
