import {randomBytes} from 'node:crypto';
import {expect, test} from 'vitest';

import {createStreamPushChannel} from '../../../src/features/push/createStreamPushChannel';
import {AMOXICILLIN, CETIRIZINE, PARACETAMOL, startConsulting} from '../../support/consulting';
import {serverForFile} from '../../support/serverForFile';
import {expectUnsent, machineForTest} from './writes';

const server = await serverForFile();

test('a report waits with its file through a restart, and arrives whole', async () => {
  const {doctor, patient, visit, addCentre} = await startConsulting(await server.createClinic());
  const lab = await addCentre('lab');
  const referral = {visitId: visit.id, centreId: lab.centreId, testType: 'CBC'};
  const order = await doctor.post('/orders', referral);
  const bytes = Buffer.from(`%PDF-1.4\n${randomBytes(300_000).toString('hex')}\n%%EOF\n`);
  const machine = machineForTest(server);
  machine.controls.setOnline(false);
  const first = await machine.openAs(lab);
  await first.enqueue({
    method: 'POST',
    path: `/orders/${order.id}/report`,
    body: {summary: 'Normal'},
    file: {name: 'cbc.pdf', mimeType: 'application/pdf', bytes},
    title: {key: 'upload'},
  });

  const tab = await first.restart();
  machine.controls.setOnline(true);
  await expectUnsent(tab, []);
  const {items} = await doctor.get(`/reports?patientId=${patient.id}`);
  expect((await doctor.call('get', items[0].fileUrl)).bytes.equals(bytes)).toBe(true);
  await expect.poll(() => String([...machine.controls.stored.keys()])).not.toContain('/files/');
});

test('the push channel delivers each new notice once, by event or by poll, and no old one', async () => {
  const {pharmacy, prescribe} = await startConsulting(await server.createClinic());
  await prescribe([PARACETAMOL]);
  const {services} = await machineForTest(server).openAs(pharmacy);
  const channel = createStreamPushChannel(services);
  const subjectIds = [];
  channel.onMessage(({notice}) => subjectIds.push(notice.subjectId));
  await channel.register(services.session.getToken());

  const sentIds = [];
  for (const [type, item] of [
    ['notice.created', CETIRIZINE],
    ['missed', AMOXICILLIN],
  ]) {
    sentIds.push((await prescribe([item])).id);
    services.events.emit({type});
    await expect.poll(() => subjectIds).toEqual(sentIds);
  }
});
