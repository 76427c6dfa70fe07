import {CETIRIZINE, PANTOPRAZOLE, PARACETAMOL, startConsulting} from '../support/consulting';
import {readPdf} from '../support/readPdf';
import {consultationOn, openConsultation, visitPath} from './consultation';
import {expect, expectAccessible, expectActions, test, WIDE} from './fixtures';
import {goOffline, MEDICINES} from './goOffline';

const REVIEW = {
  name: 'Review',
  diagnosis: 'Type 2 diabetes',
  tests: ['HbA1c', 'Lipid profile', 'ECG'],
  advice: 'Walk every day',
  followUpInterval: 'threeMonths',
};

/** Token 1 is with the doctor, and token 2 waits. The print dialog only counts its calls. */
const openFirstToken = async ({doctor, desk, addPatient}, openAs, options = {}) => {
  const entries = [];
  for (const name of ['Asha Rao', 'Bina Shah']) {
    const {id: patientId} = await addPatient({name});
    entries.push(await desk.post('/waitlist/checkin', {patientId, doctorId: doctor.id}));
  }
  const {visitId: id, patientId} = await doctor.patch(`/waitlist/${entries[0].id}`, {
    status: 'in_consultation',
  });
  const page = await openAs(doctor, {path: visitPath({id, patientId}), ...options});
  const countPrints = 'window.prints = 0; window.print = () => { window.prints++; }; 0';
  await page.addInitScript(countPrints);
  await page.evaluate(countPrints);
  return {
    screen: consultationOn(page),
    expectPrints: count => expect.poll(() => page.evaluate('window.prints')).toBe(count),
    read: async path => (await doctor.get(`${path}?patientId=${patientId}`)).items,
  };
};

for (const line of ['online', 'offline']) {
  test(`a group drafts the visit, and ${line} two taps send, print and call the next patient @actions`, async ({
    clinic,
    openAs,
  }) => {
    const isOffline = line === 'offline';
    const lab = await clinic.addCentre('lab');
    await clinic.doctor.post('/groups', {...REVIEW, items: [PARACETAMOL]});
    await clinic.doctor.patch('/me', {alwaysPrints: true});
    const {screen, read, expectPrints} = await openFirstToken(
      clinic,
      openAs,
      isOffline ? {serviceWorkers: 'allow'} : WIDE,
    );
    const {page} = screen;
    if (isOffline) {
      await goOffline(page, [
        ...MEDICINES,
        'patients/head',
        '/groups',
        '/centres',
        '/queue',
        '/visits',
      ]);
    }

    await screen.tap('Review');
    await screen.tap('Remove Lipid profile');
    await expectAccessible(page);
    await page.reload();
    await expect(screen.button('Remove HbA1c')).toBeVisible();
    expect([...(await read('/orders')), ...(await read('/followups'))]).toEqual([]);
    await screen.type('Advice', 'Walk every day\nCheck your feet');

    const sheet = isOffline ? undefined : page.waitForResponse(/\/visits\/.*\/pdf/);
    screen.actions = 0;
    await screen.tap('Finalise');
    await screen.tap('Finish, call 2: Bina Shah');
    await expect(page.getByRole('heading', {name: 'Bina Shah'})).toBeVisible();
    await expectPrints(1);
    expectActions(
      `Send, print and call the next patient${isOffline ? ', offline' : ''}`,
      screen.actions,
      2,
    );

    if (sheet) {
      const [{text}] = await readPdf(await (await sheet).body());
      expect(text).toMatch(/Type 2 diabetes.*Paracetamol.*HbA1c.*Check your feet/);
    }
    await page.context().setOffline(false);
    await expect
      .poll(() => read('/visits'))
      .toMatchObject([
        {status: 'done', advice: 'Walk every day\nCheck your feet', printsDiagnosis: true},
      ]);
    expect(await read('/orders')).toHaveLength(2);
    expect((await lab.get('/orders')).items).toMatchObject([{testType: 'HbA1c'}]);
    expect(await read('/followups')).toHaveLength(1);
  });
}

test('Finish asks about drafted tests, and one for any lab waits until its value is typed', async ({
  clinic,
  openAs,
}) => {
  await clinic.doctor.post('/groups', {...REVIEW, items: [], tests: ['HbA1c']});
  const {screen, read, expectPrints} = await openFirstToken(clinic, openAs);
  for (const item of [PARACETAMOL, CETIRIZINE]) {
    await screen.add(item);
    await screen.button('Finalise').dblclick();
    await expect(screen.history.first()).toContainText(item.name);
  }
  await screen.tap('Print');
  await expectPrints(1);

  await screen.tap('Review');
  await expect(screen.button('Finalise')).toBeDisabled();
  await screen.tap('Remove 3 months');
  await screen.tap('Finish');
  await expect(screen.dialog).toContainText('Any lab: HbA1c');
  expect(await read('/orders')).toEqual([]);
  await screen.tap('Send');
  await expect.poll(() => read('/visits')).toMatchObject([{status: 'done'}]);
  expect(await read('/orders')).toMatchObject([{centreId: null, status: 'ordered'}]);
  expect(await read('/followups')).toEqual([]);

  await screen.tap('Back to queue');
  await screen.openTab('Orders');
  await screen.tap(screen.page.getByRole('button', {name: /HbA1c/}));
  await screen.tap('Type its values');
  await screen.type(screen.dialog.getByRole('textbox', {name: /HbA1c/}).first(), '7.2');
  await screen.tap('Save');
  await expect.poll(() => read('/orders')).toMatchObject([{status: 'resulted'}]);
});

test('groups keep their places, a stop can be printed, and Finalise brings what was sent into view', async ({
  clinic,
  openAs,
}) => {
  const {doctor, patient, visit, prescribe} = await startConsulting(clinic);
  await doctor.post('/groups', {name: 'Cold', items: [CETIRIZINE]});
  const review = await doctor.post('/groups', {...REVIEW, items: [PARACETAMOL]});
  await doctor.post('/habits/advice', {
    add: [...'12345678'].map(n => `A saved line of advice ${n}`),
  });
  await doctor.patch(`/visits/${visit.id}`, {diagnosis: REVIEW.diagnosis});
  await prescribe([PANTOPRAZOLE, CETIRIZINE], {pharmacyId: null, groupIds: [review.id]});
  await doctor.patch(`/visits/${visit.id}`, {status: 'done'});
  const next = await doctor.post('/visits', {patientId: patient.id});
  const screen = await openConsultation(openAs, {doctor, visit: next}, WIDE);
  const current = screen.page.getByRole('group', {name: 'Current medicines'});

  await expect(screen.button('Show more')).toBeVisible();
  await expect(current).toBeInViewport();
  await screen.tap(current.getByRole('button', {name: /^Pantoprazole/}));
  await screen.tap('Stop medicine');
  await expect(screen.button('Print')).toBeVisible();

  await screen.tap('Review');
  await expect(screen.field('Diagnosis')).toHaveValue(REVIEW.diagnosis);
  await expect(screen.button(/^(Cold|Review)$/)).toHaveText(['Cold', 'Review']);
  await screen.button('Medicine from elsewhere').scrollIntoViewIfNeeded();
  await screen.tap('Finalise');
  await expect(screen.history.filter({hasText: PARACETAMOL.name})).toBeInViewport({ratio: 0.9});
});
