import {expect, test} from 'vitest';

import {membersApi} from '../../../src/features/api/members/membersApi';
import {ordersApi} from '../../../src/features/api/orders/ordersApi';
import {selectPatientList} from '../../../src/features/api/patients/patientsApi';
import {prescriptionsApi} from '../../../src/features/api/prescriptions/prescriptionsApi';
import {reportsApi} from '../../../src/features/api/reports/reportsApi';
import {pause} from '../../../src/features/clock/pause';
import {takeBackup} from '../../support/backups';
import {PARACETAMOL, startConsulting} from '../../support/consulting';
import {listRequested} from '../../support/createMachine';
import {startOrdering, upload} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';
import {openDevice} from './openDevice';
import {expectUnsent, registration} from './writes';

const server = await serverForFile();

const unlinkedLab = async clinic => {
  const {desk, lab, order} = await startOrdering(clinic);
  await upload(lab, (await order()).id);
  return {
    person: lab,
    read: [ordersApi.endpoints.orders, {status: 'resulted'}],
    path: '/orders',
    takeBack: () => desk.delete(`/centres/${lab.centreId}`),
  };
};

const unlinkedPharmacy = async clinic => {
  const {desk, pharmacy, prescribe} = await startConsulting(clinic);
  const {id} = await prescribe([PARACETAMOL]);
  return {
    person: pharmacy,
    read: [prescriptionsApi.endpoints.prescription, {id}],
    path: id,
    takeBack: () => desk.delete(`/centres/${pharmacy.centreId}`),
  };
};

const withdrawnReport = async clinic => {
  const {lab, order, patient} = await startOrdering(clinic);
  const {body: report} = await upload(lab, (await order()).id);
  return {
    person: await clinic.linkPatient(patient),
    read: [reportsApi.endpoints.reports, {patientId: patient.id}],
    path: '/reports',
    takeBack: () => lab.post(`/reports/${report.id}/withdrawal`, {reason: 'Wrong patient'}),
  };
};

const doctorsCopy = async clinic => ({...(await withdrawnReport(clinic)), person: clinic.doctor});

const formerAdmin = async ({desk, addMember}) => {
  const person = await addMember({role: 'staff', displayName: 'Desk B', isAdmin: true});
  return {
    person,
    read: [membersApi.endpoints.colleagues, undefined],
    path: '/members',
    takeBack: () => desk.patch(`/members/${person.id}`, {isAdmin: false}),
  };
};

const saveCopy = async setUp => {
  const {
    person,
    read: [read, input],
    path,
    takeBack,
  } = await setUp(await server.createClinic());
  const device = await openDevice(server, person);
  await device.readOnce(read, input);
  await expect.poll(() => device.savedUnder(path)).not.toEqual([]);
  return {device, read, input, path, takeBack};
};

const hear = async (device, change) => {
  const events = await device.collectEvents();
  await change();
  await expect.poll(() => events.some(({type}) => /expired|withdrawn/.test(type))).toBe(true);
  return () => events.forEach(event => device.sendEvent(event.type, event));
};

test.each(
  Object.entries({unlinkedLab, unlinkedPharmacy, withdrawnReport, doctorsCopy, formerAdmin}),
)('a device that hears, and is cut off at once, keeps no copy: %s', async (_name, setUp) => {
  const {device, read, input, path, takeBack} = await saveCopy(setUp);
  const passEventsOn = await hear(device, takeBack);
  device.machine.network = () => Promise.reject(new Error('Network Error'));
  passEventsOn();

  await expect.poll(() => device.savedUnder(path)).toEqual([]);
  await expect.poll(async () => (await device.readOnce(read, input)).data).toBeUndefined();
  expect(await device.readOffline(read, input)).toBeUndefined();
});

test.each(Object.entries({unlinkedLab, unlinkedPharmacy, withdrawnReport}))(
  'a device that was away never shows its copy again, even on a slow line: %s',
  async (_name, setUp) => {
    const {device, read, input, takeBack} = await saveCopy(setUp);
    device.tab.kill();
    await takeBack();
    device.machine.network = (_config, deliver) => pause(700).then(deliver);
    const tab = await device.tab.restart();
    const shown = [];
    const entry = () => read.select(input)(tab.store.getState());
    tab.store.subscribe(() => shown.push(entry().data));
    await tab.store.dispatch(read.initiate(input));
    await tab.store.dispatch(read.initiate(input));

    expect(JSON.stringify(shown)).not.toContain('Test Patient');
    tab.kill();
    expect(JSON.stringify([await device.readOffline(read, input)])).not.toContain('Test Patient');
  },
);

test('a reply that was on its way when access ended is not saved', async () => {
  const {device, read, input, path, takeBack} = await saveCopy(unlinkedLab);
  let lateReply;
  device.machine.network = async (config, deliver) => {
    const reply = await deliver();
    if (listRequested(config).includes(`GET ${path}`)) {
      lateReply ??= hear(device, takeBack).then(passEventsOn => passEventsOn());
      await lateReply;
    }
    return reply;
  };
  // A read joins any that is already on its way, which is too early to be held.
  await expect
    .poll(() => device.readOnce(read, input).then(() => lateReply !== undefined))
    .toBe(true);
  await lateReply;
  await pause(300);
  expect(JSON.stringify([await device.readOffline(read, input)])).not.toContain('Test Patient');
});

test('after a restore a device signs in again, fetches its lists anew and sends what waited', async () => {
  const {desk, doctor, addPatient} = await server.createClinic();
  const {id} = await addPatient({name: 'Asha'});
  const restore = await takeBackup(server.databaseUrl);
  await Promise.all(['Lost 1', 'Lost 2', 'Lost 3'].map(name => addPatient({name})));
  const {tab, setOnline, savedUnder} = await openDevice(server, doctor);
  await expect.poll(() => savedUnder('patients/head')).toHaveLength(1);
  setOnline(false);
  await tab.enqueue(registration('Unsent'));
  await restore();
  setOnline(true);
  await expect.poll(tab.status).toBe('locked');

  const {token} = await server.anonymous.post('/auth/login', {
    email: desk.email,
    password: desk.password,
  });
  await server.as(token).post(`/patients/${id}/allergies`, {add: ['Penicillin']});
  await tab.signIn(doctor);
  await expectUnsent(tab, []);
  await expect
    .poll(() => selectPatientList(tab.store.getState())?.items)
    .toMatchObject([{name: 'Asha', allergies: ['Penicillin']}, {name: 'Unsent'}]);
});
