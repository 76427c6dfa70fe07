import {readFile} from 'node:fs/promises';
import {subDays} from 'date-fns/subDays';

import {starterItem} from '../../dev/starterItem';
import {PARACETAMOL, startConsulting} from '../support/consulting';
import {samplePicture} from '../support/fillClinic';
import {readPdf} from '../support/readPdf';
import {consultationOn, visitPath} from './consultation';
import {expect, test, WIDE} from './fixtures';
import {goOffline, MEDICINES} from './goOffline';
import {userOn} from './userOn';

test('a doctor sets their paper and prints offline, and the patient then finds the sheet', async ({
  clinic,
  openAs,
}) => {
  const {doctor, desk, patient, visit, inbox} = await startConsulting(clinic);
  await desk.post('/vitals', {patientId: patient.id, systolic: 126, diastolic: 82});
  await doctor.patch(`/visits/${visit.id}`, {
    diagnosis: 'Viral fever',
    advice: 'Drink plenty',
    notes: 'Private',
  });
  const page = await openAs(doctor, {serviceWorkers: 'allow', ...WIDE});
  const user = userOn(page);
  // Chromium gives no PDF of a page whose print dialog is open.
  await page.addInitScript('window.print = () => {}');

  await test.step('the paper', async () => {
    await user.press(/^Add your qualification/);
    await user.fill({Qualification: 'MBBS', 'Registration number': 'MMC 1873'});
    await user.press('Save');
    await user.openTab('Settings');
    await user.press('Paper and signature');
    const preview = user.find('img', 'Preview of a printed page');
    await expect(preview).toContainText('Test Clinic');
    await user.choose('A5');
    await user.choose('My letterhead');
    await expect(preview).not.toContainText('Test Clinic');
    const chooser = page.waitForEvent('filechooser');
    await user.press(/^Your signature/, 'Choose a file');
    await (
      await chooser
    ).setFiles({name: 'sign.png', mimeType: 'image/png', buffer: await samplePicture()});
    await user.sees('Printed on what you sign');
    await user.press('Save');
    await expect(preview).toBeHidden();
  });

  await test.step('offline, it prints on the letterhead and shares with the header', async () => {
    await page.goto(visitPath(visit));
    await goOffline(page, [...MEDICINES, 'patients/head', '/vitals?', '/chart?', '/pictures']);
    await consultationOn(page).add(PARACETAMOL);
    await user.press('Finalise');
    await user.sees('Will send when online');
    await page.goto(`${visitPath(visit)}/sheet`);
    await expect(user.find('document', 'Visit sheet').locator('canvas')).toBeVisible();
    await user.press('Print');
    const printout = page.locator('.printout');
    for (const part of [
      '126/82',
      'Viral fever',
      PARACETAMOL.name,
      'Drink plenty',
      'MMC 1873',
      'the pharmacy has not been told',
    ]) {
      await expect(printout).toContainText(part);
    }
    await expect(printout).not.toContainText(/Private|Test Clinic/);
    const onA5 = [{sizeMm: [148, 210]}];
    expect(await readPdf(await page.pdf({preferCSSPageSize: true}))).toMatchObject(onA5);

    const [download] = await Promise.all([page.waitForEvent('download'), user.press('Share')]);
    expect(download.suggestedFilename()).toBe(`Test-Clinic-visit-${visit.date}.pdf`);
    expect(await readPdf(await readFile(await download.path()))).toMatchObject(onA5);
  });

  await test.step('online, the sheet names the pharmacy', async () => {
    await page.context().setOffline(false);
    await expect.poll(() => inbox()).toHaveLength(1);

    const own = userOn(await openAs(await clinic.linkPatient(patient), {path: 'records'}));
    await own.openTab('Visits');
    await own.press(/Viral fever/);
    await expect(own.find('document', 'Visit sheet')).toContainText('Test pharmacy');
  });
});

test("offline, a sheet has a child's earlier weight, and names the strength that it replaces", async ({
  clinic,
  openAs,
}) => {
  const [low, high] = [4, 5].map(mg => starterItem(`Montelukast ${mg} mg chewable tablet`));
  const dob = `${new Date().getFullYear() - 8}-01-01`;
  const earlier = await startConsulting(clinic, {dob});
  const {doctor, desk, patient} = earlier;
  const takenAt = subDays(new Date(), 3).toISOString();
  await desk.post('/vitals', {patientId: patient.id, weightKg: 24, takenAt});
  await earlier.prescribe([low], {pharmacyId: null});
  await doctor.patch(`/visits/${earlier.visit.id}`, {status: 'done'});
  const visit = await doctor.post('/visits', {patientId: patient.id});
  const page = await openAs(doctor, {path: visitPath(visit), serviceWorkers: 'allow', ...WIDE});
  const user = userOn(page);
  await goOffline(page, [...MEDICINES, 'patients/head', '/vitals?', '/chart?']);
  await consultationOn(page).add(high);
  await user.inDialog().press('Save');
  await user.press('Finalise');
  await user.sees('Will send when online');
  await page.goto(`${visitPath(visit)}/sheet`);

  const sheet = user.find('document', 'Visit sheet');
  await expect(sheet.locator('canvas')).toBeVisible();
  await user.press('Print');
  await expect(page.locator('.printout')).toContainText(`Take this in place of ${low.name}`);
  await expect(page.locator('.printout')).toContainText(/Last weight\W*24 kg/);
});
