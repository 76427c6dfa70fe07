import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {SMTPServer} from 'smtp-server';

import {dropDatabase} from '../../dev/database';
import {connect} from '../../server/src/shared/database/connect';
import {createClinic} from './createClinic';
import {clockEnv} from './setClock';
import {createTestDatabase} from './testDatabases';

/** The production server, with a database of its own and a mail server that refuses. */
export const prepareBuiltServers = async ({
  folder = process.env.TEST_BUNDLE_FOLDER,
  createDatabase = createTestDatabase,
} = {}) => {
  const databaseUrl = await createDatabase();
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
    ...clockEnv(),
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
    await dropDatabase(databaseUrl);
  };

  return {settings, pool, run, start, cleanUp};
};
