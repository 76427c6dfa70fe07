import {expect, test} from 'vitest';

import {noticesOf} from '../../support/consulting';
import {LOCKED_PDF, startOrdering, upload} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const start = async () => startOrdering(await server.createClinic());

test('an urgent result reaches the doctor though its order was cancelled', async () => {
  const {doctor, lab, order} = await start();
  const {id} = await order();
  await doctor.patch(`/orders/${id}`, {status: 'cancelled'});
  expect((await upload(lab, id)).body.code).toBe('order_cancelled');

  const report = (await upload(lab, id, {isUrgent: 'true'})).body;
  expect(await noticesOf(doctor, 'reportUrgent')).toEqual([report.id]);
  expect((await doctor.get('/inbox/reports')).items).toMatchObject([{id: report.id}]);

  await lab.post(`/reports/${report.id}/withdrawal`, {reason: 'Wrong patient'});
  expect((await lab.get(`/orders/${id}`)).status).toBe('cancelled');
});

test('a PDF with a password stays new until the doctor has opened it', async () => {
  const {doctor, lab, order} = await start();
  const report = (await upload(lab, (await order()).id, {bytes: LOCKED_PDF, isUrgent: 'true'}))
    .body;
  expect(report.isEncrypted).toBe(true);
  await doctor.call('get', report.fileUrl);
  expect(await doctor.get('/inbox')).toEqual({count: 1});

  await doctor.post(`/reports/${report.id}/seen`);
  expect((await lab.get(`/reports/${report.id}`)).seenByDoctor).toBe(true);
});

test('orders can be listed by their latest result', async () => {
  const {lab, order} = await start();
  const [first, second] = [await order(), await order(), await order()];
  for (const {id} of [first, second, first]) {
    await upload(lab, id);
  }
  const page = await lab.get('/orders?sort=closedAt&limit=1');
  const rest = await lab.get(`/orders?sort=closedAt&cursor=${page.nextCursor}`);
  expect([...page.items, ...rest.items]).toMatchObject([{id: first.id}, {id: second.id}]);
});

test('an order says when nobody has joined its centre', async () => {
  const {desk, doctor, order} = await start();
  const {id} = await desk.post('/centres', {
    name: 'New Lab',
    type: 'lab',
    email: 'new@example.com',
  });
  expect([await order({centreId: id}), await order()]).toMatchObject([
    {hasNoUsers: true},
    {hasNoUsers: false},
  ]);
  expect((await doctor.get('/centres')).items).toMatchObject([
    {hasNoUsers: true},
    {hasNoUsers: false},
  ]);
});
