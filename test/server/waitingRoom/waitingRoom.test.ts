import {expect, test} from 'vitest';

import {openEvents} from '../../support/openEvents';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const queueThree = async () => {
  await server.moveClock('2027-02-01T10:00:00+05:30');
  const clinic = await server.createClinic();
  const entries = [];
  for (const name of ['Asha Rao', 'Bilal Khan', 'Chitra Das']) {
    const {id: patientId} = await clinic.addPatient({name, phone: '9822012345'});
    entries.push(
      await clinic.desk.post('/waitlist/checkin', {patientId, doctorId: clinic.doctor.id}),
    );
  }
  const openFirst = () =>
    clinic.doctor.patch(`/waitlist/${entries[0].id}`, {status: 'in_consultation'});
  const expectNothingPersonal = shown => {
    for (const {id, patientId, patient} of entries) {
      expect(JSON.stringify(shown)).not.toMatch(
        new RegExp([id, patientId, patient.name, patient.code, '9822012345'].join('|')),
      );
    }
  };
  return {clinic, entries, openFirst, expectNothingPersonal};
};

test('a token link follows the queue with no sign-in, shows nothing personal and ends with the day', async () => {
  const {entries, openFirst, expectNothingPersonal} = await queueThree();
  const path = `/tokens/${entries[2].linkKey}`;
  expect(await server.anonymous.get(path)).toMatchObject({
    token: 3,
    position: 3,
    estimatedWaitMin: 20,
  });

  const stream = await openEvents(server.url, null, `${path}/events`);
  await openFirst();
  await expect
    .poll(() => stream.events)
    .toContainEqual({type: 'waitlist.changed', id: entries[0].doctorId});
  await server.moveClock('2027-02-01T10:04:30+05:30');
  const page = await server.anonymous.get(path);
  expect(page).toMatchObject({
    position: 2,
    peopleAhead: 1,
    estimatedWaitMin: 16,
    doctor: {nowServing: 1},
  });
  expectNothingPersonal([page, stream.events]);

  await server.moveClock('2027-02-02T04:00:00+05:30');
  await expect.poll(() => stream.isClosed).toBe(true);
  expect((await server.anonymous.call('GET', path)).body.code).toBe('link_ended');
  expect((await server.anonymous.call('GET', '/tokens/mistyped')).body.code).toBe('link_ended');
});

test('a display shows tokens only, and stops when its link is revoked', async () => {
  const {clinic, openFirst, expectNothingPersonal} = await queueThree();
  const link = await clinic.desk.post('/display-links', {name: 'Hall'});
  const path = `/displays/${link.url.split('/').at(-1)}`;
  const stream = await openEvents(server.url, null, `${path}/events`);
  await openFirst();

  const display = await server.anonymous.get(path);
  expect(display.doctors).toMatchObject([
    {displayName: 'Doctor A', nowServing: 1, nextTokens: [2, 3]},
  ]);
  expectNothingPersonal(display);

  await clinic.desk.delete(`/display-links/${link.id}`);
  await expect.poll(() => stream.isClosed).toBe(true);
  expect((await server.anonymous.call('GET', path)).status).toBe(403);
});
