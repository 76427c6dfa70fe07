import {millisecondsInMinute} from 'date-fns/constants';
import {NodePgDatabase, NodePgSession} from 'drizzle-orm/node-postgres';
import {PgDialect} from 'drizzle-orm/pg-core';
import pg from 'pg';

import {toIsoInstant} from './columns';

/** A connection, a pool, or one tenant's share of a pool. */
type Client = {
  query: <Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig,
    values?: unknown[],
  ) => Promise<pg.QueryResult<Row>>;
  /** Only a share has it. */
  withConnection?: <Result>(run: (db: Database) => Promise<Result>) => Promise<Result>;
};

export type Database = NodePgDatabase & {$client: Client};

export const CONNECT_TIMEOUT_MS = 5000;
const IDLE_CONNECTION_MS = 5 * millisecondsInMinute;

// Hand-written statements then return dates as the table definitions do.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toIsoInstant);
types.setTypeParser(pg.types.builtins.DATE, String);

// Most lists in a row are empty, and the driver sets up a parser for each.
const ARRAY_TYPES: Record<string, number> = {text: 1009, uuid: 2951};
for (const type of Object.values(ARRAY_TYPES)) {
  const parse = pg.types.getTypeParser(type);
  types.setTypeParser(type, text => (text === '{}' ? [] : parse(text)));
}

export const dialect = new PgDialect({casing: 'snake_case'});

/** Each request gets one, so they share a dialect, where `drizzle()` would work out every name again. */
export const toDatabase = (client: Client): Database => {
  const session = new NodePgSession<{}, {}>(client as pg.Pool, dialect, undefined);
  return Object.assign(new NodePgDatabase<{}>(dialect, session, undefined), {$client: client});
};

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

/** A plain pool. The server's own has time limits and shares: see `shareConnections`. */
export const connect = (connectionString: string, max: number, config?: pg.PoolConfig) => {
  const pool = createPool({connectionString, max, types, pipeline: true, ...config});
  return {pool, db: toDatabase(pool)};
};
