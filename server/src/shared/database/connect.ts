import {millisecondsInMinute} from 'date-fns/constants';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';

import {toIsoInstant} from './columns';

export type Database = NodePgDatabase & {$client: pg.Pool | pg.ClientBase};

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
const pipelined = <Result>({connection: {stream}}: pg.PoolClient, send: () => Result) => {
  stream.cork();
  try {
    return send();
  } finally {
    stream.uncork();
  }
};

/** The settings tell the trigger that writes history who is making the changes, and when. */
const begin = (now: Date, {memberId, doneAt, isSnapshot}: TransactionOptions<unknown, never>) => `
  begin ${isSnapshot ? 'isolation level repeatable read, read only' : ''};
  set local turnwell.member_id = ${pg.escapeLiteral(memberId ?? '')};
  set local turnwell.at = ${pg.escapeLiteral(doneAt ?? now.toISOString())}`;

type TransactionOptions<First, Result> = {
  /** Who history names for the transaction's changes. None for the server's own work. */
  memberId?: string | null;
  /** The time that history gives them, if not now. */
  doneAt?: string;
  /** Read-only, and every read sees the database as it was at the start. */
  isSnapshot?: boolean;
  /** Pipelined with BEGIN. It must only read, since BEGIN may yet fail. */
  readFirst?: (db: Database) => Promise<First>;
  /** Pipelined with COMMIT, which becomes a rollback if this fails. */
  lastStatement?: (result: Result) => pg.QueryConfig | undefined;
};

export const connect = (databaseUrl: string, poolSize: number, clock = () => new Date()) => {
  const pool = createPool({connectionString: databaseUrl, max: poolSize, types, pipeline: true});

  // Drizzle ties a prepared statement to one instance, so each connection keeps its own for life.
  const instances = new WeakMap<pg.PoolClient, Database>();

  const inTransaction = async <Result, First = undefined>(
    run: (db: Database, first?: First) => Promise<Result>,
    options: TransactionOptions<First, Result> = {},
  ) => {
    const client = await pool.connect();
    const db = instances.get(client) ?? wrap(client);
    instances.set(client, db);
    try {
      const [, first] = await pipelined(client, () =>
        Promise.all([client.query(begin(clock(), options)), options.readFirst?.(db)]),
      );
      const result = await run(db, first);
      const last = options.lastStatement?.(result);
      const [, {command}] = await pipelined(client, () =>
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
