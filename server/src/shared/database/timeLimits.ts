import {millisecondsInMinute} from 'date-fns/constants';

// Shorter than the idle limit, so that a frozen server's waiting writes give up, and do not each
// take the lock in turn. The two add up to the longest that such a server can hold a lock.
const LOCK_MS = 10_000;
const IDLE_IN_TRANSACTION_MS = 15_000;
const STATEMENT_MS = 30_000;
const LONG_MS = 10 * millisecondsInMinute;
const GRACE_MS = 5000;

/**
 * Sent as each connection opens, since poolers refuse them as start-up parameters. The last is for a
 * server that froze while it was being sent rows, which PostgreSQL does not count as idle.
 */
export const SET_LIMITS = `
  set lock_timeout = ${LOCK_MS};
  set statement_timeout = ${STATEMENT_MS};
  set idle_in_transaction_session_timeout = ${IDLE_IN_TRANSACTION_MS};
  set tcp_user_timeout = ${IDLE_IN_TRANSACTION_MS}`;

export const ALLOW_LONG_STATEMENTS = `set local statement_timeout = ${LONG_MS};`;
export const ALLOW_LONG_PAUSES = `set local idle_in_transaction_session_timeout = ${LONG_MS};`;

/** PostgreSQL would have reported one of the limits by then, so it is frozen or out of reach. */
export const maxSilenceMs = (isLong = false) => (isLong ? LONG_MS : STATEMENT_MS) + GRACE_MS;
