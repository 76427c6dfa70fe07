import {expect, test, WIDE} from './fixtures';
import {listSaved} from './listSaved';
import {userOn} from './userOn';

const UNFINISHED = /unfinished form/;

const expectSavedForms = (page, count) =>
  expect
    .poll(async () => (await listSaved(page)).filter(key => key.includes('/drafts/form/')))
    .toHaveLength(count);

test('a restored form warns before it replaces a newer value, and Clear takes that value', async ({
  clinic,
  openAs,
}) => {
  const {id} = await clinic.addPatient({address: 'Old Road'});
  const desk = userOn(await openAs(clinic.desk, {path: `patients/${id}`}));
  await desk.press('Edit details');
  await desk.fill({Address: '2 Old Road'});
  await expectSavedForms(desk.page, 1);
  await desk.page.goto('about:blank');
  await clinic.doctor.patch(`/patients/${id}`, {name: 'Asha Rao', address: 'New Town'});

  await desk.page.goto(`patients/${id}`);
  await desk.sees('Now on record: New Town');
  await expect(desk.find('textbox', 'Name')).toHaveValue('Asha Rao');
  await expect(desk.find('textbox', 'Address')).toHaveValue('2 Old Road');
  await desk.press('Clear', 'Discard');
  await expect(desk.find('textbox', 'Address')).toHaveValue('New Town');
  await expectSavedForms(desk.page, 0);
});

test("a restored correction of vitals keeps a colleague's correction of another measure", async ({
  clinic,
  openAs,
}) => {
  const {id: patientId} = await clinic.addPatient();
  const path = `patients/${patientId}`;
  const [desk, doctor] = await Promise.all(
    [clinic.desk, clinic.doctor].map(async person => userOn(await openAs(person, {path, ...WIDE}))),
  );
  await desk.press('Add vitals');
  await desk.fill({'Weight (kg)': '61', 'Height (cm)': '150'});
  await desk.press('Save');
  const correct = async (user, fields) => {
    await user.openTab('Notes');
    await user.press(/^Correct/);
    await user.fill(fields);
  };
  await correct(desk, {'Weight (kg)': '62'});
  await expectSavedForms(desk.page, 1);
  await desk.page.goto('about:blank');
  await correct(doctor, {'Height (cm)': '160'});
  await doctor.press('Save');

  await desk.page.goto(path);
  await expect(desk.find('textbox', 'Height (cm)')).toHaveValue('160');
  await desk.press('Save');
  await expect
    .poll(async () => (await clinic.desk.get(`/vitals?patientId=${patientId}`)).items)
    .toMatchObject([{weightKg: 62, heightCm: 160}]);
});

test('an unfinished form follows its patient through a merge', async ({clinic, openAs}) => {
  const duplicate = await clinic.addPatient({name: 'Asha Rao'});
  const kept = await clinic.addPatient({name: 'Asha K Rao', allergies: ['Sulfa']});
  const desk = userOn(await openAs(clinic.desk, {path: 'patients'}));
  await desk.press(/Asha Rao/, /Not asked/);
  await desk.fill({'Add an allergy': 'Penicillin'});
  await desk.page.goBack();
  await clinic.desk.post('/merges', {keptId: kept.id, duplicateId: duplicate.id});
  await expect(desk.text('Asha Rao')).toBeHidden();

  await desk.press(UNFINISHED, /^Allergies/, 'Save');
  await desk.sees('Allergies: Sulfa, Penicillin');
  await expectSavedForms(desk.page, 0);
});

test('a typed allergy reaches a patient who is picked under Find patient', async ({
  clinic,
  openAs,
}) => {
  const {id} = await clinic.addPatient({name: 'Asha Rao'});
  const desk = userOn(await openAs(clinic.desk, {path: 'check-in', ...WIDE}));
  await desk.fill({Name: 'Asha Rao', 'Add an allergy': 'Penicillin'});
  await desk.sees('Already registered?');
  await desk
    .find('button', /Asha Rao/)
    .first()
    .click();

  await desk.sees('Position 1');
  await expect
    .poll(async () => (await clinic.desk.get(`/patients/${id}`)).allergies)
    .toEqual(['Penicillin']);
  await expectSavedForms(desk.page, 0);
});

test('a registration says that it holds earlier typing, and is gone once its check-in is queued', async ({
  clinic,
  openAs,
}) => {
  const desk = userOn(await openAs(clinic.desk, {path: 'check-in', ...WIDE}));
  await desk.fill({'Add an allergy': 'Penicillin'});
  await expectSavedForms(desk.page, 1);
  await desk.page.reload();
  await desk.fill({Name: 'Bilal Khan', 'Or age in years': '45'});
  await desk.choose('Male');
  await desk.sees('Not saved yet');

  await desk.page.route('**/waitlist/checkin', () => {});
  const unanswered = desk.page.waitForRequest('**/waitlist/checkin');
  await desk.press('Register and check in');
  await unanswered;
  await expectSavedForms(desk.page, 0);
});
