import {expect, test} from 'vitest';

import {starterItem} from '../../../dev/starterItem';
import {PARACETAMOL, startConsulting} from '../../support/consulting';
import {readPdf} from '../../support/readPdf';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const clinic = await server.createClinic();

const pageOf = async id =>
  (await readPdf((await clinic.doctor.call('GET', `/prescriptions/${id}/pdf`)).bytes))[0].text;

const warfarin = typed =>
  starterItem('Warfarin 5 mg tablet', {dose: '1 tablet', days: 30, ...typed});

test('the doctor, pharmacy, patient and page have the same wording and quantity', async () => {
  const {prescribe, history, inbox, patient} = await startConsulting(clinic, {phone: '9822011122'});
  const {id, items} = await prescribe([warfarin({frequency: '1x1'})]);

  expect(items).toMatchObject([
    {
      frequency: '1x1',
      wording: {en: '1 tablet once a day for 30 days', hi: '1 गोली दिन में एक बार, 30 दिन तक'},
      quantity: {amount: 30, unit: 'tablet'},
    },
  ]);
  const own = await (await clinic.linkPatient(patient)).get(`/prescriptions/${id}`);
  expect([...(await history()), ...(await inbox()), own]).toMatchObject([
    {items},
    {items},
    {items},
  ]);
  expect(await pageOf(id)).toMatch(/30 tablets 1 tablet once a day for 30 days/);
});

test('an item sent again with another dose gets nothing of its earlier reading', async () => {
  const [sent] = (await (await startConsulting(clinic)).prescribe([PARACETAMOL])).items;
  const {items} = await (await startConsulting(clinic)).prescribe([{...sent, dose: '2 tablets'}]);
  expect(items[0].wording.en).toMatch(/^2 tablets/);
  expect(items[0].quantity.amount).toBe(2 * sent.quantity.amount);
});

test("the doctor's own quantity is the one that is printed", async () => {
  const {prescribe} = await startConsulting(clinic);
  const quantityOverride = {amount: 10, unit: 'tablet'};
  const {id, items} = await prescribe([{...PARACETAMOL, frequency: 'TDS SOS', quantityOverride}]);
  expect(items[0].quantity).toEqual(quantityOverride);
  expect(await pageOf(id)).toContain('10 tablets');
});

test("editing a clinic's medicine changes nothing that was sent", async () => {
  const {prescribe, doctor} = await startConsulting(clinic);
  const medicine = await doctor.post('/medicines', {
    name: 'Feverol',
    form: 'tablet',
    composition: 'Paracetamol 250 mg',
  });
  const {id} = await prescribe([
    {medicineId: medicine.id, name: 'Feverol', dose: '500 mg', frequency: 'BD', days: 3},
  ]);
  const issued = await pageOf(id);
  await doctor.patch(`/medicines/${medicine.id}`, {composition: 'Paracetamol 500 mg'});

  expect(issued).toMatch(/Feverol\s+Paracetamol 250 mg.*12 tablets/s);
  expect(await pageOf(id)).toBe(issued);
});

test('unread text is confirmed once, then printed as typed with no quantity', async () => {
  const {prescribe, tryToPrescribe} = await startConsulting(clinic, {language: 'hi'});
  const items = [{...PARACETAMOL, frequency: 'BD', instructions: 'halve it by Friday'}];
  const {warnings} = (await tryToPrescribe(items)).body;
  expect(warnings).toMatchObject([{kind: 'dose'}]);

  const sent = await prescribe(items, {confirmedWarnings: [warnings[0].key]});
  const asTyped = '1 tablet; BD; for 3 days; halve it by Friday';
  expect(sent.items).toMatchObject([
    {directions: null, wording: {en: asTyped, hi: asTyped}, quantity: null},
  ]);
  expect(await pageOf(sent.id)).toContain(asTyped);
});

test("a child's dose is held to the recorded weight, which the page gives", async () => {
  const {prescribe, tryToPrescribe, desk, patient} = await startConsulting(clinic, {
    dob: undefined,
    ageYears: 4,
  });
  await desk.post('/vitals', {patientId: patient.id, weightKg: 13});
  const mistake = await desk.post('/vitals', {patientId: patient.id, weightKg: 31});
  await desk.delete(`/vitals/${mistake.id}`);
  const syrup = dose => [
    starterItem('Paracetamol 250 mg/5 ml suspension', {
      dose,
      frequency: 'When needed, max 4 doses',
      days: 3,
    }),
  ];

  expect((await tryToPrescribe(syrup('7.5 ml'))).body.warnings).toMatchObject([{kind: 'dose'}]);
  expect(await pageOf((await prescribe(syrup('3.5 ml'))).id)).toMatch(/Weight\s+13 kg/);
});
