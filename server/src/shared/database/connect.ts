import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';

import {toIsoInstant} from './columns';

export type Database = NodePgDatabase & {$client: pg.Pool | pg.PoolClient};

export const CONNECT_TIMEOUT_MS = 5000;
const IDLE_CONNECTION_MS = 5 * 60_000;

// Hand-written statements then return dates as the table definitions do.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toIsoInstant);
types.setTypeParser(pg.types.builtins.DATE, String);

const wrap = (client: pg.Pool | pg.PoolClient): Database => drizzle({client, casing: 'snake_case'});

// A cut connection fails its query and leaves the pool; without a listener it would end the process.
const ignore = () => {};

export const createPool = (config: pg.PoolConfig) =>
  new pg.Pool({
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_MS,
    keepAlive: true,
    ...config,
  })
    .on('error', ignore)
    .on('connect', client => client.on('error', ignore));

export const connect = (databaseUrl: string, poolSize: number) => {
  const pool = createPool({connectionString: databaseUrl, max: poolSize, types});

  // Drizzle ties a prepared statement to one instance, so each connection keeps its own for life.
  const instances = new WeakMap<pg.PoolClient, Database>();

  const inTransaction = async <Result>(run: (db: Database) => Promise<Result>) => {
    const client = await pool.connect();
    const db = instances.get(client) ?? wrap(client);
    instances.set(client, db);
    try {
      await client.query('begin');
      const result = await run(db);
      const {command} = await client.query('commit');
      if (command !== 'COMMIT') {
        throw new Error('The transaction had already failed');
      }
      client.release();
      return result;
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        () => client.release(true),
      );
      throw error;
    }
  };

  return {pool, db: wrap(pool), inTransaction};
};
