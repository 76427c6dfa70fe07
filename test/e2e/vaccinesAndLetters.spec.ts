import {shiftDate} from '../../contract/rules/calendar';
import {PARACETAMOL, startConsulting} from '../support/consulting';
import {openConsultation, visitPath} from './consultation';
import {expect, expectAccessible, test, WIDE} from './fixtures';
import {goOffline} from './goOffline';

test('a vaccine is given with its batch, followed up, and neither dispensed nor repeated', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const {desk, doctor, patient, visit, inbox} = consulting;
  const screen = await openConsultation(openAs, consulting, WIDE);
  await screen.add({name: 'Rabipur vaccine'});
  await expect(screen.page.getByRole('checkbox', {name: 'Given here'})).toBeChecked();
  await expect(screen.field('Next dose')).toHaveValue('');
  await expect(screen.field('Batch number')).toBeFocused();
  await screen.type('Batch number', 'RB-41');
  await screen.tap(screen.chip('In 3 days'));
  await expectAccessible(screen.page);
  await screen.tap('Save');
  await screen.add(PARACETAMOL);
  await expect(screen.draft.first()).toContainText('Given at the clinic. Batch RB-41. Next dose');
  await screen.tap('Finalise');

  await expect.poll(inbox).toMatchObject([{items: [PARACETAMOL]}]);
  expect((await desk.get('/followups')).items).toMatchObject([
    {dueDate: shiftDate(visit.date, 3), note: 'Next dose: Rabipur vaccine'},
  ]);
  await screen.page.goto(visitPath(await doctor.post('/visits', {patientId: patient.id})));
  await screen.tap(screen.page.getByRole('button', {name: /Repeat last/}));
  await expect(screen.draft).toHaveText([/Paracetamol/]);
});

test('a certificate is edited, signed and printed offline, then arrives and is withdrawn', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic, {name: 'Asha Rao'});
  const {doctor, patient, visit} = consulting;
  const letters = async () => (await doctor.get(`/letters?patientId=${patient.id}`)).items;
  await doctor.patch(`/visits/${visit.id}`, {diagnosis: 'Viral fever', notes: 'A private thought'});
  const screen = await openConsultation(openAs, consulting, {serviceWorkers: 'allow'});
  const {page} = screen;
  await goOffline(page, ['patients/head', '/visits']);
  await page.evaluate(() => (window.print = () => {}));

  await screen.tap('Certificate or referral');
  const text = screen.field('Text of the letter');
  await expect(text).toHaveValue(
    /I examined Asha Rao.*\n\nDiagnosis: Viral fever\n\nI have advised rest.$/,
  );
  await screen.type(text, `${await text.inputValue()} No night duty.`);
  await screen.tap(screen.chip('3 days'));
  await expect(text).toHaveValue(/rest for 3 days, from .* No night duty.$/);
  await expectAccessible(page);
  const written = await text.inputValue();
  await screen.tap('Sign');
  await expect(
    page.getByRole('document', {name: 'Medical certificate'}).locator('canvas'),
  ).toBeVisible();
  await screen.tap('Print');
  await expect(page.locator('.printout canvas')).toHaveCount(1);
  expect(await letters()).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(letters).toMatchObject([{kind: 'certificate', text: written}]);
  await screen.tap('Withdraw');
  await screen.type('Reason', 'Wrong dates');
  await screen.enter();
  await expect(screen.button('Write again')).toBeVisible();
  await expect.poll(letters).toMatchObject([{text: written, withdrawal: {reason: 'Wrong dates'}}]);
});
