import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {starterItem} from '../../../dev/starterItem';
import {
  AMOXICILLIN,
  CETIRIZINE,
  keysOf,
  PARACETAMOL,
  startConsulting,
} from '../../support/consulting';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const consult = async patient => startConsulting(await server.createClinic(), patient);
const keysIn = ({body}) => keysOf(body.warnings);

describe('drafts', () => {
  test("the doctor's latest version wins, and a late one leaves a sent prescription alone", async () => {
    const {doctor, prescribe, tryToPrescribe, history} = await consult();
    const {id} = await prescribe([PARACETAMOL], {status: 'draft'});
    await prescribe([CETIRIZINE], {id, status: 'draft'});
    expect((await doctor.get('/prescriptions?status=draft')).items).toMatchObject([
      {id, items: [CETIRIZINE]},
    ]);
    expect(await history()).toEqual([]);

    await prescribe([CETIRIZINE], {id});
    const sent = {id, status: 'sent', items: [CETIRIZINE]};
    expect(await prescribe([PARACETAMOL], {id, status: 'draft'})).toMatchObject(sent);
    expect(await tryToPrescribe([PARACETAMOL], {id})).toMatchObject({
      status: 409,
      body: {current: sent},
    });
    expect((await doctor.call('delete', `/prescriptions/${id}`)).status).toBe(409);
    expect(await history()).toMatchObject([sent]);
  });

  test('a discarded draft is gone', async () => {
    const {doctor, prescribe} = await consult();
    const {id} = await prescribe([PARACETAMOL], {status: 'draft'});
    await doctor.delete(`/prescriptions/${id}`);
    expect((await doctor.get('/prescriptions?status=draft')).items).toEqual([]);
  });
});

describe('Finalise', () => {
  test.each([
    [[], 'items'],
    [[{...PARACETAMOL, dose: ' '}], 'items.0.dose'],
    [[{...PARACETAMOL, days: 0}], 'items.0.days'],
    [[{...PARACETAMOL, days: 366}], 'items.0.days'],
  ])('refuses incomplete items (%#)', async (items, field) => {
    const {tryToPrescribe} = await consult();
    expect(await tryToPrescribe(items)).toMatchObject({status: 400, body: {field}});
  });

  test('tapped twice, or sent again after a lost reply, gives one prescription', async () => {
    const {tryToPrescribe, pharmacy, inbox} = await consult();
    const id = randomUUID();
    const key = {'idempotency-key': randomUUID()};
    const replies = await Promise.all(
      [1, 2, 3].flatMap(() => [
        tryToPrescribe([PARACETAMOL], {id}),
        tryToPrescribe([CETIRIZINE], {}, key),
      ]),
    );
    expect(replies.map(reply => reply.body.status)).toEqual(Array(6).fill('sent'));
    expect(await inbox()).toHaveLength(2);
    expect((await pharmacy.get('/notices')).items).toHaveLength(2);
  });

  test('keeps doses as typed, and the details as they were signed', async () => {
    const {doctor, desk, patient, prescribe, history, inbox} = await consult();
    const items = [
      {...PARACETAMOL, dose: '1/2 tablet'},
      {...CETIRIZINE, dose: '0.25 mg'},
      {
        ...starterItem('Amoxicillin 250 mg/5 ml suspension'),
        dose: '2.5 ml',
        frequency: 'TDS',
        days: 5,
      },
    ];
    await prescribe(items);
    await doctor.patch('/me', {displayName: 'Doctor B'});
    await desk.patch(`/patients/${patient.id}`, {name: 'Renamed'});
    const signed = {
      prescriber: {name: 'Doctor A'},
      patient: {name: 'Test Patient'},
      clinic: {name: 'Test Clinic'},
    };
    expect(await history()).toMatchObject([{items, signed}]);
    expect(await inbox()).toMatchObject([{items, signed}]);
  });

  test('goes to no pharmacy when none is chosen, and never to a lab or a stranger', async () => {
    const {prescribe, tryToPrescribe, addCentre, inbox} = await consult();
    const statusFor = async ({centreId}) =>
      (await tryToPrescribe([PARACETAMOL], {pharmacyId: centreId})).status;
    expect(await prescribe([PARACETAMOL], {pharmacyId: null})).toMatchObject({
      status: 'sent',
      pharmacyId: null,
    });
    expect(await statusFor(await addCentre('lab'))).toBe(400);
    expect(await statusFor((await consult()).pharmacy)).toBe(403);
    expect(await inbox()).toEqual([]);
  });
});

describe('safety', () => {
  test.each([' AMOXICILLIN ', 'amoxycilin', 'penicillin'])(
    'the allergy "%s" blocks until its own key is confirmed',
    async allergy => {
      const {doctor, prescribe, tryToPrescribe, inbox} = await consult({allergies: [allergy]});
      const id = randomUUID();
      const refusal = await tryToPrescribe([AMOXICILLIN], {id, confirmedWarnings: ['true']});
      expect(refusal).toMatchObject({
        status: 409,
        body: {code: 'warnings_unconfirmed', warnings: [{kind: 'allergy'}]},
      });
      expect(await doctor.get(`/prescriptions/${id}`)).toMatchObject({
        status: 'draft',
        heldWarnings: refusal.body.warnings,
      });
      expect(await inbox()).toEqual([]);

      await prescribe([AMOXICILLIN], {id, confirmedWarnings: keysIn(refusal)});
      expect(await inbox()).toMatchObject([
        {id, confirmedWarnings: refusal.body.warnings, heldWarnings: []},
      ]);
    },
  );

  test('a blank allergy matches nothing', async () => {
    const {prescribe} = await consult({allergies: ['  ']});
    expect((await prescribe([AMOXICILLIN])).status).toBe('sent');
  });

  test('a brand is checked by its composition', async () => {
    const {doctor, tryToPrescribe} = await consult({allergies: ['amoxicillin']});
    const {id, name} = await doctor.post('/medicines', {
      name: 'Zorvix 625',
      form: 'tablet',
      composition: 'Amoxycillin (500mg) + Clavulanic Acid (125mg)',
    });
    expect((await tryToPrescribe([{...PARACETAMOL, medicineId: id, name}])).status).toBe(409);
    expect((await tryToPrescribe([PARACETAMOL])).status).toBe(201);
  });

  test('a confirmation does not cover an allergy recorded since', async () => {
    const {desk, patient, tryToPrescribe, inbox} = await consult({allergies: ['amoxicillin']});
    const confirmedWarnings = keysIn(await tryToPrescribe([AMOXICILLIN]));
    await desk.post(`/patients/${patient.id}/allergies`, {add: ['penicillin']});
    expect(keysIn(await tryToPrescribe([AMOXICILLIN], {confirmedWarnings}))).toHaveLength(2);
    expect(await inbox()).toEqual([]);
  });

  test('an allergy recorded at the same moment either blocks or raises the alert', async () => {
    const clinic = await server.createClinic();
    for (let round = 0; round < 10; round++) {
      const {desk, doctor, patient, tryToPrescribe} = await startConsulting(clinic);
      const id = randomUUID();
      await Promise.all([
        desk.post(`/patients/${patient.id}/allergies`, {add: ['penicillin']}),
        tryToPrescribe([AMOXICILLIN], {id}),
      ]);
      const {status, heldWarnings, lateAllergies} = await doctor.get(`/prescriptions/${id}`);
      expect(status === 'draft' ? heldWarnings : lateAllergies).toHaveLength(1);
    }
  });

  test('of two interacting prescriptions sent at once, one is held until the other is cancelled', async () => {
    const {doctor, tryToPrescribe, history} = await consult();
    const items = [
      starterItem('Warfarin 5 mg tablet', {dose: '1 tablet', frequency: '0-0-1', days: 30}),
      starterItem('Ibuprofen 400 mg tablet'),
    ];
    const statuses = (await Promise.all(items.map(item => tryToPrescribe([item])))).map(
      reply => reply.status,
    );
    expect([...statuses].sort()).toEqual([201, 409]);

    await doctor.patch(`/prescriptions/${(await history())[0].id}`, {status: 'cancelled'});
    expect((await tryToPrescribe([items[statuses.indexOf(409)]])).status).toBe(201);
  });

  test('an allergy recorded after sending alerts the prescriber, and the pharmacy until it dispenses', async () => {
    const {desk, doctor, pharmacy, patient, prescribe, inbox} = await consult();
    const dispensed = await prescribe([AMOXICILLIN]);
    await pharmacy.patch(`/prescriptions/${dispensed.id}`, {status: 'dispensed'});
    await prescribe([CETIRIZINE]);
    const waiting = await prescribe([AMOXICILLIN]);
    await desk.post(`/patients/${patient.id}/allergies`, {add: ['penicillin']});

    const alertsOf = async person =>
      (await person.get('/notices')).items
        .filter(({kind}) => kind === 'allergyAfterSending')
        .map(({subjectId}) => subjectId)
        .sort();
    expect(await alertsOf(doctor)).toEqual([dispensed.id, waiting.id].sort());
    expect(await alertsOf(pharmacy)).toEqual([waiting.id]);
    expect((await inbox())[0]).toMatchObject({
      currentAllergies: ['penicillin'],
      lateAllergies: [{medicineId: AMOXICILLIN.medicineId, allergy: 'penicillin'}],
    });
  });
});
