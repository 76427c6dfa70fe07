import {shiftDate} from '../../contract/rules/calendar';
import {SAMPLE_ITEM} from '../support/fillClinic';
import {expect, expectAccessible, test, WIDE} from './fixtures';

const checkIn = async (clinic, name) => {
  const patient = await clinic.addPatient({name});
  const entry = await clinic.desk.post('/waitlist/checkin', {
    patientId: patient.id,
    doctorId: clinic.doctor.id,
  });
  return {...patient, entry};
};

const figure = (page, name) => page.getByRole('group', {name, exact: true});
const press = (scope, name) => scope.getByRole('button', {name}).click();

test("Acceptance checks 2 and 3: the second patient sees one ahead, and the doctor's tap moves them up", async ({
  clinic,
  openAs,
}) => {
  await checkIn(clinic, 'First Patient');
  const second = await clinic.linkPatient(await checkIn(clinic, 'Second Patient'));
  const [patient, doctor] = await Promise.all([openAs(second), openAs(clinic.doctor)]);
  // With its stream open the app does not poll, so what follows came by the stream.
  await Promise.all([
    patient.waitForResponse(reply => new URL(reply.url()).pathname === '/events' && reply.ok()),
    patient.reload(),
  ]);

  await expect(figure(patient, 'People ahead: 1')).toBeVisible();
  await expect(figure(patient, 'Estimated wait: about 10 min')).toBeVisible();
  await expectAccessible(patient);

  await doctor.getByRole('button', {name: /^1 First Patient/}).click();
  await expect(patient.getByText('Now serving token 1')).toBeVisible();
  await expect(figure(patient, 'People ahead: 0')).toBeVisible();
  await expect(patient.getByText('First Patient')).toHaveCount(0);
  expect((await clinic.desk.get('/queue')).items[0].status).toBe('in_consultation');

  await press(patient, 'Leave the queue');
  await press(patient.getByRole('dialog'), 'Leave the queue');
  await expect(patient.getByText('You are not in a queue today.')).toBeVisible();
  await clinic.desk.patch('/clinic', {remoteJoin: true});
  await press(patient, 'Join queue');
  await expect(figure(patient, 'Token 3')).toBeVisible();
});

test('Acceptance check 9: staff reschedule a follow-up, and the patient gets a push and the new date', async ({
  clinic,
  openAs,
}) => {
  const record = await clinic.addPatient();
  const {today} = await clinic.desk.get('/clinic');
  await clinic.doctor.post('/followups', {
    patientId: record.id,
    doctorId: clinic.doctor.id,
    dueDate: shiftDate(today, 3),
  });
  const [patient, desk] = await Promise.all([
    openAs(await clinic.linkPatient(record), {path: 'profile'}),
    openAs(clinic.desk, {path: 'follow-ups', ...WIDE}),
  ]);
  await expect(patient.getByText(record.code)).toBeVisible();
  await expect(patient.getByRole('button', {name: 'Enable notifications'})).toBeVisible();

  await desk.getByText('Test Patient').click();
  await desk.getByText('Reschedule').click();
  await desk.getByRole('textbox', {name: 'Date'}).fill('01/01/2020');
  await press(desk, 'Save');
  await expect(desk.getByText('That date has passed. Choose today or a later day.')).toBeVisible();
  await desk.getByRole('textbox', {name: 'Date'}).fill('04/03/2099');
  await press(desk, 'Save');

  await expect(patient.getByText('Follow-up moved')).toBeVisible();
  await press(patient, 'Notices, 2 unread');
  await patient.getByText('Your follow-up visit is now on Wed, 4 Mar 2099.').click();
  await expect(patient.getByText('Wed, 4 Mar 2099', {exact: true})).toBeVisible();
});

test("Acceptance check 11: a patient opens their own prescription as a PDF, and is denied another's", async ({
  clinic,
  openAs,
}) => {
  const markup = '<b>Asha</b> "O\'Neil" {{name}}';
  const owner = await clinic.addPatient({name: markup});
  const visit = await clinic.doctor.post('/visits', {patientId: owner.id});
  const {id} = await clinic.doctor.post('/prescriptions', {
    visitId: visit.id,
    items: [SAMPLE_ITEM],
    status: 'sent',
  });

  const other = await openAs(await clinic.linkPatient(await clinic.addPatient()), {
    path: `prescriptions/${id}`,
  });
  await expect(other.getByText('Access denied.')).toBeVisible();
  await expect(other.getByText(SAMPLE_ITEM.name)).toHaveCount(0);

  const own = await openAs(await clinic.linkPatient(owner), {path: 'records'});
  await expect(own.getByText(markup)).toBeVisible();
  await expect(own.getByText(SAMPLE_ITEM.name)).toBeVisible();
  await own.goto(`prescriptions/${id}/pdf`);
  await expect(own.locator('canvas').first()).toBeVisible();
  const [download] = await Promise.all([own.waitForEvent('download'), press(own, 'Share')]);
  expect(download.suggestedFilename()).toMatch(/^Test-Clinic-prescription-[\d-]{10}\.pdf$/);
});

test('a token link and a display stay live without a sign-in, through a dropped connection', async ({
  clinic,
  openAs,
}) => {
  const [first, second] = [
    await checkIn(clinic, 'First Patient'),
    await checkIn(clinic, 'Second Patient'),
  ];
  const desk = await openAs(clinic.desk, {path: 'displays'});
  await press(desk, 'Add a display');
  await press(desk, 'Save');
  const display = await openAs(null, {
    path: await desk.getByText('/app/display/').textContent(),
    ...WIDE,
  });
  const link = await openAs(null, {path: `t/${second.entry.linkKey}`});
  await expect(link.getByText('1 ahead of you')).toBeVisible();
  await expect(display.getByText('Next, of 2 waiting')).toBeVisible();

  await display.context().setOffline(true);
  await expect(display.getByText('Reconnecting…')).toBeVisible();
  await clinic.doctor.patch(`/waitlist/${first.entry.id}`, {status: 'in_consultation'});
  await expect(link.getByText('You are next')).toBeVisible();
  await display.context().setOffline(false);
  await expect(display.getByText('Next, of 1 waiting')).toBeVisible();
  await expect(display.getByText('Reconnecting…')).toHaveCount(0);

  await press(desk, 'Done');
  await press(desk, 'Revoke Waiting room');
  await press(desk.getByRole('dialog'), 'Revoke');
  await expect(display.getByText('This link has ended.')).toBeVisible();
});
