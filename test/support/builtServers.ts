import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {SMTPServer} from 'smtp-server';

import {createDatabaseIfMissing, dropDatabase} from '../../dev/database';
import {buildServer} from '../../scripts/buildServer';
import {connect} from '../../server/src/shared/database/connect';
import {createClinic} from './createClinic';
import {CLOCK_ENV} from './setClock';
import {newDatabaseUrl} from './startTestServer';

/** The production server, built outside the checkout, with an empty database and a mail server that refuses. */
export const prepareBuiltServers = async () => {
  const folder = await mkdtemp(join(tmpdir(), 'turnwell-'));
  const databaseUrl = newDatabaseUrl();
  const [sources] = await Promise.all([
    buildServer(folder),
    mkdir(join(folder, 'web')),
    createDatabaseIfMissing(databaseUrl),
  ]);
  const {db, pool} = connect(databaseUrl, 3);
  const children = [];

  // Its refusal quotes the address, which must not find its way into a log.
  const smtp = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    onRcptTo: ({address}, _session, done) => done(new Error(`No ${address}`)),
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const settings = {
    ...CLOCK_ENV,
    DATABASE_URL: databaseUrl,
    ALLOW_PLAINTEXT: 'DATABASE_URL',
    PGPASSWORD: process.env.PGPASSWORD,
    DATABASE_POOL_SIZE: '6',
    PORT: '0',
    PUBLIC_URL: 'https://clinic.example.com',
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'clinic@example.com',
  };

  const run = (script, args = [], env = settings) => {
    const child = spawn(process.execPath, [join('src', script), ...args], {cwd: folder, env});
    const lines = [];
    const output = createInterface(child.stdout).on('line', line => lines.push(line));
    createInterface(child.stderr).on('line', line => lines.push(line));
    children.push(child);
    return {child, lines, output, exited: once(child, 'close').then(([code]) => code)};
  };

  const start = async (changes = {}) => {
    const server = run('main.js', [], {...settings, ...changes});
    const failed = server.exited.then(() => Promise.reject(new Error(server.lines.join('\n'))));
    const listening = new Promise(resolve =>
      server.output.on(
        'line',
        line => line.includes('"listening"') && resolve(JSON.parse(line).url),
      ),
    );
    const url = await Promise.race([listening, failed]);
    return {
      ...server,
      url,
      createClinic: () => createClinic({db, clock: () => new Date(), publicUrl: url}),
    };
  };

  const cleanUp = async () => {
    children.forEach(child => child.kill('SIGKILL'));
    smtp.close();
    await pool.end();
    await Promise.all([dropDatabase(databaseUrl), rm(folder, {recursive: true})]);
  };

  return {folder, sources, settings, pool, run, start, cleanUp};
};
