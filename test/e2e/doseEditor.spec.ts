import {starterItem} from '../../dev/starterItem';
import {PARACETAMOL, startConsulting} from '../support/consulting';
import {openConsultation} from './consultation';
import {expect, expectAccessible, expectActions, test} from './fixtures';
import {goOffline, MEDICINES} from './goOffline';

const LAPTOP = {viewport: {width: 1280, height: 720}};
const SYRUP = {name: 'Paracetamol 250 mg/5 ml suspension'};

const edit = (screen, index = 0) => screen.tap(screen.draft.nth(index).getByRole('button').first());

const expectNothingBelowTheFold = async ({dialog}) => {
  const hidden = await dialog.evaluate(sheet =>
    Math.max(...[...sheet.querySelectorAll('div')].map(box => box.scrollHeight - box.clientHeight)),
  );
  expect(hidden).toBeLessThan(4);
};

const finalise = async (screen, {inbox}) => {
  await screen.tap('Finalise');
  await expect.poll(() => inbox()).toHaveLength(1);
  return (await inbox())[0];
};

test('the editor shows the patient, both sentences and the quantity, and switches strength in place', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic, {dob: undefined, ageYears: 40, language: 'hi'});
  await clinic.doctor.post('/vitals', {patientId: consulting.patient.id, weightKg: 61});
  const screen = await openConsultation(openAs, consulting, LAPTOP);
  await screen.add(PARACETAMOL);
  await edit(screen);
  await expect(screen.dialog).toContainText(/40 years · 61 kg/);

  await screen.type('Frequency', '');
  await screen.tap('Save');
  await expect(screen.dialog.getByRole('alert')).toHaveText('Say when to take it.');
  await screen.tap(screen.chip('1-0-1'));
  await expect(screen.dialog.getByRole('alert')).toHaveCount(0);
  await expect(screen.preview).toContainText('1 tablet morning and night for 3 days, after food');
  await expect(screen.preview).toContainText('1 गोली सुबह और रात को, 3 दिन तक, खाने के बाद');
  await screen.type('Quantity', '8');
  await screen.tap(screen.chip('5 days'));
  await expect(screen.field('Quantity')).toHaveValue('10');

  await screen.tap(screen.chip('650 mg'));
  await expect(screen.preview).toContainText('Strength changed: now 1 tablet = 650 mg');
  await screen.type('Quantity', '15');
  await expectNothingBelowTheFold(screen);
  await expectAccessible(screen.page);
  await screen.tap('Save');

  await screen.add({name: 'Moxifloxacin 0.5% eye drops'});
  await edit(screen, 1);
  await screen.tap(screen.chip('Left'));
  await screen.tap(screen.chip('bottle'));
  await screen.tap('Save');
  expect((await finalise(screen, consulting)).items).toMatchObject([
    {name: 'Paracetamol 650 mg tablet', days: 5, quantity: {amount: 15, unit: 'tablet'}},
    {directions: {site: {part: 'eye', side: 'left'}}, quantity: {amount: 1, unit: 'bottle'}},
  ]);
});

test('"Then…" builds a taper, which reopens as its steps and keeps its days', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic, {language: 'hi'});
  const screen = await openConsultation(openAs, consulting, LAPTOP);
  await screen.type(screen.searchBox, 'prednisolone 10 4 tabs 1-0-0 3d');
  await expect(screen.result('Prednisolone 10 mg tablet')).toBeVisible();
  await screen.enter();
  await edit(screen);
  for (const [index, dose] of ['3 tablets', '9 tablets', '2', '1 tab'].entries()) {
    await screen.tap('Then…');
    await expect(screen.field(`Dose, step ${index + 2}`)).toBeFocused();
    await screen.page.keyboard.type(dose);
  }
  await screen.tap('Remove step 3');
  await expect(screen.field('Quantity')).toHaveValue('30');
  await screen.tap('Save');

  await screen.add(PARACETAMOL);
  await screen.tap('Days for all');
  await screen.tap(screen.chip('5 days'));
  await screen.expectText('Prednisolone 10 mg tablet: has steps');
  await expect(screen.draft).toContainText([
    /4 tablets in the morning for 3 days, then 3 tablets.*then 2 tablets.*then 1 tablet.*30\stablets/,
    'for 5 days',
  ]);
  await edit(screen);
  await expect(screen.field('Dose, step 3')).toHaveValue('2 tablets');
  await expect(screen.field('Days, step 4')).toHaveValue('3');
  await expectNothingBelowTheFold(screen);
});

test('text with two meanings needs one picked, and unread text prints as typed', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const items = [starterItem(SYRUP.name, {dose: '5 ml', frequency: '2.5-0-2.5', days: 5})];
  await clinic.doctor.post('/groups', {name: 'Fever', items});
  const screen = await openConsultation(openAs, consulting);
  await screen.tap('Fever');
  await expect(screen.draft).toContainText('tap to choose what this means');
  await edit(screen);
  await screen.tap('Save');
  await expect(screen.dialog.getByRole('alert')).toHaveText(
    'Tap what you mean, or change the text.',
  );
  await expect(screen.button('5 ml morning and night for 5 days')).toBeVisible();
  await screen.tap('2.5 ml morning and night for 5 days');
  await screen.tap('Save');
  await expect(screen.draft).toContainText(/2.5 ml morning and night for 5 days · Total\s25\sml/);

  await edit(screen);
  await screen.type('Frequency', 'BD as per chart');
  await expect(screen.preview).toContainText('“as per chart” was not understood');
  await screen.tap('Save');
  await expect(screen.draft).toContainText(/BD as per chart.*Not read: prints as typed/);
});

test('one typed line shows its reading and is sent in three actions; Enter takes no guess @actions', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const screen = await openConsultation(openAs, consulting, LAPTOP);
  await screen.type(screen.searchBox, 'amoxycilin 500 tds 5d');
  await screen.expectText('Similar name. Check it');
  await screen.enter();
  await screen.enter();
  await screen.type(screen.searchBox, 'dolo 650 biweekly 28d');
  await screen.enter();
  await expect(screen.field('Frequency')).toHaveValue('biweekly 28d');
  await expect(screen.button(/^1 tablet once every 2 weeks for 28 days/)).toBeVisible();
  await screen.tap('Cancel');
  await expect(screen.draft).toHaveCount(0);

  screen.actions = 0;
  const reading = '1 tablet morning and night for 5 days, after food';
  await screen.type(screen.searchBox, 'dolo 650 1-0-1 5d af');
  await expect(screen.result('Dolo 650 tablet')).toContainText(reading);
  await screen.enter();
  await expect(screen.draft).toContainText(/Dolo 650 tablet\s*Paracetamol 650 mg/);
  const {items} = await finalise(screen, consulting);
  expectActions('Any medicine with its own directions, typed on one line, sent', screen.actions, 3);
  expect(items).toMatchObject([{wording: {en: reading}, quantity: {amount: 10}}]);
});

test("a child's syrup by weight is sent in four actions @actions", async ({clinic, openAs}) => {
  const consulting = await startConsulting(clinic, {dob: undefined, ageYears: 2});
  await clinic.doctor.post('/vitals', {patientId: consulting.patient.id, weightKg: 12});
  const screen = await openConsultation(openAs, consulting);
  await screen.expectText('Weight: 12 kg (Today)');
  await screen.add(SYRUP);
  await screen.expectText('15 mg/kg × 12 kg = 180 mg ≈ 3.5 ml');
  await screen.tap('Save');
  expect((await finalise(screen, consulting)).items).toMatchObject([{dose: '3.5 ml'}]);
  expectActions("A child's syrup by weight, sent", screen.actions, 4);
});

test('a child with no weight is weighed in the editor, offline too, and the dose follows the strength', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic, {dob: undefined, ageYears: 2});
  const screen = await openConsultation(openAs, consulting, {...LAPTOP, serviceWorkers: 'allow'});
  await screen.add(SYRUP);
  await expect(screen.field('Weight (kg)')).toBeFocused();
  await goOffline(screen.page, MEDICINES);
  await screen.page.keyboard.type('12');
  await expect(screen.field('Dose')).toHaveValue('3.5 ml');
  await screen.tap(screen.chip('120 mg/5 ml'));
  await expect(screen.field('Dose')).toHaveValue('7.5 ml');
  await expectNothingBelowTheFold(screen);
  await screen.tap('Save');
  await screen.tap('Finalise');
  await expect(screen.history).toContainText(/7.5 ml.*Will send when online/);

  await screen.page.context().setOffline(false);
  await expect
    .poll(() => consulting.inbox())
    .toMatchObject([{signed: {patient: {weightKg: 12}}, confirmedWarnings: []}]);
});

test('six medicines are repeated for 90 days in four actions @actions', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const {doctor, patient} = consulting;
  const items = [
    'Amlodipine 5 mg tablet',
    'Telmisartan 40 mg tablet',
    'Metformin 500 mg tablet',
    'Atorvastatin 10 mg tablet',
    'Aspirin 75 mg tablet',
    'Sitagliptin 100 mg tablet',
  ].map(name => starterItem(name, {dose: '1 tablet', frequency: 'OD', days: 30}));
  await consulting.prescribe(items, {pharmacyId: null});
  const visit = await doctor.post('/visits', {patientId: patient.id});
  const screen = await openConsultation(openAs, {doctor, visit});

  await screen.tap(/^Repeat last/);
  await screen.tap('Days for all');
  await screen.tap(screen.chip('90 days'));
  const sent = await finalise(screen, consulting);
  expectActions('Repeat six medicines for 90 days, sent', screen.actions, 4);
  expect(sent.items).toMatchObject(items.map(({name}) => ({name, quantity: {amount: 90}})));
});

test("a group takes a medicine's current name and flags it if retired; a second name is warned of", async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const {doctor} = clinic;
  const {id} = await doctor.post('/medicines', {name: 'Zorvix', form: 'tablet'});
  await doctor.post('/groups', {
    name: 'Old',
    items: [{...PARACETAMOL, medicineId: id, name: 'Zorvix'}],
  });
  await doctor.patch(`/medicines/${id}`, {name: 'Zorvix Forte', isRetired: true});
  const screen = await openConsultation(openAs, consulting, LAPTOP);

  await screen.type(screen.searchBox, 'zorvix forte');
  await screen.tap('Add a medicine');
  await expect(screen.dialog).toContainText('already a medicine called “Zorvix Forte”');
  await screen.tap('Cancel');
  await screen.searchBox.clear();
  await screen.tap('Old');
  await expect(screen.draft).toContainText(/Zorvix Forte.*has retired this medicine/);
  await screen.tap('Save as group');
  await screen.type('Group name', 'old');
  await expect(screen.dialog).toContainText('already a group called “Old”');
});
