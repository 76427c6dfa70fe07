import {expect, test} from 'vitest';

import {startOrdering, upload} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

test('the chart has the day of a report with no values, until it is withdrawn', async () => {
  const {doctor, lab, order, patient} = await startOrdering(await server.createClinic());
  const reported = async () => (await doctor.get(`/chart?patientId=${patient.id}`)).reportedTests;
  const {body: report} = await upload(lab, (await order({testType: 'HbA1c'})).id);
  expect(await reported()).toEqual([{text: 'HbA1c', date: '2026-11-24'}]);

  await lab.post(`/reports/${report.id}/withdrawal`, {reason: 'Wrong tube'});
  expect(await reported()).toEqual([]);
});
