import type {Socket} from 'node:net';
import type pg from 'pg';

import {createFairShare} from '../fairness/fairShare';
import type {Tenant} from '../fairness/tenant';
import {connect, type Database, toDatabase} from './connect';
import {DatabaseUnreachable} from './errors';
import {type Connection, createPipeline} from './pipeline';
import {maxSilenceMs, SET_LIMITS} from './timeLimits';
import {transact, type TransactionOptions} from './transact';

// Shorter than the app waits for an answer.
const MAX_WAIT_MS = 10_000;
const MAX_WAITING = 500;
// PostgreSQL compiles a statement that it takes for costly at every run, which can take a second.
const NO_JIT = 'set jit = off';

const socketOf = (client: pg.PoolClient) => client.connection.stream as Socket;

/** The server's pool. Each statement or transaction waits for its tenant's turn, and has time limits. */
export const shareConnections = (databaseUrl: string, poolSize: number, clock: () => Date) => {
  const {pool} = connect(databaseUrl, poolSize, {
    onConnect: client => {
      socketOf(open(client as pg.PoolClient).client).setTimeout(maxSilenceMs());
      return client.query(`${SET_LIMITS}; ${NO_JIT}`);
    },
  });

  const slots = createFairShare({
    capacity: poolSize,
    maxWaitMs: MAX_WAIT_MS,
    maxWaiting: MAX_WAITING,
  });

  // Drizzle ties a prepared statement to one instance, so each connection keeps its own for life.
  const connections = new WeakMap<pg.PoolClient, Connection>();

  const open = (client: pg.PoolClient) => {
    const connection = {client, db: toDatabase(client), isLost: false};
    client.on('error', () => (connection.isLost = true));
    socketOf(client).on('timeout', () => socketOf(client).destroy());
    connections.set(client, connection);
    return connection;
  };

  const lend = <Result>(
    tenant: Tenant,
    task: (connection: Connection) => Promise<Result>,
    isLong?: boolean,
  ) =>
    slots.run({tenant}, async () => {
      const client = await pool.connect().catch(cause => {
        throw new DatabaseUnreachable(cause);
      });
      const connection = connections.get(client) ?? open(client);
      socketOf(client).setTimeout(maxSilenceMs(isLong));
      try {
        return await task(connection);
      } catch (error) {
        // Outside a transaction, this only shows whether the connection still works.
        await client.query('rollback').catch(() => (connection.isLost = true));
        throw connection.isLost ? new DatabaseUnreachable(error) : error;
      } finally {
        socketOf(client).setTimeout(0);
        client.release(connection.isLost);
      }
    });

  const shareOf = (tenant: Tenant) => ({
    tenant,
    unscopedDb: toDatabase({
      query: (statement, values) => lend(tenant, ({db}) => db.$client.query(statement, values)),
      withConnection: run => lend(tenant, ({db}) => run(db)),
    }),
    openPipeline: () => createPipeline(task => lend(tenant, task)),
    inTransaction: <Result, First = undefined>(
      run: (db: Database, first?: First) => Promise<Result>,
      options: TransactionOptions<First, Result> = {},
    ) => lend(tenant, connection => transact(connection, clock(), run, options), options.isLong),
  });

  return {pool, shareOf};
};
