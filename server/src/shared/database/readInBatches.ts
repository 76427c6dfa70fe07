import {sql, type SQLWrapper} from 'drizzle-orm';
import type {QueryResultRow} from 'pg';

import type {Database} from './connect';

const BATCH_ROWS = 500;

/** Reads through a cursor, inside a transaction. The last batch may be empty. */
export async function* readInBatches<Row extends QueryResultRow>(db: Database, rows: SQLWrapper) {
  await db.execute(sql`declare batches no scroll cursor for ${rows.getSQL()}`);
  let batch;
  do {
    batch = await db.$client.query<Row>(`fetch ${BATCH_ROWS} from batches`);
    yield batch;
  } while (batch.rows.length === BATCH_ROWS);
  await db.$client.query('close batches');
}
