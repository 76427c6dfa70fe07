import {sql} from 'drizzle-orm';

import type {Database} from '../../shared/database/connect';
import type {Services} from '../../shared/services';

/** Every read sees the database as it was at the first, and holds up no writer. */
export const inSnapshot = <Result>(services: Services, read: (db: Database) => Promise<Result>) =>
  services.inTransaction(async db => {
    await db.execute(sql`set transaction isolation level repeatable read, read only`);
    return read(db);
  });
