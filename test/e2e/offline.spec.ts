import {millisecondsInMinute} from 'date-fns/constants';

import {AMOXICILLIN, PARACETAMOL, startConsulting} from '../support/consulting';
import {clockScript} from '../support/setClock';
import {signInBrowser} from '../support/signInBrowser';
import {consultationOn, visitPath} from './consultation';
import {expect, expectAccessible, test, WIDE} from './fixtures';
import {goOffline, MEDICINES} from './goOffline';
import {listSaved} from './listSaved';

const WILL_SEND = 'Will send when online';
const OFFLINE = 'Offline, showing saved data';

test.afterEach(({server}) => server.moveClock(new Date()));

const drive = page => {
  const screen = consultationOn(page);
  const field = name => page.getByRole('textbox', {name, exact: true});
  return {
    ...screen,
    field,
    reconnect: () => page.context().setOffline(false),
    disconnect: (saved = [...MEDICINES, 'patients/head', '/queue']) => goOffline(page, saved),
    unlock: async ({password}) => {
      await screen.expectText('Sign in to carry on');
      await field('Password').fill(password);
      await screen.tap('Sign in');
    },
  };
};

const open = async (openAs, person, options) =>
  drive(await openAs(person, {serviceWorkers: 'allow', ...options}));

const finaliseOffline = async (clinic, openAs) => {
  const consulting = await startConsulting(clinic);
  const screen = await open(openAs, clinic.doctor, {path: visitPath(consulting.visit), ...WIDE});
  await screen.disconnect();
  await screen.add(PARACETAMOL);
  await screen.tap('Finalise');
  await expect(screen.history).toContainText(WILL_SEND);

  const expectSentOnce = async () => {
    await expect(screen.history).toContainText('Sent');
    await expect(screen.history).not.toContainText(WILL_SEND);
    expect(await consulting.inbox()).toMatchObject([{items: [PARACETAMOL]}]);
  };
  return {...consulting, screen, expectSentOnce};
};

test('Acceptance check 10: finalised offline, it outlives a reload and is sent on reconnect', async ({
  clinic,
  openAs,
}) => {
  const {screen, inbox, expectSentOnce} = await finaliseOffline(clinic, openAs);
  await screen.page.reload();
  await expect(screen.history).toContainText(WILL_SEND);
  await screen.expectText(OFFLINE);
  expect(await inbox()).toEqual([]);

  await screen.reconnect();
  await expectSentOnce();
});

test('Acceptance check 10: after a 40-minute outage, a new sign-in sends it', async ({
  server,
  clinic,
  openAs,
}) => {
  const {screen, pharmacy, expectSentOnce} = await finaliseOffline(clinic, openAs);
  await server.moveClock(new Date(Date.now() + 20 * millisecondsInMinute));
  await pharmacy.post('/auth/activity');
  await server.moveClock(new Date(Date.now() + 40 * millisecondsInMinute));

  await screen.reconnect();
  await screen.unlock(clinic.doctor);
  await expectSentOnce();
});

test('a whole visit held offline lands in order', async ({clinic, openAs}) => {
  const doctor = await clinic.addMember({role: 'doctor', displayName: 'Doctor B', isAdmin: true});
  const lab = await clinic.addCentre('lab');
  const screen = await open(openAs, doctor, {path: 'queue', ...WIDE});
  const {page} = screen;
  await screen.disconnect();

  await screen.tap('Check in');
  await screen.field('Name').fill('Asha Rao');
  await screen.field('Or age in years').fill('34');
  await page.getByRole('radio', {name: 'Female'}).click();
  await screen.field('Add an allergy').fill('penicillin');
  await screen.tap('Register and check in');
  await screen.expectText('Not in the queue yet');

  await screen.tap('Call next patient');
  await screen.openTab('Notes');
  await screen.field('Visit notes').fill('Sore throat for three days');
  await screen.add(AMOXICILLIN);
  await screen.tap('Finalise');
  await screen.tap('Confirm and send');
  await screen.tap('Order test');
  await page.getByRole('checkbox', {name: 'Complete blood count'}).click();
  await screen.tap('Send order for 1 test');
  await screen.tap('Follow-up');
  await screen.tap(page.getByText('1 week'));
  await screen.tap('Finish');
  await screen.tap('Back to queue');
  await screen.tap(/changes waiting to send/);
  await screen.expectText('Register Asha Rao');

  await screen.reconnect();
  await screen.expectText('Everything is sent');
  const read = async path => (await doctor.get(path)).items;
  const [{patientId, ...entry}] = await read('/queue?include=closed');
  expect(entry).toMatchObject({token: 1, status: 'done', patient: {name: 'Asha Rao'}});
  expect(await read(`/visits?patientId=${patientId}`)).toMatchObject([
    {status: 'done', notes: 'Sore throat for three days'},
  ]);
  expect(await read(`/prescriptions?patientId=${patientId}`)).toMatchObject([
    {status: 'sent', confirmedWarnings: [{kind: 'allergy'}]},
  ]);
  expect(await read('/followups')).toMatchObject([{patientId}]);
  expect((await lab.get('/orders')).items).toMatchObject([{patientId}]);
});

test('a refused write shows its reason, and is retried, fixed or discarded', async ({
  clinic,
  openAs,
}) => {
  const {patient, visit, inbox} = await startConsulting(clinic);
  const screen = await open(openAs, clinic.doctor, {path: visitPath(visit)});
  await screen.disconnect();
  await screen.add(AMOXICILLIN);
  await screen.tap('Finalise');
  await screen.tap(/waiting to send/);
  await clinic.desk.post(`/patients/${patient.id}/allergies`, {add: ['penicillin']});

  await screen.reconnect();
  await screen.expectText('Needs attention');
  await expect(screen.page.getByRole('main').getByRole('alert')).toContainText(/penicillin/i);
  await expectAccessible(screen.page);
  const refusedAgain = screen.page.waitForResponse(response => response.status() === 409);
  await screen.tap(/^Try again/);
  await refusedAgain;
  await screen.tap(/^Fix/);
  await screen.expectText('Not sent');
  await screen.tap(/^1 change needs attention/);
  await screen.tap(/^Discard:/);
  await screen.tap('Discard');
  await screen.expectText('Everything is sent');
  expect(await inbox()).toEqual([]);
});

test('the lock warns, hides the record, and gives back the draft and the note', async ({
  clinic,
  openAs,
}) => {
  const {visit} = await startConsulting(clinic);
  const screen = drive(await openAs(clinic.doctor, {path: visitPath(visit), ...WIDE}));
  const {page} = screen;
  const jumpTo = minutes => page.evaluate(clockScript(minutes * millisecondsInMinute));
  await screen.add(PARACETAMOL);
  await screen.openTab('Notes');
  await jumpTo(20);
  await screen.field('Visit notes').fill('Cough');

  await jumpTo(49.2);
  await screen.expectText('Still there?');
  await jumpTo(51);
  await screen.expectText('Sign in to carry on');
  await expect(page.locator('body')).not.toContainText(/Test Patient|Paracetamol|Still there/);

  await screen.unlock(clinic.doctor);
  await expect(screen.draft).toContainText(PARACETAMOL.name);
  await screen.openTab('Notes');
  await expect(screen.field('Visit notes')).toHaveValue('Cough');
});

test("sign-out warns of unsent work, and the next patient sees nothing of the doctor's", async ({
  server,
  clinic,
  openAs,
}) => {
  const {screen, inbox} = await finaliseOffline(clinic, openAs);
  const {page} = screen;
  await page.goto('settings');
  await screen.tap('Sign out');
  await screen.tap('Sign out anyway');
  const doctors = async () => (await listSaved(page)).filter(key => key.includes(clinic.doctor.id));
  await expect.poll(async () => String(await doctors())).not.toContain('/cache/');
  expect(String(await doctors())).toContain('/outbox/');

  await screen.reconnect();
  const visitor = await clinic.linkPatient(await clinic.addPatient({name: 'Bina Shah'}));
  await signInBrowser(page, server.url, visitor);
  await page.goto('');
  await screen.openTab('My records');
  await screen.disconnect(['/prescriptions']);
  await screen.expectText(OFFLINE);
  await expect(page.locator('body')).not.toContainText(/Test Patient|Paracetamol|to send/);
  expect(await inbox()).toEqual([]);
});

test('seven tabs stall nothing, send a write once and all hear of it', async ({
  server,
  clinic,
  openAs,
}) => {
  const {desk} = clinic;
  const patient = await clinic.addPatient();
  const screen = drive(await openAs(desk));
  const context = screen.page.context();
  for (let count = 1; count < 7; count++) {
    const page = await context.newPage();
    await signInBrowser(page, server.url, desk);
    await page.goto('');
    await expect(page.getByText('Doctor A').first()).toBeVisible();
  }
  const checkIns = [];
  context.on('request', request => request.url().endsWith('/checkin') && checkIns.push(request));

  await screen.tap(screen.button(/^Check in/).first());
  await screen.tap(screen.page.getByText(patient.name));
  for (const page of context.pages()) {
    await expect(page.getByText(/Position 1/)).toBeVisible();
  }
  expect(checkIns).toHaveLength(1);
});
