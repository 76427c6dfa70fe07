import {randomUUID} from 'node:crypto';
import {expect, onTestFinished} from 'vitest';

import {registerPatient} from '../../../src/features/api/patients/patientWrites';
import {finalise} from '../../../src/features/api/prescriptions/prescriptionWrites';
import {checkIn} from '../../../src/features/api/queue/queueWrites';
import {startVisit} from '../../../src/features/api/visits/visitWrites';
import {createMachine} from '../../support/createMachine';
import {PARACETAMOL} from '../../support/consulting';

export const registration = (name, fields = {}) =>
  registerPatient({id: randomUUID(), name, sex: 'f', dob: '1990-04-12', ...fields});

export const checkInOf = ({id, name}, doctor) =>
  checkIn({id: randomUUID(), patientId: id, doctorId: doctor.id, patient: {name}});

export const visitOf = ({id, name}, date) =>
  startVisit({id: randomUUID(), patientId: id, patientName: name, date});

export const finaliseIn = ({id, patientId}, items = [PARACETAMOL]) =>
  finalise({
    draft: {id: randomUUID(), visitId: id, patientId, items, groupIds: []},
    confirmed: [],
    patientName: 'Test Patient',
  });

export const machineForTest = server => {
  const machine = createMachine(server);
  onTestFinished(machine.switchOff);
  return machine;
};

export const expectUnsent = (tab, statuses) =>
  expect.poll(() => tab.unsent().map(({status}) => status)).toEqual(statuses);

export const loseReply = async (_config, deliver) => {
  await deliver();
  throw new Error('Network Error');
};
