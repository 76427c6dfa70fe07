import pg from 'pg';

import type {EventType} from '../../../../contract/schemas/events';
import {CONNECT_TIMEOUT_MS} from '../database/connect';
import type {Audience} from './audiences';
import type {Changed} from './changed';

export const EVENT_CHANNEL = 'turnwell_events';
const RETRY_MS = 500;

export type Broadcast = {to: Audience[]} & (
  ({type: EventType; id: string} & Partial<Changed>) | {type: 'close'}
);

type Listener = {onBroadcast: (broadcast: Broadcast) => void; onLost: () => void};

/** Keeps one connection on LISTEN, and opens another whenever it is cut. */
export const listen = async (databaseUrl: string, {onBroadcast, onLost}: Listener) => {
  let listening: pg.Client | null = null;
  let isStopped = false;

  const open = async () => {
    if (isStopped) {
      return;
    }
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: CONNECT_TIMEOUT_MS,
    });
    client.on('notification', ({payload = ''}) => onBroadcast(JSON.parse(payload)));
    client.on('error', () => client.end());
    client.once('end', () => {
      listening = null;
      onLost();
      setTimeout(open, RETRY_MS).unref();
    });
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      listening = client;
    } catch {
      await client.end();
    }
    if (isStopped) {
      await client.end();
    }
  };

  await open();
  return {
    isListening: () => listening !== null,
    /** A connection that only listens would never notice that the network had dropped it. */
    probe: async () => {
      const client = listening;
      await client?.query('select').catch(() => client.end());
    },
    stop: async () => {
      isStopped = true;
      await listening?.end();
    },
  };
};
