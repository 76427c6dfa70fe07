import sharp from 'sharp';
import {expect, test} from 'vitest';

import {toVisitSheet} from '../../../contract/rules/paper/toVisitSheet';
import {MAX_PICTURE_BYTES} from '../../../contract/schemas/paper';
import {starterItem} from '../../../dev/starterItem';
import {uploadForm} from '../../../dev/uploadForm';
import {CETIRIZINE, keysOf, PARACETAMOL, startConsulting} from '../../support/consulting';
import {samplePicture} from '../../support/fillClinic';
import {readPdf} from '../../support/readPdf';
import {serverForFile} from '../../support/serverForFile';
import {reviewDiabetes, SIX_MEDICINES, STOPPED} from './diabetesReview';

const server = await serverForFile();

const getSheet = (person, {id}, query = '') => person.call('GET', `/visits/${id}/pdf${query}`);
const readSheet = async (...request) => readPdf((await getSheet(...request)).bytes);
const textOf = async (...request) => (await readSheet(...request)).map(({text}) => text).join(' ');

const addPicture = async (person, path) => {
  const {id} = await person.post(path, uploadForm(await samplePicture(), 'picture.jpg'));
  return {id, jpeg: Buffer.from((await person.get(`/pictures/${id}`)).jpeg, 'base64')};
};

test.each(['en', 'hi'])('a whole review fits one A5 page in %s', async language => {
  const clinic = await server.createClinic({address: '14 Prabhat Road', phone: '+912025550142'});
  await clinic.doctor.patch('/me', {
    paper: 'a5',
    qualification: 'MBBS',
    registrationNumber: 'MMC 1',
  });
  const {doctor, visit} = await reviewDiabetes(clinic, {language});
  const {bytes, headers} = await getSheet(doctor, visit);
  const pages = await readPdf(bytes);

  expect(pages).toMatchObject([{sizeMm: [148, 210], boxCount: 0}]);
  for (const part of [
    '+91 20 2555 0142',
    '138/86',
    'Type 2 diabetes',
    ...SIX_MEDICINES.map(({name}) => name),
    'STOP',
    `${STOPPED.name} Swollen ankles`,
    'HbA1c, Lipid profile (at any lab)',
    'Avoid sweets',
    '4 Mar 2099',
  ]) {
    expect(pages[0].text).toContain(part);
  }
  expect(pages[0].text).not.toContain('skips doses');
  expect(/\p{Script=Devanagari}/u.test(pages[0].text)).toBe(language === 'hi');
  expect(headers.get('content-disposition')).toContain(`Test-Clinic-visit-${visit.date}.pdf`);

  await doctor.patch('/me', {letterhead: {topMm: 40, bottomMm: 20, leftMm: 0}});
  expect(await readSheet(doctor, visit, '?use=print')).toHaveLength(1);
});

test("the pharmacy's copy never has the diagnosis, and the doctor can leave it off the sheet", async () => {
  const {doctor, pharmacy, visit, prescription} = await reviewDiabetes(await server.createClinic());
  const [copy] = await readPdf(
    (await pharmacy.call('GET', `/prescriptions/${prescription.id}/pdf`)).bytes,
  );
  expect(copy.text).not.toMatch(/diabetes|skips doses|sweets|HbA1c|138/);

  await doctor.patch(`/visits/${visit.id}`, {printsDiagnosis: false, diagnosis: 'Kidney failure'});
  const text = await textOf(doctor, visit);
  expect(text).toContain('Phone the doctor');
  expect(text).not.toMatch(/kidney/i);
});

test('a cancelled or stopped medicine is never printed as one to take', async () => {
  const {doctor, patient, visit, prescribe} = await startConsulting(await server.createClinic());
  await doctor.patch(`/prescriptions/${(await prescribe([PARACETAMOL])).id}`, {
    status: 'cancelled',
  });
  await prescribe([CETIRIZINE], {pharmacyId: null});
  await doctor.post(`/patients/${patient.id}/medicines/stop`, {
    medicineId: CETIRIZINE.medicineId,
    visitId: visit.id,
  });
  const stopped = await textOf(doctor, visit);
  expect(stopped).toContain('was cancelled');
  expect(stopped).toContain(`STOP ${CETIRIZINE.name}`);
  expect(stopped).not.toMatch(/Paracetamol|Rx/);

  const halved = [{...CETIRIZINE, dose: '1/2 tablet'}];
  await prescribe(halved);
  const changed = await textOf(doctor, visit);
  expect(changed).toMatch(/1\/2 tablet .* Changed/);
  expect(changed).not.toMatch(/STOP| 1 tablet/);
});

test('a medicine that is written again in the visit is printed once, unless both are kept', async () => {
  const [low, high] = [5, 10].map(mg => starterItem(`Amlodipine ${mg} mg tablet`));
  const clinic = await server.createClinic();
  const {doctor, visit, prescribe} = await startConsulting(clinic);
  await prescribe([PARACETAMOL, CETIRIZINE, low], {pharmacyId: null});
  await prescribe([{...CETIRIZINE, dose: '1/2 tablet'}, high], {pharmacyId: null});
  const text = await textOf(doctor, visit);
  expect(text).toMatch(/1 Paracetamol.*2 Cetirizine.*1\/2 tablet.*Changed.*3 Amlodipine 10 mg/);
  expect(text.match(/.{12}Amlodipine 5 mg/g)).toEqual(['in place of Amlodipine 5 mg']);

  const both = await startConsulting(clinic);
  await both.prescribe([low]);
  const {warnings} = (await both.tryToPrescribe([high])).body;
  await both.prescribe([high], {confirmedWarnings: keysOf(warnings)});
  expect(await textOf(doctor, both.visit)).toMatch(/1 Amlodipine 5 mg.*2 Amlodipine 10 mg/);
});

/** A second visit, for a patient who takes these from the first. */
const comeBackTaking = async items => {
  const first = await startConsulting(await server.createClinic());
  const {doctor, patient} = first;
  await first.prescribe(items, {pharmacyId: null});
  const visitAfter = async ({id}) => {
    await doctor.patch(`/visits/${id}`, {status: 'done'});
    const visit = await doctor.post('/visits', {patientId: patient.id});
    const prescribe = (next, pharmacyId = null) =>
      first.prescribe(next, {visitId: visit.id, pharmacyId});
    return {visit, prescribe};
  };
  return {...first, ...(await visitAfter(first.visit)), visitAfter};
};

const amlodipine = mg => starterItem(`Amlodipine ${mg} mg tablet`);

test("a new strength names the earlier visit's, in a reprint too, but not to the pharmacy", async () => {
  const {doctor, pharmacy, visit, prescribe, visitAfter} = await comeBackTaking([
    amlodipine(5),
    CETIRIZINE,
  ]);
  const {id} = await prescribe([amlodipine(10), CETIRIZINE], pharmacy.centreId);
  const marksIn = text => text.match(/in place of \w+ [\d.]+ mg|Changed|STOP/g);
  const copyFor = async person =>
    (await readPdf((await person.call('GET', `/prescriptions/${id}/pdf`)).bytes))[0].text;
  const marks = ['in place of Amlodipine 5 mg'];
  expect(marksIn(await textOf(doctor, visit))).toEqual(marks);
  expect(marksIn(await copyFor(doctor))).toEqual(marks);
  expect(marksIn(await copyFor(pharmacy))).toBeNull();
  const dispensed = await pharmacy.patch(`/prescriptions/${id}`, {status: 'dispensed'});
  expect(JSON.stringify([dispensed, await pharmacy.get('/prescriptions')])).not.toContain(
    'Amlodipine 5 mg',
  );

  await (await visitAfter(visit)).prescribe([amlodipine(2.5)]);
  expect(marksIn(await textOf(doctor, visit))).toEqual(marks);
});

test("a strength that is corrected in the visit still names the earlier visit's", async () => {
  const {doctor, visit, prescribe} = await comeBackTaking([amlodipine(5)]);
  await prescribe([amlodipine(10)]);
  await prescribe([amlodipine(2.5)]);
  expect(await textOf(doctor, visit)).toMatch(/1 Amlodipine 2.5 mg.*in place of Amlodipine 5 mg/);

  await prescribe([amlodipine(5)]);
  expect(await textOf(doctor, visit)).not.toMatch(/in place of Amlodipine 5 mg|Changed/);
});

test('a short course says to go back to the long-term medicine, unless that is stopped', async () => {
  const daily = {dose: '1 tablet', frequency: 'OD'};
  const usual = starterItem('Prednisolone 5 mg tablet', {...daily, days: 10, isLongTerm: true});
  const {doctor, patient, visit, prescribe} = await comeBackTaking([usual]);
  const burst = [starterItem('Prednisolone 20 mg tablet', {...daily, days: 5})];
  const {id} = await prescribe(burst);
  const text = await textOf(doctor, visit);
  expect(text).toMatch(/For this course only.*Prednisolone 5 mg.*go back/);
  expect(text).not.toMatch(/STOP|Changed/);

  await doctor.patch(`/prescriptions/${id}`, {status: 'cancelled'});
  await doctor.post(`/patients/${patient.id}/medicines/stop`, {
    medicineId: usual.medicineId,
    visitId: visit.id,
  });
  await prescribe(burst);
  expect((await textOf(doctor, visit)).match(/go back|STOP/g)).toEqual(['STOP']);
});

test('what is given in the clinic is printed apart from what is to be bought', async () => {
  const {doctor, visit, prescribe} = await startConsulting(await server.createClinic());
  await prescribe([starterItem('Tetanus toxoid vaccine (TT)'), PARACETAMOL]);
  expect(await textOf(doctor, visit)).toMatch(/Rx 1 Paracetamol.*do not buy 1 Tetanus/);
});

test('an unsent prescription promises to tell a pharmacy only if it is for one', async () => {
  const {patient, visit, prescribe} = await startConsulting(await server.createClinic());
  const sent = await prescribe([PARACETAMOL]);
  const lists = {corrections: [], orders: [], vitals: [], stops: [], followUps: []};
  const sheetFor = pharmacyId => {
    const prescriptions = [{...sent, pharmacyId, isUnsent: true}];
    return JSON.stringify(
      toVisitSheet({...lists, visit, patient, prescriptions, catalogue: undefined}),
    );
  };
  expect(sheetFor(sent.pharmacyId)).toMatch(/Show this sheet.*Not told yet/);
  expect(sheetFor(null)).not.toMatch(/Show this sheet|Not told yet/);
});

test('a patient gets only their own sheets, and their advice only once the visit is signed', async () => {
  const {doctor, patient, visit, linkPatient, addPatient} = await startConsulting(
    await server.createClinic(),
  );
  const [own, other] = [await linkPatient(patient), await linkPatient(await addPatient())];
  await doctor.patch(`/visits/${visit.id}`, {
    diagnosis: 'Common cold',
    advice: 'Steam twice a day',
  });
  expect(await textOf(own, visit)).not.toMatch(/cold|Steam/);
  expect((await own.get('/me/visits')).items).toEqual([]);

  await doctor.patch(`/visits/${visit.id}`, {status: 'done'});
  expect(await textOf(own, visit)).toMatch(/Common cold.*Steam twice a day/);
  expect((await own.get('/me/visits')).items).toMatchObject([
    {id: visit.id, diagnosis: 'Common cold'},
  ]);
  expect((await other.get('/me/visits')).items).toEqual([]);
  expect((await getSheet(other, visit)).status).toBe(403);

  await doctor.patch(`/visits/${visit.id}`, {printsDiagnosis: false});
  expect((await own.get('/me/visits')).items).toMatchObject([{diagnosis: ''}]);
});

test("a letterhead's margins are left blank in print, and a shared file has the header", async () => {
  const {doctor, visit} = await startConsulting(await server.createClinic({name: 'आरोग्य "Care"'}));
  await doctor.patch('/me', {letterhead: {topMm: 60, bottomMm: 30, leftMm: 0}});
  const [printed] = await readSheet(doctor, visit, '?use=print');
  expect(printed.text).not.toContain('Care');
  expect(printed.blankMm.top).toBeGreaterThanOrEqual(60);
  expect(printed.blankMm.bottom).toBeGreaterThanOrEqual(30);

  expect(await textOf(doctor, visit)).toContain('Care');
  const name = (await getSheet(doctor, visit)).headers.get('content-disposition');
  expect(decodeURIComponent(name)).toContain('आरोग्य-Care-visit');
});

test.each(['Finalise', 'Finish'])('a sheet stays as it was signed by %s', async step => {
  const {doctor, desk, visit, prescribe} = await startConsulting(await server.createClinic());
  const pictures = [
    await addPicture(desk, '/clinic/logo'),
    await addPicture(doctor, '/me/signature'),
  ];
  const findPictures = async () => {
    const {bytes} = await getSheet(desk, visit);
    return pictures.map(({jpeg}) => bytes.includes(jpeg));
  };
  expect(await findPictures()).toEqual([true, false]);

  await (step === 'Finish'
    ? doctor.patch(`/visits/${visit.id}`, {status: 'done'})
    : prescribe([PARACETAMOL]));
  const signed = await textOf(desk, visit);
  await doctor.patch('/me', {displayName: 'Doctor Z', registrationNumber: 'NEW 1'});
  await addPicture(doctor, '/me/signature');
  await desk.patch('/clinic', {name: 'Other Clinic'});
  await desk.delete('/clinic/logo');
  expect(await textOf(desk, visit)).toBe(signed);
  expect(await findPictures()).toEqual([true, true]);
});

test('a signature is for its own doctor alone, and is judged by content and size', async () => {
  const {doctor, desk, addMember} = await server.createClinic();
  const colleague = await addMember({role: 'doctor', displayName: 'Doctor B', isAdmin: true});
  const {id} = await addPicture(doctor, '/me/signature');
  for (const person of [desk, colleague]) {
    expect((await person.call('GET', `/pictures/${id}`)).status).toBe(403);
  }
  expect(await colleague.patch('/me', {signatureId: id})).toMatchObject({signatureId: null});

  const refusalOf = async content =>
    (await doctor.call('POST', '/me/signature', {body: uploadForm(content, 'sign.png')})).body.code;
  const vast = sharp({create: {width: 6000, height: 5000, channels: 3, background: 'white'}});
  expect(await refusalOf('<svg xmlns="http://www.w3.org/2000/svg"/>')).toBe('picture_type_wrong');
  expect(await refusalOf((await samplePicture()).subarray(0, 200))).toBe('file_damaged');
  expect(await refusalOf(Buffer.alloc(MAX_PICTURE_BYTES + 1))).toBe('file_too_large');
  expect(await refusalOf(await vast.jpeg().toBuffer())).toBe('image_too_large');
});
