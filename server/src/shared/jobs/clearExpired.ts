import {lt} from 'drizzle-orm';
import type {AnyPgColumn, PgTable} from 'drizzle-orm/pg-core';

import type {Sweep} from './job';

/** A sweep that deletes the rows of these tables whose `expiresAt` has passed. */
export const clearExpired =
  (...tables: (PgTable & {expiresAt: AnyPgColumn})[]): Sweep =>
  async ({unscopedDb, clock}) => {
    for (const table of tables) {
      await unscopedDb.delete(table).where(lt(table.expiresAt, clock().toISOString()));
    }
  };
