import {expect, expectAccessible, expectActions, test, WIDE} from './fixtures';
import {goOffline} from './goOffline';

const button = (place, name) => place.getByRole('button', {name, exact: typeof name === 'string'});
const field = (page, name) => page.getByRole('textbox', {name, exact: true});
const waitingRows = page => button(page, /^\d+ .* Waiting/);

/** Runs taps and typed fields, and says how many there were. */
const countActions = async (...actions) => {
  for (const action of actions) {
    await action();
  }
  return actions.length;
};

const queueUp = async (clinic, ...names) => {
  for (const name of names) {
    const {id: patientId} = await clinic.addPatient({name});
    await clinic.desk.post('/waitlist/checkin', {patientId, doctorId: clinic.doctor.id});
  }
};

const readQueue = async ({desk, doctor}) => (await desk.get(`/queue?doctorId=${doctor.id}`)).items;

const choose = async (page, name, action) => {
  await button(page, `Actions for ${name}`).click();
  await page.getByRole('dialog', {name}).getByText(action).click();
};

test('Acceptance check 1: a quick-registered patient gets token 1, position 1 and no wait @actions', async ({
  clinic,
  openAs,
}) => {
  const page = await openAs(clinic.desk, {path: 'waitlist'});
  await button(page, 'Check in').click();
  await page.getByRole('tab', {name: 'New patient'}).click();
  await expectAccessible(page);

  const actions = await countActions(
    () => field(page, 'Name').fill('Test Patient'),
    () => field(page, 'Phone').fill('98220 55501'),
    () => field(page, 'Date of birth').fill('01/11/2017'),
    () => page.getByRole('radio', {name: 'Female'}).click(),
    () => button(page, 'Register and check in').click(),
  );

  expectActions('Register and queue, from the open form', actions, 6);
  await expect(waitingRows(page)).toHaveText(
    /^1Test Patient9 y · FWaiting.*\sPosition 1 · Est. wait 0 min/,
  );
  expect(await readQueue(clinic)).toMatchObject([{token: 1, patient: {dob: '2017-11-01'}}]);
  await expectAccessible(page);
});

test('Acceptance check 3: the doctor opens token 1, and it is in consultation at the desk', async ({
  clinic,
  openAs,
}) => {
  const doctor = await openAs(clinic.doctor, {path: 'queue'});
  const desk = await openAs(clinic.desk, {path: 'waitlist'});
  await expect(doctor.getByText('Nobody is waiting')).toBeVisible();
  await queueUp(clinic, 'Asha Rao', 'Bilal Khan');

  await button(doctor, /^1 Asha Rao/).click();
  await expect(doctor.getByRole('tab', {name: 'History'})).toBeVisible();
  await expect(button(desk, /^1 Asha Rao.*In consultation/)).toBeVisible();
  await expect(waitingRows(desk)).toHaveText(/Bilal Khan.*\sPosition 1 · Est. wait 10 min/);

  await doctor.goBack();
  await expectAccessible(doctor);
  await button(doctor, /^2 Bilal Khan/).click();
  await expect(doctor.getByText('Finish the current consultation first')).toBeVisible();
});

test('the desk queues a known patient in three actions, and makes every move @actions', async ({
  clinic,
  openAs,
}) => {
  await clinic.addMember({role: 'doctor', displayName: 'Doctor B'});
  await queueUp(clinic, 'Asha Rao', 'Bilal Khan');
  await clinic.addPatient({name: "Zoé O'Brien"});
  const page = await openAs(clinic.desk, {path: 'waitlist', ...WIDE});
  const column = name => page.getByRole('region', {name});
  const expectTokens = async (...tokens) => {
    await expect
      .poll(async () => (await readQueue(clinic)).map(({token}) => token))
      .toEqual(tokens);
    await expect(waitingRows(column('Doctor A'))).toHaveText(
      tokens.map(token => new RegExp(`^${token}\\D`)),
    );
  };

  const actions = await countActions(
    () => button(column('Doctor A'), 'Check in').click(),
    () => page.getByRole('searchbox').fill('brien zoe'),
    () => button(page, /Zoé O'Brien/).click(),
  );
  expectActions('Queue a known patient', actions, 3);
  await expectTokens(1, 2, 3);

  const handles = page.getByTestId('drag-handle');
  await handles.last().hover();
  const top = await handles.first().boundingBox();
  await page.mouse.down();
  await page.mouse.move(top.x + top.width / 2, top.y, {steps: 25});
  await page.mouse.up();
  await expectTokens(3, 1, 2);

  await choose(page, 'Bilal Khan', 'Move up');
  await expectTokens(3, 2, 1);
  await choose(page, 'Bilal Khan', 'Mark no-show');
  await expectTokens(3, 1);
  await choose(page, 'Asha Rao', 'Transfer to another doctor');
  await page.getByRole('dialog').getByText('Doctor B').click();
  await expect(waitingRows(column('Doctor B'))).toHaveText(/^1Asha Rao/);
  await button(page, /Earlier today/).click();
  await choose(page, 'Bilal Khan', 'Restore with the same token');
  await button(page.getByRole('dialog', {name: 'Earlier today'}), 'Close').click();
  await expectTokens(3, 2);

  await button(column('Doctor B'), 'Away until…').click();
  await page.getByText('about 30 min').click();
  await expect(column('Doctor B').getByText(/Away until \d/)).toBeVisible();
  await button(page, 'Back now').click();
  await expect(page.getByText(/Away until \d/)).toBeHidden();
});

test('a long Waitlist draws rows as they near the screen, and a finger drags one past its edge', async ({
  clinic,
  openAs,
}) => {
  await queueUp(clinic, ...Array.from({length: 30}, (_, index) => `Patient ${index + 1}`));
  const page = await openAs(clinic.desk, {path: 'waitlist', hasTouch: true, isMobile: true});
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
  const readTokens = async () => (await readQueue(clinic)).map(({token}) => token);
  const row = token => button(page, new RegExp(`^${token} .* Waiting`));
  const dragFirstTo = async toY => {
    const {x, y} = await page.getByTestId('drag-handle').first().boundingBox();
    await touch('touchStart', {x: x + 20, y: y + 20});
    await touch('touchMove', {x: x + 20, y: y + 50});
    await touch('touchMove', {x: x + 20, y: toY});
  };
  await expect(row(1)).toBeVisible();
  await expect(row(30)).toHaveCount(0);

  await dragFirstTo(500);
  await expect.poll(async () => (await row(1).boundingBox()).y).toBeGreaterThan(400);
  await touch('touchCancel');
  await expect.poll(async () => (await row(1).boundingBox()).y).toBeLessThan(200);

  await dragFirstTo(760);
  const [, second] = await readQueue(clinic);
  await clinic.desk.patch(`/waitlist/${second.id}`, {status: 'no_show'});
  await expect(row(30)).toBeInViewport({ratio: 1});
  await expect
    .poll(async () => (await row(1).boundingBox()).y - (await row(30).boundingBox()).y)
    .toBeGreaterThan(40);
  await touch('touchEnd');

  await expect.poll(readTokens).toEqual([...Array.from({length: 28}, (_, index) => index + 3), 1]);
  await expect(waitingRows(page).last()).toHaveAccessibleName(/Patient 1 .*Position 29/);
  await expect(row(1)).toBeInViewport();
});

test('offline, a doctor registers, checks in and opens a patient, who gets a token later', async ({
  clinic,
  openAs,
}) => {
  const page = await openAs(clinic.doctor, {path: 'queue', ...WIDE, serviceWorkers: 'allow'});
  await button(page, 'Check in').click();
  await field(page, 'Name').fill('Ganpat Shinde');
  await goOffline(page);
  await page.getByRole('radio', {name: 'Male', exact: true}).click();
  await field(page, 'Or age in years').fill('78');
  await page.keyboard.press('Enter');

  await button(page, /Ganpat Shinde.*Will send when online Not in the queue yet/).click();
  await expect(page.getByText(/about 78 years/).locator('visible=true')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => readQueue(clinic)).toMatchObject([{token: 1, status: 'in_consultation'}]);
});

test('a look-alike is offered first; a duplicate is edited, merged and separated again', async ({
  clinic,
  openAs,
}) => {
  const first = await clinic.addPatient({name: 'Sachin Jadhav', sex: 'm', allergies: ['Egg']});
  const found = async () => (await clinic.desk.get('/patients?q=sachin')).items;
  const page = await openAs(clinic.desk, {path: 'patients', ...WIDE});
  await button(page, 'Register patient').click();
  await field(page, 'Name').fill('Sachin Jadav');
  await field(page, 'Date of birth').fill('12/04/1990');
  await page.getByRole('radio', {name: 'Male', exact: true}).click();
  await field(page, 'Add an allergy').fill('Penicillin');
  await expect(button(page, /Sachin Jadhav/)).toBeVisible();
  await button(page, 'Register patient').click();
  await button(page, 'Register as new').click();
  await button(page, 'Allergies: Penicillin').click();
  await field(page, 'Add an allergy').fill('Latex');
  await button(page, 'Save').click();
  await button(page, 'Edit details').click();
  await field(page, 'Phone').fill('98');
  await button(page, 'Save').click();
  await expect(page.getByText(/Enter the whole phone number/)).toBeVisible();
  await field(page, 'Phone').fill('98220 55501');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto(`patients/${first.id}/merge`);
  await button(page, /Sachin Jadav/).click();
  await expectAccessible(page);
  await button(page, 'Merge records').click();
  await button(page, 'Merge').click();
  await expect
    .poll(found)
    .toMatchObject([
      {id: first.id, phone: '+919822055501', allergies: ['Egg', 'Penicillin', 'Latex']},
    ]);
  await button(page, 'Undo').click();
  await button(page, 'Undo merge').click();
  await expect.poll(found).toHaveLength(2);
});

test('a complaint and vitals are taken at check-in, offline too, and twelve such rows fit a desk', async ({
  clinic,
  openAs,
}) => {
  await queueUp(clinic, ...Array.from({length: 11}, (_, index) => `Harpreet Kaur Gill ${index}`));
  const entries = await readQueue(clinic);
  for (const {id, patientId} of entries) {
    await clinic.desk.patch(`/waitlist/${id}`, {complaint: 'Fever and cough for three days'});
    await clinic.desk.post('/vitals', {
      patientId,
      weightKg: 62,
      systolic: 148,
      diastolic: 92,
      pulse: 78,
      temperature: 101.2,
      spo2: 98,
    });
  }
  await clinic.doctor.patch(`/waitlist/${entries[0].id}`, {status: 'in_consultation'});
  const {id: patientId} = await clinic.addPatient({name: 'Asha Rao'});
  await clinic.doctor.post('/observations', {
    patientId,
    test: 'Potassium',
    value: '6.9',
    unit: 'mmol/L',
  });
  const desk = await openAs(clinic.desk, {path: 'waitlist', ...WIDE, serviceWorkers: 'allow'});
  const doctor = await openAs(clinic.doctor, {path: 'queue', ...WIDE});

  await button(desk, 'Check in').click();
  await desk.getByRole('searchbox').fill('Asha');
  await expect(button(desk, 'Complaint and vitals')).toHaveCount(1);
  await button(desk, 'Complaint and vitals').click();
  const sheet = desk.getByRole('dialog', {name: 'Asha Rao'});
  await field(sheet, 'Complaint').fill('Giddy');
  await field(sheet, 'Pulse (per min)').fill('72');
  await button(sheet, 'Check in').click();
  await expect(
    button(doctor, /^12 Asha Rao .* Giddy Potassium 6.9 mmol.L · Critical Pulse\s72/),
  ).toBeVisible();

  await button(desk, 'Check in').click();
  await field(desk, 'Name').fill('Bilal Khan');
  await goOffline(desk);
  await field(desk, 'Date of birth').fill('01/11/2017');
  await desk.getByRole('radio', {name: 'Male', exact: true}).click();
  await field(desk, 'Complaint').fill('Earache');
  await field(desk, 'Weight (kg)').fill('28');
  await button(desk, 'Register and check in').click();
  const last = /Bilal Khan 9 y · M .*Earache .*28\skg/;
  await expect(button(desk, last)).toBeVisible();
  await desk.context().setOffline(false);

  const expectTwelveInView = async page => {
    await expect(waitingRows(page)).toHaveCount(12);
    await expect(waitingRows(page).first()).toBeInViewport({ratio: 1});
    await expect(button(page, last)).toBeInViewport({ratio: 1});
  };
  await expectTwelveInView(doctor);
  await expectTwelveInView(desk);
  await clinic.addMember({role: 'doctor', displayName: 'Doctor B'});
  await desk.reload();
  await expect(desk.getByRole('region', {name: 'Doctor B'})).toBeVisible();
  await expectTwelveInView(desk);
});
