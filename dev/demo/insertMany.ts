import {sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgTable} from 'drizzle-orm/pg-core';

import type {Database} from '../../server/src/shared/database/connect';

/** For thousands of rows of one shape, which the query builder takes seconds over. */
export const insertMany = async <Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
) => {
  const names = Object.keys(rows[0] ?? {}).map(toSnakeCase);
  const columns = sql.raw(names.join());
  const renamed = rows.map(row =>
    Object.fromEntries(Object.values(row).map((value, index) => [names[index], value])),
  );
  await db.execute(sql`
    insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(renamed)})`);
};
