import type {SQL} from 'drizzle-orm';

import type {Database} from './connect';
import {readInBatches} from './readInBatches';

/** Walks a large query in a transaction, and hands its rows over in batches of one clinic each. */
export const forEachClinicBatch = async <Row extends {clinicId: string}>(
  db: Database,
  query: SQL,
  handle: (clinicId: string, rows: Row[]) => Promise<unknown>,
) => {
  for await (const {rows} of readInBatches<Row>(db, query)) {
    for (const clinicId of new Set(rows.map(row => row.clinicId))) {
      await handle(
        clinicId,
        rows.filter(row => row.clinicId === clinicId),
      );
    }
  }
};
