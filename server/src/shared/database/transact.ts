import pg from 'pg';

import type {Database} from './connect';
import {type Connection, pipelined} from './pipeline';
import {ALLOW_LONG_PAUSES, ALLOW_LONG_STATEMENTS} from './timeLimits';

export type TransactionOptions<First, Result> = {
  /** Who history names for the transaction's changes. None for the server's own work. */
  memberId?: string | null;
  /** The time that history gives them, if not now. */
  doneAt?: string;
  /** Read-only, and every read sees the database as it was at the start. It blocks no write, so it may pause for minutes. */
  isSnapshot?: boolean;
  /** Its statements may take minutes. */
  isLong?: boolean;
  /** Pipelined with BEGIN. It must only read, since BEGIN may yet fail. */
  readFirst?: (db: Database) => Promise<First>;
  /** Pipelined with COMMIT, which becomes a rollback if this fails. */
  lastStatement?: (result: Result) => pg.QueryConfig | undefined;
};

/** The `turnwell` settings tell the trigger that writes history who is making the changes, and when. */
const begin = (
  now: Date,
  {memberId, doneAt, isSnapshot, isLong}: TransactionOptions<unknown, never>,
) => `
  ${isSnapshot ? `begin isolation level repeatable read, read only; ${ALLOW_LONG_PAUSES}` : 'begin;'}
  ${isLong ? ALLOW_LONG_STATEMENTS : ''}
  set local turnwell.member_id = ${pg.escapeLiteral(memberId ?? '')};
  set local turnwell.at = ${pg.escapeLiteral(doneAt ?? now.toISOString())}`;

/** If it fails, the caller rolls back. */
export const transact = async <Result, First>(
  {client, db}: Connection,
  now: Date,
  run: (db: Database, first?: First) => Promise<Result>,
  options: TransactionOptions<First, Result>,
) => {
  const [, first] = await pipelined(client, () =>
    Promise.all([client.query(begin(now, options)), options.readFirst?.(db)]),
  );
  const result = await run(db, first);
  const last = options.lastStatement?.(result);
  const [, {command}] = await pipelined(client, () =>
    Promise.all([last && client.query(last), client.query('commit')]),
  );
  if (command !== 'COMMIT') {
    throw new Error('The transaction had already failed');
  }
  return result;
};
