import {millisecondsInMinute} from 'date-fns/constants';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';

import {toIsoInstant} from './columns';

export type Database = NodePgDatabase & {$client: pg.Pool | pg.PoolClient};

export const CONNECT_TIMEOUT_MS = 5000;
const IDLE_CONNECTION_MS = 5 * millisecondsInMinute;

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

/** The statements that `send` starts go out in one packet, and so cost one round trip. */
const together = <Result>({connection: {stream}}: pg.PoolClient, send: () => Result) => {
  stream.cork();
  try {
    return send();
  } finally {
    stream.uncork();
  }
};

/** Statements that travel with a transaction's BEGIN and COMMIT. */
type Riders<First, Result> = {
  /** Must only read, since it is sent before BEGIN is known to have worked. */
  readFirst?: (db: Database) => Promise<First>;
  /** If it fails, PostgreSQL turns the COMMIT behind it into a rollback. */
  lastStatement?: (result: Result) => pg.QueryConfig | undefined;
};

export const connect = (databaseUrl: string, poolSize: number) => {
  const pool = createPool({connectionString: databaseUrl, max: poolSize, types, pipeline: true});

  // Drizzle ties a prepared statement to one instance, so each connection keeps its own for life.
  const instances = new WeakMap<pg.PoolClient, Database>();

  const inTransaction = async <Result, First = undefined>(
    run: (db: Database, first?: First) => Promise<Result>,
    {readFirst, lastStatement}: Riders<First, Result> = {},
  ) => {
    const client = await pool.connect();
    const db = instances.get(client) ?? wrap(client);
    instances.set(client, db);
    try {
      const [, first] = await together(client, () =>
        Promise.all([client.query('begin'), readFirst?.(db)]),
      );
      const result = await run(db, first);
      const last = lastStatement?.(result);
      const [, {command}] = await together(client, () =>
        Promise.all([last && client.query(last), client.query('commit')]),
      );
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
