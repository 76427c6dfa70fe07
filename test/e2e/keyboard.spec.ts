import {AMOXICILLIN, CETIRIZINE, PARACETAMOL, startConsulting} from '../support/consulting';
import {consultationOn} from './consultation';
import {expect, test, WIDE} from './fixtures';

test('a whole visit is done by keyboard, beside the earlier ones', async ({clinic, openAs}) => {
  const {desk, doctor, patient, visit, prescribe, history} = await startConsulting(clinic, {
    allergies: ['Penicillin'],
  });
  await prescribe([CETIRIZINE]);
  await doctor.patch(`/visits/${visit.id}`, {diagnosis: 'Rhinitis', notes: 'Dust', status: 'done'});
  const bare = await doctor.post('/visits', {patientId: patient.id});
  await doctor.patch(`/visits/${bare.id}`, {diagnosis: 'Sprain', status: 'done'});
  for (const {id} of [patient, await clinic.addPatient({name: 'Bilal Khan'})]) {
    await desk.post('/waitlist/checkin', {patientId: id, doctorId: doctor.id});
  }
  const page = await openAs(doctor, {path: 'queue', ...WIDE});
  const screen = consultationOn(page);
  const {keyboard} = page;
  const goTo = async (keys, target) => {
    await keyboard.press(keys);
    await expect(target).toBeFocused();
  };

  await expect(screen.button('Call next patient')).toBeVisible();
  await keyboard.press('Alt+K');
  await expect(screen.dialog).toContainText('FinaliseAlt+Enter');
  await expect(screen.button('Close')).toBeFocused();
  await keyboard.press('Escape');
  await expect(screen.dialog).toHaveCount(0);

  await keyboard.press('Alt+N');
  await expect(screen.searchBox).toBeFocused();
  await expect(screen.history).toContainText(/RhinitisDustCetirizine/);
  await screen.expectText('Sprain');
  await expect(screen.button('Finalise')).toHaveCSS('background-color', 'rgb(232, 231, 242)');

  await goTo('Alt+G', screen.field('Diagnosis'));
  await keyboard.type('Tonsillitis');
  await goTo('Alt+W', page.getByRole('textbox', {name: /notes/i}));
  await keyboard.type('Red throat');
  await goTo('Alt+M', screen.searchBox);
  for (const {name} of [AMOXICILLIN, PARACETAMOL]) {
    await keyboard.insertText(name);
    await expect(screen.result(name)).toBeVisible();
    await keyboard.press('ArrowDown');
    await keyboard.press('Enter');
    await expect(screen.draft.filter({hasText: name})).toBeVisible();
  }

  const rowAt = index => screen.draft.nth(index).getByRole('button').first();
  await goTo('Alt+L', rowAt(0));
  await goTo('ArrowDown', rowAt(1));
  await expect(rowAt(1)).toHaveCSS('outline-style', 'solid');
  await goTo('Enter', screen.field('Dose'));
  await keyboard.press('Tab');
  await goTo('Tab', screen.field('Days'));
  await keyboard.type('7');
  await goTo('Enter', rowAt(1));
  await goTo('Alt+A', screen.field('Advice'));
  await keyboard.type('Gargle');

  await goTo('Alt+Enter', screen.button('Go back'));
  await goTo('Alt+Enter', screen.button('Go back'));
  expect(await history()).toHaveLength(1);
  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await expect.poll(history).toHaveLength(2);
  const [sent] = await history();
  expect(sent.items).toMatchObject([{name: AMOXICILLIN.name}, {name: PARACETAMOL.name, days: 7}]);

  await expect(screen.button('Finish')).toBeEnabled();
  await keyboard.press('Alt+P');
  await expect(page.locator('.printout canvas')).toHaveCount(1);
  await keyboard.press('Alt+X');
  await screen.expectText('Visit finished');
  await keyboard.press('Alt+N');
  await expect(page.getByRole('heading', {name: 'Bilal Khan'})).toBeVisible();
  await expect
    .poll(async () => (await doctor.get(`/visits?patientId=${patient.id}`)).items[0])
    .toMatchObject({
      diagnosis: 'Tonsillitis',
      notes: 'Red throat',
      advice: 'Gargle',
      status: 'done',
    });
});

test('the focus stays in the top layer, and returns as each one closes', async ({
  clinic,
  openAs,
}) => {
  const {id: patientId} = await clinic.addPatient();
  await clinic.desk.post('/waitlist/checkin', {patientId, doctorId: clinic.doctor.id});
  const {page, button, field, dialog} = consultationOn(await openAs(clinic.desk));
  const weight = field('Weight (kg)');
  const press = async (key, target) => {
    await page.keyboard.press(key);
    await expect(target).toBeFocused();
  };

  await button('Actions for Test Patient').press('Enter');
  await dialog.getByRole('button', {name: /vitals/i}).press('Enter');
  await weight.fill('70');
  await press('Escape', button('Keep editing'));
  await expect(dialog).toHaveAccessibleName('Discard what you entered?');
  await press('Tab', button('Discard'));
  await press('Tab', button('Keep editing'));
  await press('Escape', weight);

  await press('Escape', button('Keep editing'));
  await press('Tab', button('Discard'));
  await press('Enter', button('Actions for Test Patient'));
  await expect(dialog).toHaveCount(0);
});
