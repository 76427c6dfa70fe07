import {AMOXICILLIN, PARACETAMOL, startConsulting} from '../support/consulting';
import {LOCKED_PDF, REPORT_PDF, startOrdering, upload} from '../support/ordering';
import {expect, expectAccessible, test, WIDE} from './fixtures';
import {goOffline} from './goOffline';
import {attachReport} from './userOn';

const button = (page, name) => page.getByRole('button', {name});
const shown = (page, text) => page.getByText(text).filter({visible: true}).first();

const submit = async page => {
  await page.getByRole('checkbox', {name: 'The name on the report is Test Patient'}).click();
  await button(page, 'Submit result').click();
};

test('Acceptance check 8: an uploaded PDF results the order, alerts the doctor and shows as new', async ({
  clinic,
  openAs,
}) => {
  const {lab, patient, visit} = await startOrdering(clinic);
  const [doctor, centre] = await Promise.all([
    openAs(clinic.doctor, {path: `patients/${patient.id}/visits/${visit.id}`, ...WIDE}),
    openAs(lab),
  ]);
  await expect(shown(centre, 'Nothing is waiting')).toBeVisible();
  await doctor.getByRole('tab', {name: 'Results'}).click();
  await button(doctor, 'Order test').click();
  await doctor.getByRole('checkbox', {name: 'Complete blood count'}).click();
  await button(doctor, 'Send order for 1 test').click();

  await button(centre, /Complete blood count.*Test Clinic/).click();
  // The first is under Results; the visit's own column lists the test too.
  const row = button(doctor, 'Complete blood count').first();
  await expect(row).toContainText('Received');

  await centre.getByLabel('Summary').fill('Haemoglobin 13.1');
  await attachReport(centre, REPORT_PDF.subarray(0, 600));
  await expect(shown(centre, 'cut off or damaged')).toBeVisible();
  await attachReport(centre, REPORT_PDF);
  await button(centre, 'Submit result').click();
  await expect(shown(centre, 'Check the name on the report')).toBeVisible();
  await expectAccessible(centre);
  await submit(centre);

  await expect(shown(doctor, /^New result/)).toBeVisible();
  // Awaited orders and reports are two reads, and either may answer first.
  await expect(row.filter({hasText: 'Received'})).toHaveCount(0);
  await expect(row).toContainText(/Haemoglobin 13.1.*New/);
  await centre.getByRole('tab', {name: 'Done'}).click();
  await expect(button(centre, 'Complete blood count')).toContainText('Resulted');

  await row.click();
  await expect(doctor.locator('canvas')).toBeVisible();
  await doctor.goBack();
  await expect(row).not.toContainText('New');
});

test('a wrong report is withdrawn, and its replacement waits offline with its file', async ({
  clinic,
  openAs,
}) => {
  const {lab, doctor, order, patient} = await startOrdering(clinic);
  const {id} = await order();
  await upload(lab, id, {summary: 'Of someone else'});
  const centre = await openAs(lab, {path: `orders/${id}`, serviceWorkers: 'allow'});
  await button(centre, 'Of someone else').click();
  await button(centre, 'Withdraw').click();
  await centre.getByLabel('What is wrong with it?').fill('Wrong patient');
  await button(centre.getByRole('dialog'), 'Withdraw').click();
  await expect(button(centre, 'Wrong patient')).toContainText('Withdrawn');

  await goOffline(centre);
  await centre.getByLabel('Summary').fill('The right one');
  await attachReport(centre, REPORT_PDF);
  await centre.getByRole('switch', {name: 'Urgent'}).click();
  await submit(centre);
  await expect(shown(centre, 'Will send when online')).toBeVisible();
  await centre.context().setOffline(false);

  const reports = async () => (await doctor.get(`/reports?patientId=${patient.id}`)).items;
  await expect
    .poll(reports)
    .toMatchObject([
      {summary: 'The right one', isUrgent: true, fileSize: REPORT_PDF.length},
      {withdrawalReason: 'Wrong patient'},
    ]);
});

test('the pharmacy sees warnings and a cancellation live, and the doctor sees what it dispensed', async ({
  clinic,
  openAs,
}) => {
  const {pharmacy, patient, prescribe, tryToPrescribe} = await startConsulting(clinic, {
    allergies: ['penicillin'],
  });
  const [counter, doctor] = await Promise.all([
    openAs(pharmacy, {serviceWorkers: 'allow'}),
    openAs(clinic.doctor, {path: `patients/${patient.id}`}),
  ]);
  await expect(shown(counter, 'Nothing is waiting')).toBeVisible();

  const mistaken = await prescribe([PARACETAMOL]);
  await button(counter, '1 medicine').click();
  await expect(button(counter, 'Mark dispensed')).toBeVisible();
  await clinic.doctor.patch(`/prescriptions/${mistaken.id}`, {status: 'cancelled'});
  await expect(shown(counter, 'The doctor cancelled this prescription')).toBeVisible();
  await expect(button(counter, 'Mark dispensed')).toBeHidden();
  await counter.goBack();

  const items = [{...AMOXICILLIN, dose: '1/2 tablet'}, PARACETAMOL];
  const {warnings} = (await tryToPrescribe(items)).body;
  const {id} = await prescribe(items, {confirmedWarnings: warnings.map(warning => warning.key)});
  await expect(button(counter, '2 medicines')).toContainText('Read the warnings');
  await goOffline(counter, [`/prescriptions/${id}`]);
  await button(counter, '2 medicines').click();
  for (const text of [
    'Could not check for a cancellation',
    'Allergies: penicillin',
    'The doctor confirmed this warning',
    '1/2 tablet',
  ]) {
    await expect(shown(counter, text)).toBeVisible();
  }
  await counter.context().setOffline(false);
  await expect(shown(counter, 'Could not check for a cancellation')).toBeHidden();

  await counter.getByRole('checkbox', {name: `Not supplied: ${PARACETAMOL.name}`}).click();
  await button(counter, 'Mark dispensed').click();
  await expect(shown(counter, 'Nothing is waiting')).toBeVisible();
  await expect(shown(doctor, /^Dispensed/)).toBeVisible();
  await expect(shown(doctor, /^Not supplied/)).toBeVisible();
});

test('an urgent result with a password warns the lab, outlives a cancellation and stays new', async ({
  clinic,
  openAs,
}) => {
  const {lab, order} = await startOrdering(clinic);
  const {id} = await order();
  const centre = await openAs(lab, {serviceWorkers: 'allow'});
  await expect(button(centre, 'Complete blood count')).toBeVisible();
  await goOffline(centre);
  await centre.getByRole('searchbox').fill('nobody');
  await expect(shown(centre, 'Nothing matches')).toBeVisible();
  await centre.getByRole('searchbox').fill('patient te');
  await expect(button(centre, 'Complete blood count')).toBeVisible();
  await centre.context().setOffline(false);

  await button(centre, 'Complete blood count').click();
  await attachReport(centre, LOCKED_PDF);
  await expect(shown(centre, 'This PDF is protected')).toBeVisible();
  await goOffline(centre);
  await centre.getByLabel('Summary').fill('Potassium 6.8');
  await centre.getByRole('switch', {name: 'Urgent'}).click();
  await submit(centre);
  await clinic.doctor.patch(`/orders/${id}`, {status: 'cancelled'});
  await centre.context().setOffline(false);

  const doctor = await openAs(clinic.doctor, {path: 'orders'});
  await button(doctor, 'Potassium 6.8').click();
  await expect(doctor.getByLabel(/password/i).first()).toBeVisible();
  expect(await clinic.doctor.get('/inbox')).toEqual({count: 1});
  await button(doctor, 'I have read it elsewhere').click();
  await expect.poll(() => clinic.doctor.get('/inbox')).toEqual({count: 0});
});

test('a protected PDF is seen once its pages show', async ({clinic, openAs}) => {
  const {lab, order} = await startOrdering(clinic);
  const bytes = Buffer.concat([REPORT_PDF, Buffer.from('% /Encrypt')]);
  const {body: report} = await upload(lab, (await order()).id, {bytes});
  await openAs(clinic.doctor, {path: `reports/${report.id}`});
  await expect
    .poll(() => lab.get(`/reports/${report.id}`))
    .toMatchObject({isEncrypted: true, seenByDoctor: true});
});

test('an admin links a centre by code, sees its users and unlinks it', async ({
  server,
  clinic,
  openAs,
}) => {
  const lab = await (
    await server.createClinic({name: 'Other Clinic'})
  ).addCentre('lab', 'City Lab');
  const [admin, centre] = await Promise.all([
    openAs(clinic.desk, {path: 'centres'}),
    openAs(lab, {path: 'centre'}),
  ]);
  await button(admin, 'Link a centre by code').click();
  const code = await admin.getByText(/^\w{5}-\w{5}$/).textContent();
  await button(admin, 'Done').click();

  await button(centre, 'Link a clinic').click();
  await centre.getByLabel('Code from the clinic').fill(code.toLowerCase());
  await centre.keyboard.press('Enter');
  await expect(shown(centre, 'Test Clinic')).toBeVisible();
  await expect(shown(admin, 'City Lab user')).toBeVisible();

  await button(admin, 'Unlink City Lab').click();
  await button(admin, /^Unlink$/).click();
  await expect(shown(admin, 'No centres yet')).toBeVisible();
  await expect(shown(centre, 'Test Clinic')).toBeHidden();
});
