import {createApiClient} from '../../dev/apiClient';
import {dropDatabase} from '../../dev/database';
import {devRoutes} from '../../dev/devRoutes';
import {runDueWork, waitForJobs} from '../../dev/runDueWork';
import {createStandIns} from '../../dev/standIns';
import {startServer} from '../../server/src/startServer';
import {createClinic} from './createClinic';
import {earlierEventsRoute} from './earlierEvents';
import {createTestDatabase} from './testDatabases';

/**
 * The real server on a free port. It gets a database of its own, unless `settings.DATABASE_URL`
 * names another test server's. `dependencies` replaces stand-ins; `mounts` adds routes.
 */
export const startTestServer = async ({settings = {}, dependencies = {}, mounts = []} = {}) => {
  const DATABASE_URL = settings.DATABASE_URL ?? (await createTestDatabase());
  const standIns = createStandIns('error');
  const {url, services, stop} = await startServer(
    {
      HOST: '127.0.0.1',
      PORT: 0,
      CLINIC_SIGNUP: 'open',
      TRUSTED_PROXIES: 0,
      DATABASE_POOL_SIZE: 8,
      ...settings,
      DATABASE_URL,
    },
    {...standIns.dependencies, ...dependencies},
    [started => devRoutes(started, standIns), earlierEventsRoute, ...mounts],
  );

  return {
    url,
    services,
    db: services.unscopedDb,
    databaseUrl: DATABASE_URL,
    anonymous: createApiClient(url),
    as: token => ({token, ...createApiClient(url, token)}),
    createClinic: fields =>
      createClinic({...services, db: services.unscopedDb, publicUrl: url}, fields),
    /** Moves the clock and runs what is due. Idle sessions end, so use `person.signIn()` after. */
    moveClock: async now => {
      // Otherwise a message that was just queued could expire first.
      await waitForJobs(services);
      standIns.setClock(now);
      await runDueWork(services);
    },
    /** Mail or SMS to one address, newest first, once everything queued has gone. */
    messagesTo: async address => {
      await waitForJobs(services);
      return standIns.messages.filter(message => message.to === address);
    },
    stop: async () => {
      await stop();
      if (!settings.DATABASE_URL) {
        await dropDatabase(DATABASE_URL);
      }
    },
  };
};
