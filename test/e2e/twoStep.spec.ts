import {accountSteps, newPhone} from '../server/accounts/accountSteps';
import {PARACETAMOL, startConsulting} from '../support/consulting';
import {openConsultation} from './consultation';
import {expect, expectAccessible, test, WIDE} from './fixtures';
import {enterTextedCode, userOn} from './userOn';

test('an admin requires two-step sign-in, and the doctor sets it up and keeps their draft through each lock', async ({
  server,
  clinic,
  openAs,
}) => {
  const setUp = async (user, {password}) => {
    await user.fill({Password: password});
    await user.press('Continue');
    const key = await user.text(/^(\w{4} ){7}\w{4}$/).innerText();
    await expectAccessible(user.page);
    const uri = `otpauth://totp/any?secret=${key.replaceAll(' ', '')}`;
    await user.fill({'Six-digit code': accountSteps(server).totpCode(uri)});
    await user.press('Continue');
    return (await user.text(/\d{6}-\d{6}/).innerText()).split('\n');
  };
  const phone = newPhone();
  await accountSteps(server).verifyPhone(clinic.doctor, phone);
  const screen = await openConsultation(openAs, await startConsulting(clinic));
  await screen.add(PARACETAMOL);

  const admin = userOn(await openAs(clinic.desk, {path: 'account', ...WIDE}));
  await admin.press(/^Two-step sign-in/);
  await setUp(admin, clinic.desk);
  await admin.page.keyboard.press('Escape');
  await admin.press('Not yet', 'I have kept them');
  await admin.sees('On · 10 recovery codes left');
  await admin.page.goto('admin');
  await admin.find('switch', /^Require two-step/).click();
  await admin.press('Require it');

  const user = userOn(screen.page);
  const {email, password} = clinic.doctor;
  const unlock = async () => {
    await user.sees('Sign in to carry on');
    await user.fill({Password: password});
    await user.press('Sign in');
  };
  await unlock();
  await user.sees('Test Clinic requires two-step sign-in');
  await expectAccessible(user.page);
  await user.press('Set it up');
  const [recoveryCode] = await setUp(user, clinic.doctor);
  await user.press('I have kept them');
  await expect(screen.draft).toHaveCount(1);

  await server.services.pool.query('delete from sessions where member_id = $1', [clinic.doctor.id]);
  await user.page.reload();
  for (let count = 0; count < 10; count++) {
    await server.anonymous.call('post', '/auth/login', {body: {email, password: 'a guess'}});
  }
  await unlock();
  await expect(screen.draft).toHaveCount(1);

  const again = userOn(await user.page.context().newPage());
  await again.page.goto('phone');
  await again.fill({'Mobile number': phone});
  await again.press('Send code');
  await enterTextedCode(again, server, phone);
  await again.press('Sign in with e-mail');
  await again.fill({'E-mail': email, Password: password});
  await again.press('Sign in');
  await expect(again.find('textbox', 'Authenticator code')).toBeFocused();
  await again.fill({'Authenticator code': recoveryCode});
  await again.press('Sign in');
  await expect(again.find('tab', /^Queue/)).toBeVisible();

  await admin.press('Members', /Doctor A/, 'Reset two-step sign-in', 'Reset');
  await unlock();
  await user.press('Set it up');
  const [newCode] = await setUp(user, clinic.doctor);
  await user.page.reload();
  await user.press('Open Test Clinic');
  await user.fill({Password: password, 'Authenticator code': newCode});
  await user.press('Continue');
  await user.sees('Draft not sent');
});
