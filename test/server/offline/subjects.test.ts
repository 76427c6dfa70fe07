import {readdirSync} from 'node:fs';
import {expect, onTestFinished, test} from 'vitest';

import {EVENT_TYPES} from '../../../contract/schemas/events';
import {uploadForm} from '../../../dev/uploadForm';
import {SUBJECTS} from '../../../src/app/store/subjects';
import {mergeRequests} from '../../../src/features/api/merges/mergeRequests';
import {ordersApi} from '../../../src/features/api/orders/ordersApi';
import {reportsApi} from '../../../src/features/api/reports/reportsApi';
import {openEvents} from '../../support/openEvents';
import {REPORT_PDF, startOrdering} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';
import {machineForTest} from './writes';

const server = await serverForFile();
const {orders, order: oneOrder} = ordersApi.endpoints;
const {reports} = reportsApi.endpoints;

const openDevice = async person => {
  const machine = machineForTest(server);
  const tab = await machine.openAs(person);
  const savedUnder = part => [...machine.controls.stored.keys()].filter(key => key.includes(part));
  /** Reads as a screen does that is opened and closed again. */
  const readOnce = async (read, input) => {
    const subscription = tab.store.dispatch(read.initiate(input, {forceRefetch: true}));
    return subscription.finally(subscription.unsubscribe);
  };
  const readOffline = async (read, input) => {
    machine.controls.setOnline(false);
    return (await (await tab.restart()).store.dispatch(read.initiate(input))).data;
  };
  return {...machine.controls, tab, savedUnder, readOnce, readOffline};
};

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

test('each event that the server sends refreshes a subject', () => {
  expect(new Set(SUBJECTS.flatMap(({events}) => events))).toEqual(new Set(EVENT_TYPES));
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
  const {store} = (await openDevice(desk)).tab;
  const shown = () => reports.select({patientId})(store.getState()).data.pages[0].items;
  await store.dispatch(reports.initiate({patientId}));
  expect(shown()).toEqual([]);

  const {id} = await store.dispatch(mergeRequests.merge(merge));
  await expect.poll(shown, {timeout: 5000}).toMatchObject([{title: 'Old ECG'}]);
  await store.dispatch(mergeRequests.undo({id}));
  await expect.poll(shown, {timeout: 5000}).toEqual([]);
});

test("the desk's merge refreshes the reports on the doctor's screen", async () => {
  const {desk, doctor, patientId, merge} = await startMerge();
  const {tab, sendEvent} = await openDevice(doctor);
  const stream = await openEvents(server.url, tab.services.session.getToken());
  onTestFinished(stream.close);
  await tab.store.dispatch(reports.initiate({patientId}));

  await desk.post('/merges', merge);
  const shown = () => {
    stream.events.splice(0).forEach(event => sendEvent(event.type, event));
    return reports.select({patientId})(tab.store.getState()).data.pages[0].items;
  };
  await expect.poll(shown, {timeout: 5000}).toMatchObject([{title: 'Old ECG'}]);
});

test('an event about a waiting patient renews their saved reports', async () => {
  const {desk, doctor, patientId, merge} = await startMerge();
  await desk.post('/waitlist/checkin', {patientId, doctorId: doctor.id});
  const {stored, savedUnder, sendEvent, readOffline} = await openDevice(doctor);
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

test.each([
  ['its event', ({sendEvent}, {centreId}) => sendEvent('centre.changed', {id: centreId})],
  ['a refused read', ({readOnce}, {id}) => readOnce(oneOrder, {id})],
])('a lab that learns from %s that it is unlinked keeps no saved order', async (_how, learn) => {
  const {desk, lab, order} = await startOrdering(await server.createClinic());
  const placed = await order();
  const device = await openDevice(lab);
  await device.readOnce(orders, {status: 'ordered'});
  await device.readOnce(oneOrder, {id: placed.id});
  await expect.poll(() => device.savedUnder('/orders')).toHaveLength(2);

  await desk.call('delete', `/centres/${lab.centreId}`);
  await learn(device, placed);
  await expect.poll(() => device.savedUnder('/orders')).toEqual([]);
  expect(await device.readOffline(orders, {status: 'ordered'})).toBeUndefined();
});
