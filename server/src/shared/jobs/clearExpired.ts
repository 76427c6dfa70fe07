import {lt} from 'drizzle-orm';
import type {AnyPgColumn, PgTable} from 'drizzle-orm/pg-core';

import type {Sweep} from './job';

/** A sweep that deletes the rows of these tables whose `expiresAt` has passed. */
export const clearExpired =
  (...tables: (PgTable & {expiresAt: AnyPgColumn})[]): Sweep =>
  async ({inTransaction, clock}) => {
    for (const table of tables) {
      const hasExpired = lt(table.expiresAt, clock().toISOString());
      // After days of downtime there may be millions.
      await inTransaction(db => db.delete(table).where(hasExpired), {isLong: true});
    }
  };
