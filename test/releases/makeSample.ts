import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';

import manifest from '../../package.json';
import {addCase, fillClinic} from '../support/fillClinic';
import {startTestServer} from '../support/startTestServer';

// Run once for each release: it stores a small database and what its users could read from it.
const folder = new URL(`${manifest.version}/`, import.meta.url);

const server = await startTestServer();
const clinic = await server.createClinic();
const ids = await fillClinic(clinic, await addCase(clinic, 'लक्ष्मी'));
await server.moveClock(new Date());

// Opening the file marks it seen, so that comes before the reads.
const [{fileUrl}] = (await clinic.doctor.get('/reports')).items;
const file = {
  url: fileUrl,
  base64: (await clinic.doctor.call('GET', fileUrl)).bytes.toString('base64'),
};

const ofPatient = ['prescriptions', 'visits', 'vitals', 'reports', 'followups'];
const paths = [
  ...ofPatient.map(kind => `/${kind}?patientId=${ids.patient}`),
  `/patients/${ids.patient}`,
  `/prescriptions/${ids.draft}`,
  '/medicines?source=clinic',
  '/groups',
  '/orders',
  '/queue',
  '/centres',
];
const replies = {};
for (const path of paths) {
  replies[path] = await clinic.doctor.get(path);
}
const {email, password} = clinic.doctor;

mkdirSync(folder, {recursive: true});
writeFileSync(
  new URL('reads.json', folder),
  JSON.stringify({now: new Date(), login: {email, password}, replies, file}, null, 2),
);
writeFileSync(
  new URL('database.sql', folder),
  execFileSync('pg_dump', ['--no-owner', '--no-privileges', '--inserts', server.databaseUrl], {
    encoding: 'utf8',
  }).replace(/^(--.*|\\(un)?restrict .*|)\n/gm, ''),
);
await server.stop();
