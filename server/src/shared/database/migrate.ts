import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate as applyMigrations} from 'drizzle-orm/node-postgres/migrator';
import {Logger, runMigrations} from 'graphile-worker';
import pg from 'pg';

import {shippedFile} from '../../shippedFile';
import {StartError} from '../../settings';
import {CONNECT_TIMEOUT_MS, type Database} from './connect';

const MIGRATION_LOCK = 8_876_935;

export const withClient = async <Result>(
  databaseUrl: string,
  run: (client: pg.Client) => Promise<Result>,
) => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const address = `postgres://${client.user}@${client.host}:${client.port}/${client.database}`;
    throw new StartError(
      `Cannot reach PostgreSQL at ${address} (${cause.message || cause.code}). Start it, or set DATABASE_URL to its address.`,
      {cause},
    );
  });
  return run(client).finally(() => client.end());
};

/** A change to stored rows that SQL cannot make. It runs in a transaction at each start, and does nothing once it is done. */
export type DataMigration = (db: Database) => Promise<void>;

/** The lock makes a second server wait until the first has finished. */
export const migrate = (databaseUrl: string, dataMigrations: DataMigration[]) =>
  withClient(databaseUrl, async client => {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runMigrations({connectionString: databaseUrl, logger: new Logger(() => () => {})});
    const db = drizzle({client, casing: 'snake_case'});
    await applyMigrations(db, {migrationsFolder: shippedFile('migrations')});
    for (const change of dataMigrations) {
      await db.transaction(() => change(db));
    }
  });
