import {newEmail, newPhone} from '../server/accounts/accountSteps';
import {AMOXICILLIN, PARACETAMOL} from '../support/consulting';
import {REPORT_PDF} from '../support/ordering';
import {consultationOn} from './consultation';
import {expect, test, WIDE} from './fixtures';
import {acceptInvite, enterTextedCode, mailedLink, userOn} from './userOn';

const PATIENT = 'Asha Rao';
const BLOOD_COUNT = 'Complete blood count';

test('a whole day, from an empty clinic, through the screens alone', async ({server, openAs}) => {
  test.slow();
  const emails = Object.fromEntries(
    ['owner', 'doctor', 'desk', 'lab', 'pharmacy'].map(who => [who, newEmail()]),
  );
  const phone = newPhone();
  const visit = async options =>
    userOn(await openAs(null, {timezoneId: 'Asia/Kolkata', ...options}));
  const join = async (email, name, options = {}) => {
    const user = await visit({path: await mailedLink(server, email), ...options});
    await acceptInvite(user, name);
    return user;
  };

  const owner = await visit(WIDE);

  await test.step('the owner creates the clinic', async () => {
    await owner.press('Create a clinic');
    await owner.fill({'Clinic name': 'Hill Clinic', 'Your e-mail': emails.owner});
    await owner.choose('Staff');
    await owner.press('Create clinic');
    await owner.sees('Check your mail');
    await owner.page.goto(await mailedLink(server, emails.owner));
    await acceptInvite(owner, 'Gita Menon');
    await owner.sees('No doctors yet');
  });

  await test.step('the owner follows the checklist', async () => {
    await owner.press('Get started', 'Add the address and phone');
    await owner.fill({Address: '4 Hill Road, Pune', Phone: '020 2555 0142'});
    await owner.press('Save');
    await owner.sees('1 of 5 steps done');

    await owner.press('Invite your team');
    for (const [role, email] of [
      ['Doctor', emails.doctor],
      ['Staff', emails.desk],
    ]) {
      await owner.press('Invite by e-mail');
      await owner.fill({'E-mail': email});
      await owner.choose(role);
      await owner.press('Send invite');
      await owner.sees(`${role} · Invited`);
    }

    await owner.press('Back', 'Link a lab or pharmacy');
    for (const [type, email] of [
      ['Lab', emails.lab],
      ['Pharmacy', emails.pharmacy],
    ]) {
      await owner.press(/^Invite a new centre/);
      await owner.find('textbox', /^Centre.s name/).fill(`City ${type}`);
      await owner.choose(type);
      await owner.fill({'E-mail of its first user': email});
      await owner.press('Send invite');
      await owner.sees(`City ${type}`);
    }
    await owner.press('Back');
    await owner.sees('3 of 5 steps done');
  });

  const doctor = await join(emails.doctor, 'Dr Vikram Sen', WIDE);
  const desk = await join(emails.desk, 'Deepa Nair', WIDE);
  const lab = await join(emails.lab, 'Lalit Shah');
  const pharmacy = await join(emails.pharmacy, 'Farid Khan');

  await test.step('the desk registers, checks in, takes vitals and shows the slip', async () => {
    await desk.press('Check in');
    await desk.fill({Name: PATIENT, Phone: phone, 'Or age in years': '42'});
    await desk.choose('Female');
    await desk.fill({'Add an allergy': 'Penicillin'});
    await desk.press('Register and check in');
    await desk.sees('Position 1 · Est. wait 0 min');

    await desk.press(`Actions for ${PATIENT}`, 'Take vitals');
    await desk.fill({'Weight (kg)': '61.5', 'Systolic BP': '124', 'Diastolic BP': '82'});
    await desk.press('Save', `Actions for ${PATIENT}`, 'Token slip and QR code');
    await desk.sees('Scan to follow your turn');
  });

  const patient = await visit({path: await desk.text('/app/t/').textContent()});

  await test.step('the patient follows the slip, then signs in and links with a desk code', async () => {
    await patient.sees('You are next');
    await patient.page.goto('');
    await patient.press('Sign in with a phone code');
    await patient.fill({'Mobile number': phone});
    await patient.press('Send code');
    await enterTextedCode(patient, server, phone);

    await desk.press('Done');
    await desk.openTab('Patients');
    await desk.press(new RegExp(PATIENT), /app access/, 'Give a code');
    await desk.sees('Desk code');
    await patient.openTab('Desk code');
    await patient.fill({'Six-digit code': await desk.text(/^\d{6}$/).textContent()});
    await patient.sees('You are next');
    await desk.press('Done');
    await desk.sees('1 linked sign-in');
    await desk.inDialog().press('Close');
  });

  await test.step('the doctor sets a default pharmacy and calls the patient', async () => {
    await doctor.openTab('Settings');
    await doctor.press(/^Default pharmacy/, 'City Pharmacy');
    await doctor.openTab('Queue');
    await doctor.press(/^Call next patient/);
    await patient.sees('It is your turn');
    await doctor.sees('Allergies: Penicillin');
    await doctor.sees('61.5 kg');
  });

  await test.step('the doctor prescribes past a warning, orders a test and finishes', async () => {
    const consultation = consultationOn(doctor.page);
    await doctor.openTab('Notes');
    await doctor.fill({'Visit notes': 'Sore throat for three days', Diagnosis: 'Tonsillitis'});
    await consultation.add(PARACETAMOL);
    await consultation.add(AMOXICILLIN);
    await doctor.press('Finalise');
    await doctor.inDialog().sees(/penicillin/i);
    await pharmacy.sees('Nothing is waiting');
    await doctor.press('Confirm and send');
    await doctor.sees('Sent to City Pharmacy');

    await doctor.press('Order test');
    await doctor.tick(BLOOD_COUNT);
    await doctor.press('Send order for 1 test', 'Follow-up');
    await doctor.choose('1 week');
    await patient.sees('Your follow-up');
    await doctor.press('Finish');
    await doctor.sees('Visit finished');
    await doctor.press('Back to queue');
  });

  await test.step('the lab sends the result, and the doctor opens it from the notice', async () => {
    await lab.press(new RegExp(BLOOD_COUNT), /^Attach the report/);
    const chooser = lab.page.waitForEvent('filechooser');
    await lab.press('Choose a file');
    await (
      await chooser
    ).setFiles({name: 'cbc.pdf', mimeType: 'application/pdf', buffer: REPORT_PDF});
    await lab.fill({Summary: 'Haemoglobin 13.1'});
    await lab.tick(new RegExp(`^The name on the report is ${PATIENT}`));
    await lab.press('Submit result');
    await lab.sees('Nothing is waiting');

    await doctor.press('Notices, 1 unread', /New result/);
    await expect(doctor.page.locator('canvas')).toBeVisible();
    await doctor.sees('Haemoglobin 13.1');
  });

  await test.step('the pharmacy reads the warning and dispenses', async () => {
    await pharmacy.press(new RegExp(PATIENT));
    await pharmacy.sees('The doctor confirmed this warning');
    await pharmacy.press('Mark dispensed');
    await pharmacy.sees('Nothing is waiting');
  });

  await test.step('the patient reads the prescription, its PDF and the report', async () => {
    await patient.openTab('My records');
    await patient.sees(/^Dispensed/);
    await patient.press(/^Open prescription/);
    await patient.sees(AMOXICILLIN.name);
    await expect(patient.text('Sore throat')).toBeHidden();
    await patient.press(/^View, print or share the PDF/);
    await expect(patient.page.locator('canvas')).toBeVisible();
    await patient.press('Back', 'Back');
    await patient.openTab('Reports');
    await patient.press(new RegExp(BLOOD_COUNT));
    await expect(patient.page.locator('canvas')).toBeVisible();
    await patient.sees('Haemoglobin 13.1');
  });

  await test.step('the desk finds the follow-up; the owner reads the summary and the log', async () => {
    await desk.openTab('Follow-ups');
    await desk.sees('Dr Vikram Sen');
    await desk.openTab('Admin');
    await desk.sees('4 Hill Road, Pune');

    await owner.press(/^Summary/);
    await expect(owner.find('img', /^Patients seen: 1 /)).toBeVisible();
    await owner.press('Back');
    await expect(owner.text('Get started')).toBeHidden();
    await owner.press(/^Audit log/);
    await owner.sees('Viewed a prescription');
    await owner.sees('Farid Khan');
  });
});
