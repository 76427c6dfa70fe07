import {newPhone, PASSWORD} from '../server/accounts/accountSteps';
import {PARACETAMOL} from '../support/consulting';
import {consultationOn} from './consultation';
import {expect, test} from './fixtures';
import {enterTextedCode, mailedLink, userOn} from './userOn';

const OWNER = {role: 'doctor', displayName: 'Dr Solo', isAdmin: true};

test('a doctor with the admin flag does the desk’s work too', async ({clinic, openAs}) => {
  const owner = await clinic.addMember(OWNER);
  const pharmacy = await clinic.addCentre('pharmacy');
  const {id: patientId} = await clinic.addPatient();
  const {today} = await owner.get('/clinic');
  await owner.post('/followups', {patientId, doctorId: owner.id, dueDate: today});
  const doctor = userOn(await openAs(owner));

  await doctor.press('Check in', /Test Patient/);
  await doctor.openTab('Admin');
  for (const [row, words] of [
    ['Waitlist and check-in', 'Position 1'],
    ['Follow-ups', 'Overdue'],
    ['Shared medicine groups', 'One tap on a group drafts up to 20 medicines'],
    ['own medicines', 'Add the brands'],
    ['Waiting-room display', 'Show the queue on a TV'],
  ]) {
    await doctor.press(new RegExp(row));
    await doctor.sees(words);
    await doctor.press('Back');
  }

  await doctor.openTab('Patients');
  await doctor.press(/Test Patient/, 'Start a visit');
  await consultationOn(doctor.page).add(PARACETAMOL);
  await doctor.press('Change pharmacy: No pharmacy (print)', 'Test pharmacy', 'Finish');
  await doctor.inDialog().press('Finalise');
  await doctor.sees('Does this visit complete the follow-up?');
  await doctor.press('Mark completed');
  await doctor.sees('Follow-up completed');
  await expect.poll(async () => (await owner.get('/queue')).items).toEqual([]);
  expect((await pharmacy.get('/prescriptions')).items).toHaveLength(1);
});

test('the desk sets and moves a follow-up, exports and merges from a patient’s record', async ({
  clinic,
  openAs,
}) => {
  const second = await clinic.addMember(OWNER);
  const {id} = await clinic.addPatient();
  const desk = userOn(await openAs(clinic.desk, {path: `patients/${id}`}));

  for (const [interval, outcome] of [
    ['1 week', 'Follow-up set for'],
    ['2 weeks', 'Follow-up moved to'],
  ]) {
    await desk.press('More', 'Set a follow-up', 'Dr Solo');
    await desk.choose(interval);
    await desk.press('Save');
    await desk.sees(outcome);
  }
  await desk.sees(/^Follow-up: /);
  await expect
    .poll(async () => (await clinic.desk.get('/followups')).items)
    .toMatchObject([{doctorId: second.id, status: 'rescheduled'}]);

  await desk.press('More', 'Export the record');
  const download = desk.page.waitForEvent('download');
  await desk.inDialog().press(/FHIR/);
  expect((await download).suggestedFilename()).toMatch(/\.json$/);
  await desk.inDialog().press('Close');
  await desk.press('More', 'Merge a duplicate');
  await desk.sees('Record to keep');
});

test('a doctor verifies a phone, changes the password and joins a second clinic while signed in', async ({
  clinic: {doctor: person},
  server,
  openAs,
}) => {
  const phone = newPhone();
  const doctor = userOn(await openAs(person, {path: 'settings'}));
  await doctor.press(/^Account/, /^Mobile number/);
  await doctor.fill({'Mobile number': phone.replace('+91', ''), Password: person.password});
  await doctor.press('Send code');
  await enterTextedCode(doctor, server, phone);
  await doctor.sees('Phone verified');

  await doctor.press('Change password');
  await doctor.fill({'Current password': 'not the password', 'New password': PASSWORD});
  await doctor.press('Save');
  await doctor.inDialog().sees('That password is wrong');
  await doctor.fill({'Current password': person.password});
  await doctor.press('Save');
  await doctor.sees('Password changed');

  const other = await server.createClinic({name: 'Evening Clinic'});
  await other.desk.post('/invites', {email: person.email, role: 'doctor'});
  await doctor.page.goto(await mailedLink(server, person.email));
  await doctor.fill({'Your name': 'Dr Anand', Password: PASSWORD});
  await doctor.sees('Doctor A is signed in here');
  await doctor.press('Accept invite');
  await doctor.openTab('Settings');
  await doctor.press(/^Switch person or clinic/);
  await expect(doctor.find('button', /Evening Clinic/)).toContainText('Open now');
});

test('a birth date reads the same at UTC+13 and UTC-8', async ({clinic, openAs}) => {
  const {id} = await clinic.addPatient();
  const open = async timezoneId => {
    const desk = userOn(await openAs(clinic.desk, {path: `patients/${id}`, timezoneId}));
    await desk.press('Edit details');
    return desk;
  };

  for (const [timezoneId, shown, typed, stored] of [
    ['Pacific/Tongatapu', '12/04/1990', '01/01/2000', '2000-01-01'],
    ['Pacific/Pitcairn', '01/01/2000', '31/12/1999', '1999-12-31'],
  ]) {
    const desk = await open(timezoneId);
    await expect(desk.find('textbox', 'Date of birth')).toHaveValue(shown);
    await desk.fill({'Date of birth': typed});
    await desk.press('Save');
    await expect.poll(async () => (await clinic.desk.get(`/patients/${id}`)).dob).toBe(stored);
  }
});
