import {describe, expect, test} from 'vitest';

import {serverForFile} from '../../support/serverForFile';
import {FRIDAY, inKolkata, MONDAY, openClinic} from './openClinic';

const server = await serverForFile();

describe('check-in', () => {
  test('places a booking by its time among the walk-ins, with the next token', async () => {
    const clinic = await openClinic(server);
    const [early, later] = [await clinic.book(MONDAY, '09:30'), await clinic.book(MONDAY, '09:45')];
    await clinic.goTo(inKolkata(MONDAY, '09:00'));
    for (let count = 0; count < 6; count++) {
      await clinic.checkIn();
    }
    await clinic.checkIn(later.patient);

    expect(await clinic.checkIn(early.patient)).toMatchObject({
      token: 8,
      peopleAhead: 3,
      estimatedWaitMin: 30,
    });
    expect(await clinic.tokens()).toEqual([1, 2, 3, 8, 4, 5, 7, 6]);
    expect(await clinic.listOn(MONDAY)).toMatchObject([{status: 'arrived'}, {status: 'arrived'}]);
  });

  test.each([
    ['10:15', [1, 3, 2]],
    ['10:16', [1, 2, 3]],
  ])('at %s for 10:00 gives the order %j', async (time, order) => {
    const clinic = await openClinic(server);
    const {patient} = await clinic.book(MONDAY, '10:00');
    for (const [at, who] of [['09:50'], ['10:05'], [time, patient]]) {
      await clinic.goTo(inKolkata(MONDAY, at));
      await clinic.checkIn(who);
    }
    expect(await clinic.tokens()).toEqual(order);
  });

  test('lets walk-ins pass someone who is early, but only until the booked time', async () => {
    const clinic = await openClinic(server);
    const {patient} = await clinic.book(MONDAY, '09:15');
    await clinic.goTo(inKolkata(MONDAY, '09:00'));
    for (const who of [patient, null, null, null]) {
      await clinic.checkIn(who);
    }
    expect(await clinic.tokens()).toEqual([2, 3, 1, 4]);
  });

  test('keeps the order of any number who pass a booking, and its one text for when it is near', async () => {
    const clinic = await openClinic(server, {avgConsultMin: 5});
    const {patient} = await clinic.book(MONDAY, '12:45');
    await clinic.linkPatient(patient);
    await clinic.checkIn(patient);
    const walkIns = [];
    for (let count = 0; count < 25; count++) {
      walkIns.push(await clinic.checkIn());
    }
    const {items} = await clinic.desk.get('/queue');
    expect(items.map(({token}) => token)).toEqual([...walkIns.map(({token}) => token), 1]);
    expect(new Set(items.map(({orderKey}) => orderKey)).size).toBe(items.length);

    const remove = ({id}) => clinic.desk.patch(`/waitlist/${id}`, {status: 'removed'});
    await Promise.all(walkIns.slice(1).map(remove));
    expect(await patient.texts()).toHaveLength(1);
    await clinic.goTo(inKolkata(MONDAY, '12:20'));
    await remove(walkIns[0]);
    expect((await patient.texts()).slice(1)).toEqual([
      'Your turn is near, token 1. Please come to the clinic now.',
    ]);
  });

  test.each([
    [null, '9:00 am'],
    [inKolkata(MONDAY, '10:30'), '10:30 am'],
  ])(
    'before the sitting, with away until %s, asks a near turn to come by %s',
    async (awayUntil, time) => {
      const clinic = await openClinic(server, {tokenSms: true});
      await clinic.desk.patch(`/doctors/${clinic.doctorId}`, {awayUntil});
      const patient = await clinic.addPatient();
      const first = await clinic.checkIn();
      for (const who of [null, null, patient]) {
        await clinic.checkIn(who);
      }
      await patient.texts();
      await clinic.desk.patch(`/waitlist/${first.id}`, {status: 'removed'});
      expect((await patient.texts()).at(-1)).toContain(`Please come by ${time}`);
    },
  );

  test('keeps its time and its appointment through a transfer', async () => {
    const clinic = await openClinic(server);
    const {id: doctorId} = await clinic.addMember({role: 'doctor', displayName: 'Doctor B'});
    const {patient} = await clinic.book(MONDAY, '09:15');
    await clinic.goTo(inKolkata(MONDAY, '09:00'));
    for (let count = 0; count < 4; count++) {
      await clinic.checkIn(null, {doctorId});
    }
    const {id, bookedFor} = await clinic.checkIn(patient);
    const moved = await clinic.desk.patch(`/waitlist/${id}`, {doctorId});
    expect(moved).toMatchObject({token: 5, peopleAhead: 2, bookedFor});
    expect(await server.anonymous.get(`/tokens/${moved.linkKey}`)).toMatchObject({bookedFor});

    await clinic.desk.patch(`/waitlist/${moved.id}`, {status: 'no_show'});
    expect(await clinic.listOn(MONDAY)).toMatchObject([{status: 'missed'}]);
  });

  test('in the morning leaves an evening booking, unless the desk names it', async () => {
    const clinic = await openClinic(server);
    const [kept, named] = [await clinic.book(MONDAY, '17:00'), await clinic.book(MONDAY, '18:00')];
    await clinic.checkIn(kept.patient);
    await clinic.checkIn(named.patient, {appointmentId: named.id});
    await clinic.checkIn();

    expect(await clinic.tokens()).toEqual([1, 2, 3]);
    expect(await clinic.listOn(MONDAY)).toMatchObject([{status: 'booked'}, {status: 'arrived'}]);
  });

  test('is taken back with its entry, and a no-show can be booked again', async () => {
    const clinic = await openClinic(server);
    const {id, patient} = await clinic.book(MONDAY, '09:00');
    const entry = await clinic.checkIn(patient);
    const statuses = [];
    for (const status of ['removed', 'waiting', 'no_show']) {
      await clinic.desk.patch(`/waitlist/${entry.id}`, {status});
      statuses.push((await clinic.listOn(MONDAY))[0].status);
    }
    expect(statuses).toEqual(['booked', 'arrived', 'missed']);
    expect(
      await clinic.desk.patch(`/appointments/${id}`, {date: FRIDAY, time: '09:00'}),
    ).toMatchObject({status: 'booked'});
  });

  test('is not needed for a visit to count as the appointment', async () => {
    const clinic = await openClinic(server);
    const {patient} = await clinic.book(MONDAY, '09:00');
    const visit = await clinic.doctor.post('/visits', {patientId: patient.id});
    await clinic.doctor.patch(`/visits/${visit.id}`, {status: 'done'});
    expect(await clinic.listOn(MONDAY)).toMatchObject([{status: 'arrived'}]);
  });
});
