import {randomUUID} from 'node:crypto';
import {eq, sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';

import {auditLog} from '../../../server/src/shared/audit/tables';
import {selectPatient} from '../../../src/features/api/patients/selectPatients';
import {selectQueue} from '../../../src/features/api/queue/selectQueue';
import {visitsApi} from '../../../src/features/api/visits/visitsApi';
import {vitalsApi} from '../../../src/features/api/vitals/vitalsApi';
import {PARACETAMOL, startConsulting} from '../../support/consulting';
import {serverForFile} from '../../support/serverForFile';
import {consult, openClinic, playVisit} from './playVisit';

const server = await serverForFile();

const sumOf = (requests, weigh) =>
  requests.reduce((sum, each) => sum + each.share * weigh(each), 0);
const linesOf = (requests, screen) =>
  requests.filter(each => each.screen === screen).flatMap(({lines}) => lines);

// A slow machine splits some batches, so the limit on requests has the wider margin.
test("a visit's requests, and the reads and writes in them, stay within their limits", async () => {
  const limits = [
    {hasFeesAndHours: false, requests: 50, operations: 92},
    {hasFeesAndHours: true, requests: 54, operations: 96},
  ];
  await Promise.all(
    limits.map(async limit => {
      const requests = await playVisit(await openClinic(server, limit));
      expect(sumOf(requests, () => 1)).toBeLessThan(limit.requests);
      expect(sumOf(requests, ({lines}) => lines.length)).toBeLessThan(limit.operations);
      const during = name => requests.filter(({step}) => step === name);
      expect(linesOf(during('check in'), 'links')).toEqual([]);
      expect(linesOf(during('draft'), 'doctor')).toEqual(['POST /prescriptions']);
      expect(linesOf(during('call next'), 'doctor')).not.toContain('POST /visits');
      const fetchedWith = (step, screen, line) =>
        during(step).find(each => each.screen === screen && each.lines.includes(line)).lines;
      expect(fetchedWith('check in', 'doctor', 'GET /queue')).toContain('GET /chart');
      expect(fetchedWith('finalise', 'pharmacy', 'GET /inbox').join()).toContain(
        'GET /prescriptions/',
      );
    }),
  );
});

test('what a consulting doctor does not fetch at once is never shown out of date', async () => {
  const {clinic, apps, lines, leaves, passEventsOn, settle} = await openClinic(server);
  const {doctor, colleague} = apps;
  const [[current, {patientId}, , last]] = lines;
  const change = write => write.then(passEventsOn).then(settle);
  const rowsOn = ({store}, read, id) =>
    read.select({patientId: id})(store.getState()).data?.pages[0].items;
  const {vitals} = vitalsApi.endpoints;
  const vitalsOf = id => rowsOn(doctor, vitals, id);

  // Another doctor's queue waits for the end of the consultation. An allergy does not.
  const statusOfLast = () =>
    selectQueue(colleague.store.getState()).find(({id}) => id === last.id).status;
  await change(clinic.desk.post(`/patients/${patientId}/allergies`, {add: ['Sulfa']}));
  await expect
    .poll(() => selectPatient(colleague.store.getState(), patientId).allergies)
    .toEqual(['Sulfa']);
  await change(clinic.desk.patch(`/waitlist/${last.id}`, {status: 'no_show'}));
  expect(statusOfLast()).toBe('waiting');
  leaves[1]();
  await expect.poll(statusOfLast).toBe('no_show');

  // A record that was merged away under the consultation still follows its visit.
  const kept = await clinic.addPatient();
  await change(clinic.desk.post('/merges', {keptId: kept.id, duplicateId: current.patientId}));
  await expect
    .poll(() => selectPatient(doctor.store.getState(), current.patientId).id)
    .toBe(kept.id);
  await change(clinic.doctor.patch(`/visits/${current.visitId}`, {notes: 'Cough'}));
  await expect
    .poll(() => rowsOn(doctor, visitsApi.endpoints.patientVisits, current.patientId))
    .toMatchObject([{notes: 'Cough'}]);

  // A waiting patient's copy follows their events, and is checked again if events were missed.
  doctor.machine.requests.length = 0;
  await change(clinic.desk.post('/vitals', {patientId, pulse: 71}));
  await expect.poll(() => doctor.machine.requests).toContain('GET /vitals');
  await settle();
  // Saving it costs the store nothing, and opening it the server nothing.
  expect(vitalsOf(patientId)).toBeUndefined();
  await doctor.store.dispatch(vitals.initiate({patientId}, {subscribe: false}));
  expect(vitalsOf(patientId)).toMatchObject([{pulse: 71}]);
  expect(linesOf(await settle(), 'doctor')).not.toContain('GET /vitals');
  await clinic.desk.post('/vitals', {patientId, pulse: 72});
  doctor.machine.controls.cutStreams();
  await expect.poll(() => vitalsOf(patientId)).toBeUndefined();
  consult(doctor, patientId);
  await expect.poll(() => vitalsOf(patientId)).toHaveLength(2);
});

describe('a batch of reads', () => {
  const pathOf = reads => `/batch?${new URLSearchParams({reads: JSON.stringify(reads)})}`;
  const batch = async (person, ...reads) => (await person.get(pathOf(reads))).items;
  const actionsOf = async ({id}) =>
    (await server.db.select().from(auditLog).where(eq(auditLog.memberId, id)))
      .map(({action}) => action)
      .filter(action => action.startsWith('prescription.'))
      .sort();

  test('answers and logs each as it would alone', async () => {
    const {desk, pharmacy, prescribe} = await startConsulting(await server.createClinic());
    const url = `/prescriptions/${(await prescribe([PARACETAMOL])).id}`;
    const [{etag, body}] = await batch(desk, {url}, {url, isCopy: true});
    expect(await batch(desk, {url, etag})).toEqual([{status: 304, etag, body: null}]);
    expect(await actionsOf(desk)).toEqual(['prescription.copied', 'prescription.viewed']);
    expect(JSON.parse(body)).toEqual(await desk.get(url));

    const urls = [url, '/queue', `/orders/${randomUUID()}`, '/orders?limit=x', '/events', '/batch'];
    const answers = await batch(pharmacy, ...urls.map(each => ({url: each})));
    expect(answers.map(({status}) => status)).toEqual([200, 403, 403, 400, 404, 404]);

    const {desk: stranger} = await server.createClinic();
    expect(await batch(stranger, {url})).toMatchObject([{status: 403}]);
    expect(await actionsOf(stranger)).toEqual(['prescription.refused']);
    await expect(batch(desk, ...Array(17).fill({url}))).rejects.toThrow('400');
  });

  test('returns nothing if its audit entries cannot be stored', async () => {
    const {id, desk, prescribe} = await startConsulting(await server.createClinic());
    const url = `/prescriptions/${(await prescribe([PARACETAMOL])).id}`;
    await server.db.execute(
      sql.raw(`alter table audit_log add check (clinic_id <> '${id}') not valid`),
    );
    expect((await desk.call('GET', pathOf([{url}]))).status).toBe(500);
  });
});
