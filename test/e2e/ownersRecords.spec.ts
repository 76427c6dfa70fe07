import {readFile} from 'node:fs/promises';

import {CETIRIZINE, PARACETAMOL} from '../support/consulting';
import {readArchive} from '../support/readArchive';
import {expect, expectAccessible, test} from './fixtures';

test("an admin reads the summary and the audit log, and takes the clinic's records out", async ({
  clinic,
  openAs,
}) => {
  const {desk, doctor} = clinic;
  const asha = await clinic.addPatient({name: 'Asha Rao'});
  await clinic.addPatient({name: 'Bela Shah'});
  const entry = await desk.post('/waitlist/checkin', {patientId: asha.id, doctorId: doctor.id});
  const {visitId} = await doctor.patch(`/waitlist/${entry.id}`, {status: 'in_consultation'});
  await doctor.post('/prescriptions', {visitId, status: 'sent', items: [PARACETAMOL]});
  await doctor.post('/prescriptions', {visitId, status: 'sent', items: [CETIRIZINE]});
  await doctor.get(`/prescriptions?patientId=${asha.id}`);
  await doctor.patch(`/waitlist/${entry.id}`, {status: 'done'});

  const page = await openAs(desk, {path: 'admin'});
  const press = name => page.getByRole('button', {name}).click();
  const downloadBy = async name => {
    const [download] = await Promise.all([page.waitForEvent('download'), press(name)]);
    return readFile(await download.path());
  };

  await press('Summary');
  await page.getByRole('tab', {name: 'Month'}).click();
  await expect(page.getByRole('img', {name: /^Patients seen: 1 \(\d+ [A-Z]\w+\)$/})).toBeVisible();
  await expectAccessible(page);
  await press('Previous month');
  await expect(page.getByText('Nothing to sum up')).toBeVisible();
  await press(/^Back$/);

  await press('Audit log');
  const registered = page.getByText('Registered a patient');
  await expect(registered).toHaveCount(2);
  await expectAccessible(page);
  await press(/^Patient$/);
  await press('Asha Rao');
  await expect(registered).toHaveCount(1);
  await press(/^Member$/);
  await press('Doctor A');
  await expect(registered).toHaveCount(0);
  await expect(page.getByText('Viewed a prescription × 2')).toBeVisible();
  await press('Dates');
  await press('Yesterday');
  await press('Clear filters');
  await expect(registered).toHaveCount(2);
  await press(/^Back$/);

  await press('Export the clinic');
  await page.route('**/exports/clinic', route => route.abort(), {times: 1});
  await press('Download everything');
  await expect(page.getByText('The download did not finish').first()).toBeVisible();
  const {rowsOf} = await readArchive(await downloadBy('Download everything'));
  expect(rowsOf('patients').map(row => row.name)).toEqual(['Asha Rao', 'Bela Shah']);
  await press('Export one patient');
  const bundle = JSON.parse(String(await downloadBy('Asha Rao')));
  expect(bundle.entry[0].resource).toMatchObject({resourceType: 'Patient', id: asha.id});
});
