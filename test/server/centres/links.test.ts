import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';

import {centreCodes} from '../../../server/src/features/centres/tables';
import {openEvents} from '../../support/openEvents';
import {startOrdering, upload} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const start = async (lab, name = 'First Clinic') =>
  startOrdering(await server.createClinic({name}), lab);
const link = (centre, code) => centre.call('post', '/centres/link', {body: {code}});

const accept = async email => {
  const [mail] = await server.messagesTo(email);
  const token = /token=([\w-]+)/.exec(mail.text)[1];
  return server.anonymous.post('/auth/invite/accept', {
    token,
    displayName: 'Lab Owner',
    password: 'a long enough password',
  });
};

test("a clinic invites a centre's first user, and no later one", async () => {
  const {desk, doctor} = await server.createClinic();
  const [mistyped, email] = [1, 2].map(() => `${randomUUID()}@example.com`);
  const fields = {name: 'City Lab', type: 'lab', email: mistyped};
  await expect(doctor.post('/centres', fields)).rejects.toThrow('403');
  const {id} = await desk.post('/centres', fields);
  await desk.post(`/centres/${id}/invite`, {email});
  await expect(accept(mistyped)).rejects.toThrow('401');
  expect((await accept(email)).member).toMatchObject({role: 'centre', centreId: id, isAdmin: true});

  await expect(desk.post(`/centres/${id}/invite`, {email: mistyped})).rejects.toThrow('403');
  expect((await desk.get('/centres')).items[0].users).toMatchObject([
    {displayName: 'Lab Owner', email},
  ]);
  expect((await doctor.get('/centres')).items[0].users).toBeUndefined();
});

test('one lab serving two clinics leaks nothing between them, or to another centre', async () => {
  const first = await start();
  const {lab} = first;
  const second = await start(lab, 'Second Clinic');
  const rival = await first.addCentre('lab', 'Rival');
  const streams = await Promise.all(
    [second.doctor, rival].map(({token}) => openEvents(server.url, token)),
  );
  const order = await first.order();
  const {body: report} = await upload(lab, order.id);
  const own = [await second.order(), await first.order({centreId: rival.centreId})];

  expect((await lab.get('/orders')).items.map(item => item.clinicName).sort()).toEqual([
    'First Clinic',
    'Second Clinic',
  ]);
  expect((await second.desk.get('/centres')).items[0].linkedClinicIds).toEqual([second.id]);
  expect(JSON.stringify(await second.desk.get('/centres'))).not.toContain(first.name);
  for (const [index, outsider] of [second.doctor, rival].entries()) {
    for (const path of [
      `/orders/${order.id}`,
      `/reports/${report.id}`,
      report.fileUrl,
      `/reports?orderId=${order.id}`,
      `/reports?patientId=${first.patient.id}`,
    ]) {
      expect((await outsider.call('get', path)).status, path).toBe(403);
    }
    expect((await outsider.get('/orders?q=test')).items).toMatchObject([{id: own[index].id}]);
    expect((await outsider.get('/reports')).items).toEqual([]);
    expect((await upload(outsider, order.id)).status).toBe(403);
    await expect
      .poll(() => streams[index].events.filter(({type}) => type !== 'notice.created'))
      .toEqual([{type: 'order.changed', id: own[index].id}]);
    streams[index].close();
  }
  await expect(second.order({id: order.id})).rejects.toThrow('403');
  await expect(second.order({visitId: first.visit.id})).rejects.toThrow('403');
});

test('unlinking ends access at once, replays included, and flags open orders', async () => {
  const {lab, desk, doctor, order} = await start();
  const [open, done] = [await order(), await order()];
  const headers = {'idempotency-key': randomUUID()};
  const {body: report} = await upload(lab, done.id, {headers});
  await desk.delete(`/centres/${lab.centreId}`);

  expect((await lab.get('/orders')).items).toEqual([]);
  expect((await lab.get('/notices')).items).toEqual([]);
  expect((await lab.call('get', report.fileUrl)).status).toBe(403);
  expect((await upload(lab, done.id, {headers})).status).toBe(403);
  expect((await doctor.get(`/orders/${open.id}`)).isUnlinked).toBe(true);
  expect((await doctor.call('get', report.fileUrl)).status).toBe(200);
});

test('a code works once, as people type it, and guesses are limited', async () => {
  const {lab} = await start();
  const {code} = await (await server.createClinic()).desk.post('/centres/codes');
  expect(JSON.stringify(await server.db.select().from(centreCodes))).not.toContain(
    code.slice(0, 5),
  );
  expect(
    (await link(lab, ` ${code.toLowerCase().replace('-', ' ')} `)).body.linkedClinicIds,
  ).toHaveLength(2);
  for (let tries = 1; tries < 10; tries++) {
    expect((await link(lab, code)).body.code).toBe('centre_code_wrong');
  }
  expect((await link(lab, code)).status).toBe(429);
});

test('a code lapses after a week and is cleared', async () => {
  const {lab, desk} = await start();
  const {code, expiresAt} = await desk.post('/centres/codes');
  await server.moveClock(new Date(Date.parse(expiresAt) + 1000));
  expect((await link(await lab.signIn(), code)).status).toBe(400);
  expect(await server.db.$count(centreCodes)).toBe(0);
});
