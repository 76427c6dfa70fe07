import {readdirSync} from 'node:fs';
import {expect, onTestFinished, test} from 'vitest';

import {EVENT_TYPES} from '../../../contract/schemas/events';
import {uploadForm} from '../../../dev/uploadForm';
import {SUBJECTS} from '../../../src/app/store/subjects';
import {chartApi} from '../../../src/features/api/chart/chartApi';
import {mergeRequests} from '../../../src/features/api/merges/mergeRequests';
import {readSavedSheet} from '../../../src/features/api/paper/readSavedSheet';
import {selectPatient} from '../../../src/features/api/patients/selectPatients';
import {reportsApi} from '../../../src/features/api/reports/reportsApi';
import {visitsApi} from '../../../src/features/api/visits/visitsApi';
import {openEvents} from '../../support/openEvents';
import {REPORT_PDF} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';
import {openDevice} from './openDevice';

const server = await serverForFile();
const {reports} = reportsApi.endpoints;

test('each folder in api/ is a registered subject', async () => {
  const folder = new URL('../../../src/features/api/', import.meta.url);
  for (const name of readdirSync(folder)) {
    const file = readdirSync(new URL(name, folder)).find(each => each.endsWith('Api.ts'));
    const exported = Object.values(await import(new URL(`${name}/${file}`, folder).pathname));
    const declared = exported.filter(value => value.listOfflineReads);
    expect(declared, name).not.toEqual([]);
    declared.forEach(subject => expect(SUBJECTS.includes(subject), subject.tag).toBe(true));
  }
});

test('each event that the server sends refreshes a subject, or the whole cache', () => {
  expect(
    new Set(['cache.expired', 'next.concerns', ...SUBJECTS.flatMap(({events}) => events)]),
  ).toEqual(new Set(EVENT_TYPES));
});

const startMerge = async () => {
  const clinic = await server.createClinic();
  const [kept, duplicate] = [await clinic.addPatient(), await clinic.addPatient()];
  const fields = {patientId: duplicate.id, title: 'Old ECG'};
  await clinic.desk.post('/reports', uploadForm(REPORT_PDF, 'old.pdf', fields));
  return {...clinic, patientId: kept.id, merge: {keptId: kept.id, duplicateId: duplicate.id}};
};

test('a merge and its undo refresh the reports on screen, with no event', async () => {
  const {desk, patientId, merge} = await startMerge();
  const {store} = (await openDevice(server, desk)).tab;
  const shown = () => reports.select({patientId})(store.getState()).data.pages[0].items;
  await store.dispatch(reports.initiate({patientId}));
  expect(shown()).toEqual([]);

  const {id} = await store.dispatch(mergeRequests.merge(merge));
  await expect.poll(shown).toMatchObject([{title: 'Old ECG'}]);
  await store.dispatch(mergeRequests.undo({id}));
  await expect.poll(shown).toEqual([]);
});

test("the desk's merge refreshes the reports on the doctor's screen", async () => {
  const {desk, doctor, patientId, merge} = await startMerge();
  const {tab, sendEvent} = await openDevice(server, doctor);
  const stream = await openEvents(server.url, tab.services.session.getToken());
  onTestFinished(stream.close);
  await tab.store.dispatch(reports.initiate({patientId}));

  await desk.post('/merges', merge);
  const shown = () => {
    stream.events.splice(0).forEach(event => sendEvent(event.type, event));
    return reports.select({patientId})(tab.store.getState()).data.pages[0].items;
  };
  await expect.poll(shown).toMatchObject([{title: 'Old ECG'}]);
});

test('an event about a waiting patient renews their saved reports', async () => {
  const {desk, doctor, patientId, merge} = await startMerge();
  await desk.post('/waitlist/checkin', {patientId, doctorId: doctor.id});
  const {stored, savedUnder, sendEvent, readOffline} = await openDevice(server, doctor);
  const savedCopy = () => stored.get(savedUnder('/reports?')[0]);
  await expect.poll(savedCopy).toBeDefined();
  const before = savedCopy();

  await desk.post('/merges', merge);
  sendEvent('patient.changed', {id: patientId});
  await expect.poll(savedCopy).not.toBe(before);
  expect((await readOffline(reports, {patientId})).pages[0].items).toMatchObject([
    {title: 'Old ECG'},
  ]);
});

test('letters are saved only for a waiting patient who has some', async () => {
  const {desk, doctor, addPatient} = await server.createClinic();
  const [other, {id: patientId}] = [await addPatient(), await addPatient()];
  const {id: visitId} = await doctor.post('/visits', {patientId});
  await doctor.post('/letters', {visitId, kind: 'certificate', text: 'Fit for work'});
  for (const id of [other.id, patientId]) {
    await desk.post('/waitlist/checkin', {patientId: id, doctorId: doctor.id});
  }
  const {savedUnder} = await openDevice(server, doctor);
  await expect.poll(() => savedUnder('/letters?')).toEqual([expect.stringContaining(patientId)]);
});

test("a sheet drawn on the device never has another visit's tests", async () => {
  const {doctor, addPatient} = await server.createClinic();
  const {id: patientId} = await addPatient();
  const earlier = await doctor.post('/visits', {patientId});
  await doctor.post('/orders', {visitId: earlier.id, centreId: null, testType: 'Lipid profile'});
  await doctor.patch(`/visits/${earlier.id}`, {status: 'done'});
  const {id: visitId} = await doctor.post('/visits', {patientId});
  await doctor.patch(`/visits/${visitId}`, {advice: 'Walk daily', status: 'done'});

  const {tab, readOnce, setOnline} = await openDevice(server, doctor);
  await readOnce(chartApi.endpoints.chart, {patientId});
  await readOnce(visitsApi.endpoints.patientVisits, {patientId});
  await expect.poll(() => selectPatient(tab.store.getState(), patientId)).toBeDefined();
  setOnline(false);
  const sheet = JSON.stringify(await tab.store.dispatch(readSavedSheet({visitId, patientId})));
  expect(sheet).toMatch(/Walk daily.*may be missing/);
  expect(sheet).not.toContain('Lipid profile');
});
