import {execFileSync} from 'node:child_process';
import {expect, onTestFinished, test} from 'vitest';

import {createDatabaseIfMissing, dropDatabase} from '../../../dev/database';
import {addCase, fillClinic} from '../../support/fillClinic';
import {readTables} from '../../support/readTables';
import {serverForFile} from '../../support/serverForFile';
import {newDatabaseUrl, startTestServer} from '../../support/startTestServer';

const server = await serverForFile();

test('a dump restored into an empty database gives the same records and the same files', async () => {
  const clinic = await server.createClinic();
  await fillClinic(clinic, await addCase(clinic, 'लक्ष्मी'));
  const [{fileUrl}] = (await clinic.desk.get('/reports')).items;
  const file = await clinic.desk.call('GET', fileUrl);
  await server.moveClock(new Date());

  const DATABASE_URL = newDatabaseUrl();
  await createDatabaseIfMissing(DATABASE_URL);
  onTestFinished(() => dropDatabase(DATABASE_URL));
  const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
  execFileSync('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', DATABASE_URL], {
    input: dump,
  });
  expect(await readTables(DATABASE_URL)).toEqual(await readTables(server.databaseUrl));

  const restored = await startTestServer({settings: {DATABASE_URL}});
  const desk = restored.as(clinic.desk.token);
  const restoredFile = await desk.call('GET', fileUrl);
  const next = await desk.post('/patients', {name: 'After', sex: 'm', ageYears: 4});
  await restored.stop();
  expect([restoredFile.status, restoredFile.bytes]).toEqual([200, file.bytes]);
  expect(next.code).toBe('P-000005');
});
