import {millisecondsInMinute} from 'date-fns/constants';

import {CETIRIZINE, PARACETAMOL} from '../support/consulting';
import {clockScript} from '../support/setClock';
import {visitPath} from './consultation';
import {expect, expectAccessible, test, WIDE} from './fixtures';
import {goOffline} from './goOffline';
import {userOn} from './userOn';

test.afterEach(({server}) => server.moveClock(new Date()));

test("the day's latest of each vital shows, and a wrong reading stays listed", async ({
  clinic,
  openAs,
}) => {
  const {desk, doctor} = clinic;
  const {id: patientId} = await clinic.addPatient();
  const record = measures => desk.post('/vitals', {patientId, ...measures});
  await record({
    weightKg: 70,
    systolic: 130,
    diastolic: 85,
    pulse: 66,
    takenAt: '2026-10-01T05:00:00Z',
  });
  await record({systolic: 190, diastolic: 115});
  await record({weightKg: 27});
  const visit = await doctor.post('/visits', {patientId});
  const user = userOn(await openAs(doctor, {path: visitPath(visit), ...WIDE}));
  await user.sees('BP: 190/115');
  await expect(user.text('Pulse: 66')).toBeHidden();

  await user.openTab('Notes');
  await expect(user.find('group', 'BP: 190/115')).toBeVisible();
  await user.sees('Blood pressure (mmHg)');
  await user.sees('Weight (kg)');
  await user.press('Earlier readings');
  await user.sees('Weight 70 kg · BP 130/85 · Pulse 66');

  await user.press('Correct: Weight 27 kg');
  await user.fill({'Weight (kg)': '72'});
  await user.press('Save');
  await user.sees(/Corrected by Doctor A.*Before: Weight 27 kg/);
  await user.press('Correct: BP 190/115', 'Mark as entered in error', 'Entered in error');
  await user.sees(/Entered in error · Doctor A · Today/);
  await expect(user.text('BP: 190/115')).toBeHidden();
  await expectAccessible(user.page);
});

test('a finished visit is amended offline, and shows what it said before', async ({
  clinic,
  openAs,
}) => {
  const {desk, doctor} = clinic;
  const {id: patientId} = await clinic.addPatient();
  const visit = await doctor.post('/visits', {patientId});
  await doctor.patch(`/visits/${visit.id}`, {
    diagnosis: 'Dengue',
    notes: 'Fever for 3 days',
    status: 'done',
  });
  const user = userOn(await openAs(doctor, {path: visitPath(visit), serviceWorkers: 'allow'}));
  await user.sees('Fever for 3 days');
  await goOffline(user.page);
  await user.press('Amend');
  await user.fill({Diagnosis: 'Malaria'});
  await user.press('Save');
  await user.sees('Diagnosis before: Dengue');
  await user.page.context().setOffline(false);

  const colleague = userOn(await openAs(desk, {path: `patients/${patientId}`}));
  await colleague.openTab('Notes');
  await colleague.sees('Malaria');
  await colleague.sees(/Amended by Doctor A · Today/);
  await colleague.sees('Diagnosis before: Dengue');
  await expect(colleague.find('button', 'Amend')).toBeHidden();
  await expect(user.page.getByText('Diagnosis before: Dengue')).toHaveCount(1);
  await expectAccessible(colleague.page);
});

test('an offline consultation keeps its length, and its copies are logged as views only once opened', async ({
  clinic,
  server,
  openAs,
}) => {
  const {desk, doctor} = clinic;
  const {id: patientId} = await clinic.addPatient({name: 'Asha Rao'});
  const {id: visitId} = await doctor.post('/visits', {patientId});
  await doctor.post('/prescriptions', {visitId, status: 'sent', items: [PARACETAMOL]});
  await doctor.patch(`/visits/${visitId}`, {notes: 'Sore throat', status: 'done'});
  const other = await doctor.post('/visits', {patientId: (await clinic.addPatient()).id});
  const draft = await doctor.post('/prescriptions', {
    visitId: other.id,
    status: 'draft',
    items: [CETIRIZINE],
  });
  await desk.post('/waitlist/checkin', {patientId, doctorId: doctor.id});
  const logged = async query => (await desk.get(`/audit?${query}`)).items.map(({action}) => action);

  const user = userOn(await openAs(doctor, {serviceWorkers: 'allow', ...WIDE}));
  await expect
    .poll(() => logged(`type=copies&patientId=${patientId}`))
    .toEqual(expect.arrayContaining(['prescription.copied', 'visit.copied']));
  await expect.poll(() => logged('type=copies')).toContain('patient.copied');
  await goOffline(user.page, ['/prescriptions?patientId', '/visits?patientId']);
  expect(await logged('type=views')).toEqual([]);

  await user.press(/^(?!Actions).*Asha Rao/);
  await user.sees(PARACETAMOL.name);
  await user.openTab('Notes');
  await user.sees('Sore throat');
  await user.page.evaluate(clockScript(8 * millisecondsInMinute));
  await user.press(/^Finish/);
  await user.sees('Visit finished');
  await server.moveClock(new Date(Date.now() + 20 * millisecondsInMinute));
  await user.page.context().setOffline(false);

  await expect
    .poll(async () => JSON.stringify(await desk.get('/summary?period=day')))
    .toMatch(/"consultMin":8\b/);
  await expect
    .poll(() => logged(`type=views&patientId=${patientId}`))
    .toEqual(
      expect.arrayContaining([
        'patient.viewedOffline',
        'prescription.viewedOffline',
        'visit.viewedOffline',
      ]),
    );
  expect(await logged(`type=views&entityId=${draft.id}`)).toEqual([]);
  await user.page.goto(visitPath(other));
  await expect
    .poll(() => logged(`type=views&entityId=${draft.id}`))
    .toEqual(['prescription.viewedOffline']);

  const admin = userOn(await openAs(desk, {path: 'audit-log'}));
  await admin.sees(/Their device saved a copy|Viewed/);
  await admin.press('Action', 'Changes');
  await admin.sees('Called a patient in');
  await admin.sees(/Done offline: 24 Nov 2026/);
  await expect(admin.text(/Their device saved a copy|Viewed/)).toBeHidden();
});
