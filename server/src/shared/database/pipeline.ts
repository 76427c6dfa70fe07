import DataLoader from 'dataloader';
import type pg from 'pg';

import {type Database, toDatabase} from './connect';
import {databaseErrorOf} from './errors';

export type Connection = {client: pg.PoolClient; db: Database; isLost: boolean};

type Lend = <Result>(task: (connection: Connection) => Promise<Result>) => Promise<Result>;
type Statement<Result> = (db: Database) => Promise<Result>;

/** The statements that `send` starts go out in one packet, and so cost one round trip. */
export const pipelined = <Result>({connection: {stream}}: pg.PoolClient, send: () => Result) => {
  stream.cork();
  try {
    return send();
  } finally {
    stream.uncork();
  }
};

// A statement that PostgreSQL refuses fails alone. Anything else may mean a lost connection.
const failAlone = (error: unknown) =>
  databaseErrorOf(error)?.severity === 'ERROR' ? error : Promise.reject(error);

/** A database whose statements, when started together, share one connection and one packet. */
export const createPipeline = (lend: Lend) => {
  const sendTogether = (statements: readonly Statement<unknown>[]) =>
    lend(({client, db}) =>
      pipelined(client, () => Promise.all(statements.map(run => run(db).catch(failAlone)))),
    );
  const waiting = new DataLoader(sendTogether, {cache: false});
  const withConnection = <Result>(run: Statement<Result>) => waiting.load(run) as Promise<Result>;
  return toDatabase({
    query: (statement, values) => withConnection(db => db.$client.query(statement, values)),
    withConnection,
  });
};
