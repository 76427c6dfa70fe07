import type pg from 'pg';

import {createPool} from '../database/connect';
import {maxSilenceMs, SET_LIMITS} from '../database/timeLimits';
import {CHANNEL_SLOTS} from './job';

// Each channel keeps one connection on LISTEN.
const CONNECTIONS = Object.keys(CHANNEL_SLOTS).length + 3;

type OnConnect = Parameters<pg.Pool['connect']>[0];

/** Jobs have their own connections, so that a busy server cannot starve them. */
export const createJobConnections = (databaseUrl: string) => {
  const pool = createPool({
    connectionString: databaseUrl,
    max: CONNECTIONS,
    query_timeout: maxSilenceMs(),
    onConnect: client => client.query(SET_LIMITS),
  });
  const connect = pool.connect.bind(pool);

  // If LISTEN fails while it stops, graphile-worker releases that connection twice, and nothing
  // catches pg's refusal of the second.
  const connectReleasingOnce = (onConnect: OnConnect) =>
    connect((error, client, release) => {
      let isReleased = !client;
      onConnect(error, client, (fault?: Error) => {
        if (!isReleased) {
          isReleased = true;
          release(fault);
        }
      });
    });

  return Object.assign(pool, {
    connect: (onConnect?: OnConnect) => (onConnect ? connectReleasingOnce(onConnect) : connect()),
  });
};
