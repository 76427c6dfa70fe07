import {expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {uploadForm} from '../../../dev/uploadForm';
import {PARACETAMOL} from '../../support/consulting';
import {REPORT_PDF, upload} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const KEPT = {name: 'Laxmi Iyer', phone: '+919822055501', dob: undefined, age: '45'};
const DUPLICATE = {
  name: 'Lakshmi Iyer',
  phone: '+919822055502',
  dob: '1980-06-02',
  language: 'hi',
  address: 'Pune',
};

const setUp = async () => {
  const clinic = await server.createClinic();
  const {desk, doctor} = clinic;
  const [kept, duplicate] = [await clinic.addPatient(KEPT), await clinic.addPatient(DUPLICATE)];
  const list = async (path, {id}) => (await doctor.get(`/${path}?patientId=${id}`)).items;
  const lab = await clinic.addCentre('lab');
  const weigh = (weightKg, {id} = kept) => desk.post('/vitals', {patientId: id, weightKg});
  return {
    ...clinic,
    kept,
    duplicate,
    list,
    weigh,
    read: async ({id}) => ({...(await desk.get(`/patients/${id}`)), revision: expect.any(Number)}),
    checkIn: ({id}) => desk.post('/waitlist/checkin', {patientId: id, doctorId: doctor.id}),
    merge: async details => {
      const {id} = await desk.post('/merges', {
        keptId: kept.id,
        duplicateId: duplicate.id,
        details,
      });
      return {
        additions: async () => (await desk.get(`/merges/${id}/additions`)).items,
        undo: owners => desk.post(`/merges/${id}/undo`, owners && {owners}),
      };
    },
    /** A whole attendance on the merged record, which returns its visit's ID. */
    attend: async entry => {
      await weigh(61);
      await desk.post(
        '/reports',
        uploadForm(REPORT_PDF, 'old.pdf', {patientId: kept.id, title: 'X-ray'}),
      );
      const visitId = entry
        ? (await doctor.patch(`/waitlist/${entry.id}`, {status: 'in_consultation'})).visitId
        : (await doctor.post('/visits', {patientId: kept.id})).id;
      await doctor.post('/prescriptions', {visitId, status: 'sent', items: [PARACETAMOL]});
      const order = await doctor.post('/orders', {
        visitId,
        centreId: lab.centreId,
        testType: 'CBC',
      });
      await upload(lab, order.id);
      await doctor.patch(`/visits/${visitId}`, {diagnosis: 'Fever', status: 'done'});
      return visitId;
    },
    count: patient =>
      Promise.all(
        ['visits', 'vitals', 'reports', 'prescriptions'].map(
          async path => (await list(path, patient)).length,
        ),
      ),
  };
};

const ATTENDANCE = [1, 1, 2, 1];
const NOTHING = [0, 0, 0, 0];

test('a merge keeps the better details and both phones, and an undo gives each their own', async () => {
  const {kept, duplicate, merge, read} = await setUp();
  const {undo, additions} = await merge();
  expect(await read(kept)).toMatchObject({
    ...DUPLICATE,
    name: KEPT.name,
    phone: KEPT.phone,
    otherPhones: [DUPLICATE.phone],
    dobIsEstimate: false,
  });
  expect(await additions()).toEqual([]);
  await undo();
  expect([kept, duplicate]).toEqual([await read(kept), await read(duplicate)]);
});

test.each([
  ['Kothrud', 'Flat 12, Kothrud, Pune'],
  ['Nashik', 'Nashik'],
])('of "%s" and a full address in Kothrud, a merge keeps "%s"', async (address, better) => {
  const {desk, kept, duplicate, merge, read} = await setUp();
  await desk.patch(`/patients/${kept.id}`, {address});
  await desk.patch(`/patients/${duplicate.id}`, {address: 'Flat 12, Kothrud, Pune'});
  await merge();
  expect(await read(kept)).toMatchObject({address: better});
});

test('the details can be chosen', async () => {
  const {kept, merge, read} = await setUp();
  await expect(merge({code: 'duplicate'})).rejects.toThrow('400');
  const {undo} = await merge({name: 'duplicate', phone: 'duplicate', dob: 'kept'});
  expect(await read(kept)).toMatchObject({
    ...DUPLICATE,
    otherPhones: [KEPT.phone],
    dob: kept.dob,
    dobIsEstimate: true,
  });
  await undo();
  expect(kept).toEqual(await read(kept));
});

test('twin follow-ups become one with both notes and no message, and two again', async () => {
  const {desk, doctor, kept, duplicate, merge, list} = await setUp();
  const book = ({id}, dueDate, note) =>
    desk.post('/followups', {patientId: id, doctorId: doctor.id, dueDate, note});
  const booked = [
    await book(kept, '2099-01-01', 'Sugar'),
    await book(duplicate, '2099-01-01', 'BP'),
    await book(duplicate, '2099-02-01', 'Eyes'),
  ];
  const {undo} = await merge();
  expect((await desk.get('/followups?view=active')).items).toMatchObject([
    {note: 'Sugar; BP'},
    {note: 'Eyes'},
  ]);
  expect(JSON.stringify(await server.messagesTo(KEPT.phone))).not.toContain('cancelled');
  await undo();
  expect([...(await list('followups', kept)), ...(await list('followups', duplicate))]).toEqual(
    booked,
  );
});

test("a visit from the duplicate's token goes back with its weight and reports", async () => {
  const {kept, duplicate, merge, checkIn, attend, count, read} = await setUp();
  const entry = await checkIn(duplicate);
  const {undo, additions} = await merge();
  const visitId = await attend(entry);

  expect(await additions()).toMatchObject([
    {type: 'vitals', summary: '61 kg', owner: 'duplicate', visitId},
    {type: 'report', owner: 'duplicate', visitId},
    {
      id: visitId,
      summary: 'Fever',
      owner: 'duplicate',
      includes: [{type: 'prescription'}, {type: 'order', summary: 'CBC'}, {type: 'report'}],
    },
  ]);
  await undo();
  expect([await count(kept), await count(duplicate)]).toEqual([NOTHING, ATTENDANCE]);
  expect([await read(kept), await read(duplicate)]).toMatchObject([
    {lastVisitDate: null},
    {lastVisitDate: entry.date},
  ]);
});

test.each([
  ['no token', undefined, [ATTENDANCE, NOTHING]],
  ['no token', 'duplicate', [NOTHING, ATTENDANCE]],
  ["the duplicate's token", 'kept', [ATTENDANCE, NOTHING]],
])('a visit with %s, given to %s, stays whole', async (token, owner, counts) => {
  const {kept, duplicate, merge, checkIn, attend, count} = await setUp();
  const entry = token !== 'no token' && (await checkIn(duplicate));
  const {undo} = await merge();
  await undo({[await attend(entry)]: owner});
  expect([await count(kept), await count(duplicate)]).toEqual(counts);
});

test('a weight taken just before the merge draws its visit back', async () => {
  const {duplicate, merge, weigh, attend, count} = await setUp();
  await weigh(60, duplicate);
  const {undo} = await merge();
  await attend();
  await undo();
  expect(await count(duplicate)).toEqual([1, 2, 2, 1]);
});

test('a weight taken while the duplicate waits goes back with their token', async () => {
  const {duplicate, merge, checkIn, weigh, list} = await setUp();
  await checkIn(duplicate);
  const {undo} = await merge();
  await weigh(12);
  await undo();
  expect(await list('vitals', duplicate)).toMatchObject([{weightKg: 12}]);
});

test('allergies and edits go to whom they are given, and a prescription only with its visit', async () => {
  const {desk, doctor, kept, duplicate, merge, read} = await setUp();
  const visit = await doctor.post('/visits', {patientId: duplicate.id});
  const {undo, additions} = await merge();
  const {id} = await doctor.post('/prescriptions', {
    visitId: visit.id,
    status: 'sent',
    items: [PARACETAMOL],
  });
  await desk.post(`/patients/${kept.id}/allergies`, {add: ['Latex']});
  await desk.patch(`/patients/${kept.id}`, {address: 'Nashik'});

  expect(await additions()).toMatchObject([
    {id, possibleOwners: ['duplicate']},
    {id: 'allergy:Latex', owner: 'both'},
    {id: 'detail:address', summary: 'Nashik', owner: 'kept'},
  ]);
  for (const wrongId of [id, visit.id, 'allergy:Egg']) {
    await expect(undo({[wrongId]: 'kept'})).rejects.toThrow('merge_owner_invalid');
  }
  await undo({'allergy:Latex': 'duplicate', 'detail:address': 'duplicate'});
  expect([await read(kept), await read(duplicate)]).toMatchObject([
    {allergies: [], allergiesAsked: false, address: ''},
    {allergies: ['Latex'], address: 'Nashik'},
  ]);
});

test('a pregnancy recorded since the merge stays on both, and a condition goes with its visit', async () => {
  const {doctor, kept, duplicate, merge, checkIn, read, list} = await setUp();
  const entry = await checkIn(duplicate);
  const {undo} = await merge();
  await doctor.patch(`/waitlist/${entry.id}`, {status: 'in_consultation'});
  const pregnancy = {pregnancyDueDate: shiftDate(entry.date, 100)};
  await doctor.patch(`/patients/${kept.id}`, pregnancy);
  await doctor.post('/conditions', {patientId: kept.id, text: 'Asthma'});
  await undo();
  expect([await read(kept), await read(duplicate)]).toMatchObject([pregnancy, pregnancy]);
  expect(await list('conditions', duplicate)).toMatchObject([{text: 'Asthma'}]);
});
