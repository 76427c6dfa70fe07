import {expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {describeDate} from '../../../contract/rules/paper/pageWords';
import {starterItem} from '../../../dev/starterItem';
import {keysOf, noticesOf, PARACETAMOL, startConsulting} from '../../support/consulting';
import {readPdf} from '../../support/readPdf';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const consult = async patientFields => {
  const clinic = await startConsulting(await server.createClinic(), patientFields);
  const {desk, patient, visit} = clinic;
  const inDays = days => shiftDate(visit.date, days);
  return {
    ...clinic,
    inDays,
    vaccine: (name, days) => ({
      ...starterItem(name),
      batchNumber: 'ZB-41',
      nextDoseOn: inDays(days),
    }),
    active: async () => (await desk.get(`/followups?view=active&patientId=${patient.id}`)).items,
  };
};

const textOf = async (person, path) =>
  (await readPdf((await person.call('get', path)).bytes)).map(({text}) => text).join();

test('a pharmacy gets nothing of what was given here, in any reply, and the sheet has it', async () => {
  const {doctor, pharmacy, visit, vaccine, inDays, prescribe, tryToPrescribe, inbox, history} =
    await consult({allergies: ['tetanus toxoid']});
  const items = [vaccine('Bett vaccine', 28), PARACETAMOL];
  const {warnings} = (await tryToPrescribe(items)).body;
  expect(warnings).toMatchObject([{kind: 'allergy'}]);
  const {id} = await prescribe(items, {confirmedWarnings: keysOf(warnings)});
  const path = `/prescriptions/${id}`;
  const change = body => pharmacy.call('patch', path, {body});

  expect((await pharmacy.get('/inbox/prescriptions')).items).toMatchObject([
    {itemCount: 1, hasWarnings: false},
  ]);
  expect((await change({notSupplied: [items[0].medicineId]})).status).toBe(403);
  const replies = [
    await inbox(),
    await pharmacy.get(path),
    await textOf(pharmacy, `${path}/pdf`),
    (await change({status: 'dispensed'})).body,
    (await change({status: 'dispensed'})).body.current,
  ].map(reply => JSON.stringify(reply));
  expect(
    replies.filter(reply => /Bett|ZB-41/.test(reply) || !reply.includes('Paracetamol')),
  ).toEqual([]);

  expect(await history()).toMatchObject([
    {
      status: 'dispensed',
      items: [{...items[0], quantity: null}, PARACETAMOL],
      confirmedWarnings: warnings,
    },
  ]);
  const sheet = await textOf(doctor, `/visits/${visit.id}/pdf`);
  expect(sheet).toContain(
    `Given at the clinic. Batch ZB-41. Next dose on ${describeDate(inDays(28))}`,
  );
  expect(sheet).not.toContain('Next visit');
});

test('with nothing to dispense it goes to no pharmacy, and a later allergy alerts only the doctor', async () => {
  const {desk, doctor, pharmacy, patient, prescribe, inbox} = await consult();
  const sent = await prescribe([starterItem('Povidone-iodine dressing')], {
    pharmacyId: pharmacy.centreId,
  });
  await desk.post(`/patients/${patient.id}/allergies`, {add: ['iodine']});

  expect(sent).toMatchObject({status: 'sent', pharmacyId: null, signed: {pharmacyName: null}});
  expect(await inbox()).toEqual([]);
  expect((await pharmacy.get('/notices')).items).toEqual([]);
  expect(await noticesOf(doctor, 'allergyAfterSending')).toEqual([sent.id]);
  expect((await doctor.get(`/patients/${patient.id}/medicines`)).items).toEqual([]);
});

test("next doses are follow-ups beside the visit's own, and go when the prescription is cancelled", async () => {
  const {doctor, patient, visit, vaccine, inDays, prescribe, active} = await consult({
    phone: '9822077001',
  });
  const own = await doctor.post('/followups', {
    patientId: patient.id,
    doctorId: doctor.id,
    visitId: visit.id,
    dueDate: inDays(5),
  });
  const items = [
    vaccine('Rabipur vaccine', 3),
    vaccine('Bett vaccine', 28),
    vaccine('Engerix-B adult vaccine', 28),
  ];
  const {id} = await prescribe(items, {status: 'draft'});
  expect(await active()).toEqual([own]);

  await prescribe(items, {id});
  await prescribe(items, {id});
  expect(await active()).toMatchObject([
    {dueDate: inDays(3), note: 'Next dose: Rabipur vaccine', prescriptionId: id, visitId: null},
    own,
    {dueDate: inDays(28), note: 'Next dose: Bett vaccine, Engerix-B adult vaccine'},
  ]);
  expect(await server.messagesTo(patient.phone)).toHaveLength(3);

  await doctor.patch(`/prescriptions/${id}`, {status: 'cancelled'});
  expect(await active()).toEqual([own]);
  const texts = await server.messagesTo(patient.phone);
  expect(texts.filter(({template}) => template === 'followUpCancelled')).toHaveLength(2);
  expect(JSON.stringify(texts)).not.toMatch(/vaccine|dose|Rabipur/i);
});

test('replacing the medicine beside a vaccine keeps the vaccine and its next dose', async () => {
  const {doctor, vaccine, prescribe, history, active} = await consult();
  const first = await prescribe([vaccine('Rabipur vaccine', 3), PARACETAMOL]);
  await prescribe([{...PARACETAMOL, days: 2}], {replaces: [first.id]});

  const rest = (await history()).find(
    ({status, items}) => status === 'sent' && items[0].isGivenHere,
  );
  expect(rest).toMatchObject({pharmacyId: null, items: [{batchNumber: 'ZB-41'}]});
  expect(await active()).toMatchObject([{prescriptionId: rest.id}]);
  await doctor.patch(`/prescriptions/${rest.id}`, {status: 'cancelled'});
  expect(await active()).toEqual([]);
});

test('a next dose must follow the day of giving, and is overdue if an outage outlasted it', async () => {
  const {patient, vaccine, inDays, tryToPrescribe, active} = await consult({phone: '9822077002'});
  expect((await tryToPrescribe([vaccine('Rabipur vaccine', 0)])).body).toMatchObject({
    code: 'next_dose_not_later',
    field: 'items.0.nextDoseOn',
  });
  expect((await tryToPrescribe([{...PARACETAMOL, nextDoseOn: inDays(3)}])).status).toBe(400);

  const doneAt = {'idempotency-key': 'late', 'x-done-at': `${inDays(-4)}T06:00:00Z`};
  expect((await tryToPrescribe([vaccine('Rabipur vaccine', -1)], {}, doneAt)).status).toBe(201);
  expect(await active()).toMatchObject([{dueDate: inDays(-1)}]);
  expect(await server.messagesTo(patient.phone)).toEqual([]);
});
