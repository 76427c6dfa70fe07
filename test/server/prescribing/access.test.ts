import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';

import {auditLog} from '../../../server/src/shared/audit/tables';
import {AMOXICILLIN, CETIRIZINE, PARACETAMOL, startConsulting} from '../../support/consulting';
import {openEvents} from '../../support/openEvents';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const consult = async patient => startConsulting(await server.createClinic(), patient);
const change = (person, id, body) => person.call('patch', `/prescriptions/${id}`, {body});
const auditOf = async id =>
  (
    await server.db
      .select()
      .from(auditLog)
      .where(eq(auditLog.entityId, id))
      .orderBy(auditLog.sequence)
  ).map(entry => entry.action.replace('prescription.', ''));

describe('reading', () => {
  test("Acceptance check 11: a patient is denied another patient's prescription", async () => {
    const {patient, prescribe, linkPatient, addPatient} = await consult();
    const {id} = await prescribe([PARACETAMOL]);
    const other = await linkPatient(await addPatient({name: 'Someone Else'}));
    const denied = await other.call('get', `/prescriptions/${id}`);
    expect(denied.status).toBe(403);
    expect(denied.body).toEqual({code: 'access_denied', message: 'Access denied.'});
    expect((await other.call('get', `/prescriptions/${randomUUID()}`)).body).toEqual(denied.body);
    expect((await other.call('get', `/prescriptions?patientId=${patient.id}`)).status).toBe(403);
    expect((await other.get('/prescriptions')).items).toEqual([]);
    expect((await (await linkPatient(patient)).get(`/prescriptions/${id}`)).items).toMatchObject([
      PARACETAMOL,
    ]);
    expect(await auditOf(id)).toEqual(['sent', 'refused', 'viewed']);
  });

  test('patients and pharmacies get no draft, no event about one and no notes', async () => {
    const {doctor, patient, pharmacy, visit, prescribe, linkPatient} = await consult();
    const outsiders = [pharmacy, await linkPatient(patient)];
    const streams = await Promise.all(outsiders.map(({token}) => openEvents(server.url, token)));
    await doctor.patch(`/visits/${visit.id}`, {notes: 'Private'});
    const draft = await prescribe([CETIRIZINE], {status: 'draft'});
    for (const outsider of outsiders) {
      expect((await outsider.call('get', `/prescriptions/${draft.id}`)).status).toBe(403);
      expect((await outsider.call('get', `/visits/${visit.id}`)).status).toBe(403);
      for (const query of ['', '?status=draft', '?status=draft,sent']) {
        expect((await outsider.get(`/prescriptions${query}`)).items).toEqual([]);
      }
    }
    const {id} = await prescribe([PARACETAMOL]);
    for (const stream of streams) {
      await expect
        .poll(() => stream.events.filter(({type}) => type !== 'notice.created'))
        .toEqual([{type: 'prescription.changed', id}]);
      stream.close();
    }
  });

  test('a pharmacy sees only what it needs, and can filter and search', async () => {
    const {pharmacy, prescribe, inbox, addCentre} = await consult({
      name: "Zoé O'Brien",
      address: '1 Hill Road',
    });
    const first = await prescribe([PARACETAMOL]);
    const second = await prescribe([CETIRIZINE]);
    await change(pharmacy, first.id, {status: 'dispensed'});
    expect(JSON.stringify(await inbox())).not.toMatch(/Hill Road|1990-04-12/);
    expect(await inbox('?status=sent&q=brien zoe')).toMatchObject([{id: second.id}]);
    expect(await inbox('?status=dispensed,cancelled')).toMatchObject([{id: first.id}]);
    expect(await inbox('?q=nobody')).toEqual([]);
    expect(
      (await (await addCentre('pharmacy')).call('get', `/prescriptions/${first.id}`)).status,
    ).toBe(403);
  });

  test('History pages newest first, and an unchanged poll is not audited', async () => {
    const {doctor, patient, prescribe} = await consult();
    const ids = [];
    for (const item of [PARACETAMOL, CETIRIZINE, AMOXICILLIN]) {
      ids.unshift((await prescribe([item])).id);
    }
    const path = `/prescriptions?patientId=${patient.id}&limit=2`;
    const {body, headers} = await doctor.call('get', path);
    const rest = await doctor.get(`${path}&cursor=${body.nextCursor}`);
    expect([...body.items, ...rest.items].map(({id}) => id)).toEqual(ids);
    expect(
      (await doctor.call('get', path, {headers: {'if-none-match': headers.get('etag')}})).status,
    ).toBe(304);
    expect(await auditOf(ids[0])).toEqual(['sent', 'viewed']);
  });
});

describe('writing', () => {
  test("only the visit's doctor prescribes, with IDs that are in reach", async () => {
    const {desk, visit, addMember, tryToPrescribe} = await consult();
    const stranger = await consult();
    const body = {visitId: visit.id, status: 'sent', items: [PARACETAMOL]};
    for (const person of [
      desk,
      stranger.doctor,
      await addMember({role: 'doctor', displayName: 'B'}),
    ]) {
      expect((await person.call('post', '/prescriptions', {body})).status).toBe(403);
    }
    const {id} = await stranger.prescribe([CETIRIZINE], {status: 'draft'});
    const medicine = await stranger.doctor.post('/medicines', {name: 'Theirs', form: 'tablet'});
    expect((await tryToPrescribe([PARACETAMOL], {id})).status).toBe(403);
    expect((await tryToPrescribe([{...PARACETAMOL, medicineId: medicine.id}])).status).toBe(403);
  });

  test('a held Finalise and its confirmation are audited', async () => {
    const {prescribe, tryToPrescribe} = await consult({allergies: ['penicillin']});
    const {warnings, current} = (await tryToPrescribe([AMOXICILLIN])).body;
    await prescribe([AMOXICILLIN], {id: current.id, confirmedWarnings: [warnings[0].key]});
    expect(await auditOf(current.id)).toEqual(['held', 'warningConfirmed', 'sent']);
  });

  test('of a cancel and a dispense at once, one wins and the other sees the current state', async () => {
    const {doctor, pharmacy, prescribe} = await consult();
    for (let round = 0; round < 10; round++) {
      const {id} = await prescribe([PARACETAMOL]);
      const replies = await Promise.all([
        change(doctor, id, {status: 'cancelled'}),
        change(pharmacy, id, {status: 'dispensed'}),
      ]);
      const [won, lost] = replies.sort((a, b) => a.status - b.status);
      expect([won.status, lost.status]).toEqual([200, 409]);
      expect(lost.body.current.status).toBe(won.body.status);
    }
  });

  test('only the pharmacy dispenses or marks an item not supplied, which tells the doctor', async () => {
    const {doctor, pharmacy, prescribe, history} = await consult();
    const {id} = await prescribe([PARACETAMOL, CETIRIZINE]);
    const notSupplied = [CETIRIZINE.medicineId];
    expect((await change(doctor, id, {status: 'dispensed'})).status).toBe(403);
    expect((await change(pharmacy, id, {status: 'cancelled'})).status).toBe(403);
    await change(pharmacy, id, {status: 'dispensed', notSupplied});
    expect(await history()).toMatchObject([{status: 'dispensed', notSupplied}]);
    expect((await doctor.get('/notices')).items).toMatchObject([
      {kind: 'itemsNotSupplied', subjectId: id},
    ]);
  });
});
