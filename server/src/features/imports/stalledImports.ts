import {and, inArray, isNotNull, type SQL, sql} from 'drizzle-orm';

import type {Database} from '../../shared/database/connect';
import {importBatches, imports} from './tables';

/** A running import saves several batches a second, so one idle for this long has lost its server. */
export const isStalled = sql<boolean>`(${imports.status} = 'running'
  and ${imports.movedAt} < clock_timestamp() - interval '30 seconds')`;

/** Marks stalled imports as failed, and drops the rows that they never saved. */
export const failStalledImports = async (db: Database, among?: SQL) => {
  const stalled = await db
    .update(imports)
    .set({status: 'failed'})
    .where(and(isStalled, among))
    .returning({id: imports.id});
  const ids = stalled.map(({id}) => id);
  await db
    .delete(importBatches)
    .where(and(inArray(importBatches.importId, ids), isNotNull(importBatches.records)));
};
