import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';

import {everyDay} from '../../support/hours';
import {serverForFile} from '../../support/serverForFile';
import {FRIDAY, inKolkata, MONDAY, openClinic, SATURDAY, SUNDAY} from './openClinic';

const server = await serverForFile();

describe('a slot', () => {
  test('goes to exactly one of eight, and the others are offered the nearest', async () => {
    const clinic = await openClinic(server);
    const patients = await Promise.all(Array.from({length: 8}, clinic.addPatient));
    const replies = await Promise.all(
      patients.map(each => clinic.tryBooking(each, SATURDAY, '11:00')),
    );

    const nearest = ['10:30', '10:45', '11:15', '11:30'].map(time => ({date: SATURDAY, time}));
    expect(replies.filter(({status}) => status !== 201)).toMatchObject(
      Array(7).fill({status: 409, body: {code: 'slot_taken', nearest}}),
    );
    expect(await clinic.listOn(SATURDAY)).toHaveLength(1);
    expect(await clinic.freeOn(SATURDAY)).not.toContain('11:00');
  });

  test('goes to exactly one of several that are moved into it', async () => {
    const clinic = await openClinic(server);
    const booked = await Promise.all(
      ['09:00', '09:15', '09:30', '09:45'].map(time => clinic.book(FRIDAY, time)),
    );
    const body = {date: SATURDAY, time: '11:00'};
    const replies = await Promise.all(
      booked.map(({id}) => clinic.desk.call('PATCH', `/appointments/${id}`, {body})),
    );

    expect(replies.map(({status}) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(await clinic.listOn(FRIDAY)).toHaveLength(3);
  });

  test('cannot overlap a longer one from before the length changed, even by SQL', async () => {
    const clinic = await openClinic(server, {
      hours: {...everyDay(['09:00', '10:00']), slotMin: 30},
    });
    await clinic.book(SATURDAY, '09:00');
    await clinic.setHours({...everyDay(['09:00', '10:00']), slotMin: 20});

    expect(await clinic.freeOn(SATURDAY)).toEqual(['09:40']);
    const {id} = await clinic.book(SATURDAY, '09:40');
    await expect(
      server.db.execute(sql`update appointments set time = '09:20' where id = ${id}`),
    ).rejects.toMatchObject({cause: {constraint: 'appointments_no_overlap'}});
    const {body} = await clinic.tryBooking(await clinic.addPatient(), SATURDAY, '09:20');
    expect(body.nearest[0]).toEqual({date: SUNDAY, time: '09:00'});
  });

  test('that was booked offline is kept after its time, with no text', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.addPatient();
    await clinic.goTo(inKolkata(MONDAY, '11:30'));
    const body = {patientId: patient.id, doctorId: clinic.doctorId, date: MONDAY, time: '11:00'};
    const headers = {'Idempotency-Key': randomUUID(), 'X-Done-At': '2027-02-01T03:00:00.000Z'};

    expect((await clinic.desk.call('POST', '/appointments', {body})).body.code).toBe('slot_passed');
    expect((await clinic.desk.call('POST', '/appointments', {body, headers})).status).toBe(201);
    expect(await patient.texts()).toEqual([]);
  });
});

describe('a patient', () => {
  test('is told of each change, and reminded once, with the time', async () => {
    const clinic = await openClinic(server);
    const {id, patient} = await clinic.book(FRIDAY, '11:00');
    await clinic.desk.patch(`/appointments/${id}`, {date: SATURDAY, time: '17:15'});
    await patient.texts();
    for (const [date, time] of [
      ['2027-02-04', '09:00'],
      [FRIDAY, '09:00'],
      [FRIDAY, '09:05'],
    ]) {
      await clinic.goTo(inKolkata(date, time));
    }
    await clinic.desk.patch(`/appointments/${id}`, {status: 'cancelled'});

    expect(await patient.texts()).toEqual([
      'Your appointment with Doctor A is on Fri, 5 Feb 2027 at 11:00 am.',
      'Your appointment has moved to Sat, 6 Feb 2027 at 5:15 pm, with Doctor A.',
      'Reminder: your appointment with Doctor A is on Sat, 6 Feb 2027 at 5:15 pm.',
      'Your appointment on Sat, 6 Feb 2027 at 5:15 pm is cancelled.',
    ]);
    expect(await clinic.freeOn(SATURDAY)).toContain('17:15');
  });

  test('books only where the clinic allows it, within its limit, and can always cancel', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.addPatient();
    const by = await clinic.linkPatient(patient);
    const book = async (time, date = SATURDAY) =>
      (await clinic.tryBooking(patient, date, time, {by})).body;
    expect((await book('09:00')).code).toBe('self_booking_off');

    await clinic.desk.patch('/clinic', {selfBooking: true, selfBookingLimit: 1});
    expect((await book('09:00', '2027-06-01')).code).toBe('self_booking_too_far');
    const replies = await Promise.all(['09:00', '09:15', '09:30'].map(time => book(time)));
    expect(replies.flatMap(({code}) => code ?? [])).toEqual(Array(2).fill('self_booking_limit'));

    const path = `/appointments/${replies.find(({id}) => id).id}`;
    await clinic.tryBooking(patient, FRIDAY, '09:00');
    expect(await by.patch(path, {date: SUNDAY, time: '10:00'})).toMatchObject({date: SUNDAY});
    await clinic.desk.patch('/clinic', {selfBooking: false});
    expect(await by.patch(path, {status: 'cancelled'})).toMatchObject({status: 'cancelled'});
  });

  test('who dies frees their slots, and an undo gives back those still free', async () => {
    const clinic = await openClinic(server);
    const {patient} = await clinic.book(FRIDAY, '11:00');
    await clinic.tryBooking(patient, SATURDAY, '11:00');
    const told = await patient.texts();
    await clinic.desk.patch(`/patients/${patient.id}`, {diedOn: MONDAY});
    const other = await clinic.book(SATURDAY, '11:00');
    await clinic.desk.patch(`/patients/${patient.id}`, {diedOn: null});

    expect(await clinic.listOn(FRIDAY)).toMatchObject([{patientId: patient.id, status: 'booked'}]);
    expect(await clinic.listOn(SATURDAY)).toMatchObject([{id: other.id}]);
    expect(await patient.texts()).toEqual([
      ...told,
      'Your appointment on Sat, 6 Feb 2027 at 11:00 am is cancelled.',
    ]);
  });
});
