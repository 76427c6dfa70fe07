import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {getRequestListener} from '@hono/node-server';
import type {Hono} from 'hono';

import {createApp} from './app';
import {JOBS, SWEEPS} from './features/features';
import {type Settings, StartError} from './settings';
import {connect} from './shared/database/connect';
import {migrate} from './shared/database/migrate';
import {createHub} from './shared/events/createHub';
import type {HttpEnv} from './shared/http/route';
import {DEFAULT_HEADERS} from './shared/http/securityHeaders';
import {startWorker} from './shared/jobs/startWorker';
import type {Services, Surroundings} from './shared/services';

const DRAIN_MS = 20_000;
// Longer than proxies keep an idle connection, so that it is never closed under them.
const KEEP_ALIVE_MS = 75_000;
// A 20 MB report on a weak line takes a while.
const REQUEST_TIMEOUT_MS = 30 * 60_000;
const STALLED_SOCKET_MS = 2 * 60_000;

type ServerSettings = Pick<
  Settings,
  'DATABASE_URL' | 'DATABASE_POOL_SIZE' | 'HOST' | 'PORT' | 'CLINIC_SIGNUP' | 'TRUSTED_PROXIES'
> &
  Partial<Pick<Settings, 'PUBLIC_URL'>>;

type Mount = (services: Services) => Hono<HttpEnv> | Promise<Hono<HttpEnv>>;

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** Migrates, then serves the API and whatever the entry point mounts beside it. */
export const startServer = async (
  settings: ServerSettings,
  surroundings: Surroundings,
  mounts: Mount[] = [],
) => {
  const {DATABASE_URL, HOST, PORT} = settings;
  await migrate(DATABASE_URL);

  const server = createServer({
    keepAliveTimeout: KEEP_ALIVE_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  server.setTimeout(STALLED_SOCKET_MS);
  await once(server.listen(PORT, HOST), 'listening').catch((cause: NodeJS.ErrnoException) => {
    throw new StartError(`Cannot listen on ${HOST}:${PORT} (${cause.code}). Set HOST or PORT.`);
  });
  const url = `http://${HOST}:${(server.address() as AddressInfo).port}`;

  const prepare = async () => {
    const connection = connect(DATABASE_URL, settings.DATABASE_POOL_SIZE);
    const services: Services = {
      ...surroundings,
      ...connection,
      hub: await createHub(DATABASE_URL, connection.db, surroundings.clock),
      publicUrl: settings.PUBLIC_URL ?? url,
      isSignUpOpen: settings.CLINIC_SIGNUP === 'open',
      trustedProxies: settings.TRUSTED_PROXIES,
    };
    const app = createApp(services);
    for (const mount of mounts) {
      app.route('/', await mount(services));
    }
    return {services, handleRequest: getRequestListener(app.fetch)};
  };

  // The address is known only once the port is open, so the first requests may wait a moment.
  const prepared = prepare();
  server.on('request', async (request, response) => {
    response
      .setHeaders(DEFAULT_HEADERS)
      .setHeader('x-server-time', surroundings.clock().toISOString());
    await (await prepared).handleRequest(request, response);
  });
  const {services} = await prepared;
  const worker = await startWorker(services, DATABASE_URL, JOBS, SWEEPS);

  /** Lets requests and jobs in progress finish, and takes no more. */
  const stop = async () => {
    const closed = once(server.close(), 'close');
    const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await Promise.all([closed, services.hub.stop(), worker.stop()]);
    clearInterval(closeIdle);
    clearTimeout(deadline);
    await services.pool.end();
  };

  return {url, services, stop};
};
