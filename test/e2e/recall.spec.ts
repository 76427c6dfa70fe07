import {importFile} from '../support/importFile';
import {expect, expectAccessible, test} from './fixtures';
import {goOffline} from './goOffline';
import {userOn} from './userOn';

const REGISTER = [
  'Name,Sex,Age,Mobile,Last visit,Conditions',
  'Asha Rao,F,54,9876543210,2026-03-14,"T2DM, HTN"',
  'Hari Lal,M,61,9876543211,2026-01-20,k/c/o DM',
  'Meena Das,F,47,9876543212,2026-11-20,Diabetes',
  'Ravi Sen,M,39,9876543213,2026-02-17,no DM',
].join('\n');

test('the desk lists lapsed diabetics, and sets follow-ups with and without a connection', async ({
  clinic,
  openAs,
}) => {
  await importFile(clinic.desk, 'patients', REGISTER);
  const page = await openAs(clinic.desk, {path: 'patients', serviceWorkers: 'allow'});
  const desk = userOn(page);
  const chooseDate = async (button, interval) => {
    await desk.press(button);
    await desk.choose(interval);
    await desk.inDialog().press('Save');
  };

  await desk.press('Recall', 'Condition');
  await desk.find('searchbox', 'Search conditions').fill('sugar');
  await desk.inDialog().press('Diabetes');
  await desk.sees('3 patients');
  await desk.press('Last visit', '6 months');
  await desk.sees('2 patients');
  await expect(desk.find('button', /^Asha Rao/)).toContainText(/43210.*14.Mar.2026.*T2DM/);
  await expectAccessible(page);
  await chooseDate('Set follow-up for Asha Rao', '1 week');
  await desk.sees('Follow-up set for');
  await desk.sees('Follow-up: 1 Dec 2026');

  await expect(desk.text('Follow-up set for')).toBeHidden();
  await goOffline(page, ['/recall']);
  await page.reload();
  await desk.press(/^Diabetes.*6.months/);
  await desk.sees('Offline, showing saved data');
  await chooseDate('Move follow-up for Asha Rao', '2 weeks');
  await chooseDate('Set follow-up for Hari Lal', '3 days');
  await expect(desk.find('button', /^Hari Lal/)).toContainText(
    /27 Nov 2026.*Will send when online/,
  );

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await clinic.desk.get('/followups')).items)
    .toMatchObject([
      {patientName: 'Hari Lal', dueDate: '2026-11-27'},
      {patientName: 'Asha Rao', dueDate: '2026-12-08'},
    ]);
});
