import {Hono} from 'hono';

import {readSettings, settingsSchema, StartError} from '../server/src/settings';
import type {HttpEnv} from '../server/src/shared/http/call';
import {startServer} from '../server/src/startServer';
import {createDatabaseIfMissing, databaseUrl} from './database';
import {seedDemoOnce} from './demo/seedDemo';
import {devRoutes} from './devRoutes';
import {liveBrowserApp} from './liveBrowserApp';
import {createStandIns} from './standIns';

const devSettings = settingsSchema.partial({PUBLIC_URL: true, SMTP_URL: true, MAIL_FROM: true});
const isServerOnly = process.argv.includes('--server-only');

let seeding: Promise<void> | undefined;

// The demo is made through the API, so a clock moved meanwhile would end its sessions.
const delayClockUntilSeeded = () =>
  new Hono<HttpEnv>().use('/dev/clock', async (_http, next) => {
    await seeding;
    await next();
  });

try {
  const settings = readSettings(devSettings, {
    CLINIC_SIGNUP: 'open',
    LOG_LEVEL: 'warn',
    ALLOW_PLAINTEXT: 'DATABASE_URL,PUBLIC_URL',
    TRUSTED_PROXIES: '0',
    ...process.env,
    DATABASE_URL: databaseUrl(),
  });
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const standIns = createStandIns(settings.LOG_LEVEL);
  const server = await startServer(settings, standIns.dependencies, [
    delayClockUntilSeeded,
    services => devRoutes(services, standIns),
    ...(isServerOnly ? [] : [() => liveBrowserApp(settings.HOST)]),
  ]);
  seeding = seedDemoOnce({
    ...server.services,
    db: server.services.unscopedDb,
    publicUrl: server.url,
  });
  await seeding;
  console.log(`Turnwell is running at ${server.url}${isServerOnly ? '' : '/app/'}`);
  console.log(`Demo logins, and caught mail and SMS: ${server.url}/dev`);
} catch (error) {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
}
