import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {createInterface} from 'node:readline';

import {dropDatabase} from '../../dev/database';
import {LOGINS} from '../../dev/demo/demoClinic';
import {PASSWORD} from '../../dev/people';
import {clockEnv} from '../support/setClock';
import {newDatabaseUrl} from '../support/testDatabases';
import {test as base, expect, WIDE} from './fixtures';
import {userOn} from './userOn';

// With nothing cached, Vite bundles every library and compiles each file as the page asks for it.
const COLD_START_MS = 300_000;

// Vite shares the server's thread, and on a loaded machine can outlast a job worker's wait to connect.
const SLOW_MACHINE = /timeout.*"msg":"job worker error"/;

const test = base.extend({
  /** Each line that `npm run dev` has printed, on a new database and with an empty Vite cache. */
  printed: async ({}, provide, testInfo) => {
    const settings = {
      DATABASE_URL: newDatabaseUrl(),
      PORT: '0',
      DEV_CACHE_DIR: testInfo.outputPath('vite'),
    };
    const dev = spawn('npm', ['run', '--silent', 'dev'], {
      env: {...process.env, FORCE_COLOR: undefined, ...clockEnv(), ...settings},
      // A process group of its own, so that the server ends with npm.
      detached: true,
    });
    const closed = once(dev, 'close');
    const lines = [];
    for (const output of [dev.stdout, dev.stderr]) {
      createInterface(output).on('line', line => SLOW_MACHINE.test(line) || lines.push(line));
    }

    await provide(lines);

    if (dev.exitCode === null) {
      process.kill(-dev.pid, 'SIGKILL');
    }
    await closed;
    await dropDatabase(settings.DATABASE_URL);
    await rm(settings.DEV_CACHE_DIR, {recursive: true, force: true});
  },
});

test('`npm run dev` prints only its addresses, and a demo login works', async ({
  printed,
  openAs,
}) => {
  test.setTimeout(COLD_START_MS);
  await expect.poll(() => printed.length, {timeout: COLD_START_MS}).toBeGreaterThan(0);
  expect(printed.join('\n')).toMatch(/^Turnwell is running at /);
  const [url] = /http:\/\/[^/]+/.exec(printed[0]);

  const doctor = userOn(await openAs(null, {path: `${url}/app/`, ...WIDE}));
  doctor.page.setDefaultTimeout(COLD_START_MS);
  await doctor.press('Sign in with e-mail');
  await doctor.fill({'E-mail': LOGINS.doctor.email, Password: PASSWORD});
  await doctor.press('Sign in');
  await doctor.text('Ganpat Shinde').waitFor();

  expect(printed).toEqual([
    `Turnwell is running at ${url}/app/`,
    `Demo logins, and caught mail and SMS: ${url}/dev`,
  ]);
});
