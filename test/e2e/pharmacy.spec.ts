import {eq} from 'drizzle-orm';

import {starterItem} from '../../dev/starterItem';
import {auditLog} from '../../server/src/shared/audit/tables';
import {
  AMOXICILLIN,
  CETIRIZINE,
  PANTOPRAZOLE,
  PARACETAMOL,
  startConsulting,
} from '../support/consulting';
import {openConsultation} from './consultation';
import {expect, expectAccessible, reading, test} from './fixtures';
import {expectSaved, goOffline, MEDICINES} from './goOffline';
import {userOn} from './userOn';

const openAtCounter = async (openAs, pharmacy) => {
  const counter = userOn(await openAs(pharmacy));
  await counter.press(/Test Patient/);
  await expect(counter.find('button', 'Mark dispensed')).toBeVisible();
  return counter;
};

test('a second dose of an undispensed medicine replaces the first, offline too, and keeps the rest', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const stronger = starterItem('Paracetamol 650 mg tablet');
  await consulting.prescribe([PARACETAMOL, CETIRIZINE]);
  const screen = await openConsultation(openAs, consulting, {serviceWorkers: 'allow'});
  await screen.add(stronger);
  await expect(screen.draft).toContainText('has yet to dispense');
  await goOffline(screen.page, MEDICINES);

  await screen.tap('Finalise');
  await expectAccessible(screen.page);
  await screen.tap('Keep both');
  await screen.expectText('Confirm and send');
  await screen.tap('Go back');
  await screen.tap('Finalise');
  await screen.tap('Replace it');
  await expect(screen.history.filter({hasText: PARACETAMOL.name})).toHaveCount(0);
  await screen.page.context().setOffline(false);
  await expect
    .poll(() => consulting.inbox('?status=sent'))
    .toMatchObject([{items: [stronger]}, {items: [CETIRIZINE]}]);

  await clinic.desk.delete(`/centres/${consulting.pharmacy.centreId}`);
  await screen.expectText('Pharmacy unlinked');
});

test("a late allergy is asked about, and a colleague's shortage is kept and supplied later", async ({
  clinic,
  openAs,
}) => {
  const {pharmacy, patient, prescribe, history} = await startConsulting(clinic, {allergies: []});
  const {id} = await prescribe([AMOXICILLIN, CETIRIZINE, PANTOPRAZOLE]);
  const counter = await openAtCounter(openAs, pharmacy);
  await counter.tick(`Not supplied: ${PANTOPRAZOLE.name}`);
  await pharmacy.patch(`/prescriptions/${id}`, {notSupplied: [CETIRIZINE.medicineId]});
  await clinic.desk.post(`/patients/${patient.id}/allergies`, {add: ['Penicillin']});
  await counter.sees('New since the doctor sent this');
  await expect(counter.find('checkbox', `Not supplied: ${CETIRIZINE.name}`)).toBeChecked();

  await counter.press('Mark dispensed');
  await counter.inDialog().sees('Recorded allergy');
  await counter.press('Dispense anyway');
  await counter.sees('Nothing is waiting');
  await counter.openTab('Done');
  await counter.press(/2 not supplied/);
  await counter.sees('Allergies: Penicillin');
  await expectAccessible(counter.page);
  await counter.press(`Supply now: ${CETIRIZINE.name}`, 'Supply now');
  await expect.poll(history).toMatchObject([{notSupplied: [PANTOPRAZOLE.medicineId]}]);
});

test('on a silent line the counter is warned in seconds, and the doctor hears what was handed over', async ({
  clinic,
  openAs,
}) => {
  const {pharmacy, prescribe} = await startConsulting(clinic);
  const {id} = await prescribe([AMOXICILLIN]);
  const counter = await openAtCounter(openAs, pharmacy);
  let unanswered;
  await counter.page.route(reading(`/prescriptions/${id}`), route =>
    unanswered ? route.continue() : (unanswered = route.request()),
  );
  await expect.poll(() => unanswered).toBeDefined();
  await counter.sees('Could not check for a cancellation');
  expect(unanswered.failure(), 'the warning must come before the time-out').toBeNull();

  await counter.page.context().setOffline(true);
  await counter.press('Mark dispensed');
  await counter.sees('Will send when online');
  await clinic.doctor.patch(`/prescriptions/${id}`, {status: 'cancelled'});
  await counter.page.context().setOffline(false);

  const doctor = userOn(await openAs(clinic.doctor, {path: 'notices'}));
  await doctor.press(/Call a patient now/);
  await doctor.sees('Handed over although cancelled');
});

test('a new prescription logs one copy, and the inbox is searched and opened offline', async ({
  server,
  clinic,
  openAs,
}) => {
  const {pharmacy, patient, prescribe} = await startConsulting(clinic);
  for (const item of [PARACETAMOL, CETIRIZINE, PANTOPRAZOLE]) {
    await prescribe([item]);
  }
  await clinic.desk.patch(`/patients/${patient.id}`, {name: 'Meera Nair'});
  const countLogged = async () =>
    (await server.db.select().from(auditLog).where(eq(auditLog.memberId, pharmacy.id))).filter(
      ({action}) => action.startsWith('prescription.'),
    ).length;
  const counter = userOn(await openAs(pharmacy, {serviceWorkers: 'allow'}));
  await expect.poll(countLogged).toBe(3);
  const {id} = await prescribe([AMOXICILLIN]);
  await expectSaved(counter.page, [`/prescriptions/${id}`]);
  expect(await countLogged()).toBe(4);

  const rows = counter.find('button', /Meera Nair.*Prescribed for Test Patient/);
  await rows.last().click();
  await counter.sees("The patient's details have changed");
  await counter.page.goBack();
  await goOffline(counter.page);
  await counter.page.getByRole('searchbox').fill('asha');
  await counter.sees('Nothing matches');
  await counter.page.getByRole('searchbox').fill('test pat');
  await expect(rows).toHaveCount(3);
  await counter.page.getByRole('searchbox').fill('meera');
  await counter
    .find('button', /Meera Nair/)
    .filter({hasNotText: 'Prescribed for'})
    .click();
  await counter.sees(AMOXICILLIN.name);
});

test('a cancellation names its patient, and an open counter adds nothing untrue to the log', async ({
  clinic,
  openAs,
}) => {
  const {desk, doctor, pharmacy, prescribe} = await startConsulting(clinic);
  const {id} = await prescribe([PARACETAMOL]);
  const {id: patientId} = await clinic.addPatient({name: 'Meera Nair'});
  const {id: visitId} = await doctor.post('/visits', {patientId});
  const other = await prescribe([CETIRIZINE], {visitId});
  const logged = async query =>
    (await desk.get(`/audit?entityId=${id}&${query}`)).items.map(({action}) => action);
  await userOn(await openAs(doctor, {path: `prescriptions/${id}`})).sees(PARACETAMOL.name);
  const counter = await openAtCounter(openAs, pharmacy);

  await doctor.patch(`/prescriptions/${other.id}`, {status: 'cancelled'});
  await counter.sees(/Prescription cancelled.*Meera Nair/);
  expect(await logged(`type=views&memberId=${doctor.id}`)).toEqual(['prescription.viewed']);

  await desk.delete(`/centres/${pharmacy.centreId}`);
  await expect(counter.text(PARACETAMOL.name)).toBeHidden();
  expect((await pharmacy.get('/notices')).items).toEqual([]);
  await counter.sees('Access denied');
  await expect(async () => {
    const refusals = await logged('type=refusals');
    // Long enough for another check, were the counter still making them.
    await counter.page.waitForTimeout(5000);
    expect(await logged('type=refusals')).toEqual(refusals);
    expect(refusals.length).toBeLessThan(4);
  }).toPass({timeout: 30_000});
});
