import {expect, test} from 'vitest';

import {openEvents} from '../../support/openEvents';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const queueThree = async (now = '2027-02-01T10:00:00+05:30', fields) => {
  await server.moveClock(now);
  const clinic = await server.createClinic(fields);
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

const readLink = entry => server.anonymous.get(`/tokens/${entry.linkKey}`);
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const setHours = ({desk, doctor}, ...sittings) =>
  desk.put(`/doctors/${doctor.id}/hours`, {
    weekly: EVERY_DAY.flatMap(weekday => sittings.map(([from, to]) => ({weekday, from, to}))),
    slotMin: 10,
  });

test('a link and its open stream follow the patient through transfers, from a doctor who has left too', async () => {
  const {clinic, entries, expectNothingPersonal} = await queueThree();
  const [b, c] = await Promise.all(
    ['Doctor B', 'Doctor C'].map(displayName => clinic.addMember({role: 'doctor', displayName})),
  );
  const stream = await openEvents(server.url, null, `/tokens/${entries[2].linkKey}/events`);
  const atB = await clinic.desk.patch(`/waitlist/${entries[2].id}`, {doctorId: b.id});
  await clinic.desk.patch(`/members/${b.id}`, {isActive: false});
  expect(await readLink(entries[2])).toMatchObject({hasDoctorLeft: true, expectedFrom: null});

  const atC = await clinic.desk.patch(`/waitlist/${atB.id}`, {doctorId: c.id});
  await c.patch(`/waitlist/${atC.id}`, {status: 'in_consultation'});
  await expect.poll(() => stream.events.filter(({id}) => id === c.id)).toHaveLength(2);
  const page = await readLink(entries[2]);
  expect(page).toMatchObject({
    token: 1,
    formerToken: 3,
    status: 'in_consultation',
    doctor: {id: c.id},
  });
  expectNothingPersonal([page, stream.events]);

  await clinic.desk.patch(`/waitlist/${entries[2].id}`, {status: 'waiting'});
  expect(await readLink(entries[2])).toMatchObject({token: 3, formerToken: null});
});

test("a duplicate's link follows the token that a merge keeps, until the merge is undone", async () => {
  const {clinic, entries} = await queueThree();
  const merging = {keptId: entries[0].patientId, duplicateId: entries[2].patientId};
  const merge = await clinic.desk.post('/merges', merging);
  expect(await readLink(entries[2])).toMatchObject({token: 1, status: 'waiting'});

  await clinic.desk.post(`/merges/${merge.id}/undo`);
  expect(await readLink(entries[2])).toMatchObject({token: 3, status: 'removed'});
});

test('every estimate counts the time until the doctor returns, or calls someone sooner', async () => {
  const {clinic, entries, openFirst} = await queueThree();
  const {desk, doctor} = clinic;
  const awayUntil = '2027-02-01T06:00:00.000Z';
  await desk.patch(`/doctors/${doctor.id}`, {awayUntil});
  const joining = {patientId: (await clinic.addPatient()).id, doctorId: doctor.id};

  expect((await desk.post('/waitlist/checkin', joining)).estimatedWaitMin).toBe(120);
  expect((await desk.get('/queue')).items.map(entry => entry.estimatedWaitMin)).toEqual([
    90, 100, 110, 120,
  ]);
  expect(await readLink(entries[0])).toMatchObject({estimatedWaitMin: 90, expectedFrom: awayUntil});

  await openFirst();
  expect(await readLink(entries[1])).toMatchObject({
    estimatedWaitMin: 10,
    doctor: {awayUntil: null},
  });
});

test('a doctor on leave today is shown so, and no time is promised', async () => {
  const {clinic, entries} = await queueThree();
  const day = {from: '2027-02-01', to: '2027-02-01'};
  const leave = await clinic.desk.post(`/doctors/${clinic.doctor.id}/leave`, day);
  expect(await readLink(entries[0])).toMatchObject({doctor: {isOnLeave: true}, expectedFrom: null});

  await clinic.desk.delete(`/leave/${leave.id}`);
  expect(await readLink(entries[0])).toMatchObject({doctor: {isOnLeave: false}, position: 1});
});

test('a wait runs to the next sitting, unless the doctor is still calling', async () => {
  const {clinic, entries, openFirst} = await queueThree('2027-02-01T13:10:00+05:30');
  await setHours(clinic, ['09:00', '13:00'], ['17:00', '20:00']);
  const wait = async () => (await readLink(entries[1])).estimatedWaitMin;
  expect(await wait()).toBe(240);
  expect((await clinic.desk.get('/queue')).items[1].estimatedWaitMin).toBe(240);

  await openFirst();
  expect(await wait()).toBe(10);
  await clinic.doctor.patch(`/waitlist/${entries[0].id}`, {status: 'done'});
  expect(await wait()).toBe(0);
  await server.moveClock('2027-02-01T14:00:00+05:30');
  expect(await wait()).toBe(180);
});

test("a walk-in's window allows for the bookings that will go ahead", async () => {
  const {clinic, entries} = await queueThree('2027-02-01T08:30:00+05:30');
  await setHours(clinic, ['09:00', '13:00']);
  const book = async time => {
    const patientId = (await clinic.addPatient()).id;
    await clinic.desk.post('/appointments', {
      patientId,
      doctorId: clinic.doctor.id,
      date: '2027-02-01',
      time,
    });
    return readLink(entries[2]);
  };
  const before = await readLink(entries[2]);
  expect(await book('12:00')).toEqual(before);
  await book('09:00');
  const after = await book('09:10');
  expect(after.estimatedWaitMin).toBe(before.estimatedWaitMin);
  expect(Date.parse(after.expectedTo) - Date.parse(before.expectedTo)).toBeGreaterThan(15 * 60_000);
});

test("the window learns a quick doctor's pace, and the estimate keeps the clinic's", async () => {
  const {clinic, entries} = await queueThree('2027-02-01T12:00:00+05:30');
  const at = minute => ({
    'idempotency-key': crypto.randomUUID(),
    'x-done-at': new Date(Date.parse('2027-02-01T09:00+05:30') + minute * 60_000).toISOString(),
  });
  const joining = {patientId: (await clinic.addPatient()).id, doctorId: clinic.doctor.id};
  for (let minute = 0; minute < 60; minute += 3) {
    const {
      body: {id},
    } = await clinic.doctor.call('POST', '/waitlist/checkin', {
      body: {...joining, visitId: crypto.randomUUID()},
      headers: at(minute),
    });
    await clinic.doctor.call('PATCH', `/waitlist/${id}`, {
      body: {status: 'done'},
      headers: at(minute + 3),
    });
  }
  expect(await readLink(entries[2])).toMatchObject({
    estimatedWaitMin: 20,
    expectedFrom: '2027-02-01T06:36:00.000Z',
    expectedTo: '2027-02-01T06:38:00.000Z',
  });
});

test.each([
  ['forward', '2027-03-28', '00:30Z', 30, '01:00', 0, 60],
  ['back', '2027-10-31', '00:30+01:00', 150, '02:00', 60, 0],
])(
  'the wait for a 02:00 sitting is right on the night that the clocks go %s',
  async (_way, date, time, minutes, startUtc, before, after) => {
    const {clinic, entries} = await queueThree(`${date}T${time}`, {timezone: 'Europe/London'});
    await setHours(clinic, ['02:00', '03:30']);
    expect(await readLink(entries[0])).toMatchObject({
      estimatedWaitMin: minutes,
      expectedFrom: `${date}T${startUtc}:00.000Z`,
      utcOffsetMin: before,
      clockChange: {at: `${date}T01:00:00.000Z`, utcOffsetMin: after},
    });
    await server.moveClock(`${date}T${startUtc}Z`);
    expect(await readLink(entries[0])).toMatchObject({
      estimatedWaitMin: 0,
      utcOffsetMin: after,
      clockChange: null,
    });
  },
);
