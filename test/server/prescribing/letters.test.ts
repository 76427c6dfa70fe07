import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {fillLetter} from '../../../contract/rules/letters/fillLetter';
import {NO_MEASURES} from '../../../contract/schemas/measures';
import {printedStarter} from '../../../dev/starterItem';
import {letters} from '../../../server/src/features/letters/tables';
import {noticesOf, PARACETAMOL, startConsulting} from '../../support/consulting';
import {readPdf} from '../../support/readPdf';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const TEXT = 'Needs rest for 3 days. #let x = *<b>1</b>*';

const consult = async () => {
  const clinic = await startConsulting(await server.createClinic(), {name: 'Asha Rao'});
  const body = {id: randomUUID(), visitId: clinic.visit.id, kind: 'certificate', text: TEXT};
  return {
    ...clinic,
    body,
    own: await clinic.linkPatient(clinic.patient),
    path: `/letters/${body.id}`,
  };
};

const textOf = async (person, path) =>
  (await readPdf((await person.call('get', `${path}/pdf`)).bytes)).map(({text}) => text).join();

test('a letter reads as it was signed, whatever changes later', async () => {
  const {desk, doctor, own, patient, body, path} = await consult();
  await doctor.patch('/me', {registrationNumber: 'MMC 111'});
  const letter = await doctor.post('/letters', body);
  const page = await textOf(doctor, path);
  for (const words of ['Medical certificate', 'Asha Rao', 'MMC 111', TEXT]) {
    expect(page).toContain(words);
  }

  await doctor.patch('/me', {registrationNumber: 'MMC 222', displayName: 'Doctor Z'});
  await desk.patch(`/patients/${patient.id}`, {name: 'Asha Nair'});
  expect(await doctor.call('post', '/letters', {body})).toMatchObject({status: 200, body: letter});
  expect((await doctor.call('post', '/letters', {body: {...body, text: 'Fit.'}})).body.code).toBe(
    'letter_signed',
  );
  await expect(
    server.db.update(letters).set({text: 'Fit.'}).where(eq(letters.id, letter.id)),
  ).rejects.toMatchObject({cause: {message: 'A signed letter never changes'}});

  expect(await textOf(own, path)).toBe(page);
  expect((await own.get(`/letters?patientId=${patient.id}`)).items).toEqual([letter]);
  expect((await desk.get(`/visits?patientId=${patient.id}`)).items).toMatchObject([
    {hasLetters: true},
  ]);
});

test("only the visit's doctor signs one, with the date on which it was written", async () => {
  const {doctor, addMember, visit, body} = await consult();
  const colleague = await addMember({role: 'doctor', displayName: 'Doctor B'});
  expect((await colleague.call('post', '/letters', {body})).status).toBe(403);
  expect((await doctor.call('post', '/letters', {body: {...body, text: ' \n'}})).status).toBe(400);

  const date = shiftDate(visit.date, -2);
  const headers = {'idempotency-key': 'late', 'x-done-at': `${date}T06:00:00Z`};
  expect(await doctor.call('post', '/letters', {body, headers})).toMatchObject({
    status: 201,
    body: {date},
  });
});

test('a withdrawn letter stays on the record, and its patient and author are told', async () => {
  const {desk, doctor, addMember, own, body, path} = await consult();
  const colleague = await addMember({role: 'doctor', displayName: 'Doctor B'});
  const {id} = await doctor.post('/letters', body);
  await colleague.post(`${path}/withdrawal`, {reason: 'Wrong patient'});
  await doctor.post(`${path}/withdrawal`, {reason: 'Again'});

  expect(await desk.get(path)).toMatchObject({
    text: TEXT,
    withdrawal: {doctorName: 'Doctor B', reason: 'Wrong patient'},
  });
  expect(await textOf(desk, path)).toMatch(/Withdrawn: this is not valid.*Wrong patient/);
  expect(await own.get(path)).toMatchObject({text: '', withdrawal: {reason: ''}});
  expect((await own.call('get', `${path}/pdf`)).status).toBe(403);
  expect(await noticesOf(own, 'letterWithdrawn')).toEqual([id]);
  expect(await noticesOf(doctor, 'letterWithdrawn')).toEqual([id]);
});

describe('the first text', () => {
  const date = '2027-02-27';
  const facts = {
    patient: {
      name: 'Asha Rao',
      dob: '1990-04-12',
      sex: 'f',
      allergies: ['sulfa'],
      pregnancyDueDate: null,
    },
    visit: {date, diagnosis: 'HIV', printsDiagnosis: true, notes: 'A private thought'},
    conditions: [
      {text: 'Asthma', status: 'active'},
      {text: 'HIV', status: 'active'},
      {text: 'Gout', status: 'entered_in_error'},
    ],
    vitals: [
      {...NO_MEASURES, date, pulse: 190, enteredInErrorAt: date},
      {...NO_MEASURES, date, pulse: 88},
    ],
    given: [],
    medicines: [printedStarter(PARACETAMOL)],
    labValues: [
      {test: 'Creatinine', value: '1.4', unit: 'mg/dL', takenOn: '2027-02-20'},
      {test: 'Creatinine', value: '0.9', unit: 'mg/dL', takenOn: '2027-01-20'},
      {test: 'TSH', value: '2', unit: '', takenOn: '2025-01-20'},
    ],
  };
  const choices = {
    template: 'sickLeave',
    language: 'en',
    from: date,
    days: 3,
    referTo: 'Nephrology',
  };

  test('of a certificate counts both end days, and has nothing of the chart', () => {
    expect(fillLetter(facts, choices).split('\n\n')).toEqual([
      'This is to certify that I examined Asha Rao (36 years, female) on 27 Feb 2027.',
      'Diagnosis: HIV',
      'I have advised rest for 3 days, from 27 Feb 2027 to 1 Mar 2027.',
    ]);
  });

  test('of a referral has what is true of the chart now', () => {
    expect(
      fillLetter(facts, {...choices, template: 'referral'})
        .split(/\n+/)
        .slice(3, -1),
    ).toEqual([
      'Diagnosis: HIV',
      'On examination: Pulse 88/min',
      'Known conditions: Asthma, HIV',
      'Allergies: sulfa',
      'Current medicines:',
      `- Paracetamol 500 mg tablet: ${facts.medicines[0].wording.en}`,
      'Recent results:',
      '- Creatinine 1.4 mg/dL (20 Feb 2027)',
    ]);
  });

  test.each(['sickLeave', 'fitness', 'referral'])(
    'of %s has no notes and no private diagnosis',
    template => {
      const withheld = {...facts, visit: {...facts.visit, printsDiagnosis: false}};
      for (const language of ['en', 'hi']) {
        const text = fillLetter(withheld, {...choices, template, language});
        expect(text).toContain('Asha Rao');
        expect(text).not.toMatch(/HIV|private thought|undefined|false/);
      }
    },
  );
});
