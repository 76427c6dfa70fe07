import {isDeepStrictEqual} from 'node:util';
import {and, eq, inArray} from 'drizzle-orm';

import type {AccessScope} from '../access/accessScope';
import type {RecordTable} from './recordKind';
import {reversibleChanges} from './tables';

/** Changes to one table that can be taken back when their cause is undone. */
export const reversibly = <Table extends RecordTable>(
  scope: AccessScope,
  table: Table,
  cause: string,
) => {
  type Row = Table['$inferSelect'] & {id: string};

  const update = async (row: Row, after: Partial<Row>) => {
    const before = Object.fromEntries(Object.entries(row).filter(([field]) => field in after));
    await scope.update<RecordTable>(table, row.id, after);
    await scope.insert(reversibleChanges, {recordId: row.id, cause, before, after});
  };

  /** Returns the rows that it put back. One that has been changed again since is left alone. */
  const revert = async (rows: Row[], mayRevert = async (_row: Row) => true) => {
    const isOfRows = inArray(
      reversibleChanges.recordId,
      rows.map(row => row.id),
    );
    const changes = await scope
      .delete(reversibleChanges, and(isOfRows, eq(reversibleChanges.cause, cause)))
      .returning();
    const reverted: Row[] = [];
    for (const row of rows) {
      const change = changes.find(({recordId}) => recordId === row.id);
      if (change && isDeepStrictEqual({...row, ...change.after}, row) && (await mayRevert(row))) {
        await scope.update<RecordTable>(table, row.id, change.before);
        reverted.push({...row, ...change.before});
      }
    }
    return reverted;
  };

  return {update, revert};
};
