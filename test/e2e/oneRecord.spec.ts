import {accountSteps} from '../server/accounts/accountSteps';
import {PARACETAMOL} from '../support/consulting';
import {expect, expectAccessible, test, WIDE} from './fixtures';
import {goOffline} from './goOffline';
import {userOn} from './userOn';

const inDevanagari = text => text.replace(/\d/g, digit => '०१२३४५६७८९'[digit]);

const listOf =
  ({desk}, path) =>
  async () =>
    (await desk.get(path)).items;

const checkIn = ({desk}, patient, doctor) =>
  desk.post('/waitlist/checkin', {patientId: patient.id, doctorId: doctor.id});

test('the form reads an infant’s age and Indic digits, and refuses what cannot be right', async ({
  clinic,
  openAs,
}) => {
  const patients = listOf(clinic, '/patients');
  const desk = userOn(await openAs(clinic.desk, {path: 'patients'}));
  await desk.press('Register patient');
  await desk.fill({
    Name: 'Asha Rao',
    Phone: '98220 5550',
    'Date of birth': '०२११२०२६',
    'Or age in years': '45',
    'Add an allergy': 'Egg',
  });
  await desk.choose('Female');
  await desk.press('Register patient');
  await desk.sees('This number has a digit missing or extra.');
  await desk.sees('The date and the age disagree.');
  await desk.fill({Phone: '९८२२० ५५५०१', 'Or age in years': '3w'});
  await desk.press('Register patient', 'Allergies: Egg', 'Remove Egg', 'Save');
  await desk.sees('Allergies: Not asked');
  await expect
    .poll(patients)
    .toMatchObject([{phone: '+919822055501', dob: '2026-11-02', allergiesAsked: false}]);

  await desk.press('Edit details');
  await desk.fill({'Or age in years': '1y ६m'});
  await desk.press('Save');
  await desk.sees('about 18 months');
  await expect.poll(patients).toMatchObject([{dob: '2025-05-24', dobIsEstimate: true}]);

  await desk.press('More', /vitals/i);
  await desk.find('textbox', /^Weight/).fill('੧੦.੫');
  await desk.press('Save');
  await desk.sees('10.5 kg');
});

test('a patient signs in with Devanagari digits', async ({clinic, server, openAs}) => {
  const phone = '+919822077701';
  await clinic.addPatient({phone});
  const patient = userOn(await openAs(null));
  await patient.press('Sign in with a phone code');
  await patient.fill({'Mobile number': inDevanagari(phone)});
  await patient.press('Send code');
  await patient.sees('Enter the code');
  await patient.fill({
    'Six-digit code': inDevanagari(await accountSteps(server).textedCode(phone)),
  });
  await patient.fill({"Patient's date of birth": inDevanagari('12041990')});
  await patient.page.keyboard.press('Enter');
  await expect(patient.find('tab', /^Wait/)).toBeVisible();
});

test('a check-in or a restore says that the patient waits for another doctor', async ({
  clinic,
  openAs,
}) => {
  const other = await clinic.addMember({role: 'doctor', displayName: 'Dr Other'});
  const entry = await checkIn(clinic, await clinic.addPatient(), clinic.doctor);
  await clinic.desk.patch(`/waitlist/${entry.id}`, {doctorId: other.id});
  const desk = userOn(await openAs(clinic.desk, {path: 'waitlist', ...WIDE}));
  await desk.press(/^Earlier today/);
  await desk.inDialog().press('Actions for Test Patient');
  await desk.press('Restore with the same token');
  await desk.sees('Waiting for Dr Other (Token 1).');
  await desk.press('Cancel');

  await desk.page.goto(`check-in?doctorId=${clinic.doctor.id}`);
  await desk.press(/Test Patient/);
  await desk.sees('Test Patient is already in another queue');
  expect(await listOf(clinic, '/queue')()).toHaveLength(1);
  await desk.press('Add here too');
  await expect.poll(listOf(clinic, '/queue')).toHaveLength(2);
});

test('a death is recorded offline, stops a check-in, and is undone', async ({clinic, openAs}) => {
  const patient = await clinic.addPatient();
  await checkIn(clinic, patient, clinic.doctor);
  await clinic.desk.post('/followups', {
    patientId: patient.id,
    doctorId: clinic.doctor.id,
    dueDate: '2099-01-01',
  });
  const desk = userOn(
    await openAs(clinic.desk, {path: `patients/${patient.id}`, serviceWorkers: 'allow'}),
  );
  await desk.sees(/^Follow-up: /);
  await goOffline(desk.page);
  await desk.press('More', 'Record a death');
  await desk.fill({'Date of death': '20/11/2027'});
  await desk.press('Record death');
  await desk.sees('The date of death cannot be after today.');
  await desk.fill({'Date of death': '20/11/2026'});
  await desk.press('Record death');
  await desk.sees('Test Patient died on 20 Nov 2026');
  await expect(desk.text(/^Follow-up: /)).toBeHidden();
  await desk.page.context().setOffline(false);
  await expect.poll(listOf(clinic, '/queue')).toEqual([]);

  await desk.page.goto('check-in');
  await desk.press(/Test Patient.*Deceased/s);
  await desk.sees('They cannot join a queue.');

  await desk.page.goto(`patients/${patient.id}`);
  await desk.sees('Test Patient died on');
  await expectAccessible(desk.page);
  await desk.press('More', 'Correct or undo the death');
  await desk.inDialog().press('Undo');
  await desk.press('Mark as living');
  await expect(desk.page.getByRole('dialog')).toBeHidden();
  await desk.sees(/^Follow-up: /);
  await expect.poll(listOf(clinic, '/queue')).toMatchObject([{token: 1}]);
});

test('a merge offers the details that differ, and its undo asks whose each addition is', async ({
  clinic,
  openAs,
}) => {
  const kept = await clinic.addPatient({
    name: 'Laxmi Iyer',
    phone: '9822055501',
    dob: undefined,
    age: '36',
  });
  const duplicate = await clinic.addPatient({
    name: 'Lakshmi Iyer',
    phone: '9822055502',
    language: 'hi',
  });
  const desk = userOn(await openAs(clinic.desk, {path: `patients/${kept.id}/merge`}));
  await desk.press('Find the duplicate');
  await desk.inDialog().press(/Lakshmi Iyer/);
  await expect(desk.find('radio', '12 Apr 1990')).toBeChecked();
  await desk.choose('Lakshmi Iyer');
  await expectAccessible(desk.page);
  await desk.press('Merge records', 'Merge');
  await expect
    .poll(listOf(clinic, '/patients'))
    .toMatchObject([
      {id: kept.id, name: 'Lakshmi Iyer', language: 'hi', otherPhones: [duplicate.phone]},
    ]);

  await clinic.desk.post('/vitals', {patientId: kept.id, weightKg: 61});
  const visit = await clinic.doctor.post('/visits', {patientId: kept.id});
  await clinic.doctor.post('/prescriptions', {
    visitId: visit.id,
    status: 'sent',
    items: [PARACETAMOL],
  });
  await clinic.desk.post(`/patients/${kept.id}/allergies`, {add: ['Vit. B12']});
  await desk.page.goto(`patients/${kept.id}`);
  await desk.sees(/55501.*55502/);
  await desk.press('Edit details');
  await desk.press(/^Remove .*55502/, 'Save');
  await expect.poll(listOf(clinic, '/patients')).toMatchObject([{otherPhones: []}]);

  await desk.press('More', 'Merge a duplicate', 'Undo');
  const theirs = title => desk.find('radiogroup', title).getByRole('radio', {name: duplicate.code});
  await theirs('Visit').click();
  await theirs('Allergy: Vit. B12').click();
  await expect(theirs('Vitals: 61 kg')).toBeChecked();
  await expectAccessible(desk.page);
  await desk.press('Undo merge');
  await desk.sees('Records separated');
  expect(await listOf(clinic, `/vitals?patientId=${duplicate.id}`)()).toHaveLength(1);
  expect(await listOf(clinic, '/patients')()).toMatchObject([
    {id: duplicate.id, allergies: ['Vit. B12']},
    {id: kept.id, name: 'Laxmi Iyer', allergies: []},
  ]);
});
