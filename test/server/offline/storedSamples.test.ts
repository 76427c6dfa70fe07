import {readdirSync, readFileSync} from 'node:fs';
import {expect, test} from 'vitest';

import manifest from '../../../package.json';
import {selectDraftOf} from '../../../src/features/api/prescriptions/selectDrafts';
import {queueTypedText, typedText} from '../../../src/features/api/visits/typedText';
import {serverForFile} from '../../support/serverForFile';
import {expectUnsent, machineForTest} from './writes';

const server = await serverForFile();

const FOLDER = new URL('samples/', import.meta.url);
const RELEASES = readdirSync(FOLDER).map(name => name.replace('.json', ''));

test('this release has a stored sample', () => {
  expect(RELEASES).toContain(manifest.version);
});

// A sample is what a released app left on a device. Never regenerate one: add the next beside it.
test.each(RELEASES)('opens and sends what release %s left unsent', async release => {
  const sample = JSON.parse(readFileSync(new URL(`${release}.json`, FOLDER), 'utf8'));
  const {savedAt, memberId, dataKey, patientId, visitId, stored} = sample;
  await server.moveClock(savedAt);
  const clinic = await server.createClinic();
  const doctor = await clinic.addMember({id: memberId, role: 'doctor', displayName: 'Doctor B'});
  const machine = machineForTest(server);
  Object.entries(stored).forEach(([key, value]) => machine.controls.stored.set(key, value));

  const tab = await machine.openTab();
  const body = {email: doctor.email, password: doctor.password};
  const {data: session} = await tab.services.http({method: 'POST', path: '/auth/login', body});
  await tab.services.session.startSession({...session, dataKey});
  expect(tab.unsent()).toHaveLength(5);
  await expectUnsent(tab, []);

  const read = async path => (await doctor.get(`${path}?patientId=${patientId}`)).items;
  expect(await read('/queue')).toMatchObject([{token: 1, patient: {name: 'Asha Rao'}}]);
  expect(await read('/visits')).toMatchObject([{notes: 'तीन दिन से बुखार'}]);
  expect(await read('/prescriptions')).toMatchObject([{status: 'sent', visitId}]);
  const state = tab.store.getState();
  expect(selectDraftOf(state, visitId).draft.items).toMatchObject([
    {name: 'Cetirizine 10 mg tablet'},
  ]);
  expect(typedText.select(state, visitId)).toEqual({diagnosis: 'Viral fever'});

  await tab.store.dispatch(queueTypedText({visitId, patientId, patientName: 'Asha Rao'}));
  await expectUnsent(tab, []);
  expect(await read('/visits')).toMatchObject([{diagnosis: 'Viral fever', printsDiagnosis: false}]);
});
