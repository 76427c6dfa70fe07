import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';

import {proposeItem} from '../../contract/rules/prescribing/proposeItem';
import {starterItem} from '../../dev/starterItem';
import manifest from '../../package.json';
import {addCase, fillClinic} from '../support/fillClinic';
import {startTestServer} from '../support/startTestServer';

// Run once for each release: it stores a small database and what its users could read from it.
const folder = new URL(`${manifest.version}/`, import.meta.url);

const server = await startTestServer();
const clinic = await server.createClinic();
const ids = await fillClinic(clinic, await addCase(clinic, 'लक्ष्मी'));
const own = await clinic.doctor.post('/medicines', {
  name: 'Feverol',
  form: 'tablet',
  composition: 'Paracetamol 250 mg',
  defaultDose: '500 mg',
  defaultFrequency: 'TDS',
  defaultDays: 3,
});
// Directions as doctors type them: shorthand, a taper, and words that no rule can read.
const typed = [
  {...proposeItem(own, []).item, instructions: 'pc'},
  starterItem('Warfarin 5 mg tablet', {dose: '1 tablet', frequency: '1x1', days: 30}),
  starterItem('Prednisolone 10 mg tablet', {
    dose: '4-3-2-1',
    frequency: '',
    days: 12,
    instructions: 'taper every 3 days',
  }),
  starterItem('Cetirizine 10 mg tablet', {frequency: 'as on the chart'}),
];
const typedBody = {visitId: ids.visit, status: 'sent', pharmacyId: null, items: typed};
const {warnings = []} = (await clinic.doctor.call('POST', '/prescriptions', {body: typedBody}))
  .body;
if (warnings.length > 0) {
  const confirmedWarnings = warnings.map(({key}) => key);
  await clinic.doctor.post('/prescriptions', {...typedBody, confirmedWarnings});
}
await clinic.doctor.post('/groups', {name: 'As typed', items: typed});
await clinic.doctor.call('PUT', `/habits/defaults/${typed[1].medicineId}`, {body: typed[1]});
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
const {email} = clinic.doctor;

mkdirSync(folder, {recursive: true});
writeFileSync(
  new URL('reads.json', folder),
  JSON.stringify({now: new Date(), login: {email}, replies, file}, null, 2),
);
writeFileSync(
  new URL('database.sql', folder),
  execFileSync('pg_dump', ['--no-owner', '--no-privileges', '--inserts', server.databaseUrl], {
    encoding: 'utf8',
  }).replace(/^(--.*|\\(un)?restrict .*|)\n/gm, ''),
);
await server.stop();
