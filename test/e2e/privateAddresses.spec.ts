import {newEmail, PASSWORD} from '../server/accounts/accountSteps';
import {expect, test} from './fixtures';
import {mailedLink, userOn} from './userOn';

test('no address that the app asks for holds a secret or a search', async ({
  server,
  clinic,
  openAs,
}) => {
  const {desk, doctor} = clinic;
  const checkIn = async name =>
    desk.post('/waitlist/checkin', {
      patientId: (await clinic.addPatient({name})).id,
      doctorId: doctor.id,
    });
  const [first, second] = [await checkIn('Zorawar Singh'), await checkIn('Asha Rao')];
  const display = await desk.post('/display-links', {name: 'Hall'});
  const {email} = await desk.post('/invites', {email: newEmail(), role: 'staff'});
  await server.anonymous.post('/auth/password/forgot', {email: desk.email});
  const [invite, reset] = [await mailedLink(server, email), await mailedLink(server, desk.email)];

  const page = await openAs(null);
  const user = userOn(page);
  const addresses = [];
  page.on('request', request => addresses.push(request.url().split('#')[0]));
  for (const [link, text] of [
    [`t/#/${second.linkKey}`, '1 ahead of you'],
    [`t/#/${first.linkKey}`, 'You are next'],
    [display.url, '2 waiting'],
    [invite, 'Your name'],
    [reset, 'Save and sign in'],
  ]) {
    await page.goto(link);
    await user.sees(text);
    await expect(page).toHaveURL(link);
  }
  await page.reload();
  await user.fill({'New password': PASSWORD});
  await user.press('Save and sign in');
  await page.getByRole('tab', {name: 'Patients'}).click();
  const found = page.waitForResponse(response => 'x-search' in response.request().headers());
  await page.getByRole('searchbox').fill('Zorawar');
  expect((await (await found).json()).items).toMatchObject([{name: 'Zorawar Singh'}]);

  const secrets = [first.linkKey, second.linkKey, display.url, invite, reset, 'Zorawar'];
  for (const secret of secrets) {
    expect(addresses.join()).not.toContain(secret.slice(-20));
  }

  // As it was mailed before secrets moved to the fragment.
  await page.goto(invite.replace('#', '&'));
  await user.sees('Your name');
  await expect(page).toHaveURL(invite);
});
