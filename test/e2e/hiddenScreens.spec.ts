import {CETIRIZINE, PARACETAMOL, startConsulting} from '../support/consulting';
import {consultationOn} from './consultation';
import {expect, test, WIDE} from './fixtures';
import {userOn} from './userOn';

const queueTwo = async clinic => {
  const {desk, doctor, patient, visit, prescribe} = await startConsulting(clinic, {
    name: 'Bilal Khan',
  });
  await prescribe([CETIRIZINE]);
  await doctor.patch(`/visits/${visit.id}`, {status: 'done'});
  const first = await clinic.addPatient({name: 'Asha Rao'});
  for (const {id} of [first, patient]) {
    await desk.post('/waitlist/checkin', {patientId: id, doctorId: doctor.id});
  }
  return {first, second: patient};
};

const findDrawnAhead = async (page, name) => {
  const title = page.locator('h1', {hasText: name});
  await expect(title).toBeAttached();
  await expect(title).toBeHidden();
  return title.elementHandle();
};

const visitsOf = async ({doctor}, {id}) => (await doctor.get(`/visits?patientId=${id}`)).items;

const viewsOf = async ({desk}, {id}) =>
  (await desk.get(`/audit?type=views&patientId=${id}`)).items.map(({action}) => action);

test('the next patient is drawn ahead unseen and unlogged, and opens as their record is now', async ({
  clinic,
  openAs,
}) => {
  const {desk, doctor} = clinic;
  const {first, second} = await queueTwo(clinic);
  const page = await openAs(doctor, {path: 'queue', ...WIDE});
  const screen = consultationOn(page);
  await screen.tap('Call next patient');
  await screen.add(PARACETAMOL);
  await screen.tap('Finalise');
  const title = await findDrawnAhead(page, 'Bilal Khan');
  await expect(page.getByRole('heading', {name: 'Asha Rao'})).not.toBeFocused();

  await page.keyboard.press('Alt+A');
  await expect(screen.field('Advice')).toBeFocused();
  await page.keyboard.type('Rest');
  await expect.poll(() => visitsOf(clinic, first)).toMatchObject([{advice: 'Rest'}]);
  expect(await viewsOf(clinic, second)).toEqual([]);

  await desk.post(`/patients/${second.id}/allergies`, {add: ['Penicillin']});
  await screen.tap(/^Finish, call/);
  await title.waitForElementState('visible');
  await screen.expectText('Allergies: Penicillin');
  await expect(screen.searchBox).toBeFocused();
  await expect(screen.field('Advice')).toHaveValue('');
  await expect(page.locator('h1', {hasText: 'Asha Rao'})).toHaveCount(0);
  await expect
    .poll(() => viewsOf(clinic, second))
    .toContainEqual(expect.stringMatching(/^prescription\.viewed/));
  await expect
    .poll(() => visitsOf(clinic, second))
    .toMatchObject([{status: 'open', advice: ''}, {status: 'done'}]);
});

test('someone called out of turn, or twice in a day, gets a visit of their own', async ({
  clinic,
  openAs,
}) => {
  const {desk, doctor} = clinic;
  const {first, second} = await queueTwo(clinic);
  const page = await openAs(doctor, {path: 'queue'});
  const user = userOn(page);
  const see = async name => {
    await findDrawnAhead(page, 'Asha Rao');
    await user.press(new RegExp(`^\\d.*${name}`));
    await expect(user.find('heading', name)).toBeVisible();
    await user.press('Finish');
    await user.sees('Visit finished');
    await page.goBack();
  };

  await see('Bilal Khan');
  await expect
    .poll(() => visitsOf(clinic, second))
    .toMatchObject([{status: 'done'}, {status: 'done'}]);
  expect(await visitsOf(clinic, first)).toEqual([]);
  await expect.poll(() => viewsOf(clinic, second)).not.toEqual([]);
  expect(await viewsOf(clinic, first)).toEqual([]);

  await see('Asha Rao');
  await expect.poll(() => visitsOf(clinic, first)).toMatchObject([{status: 'done'}]);
  await desk.post('/waitlist/checkin', {patientId: first.id, doctorId: doctor.id});
  await see('Asha Rao');
  await expect
    .poll(() => visitsOf(clinic, first))
    .toMatchObject([{status: 'done'}, {status: 'done'}]);
});

test('each look at the record of someone who is drawn ahead is logged', async ({
  clinic,
  openAs,
}) => {
  const {first} = await queueTwo(clinic);
  const user = userOn(await openAs(clinic.doctor, {path: 'queue'}));
  const countLooks = async () =>
    (await viewsOf(clinic, first)).filter(action => action.startsWith('patient.')).length;
  await findDrawnAhead(user.page, 'Asha Rao');
  await user.openTab('Patients');

  for (const count of [1, 2]) {
    await user.press(/Asha Rao.*P-0/);
    await expect(user.find('heading', 'Asha Rao')).toBeVisible();
    await expect.poll(countLooks).toBeGreaterThanOrEqual(count);
    await user.press('Back');
  }
});

test('the second half of a double tap presses nothing on the screen that the first opened', async ({
  clinic,
  openAs,
}) => {
  await queueTwo(clinic);
  const page = await openAs(clinic.doctor, {path: 'queue'});
  const screen = consultationOn(page);
  await screen.tap(/^\d.*Bilal Khan/);
  await screen.button(/^Repeat last/).hover();
  await page.mouse.down({clickCount: 2});
  await page.mouse.up({clickCount: 2});

  await screen.add(PARACETAMOL);
  await expect(screen.draft).toHaveText([new RegExp(PARACETAMOL.name)]);
});

test('the keyboard cannot reach a tab that is out of sight', async ({clinic, openAs}) => {
  await queueTwo(clinic);
  const user = userOn(await openAs(clinic.doctor, {path: 'queue', ...WIDE}));
  const callNext = await user.find('button', 'Call next patient').elementHandle();
  await user.openTab('Settings');
  await callNext.waitForElementState('hidden');
  await callNext.focus();
  expect(await callNext.evaluate(button => button === document.activeElement)).toBe(false);
});

test('on a phone, a search outlasts a look at History, and a sheet is swiped away', async ({
  clinic,
  openAs,
}) => {
  await queueTwo(clinic);
  const page = await openAs(clinic.doctor, {path: 'queue'});
  const screen = consultationOn(page);
  await screen.tap('Call next patient');
  await screen.type(screen.searchBox, 'parac');
  await screen.openTab('History');
  await screen.tap(/^Allergies/);

  await page.locator('.panel-handle').hover();
  await page.mouse.down();
  await page.mouse.move(195, 840);
  await page.mouse.up();
  await expect(screen.dialog).toHaveCount(0);

  await screen.openTab('Prescribe');
  await expect(screen.searchBox).toHaveValue('parac');
});
