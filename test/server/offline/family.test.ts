import {expect, test} from 'vitest';

import {accountRequests} from '../../../src/features/api/accounts/accountRequests';
import {reportsApi} from '../../../src/features/api/reports/reportsApi';
import {createStandInParts} from '../../support/createStandInParts';
import {serverForFile} from '../../support/serverForFile';
import {accountSteps, newPhone} from '../accounts/accountSteps';
import {machineForTest} from './writes';

const server = await serverForFile();
const {link, signInByPhone} = accountSteps(server);
const BIRTHS = {Mother: '1990-04-12', Child: '2019-09-09', Baby: '2026-01-05'};

const nameOn = tab => tab.store.getState().session.member?.displayName;
const poll = tab => tab.services.http({path: '/queue'}).catch(error => error);

/** Two tabs that share a session, open as the child. The baby is not linked yet. */
const openFamily = async () => {
  const {desk, addPatient} = await server.createClinic();
  const phone = newPhone();
  await Promise.all(Object.entries(BIRTHS).map(([name, dob]) => addPatient({name, dob, phone})));
  const mother = await link(await signInByPhone(phone), {dob: BIRTHS.Mother});
  const child = await link(mother, {dob: BIRTHS.Child});
  const machine = machineForTest(server);
  const browser = createStandInParts();
  const first = await machine.openTab(browser);
  await first.services.session.startSession(child);
  const unlink = ({member}) => desk.delete(`/patients/${member.patientId}/access/${member.id}`);
  return {machine, mother, child, unlink, tabs: [first, await machine.openTab(browser)]};
};

test.each([
  ['Mother', ({member}) => accountRequests.switchMember({memberId: member.id})],
  ['Baby', () => accountRequests.linkRecord({dob: BIRTHS.Baby})],
])('401s that overtake the new session sign neither tab out: %s', async (name, toRequest) => {
  const {machine, mother, tabs} = await openFamily();
  let overtaking;
  machine.network = async ({method, url}, deliver) => {
    const reply = await deliver();
    if (method === 'post' && url.startsWith('/auth/')) {
      overtaking = await Promise.all(tabs.map(poll));
    }
    return reply;
  };
  const [{store, services}] = tabs;
  await services.session.replaceSession(() => store.dispatch(toRequest(mother)));

  expect(overtaking).toMatchObject([{status: 401}, {status: 401}]);
  await expect.poll(() => tabs.map(nameOn)).toEqual([name, name]);
  expect(await Promise.all(tabs.map(poll))).toMatchObject([{status: 200}, {status: 200}]);
});

test("unlinking the open child opens the mother and wipes the child's copies; the last unlink signs out", async () => {
  const {machine, mother, child, unlink, tabs} = await openFamily();
  const {stored, cutStreams} = machine.controls;
  const childsCopies = () => [...stored.keys()].filter(key => key.includes(child.member.id));
  await tabs[0].store.dispatch(reportsApi.endpoints.reports.initiate({}));
  await expect.poll(childsCopies).not.toEqual([]);

  await unlink(child);
  expect((await child.call('get', '/reports')).status).toBe(403);
  cutStreams();
  await expect.poll(() => tabs.map(nameOn)).toEqual(['Mother', 'Mother']);
  expect(childsCopies()).toEqual([]);

  await unlink(mother);
  await Promise.all(tabs.map(poll));
  await expect.poll(() => tabs.map(tab => tab.status())).toEqual(['signedOut', 'signedOut']);
});
