import {sql, type SQL} from 'drizzle-orm';

import type {Database} from './connect';

/** Walks a large query in a transaction, and hands its rows over in batches of one clinic each. */
export const forEachClinicBatch = async <Row extends {clinicId: string}>(
  db: Database,
  query: SQL,
  handle: (clinicId: string, rows: Row[]) => Promise<unknown>,
) => {
  await db.execute(sql`declare batches cursor for ${query}`);
  const fetchMore = async () => (await db.$client.query<Row>('fetch 500 from batches')).rows;
  for (let rows = await fetchMore(); rows.length > 0; rows = await fetchMore()) {
    for (const clinicId of new Set(rows.map(row => row.clinicId))) {
      await handle(
        clinicId,
        rows.filter(row => row.clinicId === clinicId),
      );
    }
  }
  await db.execute(sql`close batches`);
};
