import {expect, test} from 'vitest';

import {SAMPLE_ITEM} from '../../support/fillClinic';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

test('a client that makes no IDs confirms a warning and leaves no draft behind', async () => {
  const {doctor, addPatient} = await server.createClinic();
  const {id: patientId} = await addPatient({allergies: ['paracetamol']});
  const body = {
    visitId: (await doctor.post('/visits', {patientId})).id,
    items: [SAMPLE_ITEM],
    status: 'sent',
  };
  const {current, warnings} = (await doctor.call('POST', '/prescriptions', {body})).body;
  const sent = await doctor.post('/prescriptions', {
    ...body,
    confirmedWarnings: warnings.map(({key}) => key),
  });

  expect(sent).toMatchObject({id: current.id, status: 'sent'});
  expect((await doctor.get('/prescriptions?status=draft')).items).toEqual([]);
});
