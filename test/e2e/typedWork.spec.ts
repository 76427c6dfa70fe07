import {millisecondsInMinute} from 'date-fns/constants';

import {PARACETAMOL, startConsulting} from '../support/consulting';
import {REPORT_PDF, startOrdering} from '../support/ordering';
import {clockScript} from '../support/setClock';
import {signInBrowser} from '../support/signInBrowser';
import {openConsultation} from './consultation';
import {expect, expectAccessible, test, WIDE} from './fixtures';
import {listSaved} from './listSaved';
import {userOn} from './userOn';

const UNFINISHED = /unfinished form/;

const countSaved = async (page, part) =>
  (await listSaved(page)).filter(key => key.includes(part)).length;

const expectSavedForms = (page, count) =>
  expect.poll(() => countSaved(page, '/drafts/form/')).toBe(count);

const reloadOnceSaved = async (page, count = 1) => {
  await expectSavedForms(page, count);
  // A read waits for the save in progress, and the last keystroke's may have been behind that one.
  await expectSavedForms(page, count);
  await page.reload();
};

const lockAndUnlock = async (user, {password}) => {
  await user.page.evaluate(clockScript(31 * millisecondsInMinute));
  await user.sees('Sign in to carry on');
  await user.fill({Password: password});
  await user.press('Sign in');
};

const expectValues = async (user, values) => {
  for (const [name, value] of Object.entries(values)) {
    await expect(user.find('textbox', name)).toHaveValue(value);
  }
};

test('a half-typed registration outlives the lock and a reload, for its member alone', async ({
  server,
  clinic,
  openAs,
}) => {
  const desk = userOn(await openAs(clinic.desk, {path: 'check-in'}));
  const {page} = desk;
  const typed = {Name: 'Asha Rao', Phone: '98220', 'Add an allergy': 'Penic'};
  await desk.openTab('New patient');
  await desk.fill(typed);

  await lockAndUnlock(desk, clinic.desk);
  await expectValues(desk, typed);
  await desk.sees('Not saved yet');
  await expectAccessible(page);

  await signInBrowser(
    page,
    server.url,
    await clinic.addMember({role: 'staff', displayName: 'Desk B'}),
  );
  await page.goto('register');
  await expectValues(desk, {Name: ''});
  await signInBrowser(page, server.url, clinic.desk);
  await page.goto('check-in');
  await expectValues(desk, typed);

  await desk.fill({Phone: '', 'Or age in years': '34'});
  await desk.choose('Female');
  await desk.press('Register and check in');
  await desk.sees('Position 1');
  await expectSavedForms(page, 0);
});

test("a lab's file and summary outlive a toast's Open and a reload, under their own order", async ({
  clinic,
  openAs,
}) => {
  const {lab, doctor, order, patient} = await startOrdering(clinic);
  const first = await order();
  const centre = userOn(await openAs(lab, {path: `orders/${first.id}`, ...WIDE}));
  const {page} = centre;
  await centre.press(/^Attach the report/);
  const chooser = page.waitForEvent('filechooser');
  await centre.press(/^Choose a file/);
  await (
    await chooser
  ).setFiles({name: 'count.pdf', mimeType: 'application/pdf', buffer: REPORT_PDF});
  await centre.sees('count.pdf');
  await centre.fill({Summary: 'Haemoglobin 13.1'});

  await order({testType: 'Lipid profile'});
  await centre.press('Open');
  await centre.sees('Lipid profile');
  await expectValues(centre, {Summary: ''});
  await reloadOnceSaved(page);
  await centre.press(UNFINISHED);
  await expectAccessible(page);
  await centre.press(/^Complete blood count/);

  await expectValues(centre, {Summary: 'Haemoglobin 13.1'});
  await centre.tick(/^The name on the report/);
  await centre.press('Submit result');
  await expect
    .poll(async () => (await doctor.get(`/reports?patientId=${patient.id}`)).items)
    .toMatchObject([{orderId: first.id, summary: 'Haemoglobin 13.1'}]);
  await expect.poll(() => countSaved(page, '/formFiles/')).toBe(0);
});

test('a sheet left by Back is offered again, never under another patient, until it is cancelled', async ({
  clinic,
  openAs,
}) => {
  await clinic.addPatient({name: 'Asha Rao'});
  await clinic.addPatient({name: 'Bilal Khan'});
  const desk = userOn(await openAs(clinic.desk, {path: 'patients', ...WIDE}));
  await desk.press(/Asha Rao/, 'Add vitals');
  await desk.fill({'Weight (kg)': '61.5'});
  await desk.page.goBack();

  await desk.press(/Bilal Khan/, 'Add vitals');
  await expectValues(desk, {'Weight (kg)': ''});
  await desk.press('Cancel', UNFINISHED, /^Vitals.*Asha Rao/);
  await expectValues(desk, {'Weight (kg)': '61.5'});
  await desk.press('Cancel');
  await expectSavedForms(desk.page, 0);
  await expect(desk.find('button', UNFINISHED)).toHaveCount(0);
});

test('a sheet on the waitlist hides with its tab, and is offered again after the lock', async ({
  clinic,
  openAs,
}) => {
  const {id: patientId} = await clinic.addPatient();
  await clinic.desk.post('/waitlist/checkin', {patientId, doctorId: clinic.doctor.id});
  const desk = userOn(await openAs(clinic.desk, {path: 'patients'}));
  await desk.openTab('Waitlist');
  await desk.press('Actions for Test Patient', /vitals/i);
  await desk.fill({'Weight (kg)': '70'});

  await desk.page.goBack();
  await desk.sees(UNFINISHED);
  await expect(desk.page.getByRole('dialog')).toHaveCount(0);
  await desk.page.goForward();
  await expectValues(desk, {'Weight (kg)': '70'});
  await lockAndUnlock(desk, clinic.desk);
  await desk.press(UNFINISHED, /^Vitals/);
  await expectValues(desk, {'Weight (kg)': '70'});
});

test('a restored allergy sheet keeps an allergy that was added elsewhere, and Enter saves it', async ({
  clinic,
  openAs,
}) => {
  const {id} = await clinic.addPatient();
  const desk = userOn(await openAs(clinic.desk, {path: `patients/${id}`}));
  await desk.press(/Not asked/i);
  await desk.fill({'Add an allergy': 'Sulfa'});
  await desk.page.keyboard.press('Enter');
  await clinic.doctor.post(`/patients/${id}/allergies`, {add: ['Penicillin']});
  await desk.sees('Allergies: Penicillin');

  await reloadOnceSaved(desk.page);
  await desk.inDialog().sees('Sulfa');
  await desk.find('textbox', 'Add an allergy').press('Enter');
  await expect
    .poll(async () => (await clinic.desk.get(`/patients/${id}`)).allergies)
    .toEqual(['Penicillin', 'Sulfa']);
});

test('the dose editor and the group editor come back after a reload', async ({clinic, openAs}) => {
  const screen = await openConsultation(openAs, await startConsulting(clinic), WIDE);
  const {page} = screen;
  const editInstructions = async savedCount => {
    await screen.add(PARACETAMOL);
    const row = page.getByRole('listitem').filter({hasText: PARACETAMOL.name});
    await row.getByRole('button').first().click();
    await screen.type('Instructions', 'with warm milk');
    await reloadOnceSaved(page, savedCount);
    await expect(screen.field('Instructions')).toHaveValue('with warm milk');
    await screen.field('Instructions').press('Enter');
    await expect(row).toContainText('with warm milk');
  };
  await editInstructions(1);
  await expectSavedForms(page, 0);

  await page.goto('groups/edit');
  await screen.type('Group name', 'Fever');
  await editInstructions(2);
  await expect(screen.field('Group name')).toHaveValue('Fever');
  await screen.tap('Back');
  await screen.tap('Discard');
  await expectSavedForms(page, 0);
});

test('a password is never saved, and other details of the account are', async ({
  clinic,
  openAs,
}) => {
  const desk = userOn(await openAs(clinic.desk, {path: 'account'}));
  await desk.press(/^(Change p|P)assword/);
  await desk.fill({'Current password': 'a secret of mine'});
  await reloadOnceSaved(desk.page, 0);
  await desk.press(/^Your name/);
  await expectSavedForms(desk.page, 0);

  await desk.fill({'Your name': 'Meena'});
  await reloadOnceSaved(desk.page);
  await expectValues(desk, {'Your name': 'Meena'});
});

test("a form's first error is brought into view", async ({clinic, openAs}) => {
  const desk = userOn(
    await openAs(clinic.desk, {path: 'register', viewport: {width: 390, height: 420}}),
  );
  await desk.fill({'Or age in years': '34', Name: 'Asha Rao'});
  await desk.page.keyboard.press('Enter');
  await expect(desk.text('Choose one.')).toBeInViewport({ratio: 1});
});
