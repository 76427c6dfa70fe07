import {expect, test} from 'vitest';

import {starterMedicines} from '../../../server/src/features/medicines/catalogue';
import {PARACETAMOL, startConsulting} from '../../support/consulting';
import {readPdf} from '../../support/readPdf';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const itemOf = (index, directions = {}) => ({
  medicineId: starterMedicines[index * 37].id,
  name: starterMedicines[index * 37].name,
  dose: '1 tablet',
  frequency: '1-0-1',
  days: 5,
  instructions: 'After food',
  ...directions,
});

const prescribe = async (details, items) => {
  const clinic = await server.createClinic({
    address: '14 Prabhat Road, Pune',
    phone: '+912025550142',
  });
  const {doctor} = clinic;
  await doctor.patch('/me', {qualification: 'MBBS', registrationNumber: 'MMC 1873'});
  const patient = await clinic.addPatient(details);
  const visit = await doctor.post('/visits', {patientId: patient.id});
  const body = {id: crypto.randomUUID(), visitId: visit.id, items, status: 'sent'};
  const {warnings} = (await doctor.call('POST', '/prescriptions', {body})).body;
  if (warnings) {
    await doctor.post('/prescriptions', {...body, confirmedWarnings: warnings.map(({key}) => key)});
  }
  const path = `/prescriptions/${body.id}/pdf`;
  const pages = async () => readPdf((await doctor.call('GET', path)).bytes);
  return {clinic, patient, path, pages};
};

test('the page holds everything that a pharmacist needs', async () => {
  const doses = ['0.25 mg', '2.5 ml', '1/2 tablet', '250 µg'];
  const {clinic, patient, pages} = await prescribe(
    {name: 'Asha Rao', address: '7 Lane 3, Kothrud', allergies: ['latex'], language: 'hi'},
    doses.map((dose, index) => itemOf(index, {dose})),
  );
  await clinic.desk.post('/followups', {
    patientId: patient.id,
    doctorId: clinic.doctor.id,
    dueDate: '2099-03-04',
  });
  const [{text}] = await pages();

  const parts = [
    'Test Clinic',
    'Prabhat Road',
    'Doctor A',
    'MBBS',
    'MMC 1873',
    'Asha Rao',
    'P-000001',
    'Female',
  ];
  for (const part of [
    ...parts,
    ...doses.map(dose => dose.replace('µg', 'mcg')),
    'Kothrud',
    'latex',
    '5 days',
    'after food',
    '4 Mar 2099',
    'Signature',
    'Issued',
  ]) {
    expect(text).toContain(part);
  }
  expect(text).toMatch(/\p{Script=Devanagari}/u);
});

test.each([
  'Иван Петров',
  'محمد علي',
  'क्षितिज त्रिपाठी',
  'கோபால்',
  'রহিম ਸਿੰਘ પટેલ ಗೌಡ നായർ ଦାସ రెడ్డి ≥ ½ → 250 µg',
])('%s is drawn with real glyphs', async name => {
  const [page] = await (await prescribe({name}, [itemOf(0)])).pages();
  expect(page.boxCount).toBe(0);
  expect(page.text).not.toContain('[U+');
});

test('a character that no font has is named, and markup stays text', async () => {
  const markup = '#panic("x") *bold* $a$ <b>';
  const [page] = await (
    await prescribe({name: '王 Wang'}, [itemOf(0, {instructions: markup})])
  ).pages();
  expect(page.boxCount).toBe(0);
  expect(page.text).toContain('[U+738B] Wang');
  expect(page.text).toContain(markup);
});

test('twenty items are not cut, and each page names the patient and its number', async () => {
  const instructions = `${'Take with a bowl of yogurt. '.repeat(6)}${'W'.repeat(134)} END`;
  const items = Array.from({length: 20}, (_item, index) =>
    itemOf(index, index === 9 ? {instructions} : {}),
  );
  const pages = await (await prescribe({name: 'Asha Rao'}, items)).pages();
  const squeeze = text => text.replaceAll(' ', '');
  const whole = squeeze(pages.map(page => page.text).join(''));

  expect(pages.length).toBeGreaterThan(1);
  for (const part of [instructions, ...items.map(item => item.name)]) {
    expect(whole).toContain(squeeze(part));
  }
  pages.forEach((page, index) => {
    expect(page.text).toContain('Asha Rao');
    expect(page.text).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(page.rightEdge).toBeLessThan(0.93);
  });
});

test('it stays as it was signed, and only its own patient can open it', async () => {
  const {clinic, patient, path, pages} = await prescribe({name: 'Asha Rao'}, [itemOf(0)]);
  const signed = await pages();
  await clinic.doctor.patch('/me', {displayName: 'Doctor Z', registrationNumber: 'NEW 1'});
  expect(await pages()).toEqual(signed);

  const own = await clinic.linkPatient(patient);
  const other = await clinic.linkPatient(await clinic.addPatient());
  expect([(await own.call('GET', path)).status, (await other.call('GET', path)).status]).toEqual([
    200, 403,
  ]);
});

test("the pharmacy's copy has neither the patient's address nor the follow-up", async () => {
  const {
    doctor,
    patient,
    pharmacy,
    prescribe: send,
  } = await startConsulting(await server.createClinic(), {address: '7 Lane 3, Kothrud'});
  const {id} = await send([PARACETAMOL]);
  await doctor.post('/followups', {
    patientId: patient.id,
    doctorId: doctor.id,
    dueDate: '2099-03-04',
  });
  const [{text}] = await readPdf((await pharmacy.call('GET', `/prescriptions/${id}/pdf`)).bytes);

  expect(text).toContain(PARACETAMOL.name);
  expect(text).not.toMatch(/Kothrud|2099/);
});
