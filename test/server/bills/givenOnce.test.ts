import {expect, test} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {starterItem} from '../../../dev/starterItem';
import {PARACETAMOL, startConsulting} from '../../support/consulting';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const VACCINE = starterItem('Rabipur vaccine');

/** A vaccine at 400 was given beside a medicine, some days ago. It now costs 500. */
const giveVaccine = async days => {
  const clinic = await startConsulting(await server.createClinic());
  const {patient, visit} = clinic;
  const setPrice = amount => clinic.desk.patch('/fees', {prices: [{name: 'Vaccine', amount}]});
  await setPrice(400);
  const nextDoseOn = shiftDate(visit.date, 7);
  const {id} = await clinic.prescribe([{...VACCINE, nextDoseOn}, PARACETAMOL]);
  await setPrice(500);
  await server.moveClock(new Date(server.services.clock().getTime() + days * 86_400_000));
  const doctor = await clinic.doctor.signIn();
  const list = async path => (await doctor.get(`${path}?patientId=${patient.id}`)).items;
  return {
    visit,
    list,
    startVisit: () => doctor.post('/visits', {patientId: patient.id}),
    finish: () => doctor.patch(`/visits/${visit.id}`, {status: 'done'}),
    cancel: more => doctor.patch(`/prescriptions/${id}`, {status: 'cancelled', ...more}),
    send: ({id: visitId}, items) => doctor.post('/prescriptions', {visitId, status: 'sent', items}),
    billed: async () => (await list('/bills')).flatMap(({lines}) => lines),
  };
};

test.each([0, 2])('a copy in another visit %i days on leaves the dose where it was', async days => {
  const {visit, list, startVisit, finish, cancel, send, billed} = await giveVaccine(days);
  await finish();
  await cancel({keepsGivenHere: true});
  await cancel({keepsGivenHere: true});
  await send(await startVisit(), [PARACETAMOL]);

  expect(await billed()).toMatchObject([{name: VACCINE.name, amount: 400}]);
  const doses = (await list('/prescriptions')).filter(
    ({status, items}) => status === 'sent' && items.some(item => item.isGivenHere),
  );
  expect(doses).toMatchObject([{visitId: visit.id, signed: {date: visit.date}, items: [VACCINE]}]);
  expect(await list('/followups')).toMatchObject([
    {status: 'scheduled', prescriptionId: doses[0].id},
  ]);
});

test.each([
  [VACCINE.name, 400],
  ['Bett vaccine', 500],
])('a later correction in the same visit, to %s, is billed once', async (name, amount) => {
  const {visit, cancel, send, billed} = await giveVaccine(2);
  await cancel();
  expect(await billed()).toMatchObject([{amount: 400}]);
  await send(visit, [starterItem(name), PARACETAMOL]);
  expect(await billed()).toMatchObject([{name, amount}]);
});
