import {starterItem} from '../../dev/starterItem';
import {
  AMOXICILLIN,
  CETIRIZINE,
  PANTOPRAZOLE,
  PARACETAMOL,
  startConsulting,
} from '../support/consulting';
import {consultationOn, openConsultation} from './consultation';
import {expect, expectAccessible, expectActions, reading, test, WIDE} from './fixtures';
import {goOffline, MEDICINES} from './goOffline';

const SUSPENSION = starterItem('Amoxicillin 250 mg/5 ml suspension');
const FEVER = {name: 'Fever', items: [PARACETAMOL, CETIRIZINE, PANTOPRAZOLE]};

test('Acceptance check 4: a group chip adds its three items, and is sent in two actions @actions', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  await clinic.doctor.post('/groups', FEVER);
  const screen = await openConsultation(openAs, consulting);

  await screen.tap('Fever');
  await expect(screen.draft).toContainText(FEVER.items.map(item => item.name));
  await expectAccessible(screen.page);
  await screen.tap('Finalise');
  await screen.expectText('Sent to Test pharmacy');
  expect(await consulting.inbox()).toMatchObject([{items: FEVER.items}]);
  expectActions('A group, sent', screen.actions, 2);
});

test('Acceptance check 5: the same medicine again says "Already added"', async ({
  clinic,
  openAs,
}) => {
  const screen = await openConsultation(openAs, await startConsulting(clinic));
  await screen.add(PARACETAMOL);
  await screen.add(PARACETAMOL);
  await screen.expectText('Already added');
  await expect(screen.draft).toHaveCount(1);
  await expect(screen.draft).toContainText('Starter dose');
});

test('Acceptance check 6: an allergen, by search, group or repeat, is sent only after confirmation', async ({
  clinic,
  openAs,
}) => {
  const {doctor, patient, prescribe, inbox} = await startConsulting(clinic);
  await prescribe([AMOXICILLIN], {pharmacyId: null});
  await doctor.post(`/patients/${patient.id}/allergies`, {add: ['amoxicillin']});
  await doctor.post('/groups', {name: 'Throat', items: [AMOXICILLIN]});
  const screen = await openConsultation(openAs, {
    doctor,
    visit: await doctor.post('/visits', {patientId: patient.id}),
  });

  for (const source of ['Throat', /^Repeat last/]) {
    await screen.tap(source);
    await expect(screen.draft).toContainText(/allerg/i);
    await screen.tap('Finalise');
    await expect(screen.dialog).toContainText('Allergy');
    await screen.tap('Go back');
    await screen.tap(`Remove ${AMOXICILLIN.name}`);
  }
  await screen.searchBox.fill('amoxycilin 500');
  await expect(screen.result(AMOXICILLIN.name)).toContainText('Allergy: amoxicillin');
  await screen.tap(screen.result(AMOXICILLIN.name));
  await screen.tap('Finalise');
  await expect(screen.dialog).toContainText(AMOXICILLIN.name);
  expect(await inbox()).toEqual([]);

  await screen.tap('Confirm and send');
  await expect.poll(() => inbox()).toMatchObject([{confirmedWarnings: [{kind: 'allergy'}]}]);
});

test('Acceptance check 7: Finalise is disabled while the draft is empty; search sends in three actions, a frequent medicine in two @actions', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const screen = await openConsultation(openAs, consulting);
  await screen.expectText('Allergies: Not asked');
  await expect(screen.button('Finalise')).toBeDisabled();

  await screen.add(CETIRIZINE);
  await screen.tap('Finalise');
  await expect.poll(() => consulting.inbox()).toHaveLength(1);
  expectActions('Any medicine by search, sent', screen.actions, 3);
  await expect(screen.button('Finalise')).toBeDisabled();

  const [first] = await consulting.inbox();
  await consulting.pharmacy.patch(`/prescriptions/${first.id}`, {status: 'dispensed'});
  await screen.expectText('Dispensed');
  screen.actions = 0;
  await screen.tap(CETIRIZINE.name);
  await expect(screen.draft).not.toContainText('Starter dose');
  await screen.tap('Finalise', {clickCount: 2});
  expectActions('One frequent medicine, sent', screen.actions, 2);
  await expect(screen.page.getByText('Sent', {exact: true})).toHaveCount(1);
  expect(await consulting.inbox()).toHaveLength(2);
});

test('Acceptance check 12: History lists five past prescriptions, newest first, with doses as typed', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const doses = ['0.25 mg', '2.5 ml', '1/2 tablet', '1 tablet', '250 mg'];
  for (const dose of doses) {
    const {medicineId, name} = dose.endsWith('ml') ? SUSPENSION : PARACETAMOL;
    await consulting.prescribe([{...PARACETAMOL, medicineId, name, dose}], {pharmacyId: null});
  }
  const screen = await openConsultation(openAs, consulting);
  await screen.openTab('History');
  await expect(screen.history).toHaveCount(5);
  await expect(screen.history).toContainText(doses.reverse());
});

test('a whole repeat visit takes six actions, and nothing of it shows under the next patient @actions', async ({
  clinic,
  openAs,
}) => {
  const {desk, doctor, pharmacy, patient, visit, prescribe, inbox} = await startConsulting(clinic);
  const last = await prescribe(FEVER.items);
  await pharmacy.patch(`/prescriptions/${last.id}`, {status: 'dispensed'});
  await doctor.patch(`/visits/${visit.id}`, {status: 'done'});
  for (const {id} of [patient, await clinic.addPatient({name: 'Second Patient'})]) {
    await desk.post('/waitlist/checkin', {patientId: id, doctorId: doctor.id});
  }
  const screen = consultationOn(await openAs(doctor));
  const {page} = screen;

  await screen.tap(page.getByRole('button', {name: /Test Patient/}).first());
  const toOpen = screen.actions;
  await screen.tap(/^Repeat last/);
  const delayed = [];
  await page.route(reading(`/prescriptions?patientId=${patient.id}`), route => delayed.push(route));
  await screen.tap('Finalise');
  expectActions('The last prescription again, sent', screen.actions - toOpen, 2);
  await expect.poll(() => delayed.length).toBeGreaterThan(0);
  await screen.tap('Follow-up');
  await screen.tap(page.getByRole('radio', {name: '1 week'}));
  await screen.tap('Finish');
  expectActions('A whole repeat visit', screen.actions, 6);

  await screen.tap('Open token 2: Second Patient');
  await screen.openTab('History');
  await Promise.all(delayed.map(route => route.continue()));
  await screen.expectText('No prescriptions yet.');
  await screen.openTab('Prescribe');
  await expect(screen.draft).toHaveCount(0);
  await expect(screen.history).toHaveCount(0);
  await expect
    .poll(async () => (await desk.get('/queue')).items)
    .toMatchObject([{token: 2, status: 'in_consultation'}]);
  expect(await inbox()).toHaveLength(2);
  expect((await desk.get('/followups')).items).toMatchObject([{patientId: patient.id}]);
});

test('an allergy recorded while Finalise waits offline leaves a lasting "Not sent"', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const screen = await openConsultation(openAs, consulting, {serviceWorkers: 'allow'});
  const {page} = screen;
  await screen.add(AMOXICILLIN);
  await goOffline(page, MEDICINES);
  await screen.tap('Finalise');
  await expect(screen.history).toContainText(/Will send when online.*Pharmacy not told yet/);
  await screen.tap('Finish');
  await screen.tap('Back to queue');

  await clinic.desk.post(`/patients/${consulting.patient.id}/allergies`, {add: ['penicillin']});
  await page.context().setOffline(false);
  const notSent = screen.button(/Test Patient.*Not sent/);
  await expect(notSent).toBeVisible();
  await page.reload();
  await screen.tap(notSent);
  expect(await consulting.inbox()).toEqual([]);

  await screen.tap('Finalise');
  await expect(screen.dialog).toContainText('penicillin');
  await screen.tap('Confirm and send');
  await expect.poll(() => consulting.inbox()).toHaveLength(1);
});

test('at a desk: keyboard, dose editor, own medicine, a second device, then cancel and copy', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const screen = await openConsultation(openAs, consulting, WIDE);
  const {page} = screen;
  await expect(screen.searchBox).toBeFocused();
  await page.keyboard.type('warfarin 5');
  await expect(screen.result('Warfarin 5 mg tablet')).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', {name: 'Dose'}).fill('1/2 tablet');
  for (const name of ['0-0-1', '30 days', 'After food']) {
    await page.getByRole('radio', {name}).click();
  }
  await page.getByRole('checkbox', {name: 'Make this my default'}).click();
  await screen.tap('Save');

  await screen.searchBox.fill('Zorvix');
  await screen.tap('Add a medicine');
  await page.getByRole('textbox', {name: 'Dose'}).fill('2.5 ml');
  await page.getByRole('textbox', {name: 'Frequency'}).fill('BD');
  await page.getByRole('textbox', {name: 'Days'}).fill('3');
  await screen.tap('Save');
  await expect(screen.draft).toContainText([
    /1\/2 tablet.*30\sdays.*after food.*15\stablets/,
    /Checked by name only/i,
  ]);
  await screen.tap('Save as group');
  await page.getByRole('textbox', {name: 'Group name'}).fill('Clots');
  await screen.tap('Save');
  await screen.openTab('Notes');
  await page.getByRole('textbox', {name: 'Visit notes'}).fill('INR in a week');
  await expect
    .poll(async () => (await clinic.doctor.get('/habits')).ownDefaults)
    .toMatchObject([{dose: '1/2 tablet'}]);

  const phone = await openConsultation(openAs, consulting);
  await expect(phone.draft).toHaveCount(2);
  await expect(phone.button('Clots')).toBeVisible();
  await phone.openTab('Notes');
  await expect(phone.page.getByRole('textbox', {name: 'Visit notes'})).toHaveValue('INR in a week');
  await phone.tap('Finalise');
  await expect(screen.draft).toHaveCount(0);

  await screen.openTab('History');
  await screen.tap(/^Open prescription/);
  await screen.tap('Cancel and copy');
  await screen.dialog.getByRole('button', {name: 'Cancel and copy'}).click();
  await expect(screen.draft).toHaveCount(2);
  await expect(screen.history).toContainText('Cancelled');
  await screen.tap('Finish');
  await screen.tap('Discard');
  await screen.expectText('Visit finished');
  await phone.expectText('Visit finished');
  await expect
    .poll(async () => (await clinic.doctor.get('/prescriptions?status=draft')).items)
    .toEqual([]);
});

test('a doctor sets their details, keeps a group and records vitals', async ({clinic, openAs}) => {
  const {doctor, patient} = await startConsulting(clinic);
  const screen = consultationOn(await openAs(doctor, {path: 'settings'}));
  const save = async (name, text) => {
    await screen.page.getByRole('textbox', {name}).fill(text);
    await screen.tap('Save');
  };
  await screen.tap(/^Qualification/);
  await save('Qualification', 'MBBS');
  await screen.tap(/^Default pharmacy/);
  await screen.tap('No pharmacy (print)');
  await expect
    .poll(async () => (await doctor.get('/auth/session')).member)
    .toMatchObject({qualification: 'MBBS', defaultPharmacyId: null});

  await screen.tap('Medicine groups');
  await screen.tap('New group');
  await screen.add(CETIRIZINE);
  await save('Group name', 'Cold');
  await screen.tap(/^Cold/);
  await expect
    .poll(async () => (await doctor.get('/groups')).items)
    .toMatchObject([{name: 'Cold', items: [CETIRIZINE]}]);
  await screen.tap('Delete group');
  await screen.tap('Delete');
  await screen.expectText('No groups yet');

  await screen.page.goto(`patients/${patient.id}`);
  await screen.tap('More');
  await screen.tap('Add vitals');
  await save('Weight (kg)', '61,5');
  await screen.expectText('Weight: 61.5 kg (Today)');
});
