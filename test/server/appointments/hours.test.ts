import {describe, expect, test} from 'vitest';

import {everyDay} from '../../support/hours';
import {serverForFile} from '../../support/serverForFile';
import {FRIDAY, inKolkata, MONDAY, openClinic, SATURDAY, TWO_SITTINGS} from './openClinic';

const server = await serverForFile();

describe('hours', () => {
  test('give slots within each sitting, but none in the past or on leave', async () => {
    const clinic = await openClinic(server, {
      hours: everyDay(['17:00', '17:40'], ['07:30', '08:30']),
    });
    await clinic.goTo(inKolkata(MONDAY, '08:01'));
    const leave = await clinic.desk.post(`/doctors/${clinic.doctorId}/leave`, {
      from: FRIDAY,
      to: SATURDAY,
    });

    expect(await clinic.freeOn(MONDAY)).toEqual(['08:15', '17:00', '17:15']);
    expect(await clinic.freeOn(SATURDAY)).toEqual([]);
    await clinic.desk.call('DELETE', `/leave/${leave.id}`);
    expect(await clinic.freeOn(SATURDAY)).toHaveLength(6);
  });

  test.each([
    ['sittings_overlap', everyDay(['09:00', '13:00'], ['12:00', '14:00'])],
    ['sitting_ends_first', everyDay(['22:00', '02:00'])],
    ['time_invalid', everyDay(['9 am', '13:00'])],
  ])('are refused with %s', async (code, body) => {
    const {desk, doctorId} = await openClinic(server, {hours: null});
    expect(await desk.call('PUT', `/doctors/${doctorId}/hours`, {body})).toMatchObject({
      status: 400,
      body: {code},
    });
  });

  test.each([
    [TWO_SITTINGS, '02:00', 409],
    [TWO_SITTINGS, '08:00', 201],
    [TWO_SITTINGS, '13:00', 409],
    [TWO_SITTINGS, '18:30', 201],
    [null, '02:00', 201],
  ])('decide whether a patient joins from home, case %#', async (hours, time, status) => {
    const clinic = await openClinic(server, {
      hours,
      remoteJoin: true,
      now: inKolkata(MONDAY, time),
    });
    const patient = await clinic.addPatient();
    const body = {patientId: patient.id, doctorId: clinic.doctorId};
    const reply = await (
      await clinic.linkPatient(patient)
    ).call('POST', '/waitlist/checkin', {body});
    expect(reply.status).toBe(status);
    expect((await clinic.checkIn()).token).toBe(status === 201 ? 2 : 1);
  });
});

describe('on a day when the clocks change', () => {
  const night = {...everyDay(['00:30', '03:30']), slotMin: 30};

  test.each([
    ['Europe/London', '2027-03-28', ['00:30', '02:00', '02:30', '03:00'], '01:30'],
    ['America/New_York', '2027-03-14', ['00:30', '01:00', '01:30', '03:00'], '02:30'],
  ])('%s offers no skipped time', async (timezone, date, times, skipped) => {
    const clinic = await openClinic(server, {timezone, hours: night});
    expect(await clinic.freeOn(date)).toEqual(times);
    expect((await clinic.tryBooking(await clinic.addPatient(), date, skipped)).body.code).toBe(
      'slot_not_offered',
    );
  });

  test.each([
    ['Europe/London', '2027-10-31', '+01:00', '+00:00'],
    ['America/New_York', '2027-11-07', '-04:00', '-05:00'],
  ])(
    '%s offers a repeated time once, and means the first',
    async (timezone, date, summer, winter) => {
      const clinic = await openClinic(server, {timezone, hours: night});
      expect(await clinic.freeOn(date)).toEqual([
        '00:30',
        '01:00',
        '01:30',
        '02:00',
        '02:30',
        '03:00',
      ]);
      const [first, second] = [await clinic.book(date, '01:00'), await clinic.book(date, '01:30')];

      await clinic.goTo(`${date}T01:10:00${summer}`);
      expect((await clinic.checkIn(first.patient)).bookedFor).toBe(
        new Date(`${date}T01:00:00${summer}`).toISOString(),
      );
      // The clock shows a time before the booking, which was 40 minutes ago.
      await clinic.goTo(`${date}T01:10:00${winter}`);
      expect((await clinic.checkIn(second.patient)).bookedFor).toBeNull();
      expect(await clinic.freeOn(date)).toEqual(['02:00', '02:30', '03:00']);
    },
  );

  test('the reminder goes at 09:00 by the changed clock', async () => {
    const clinic = await openClinic(server, {timezone: 'Europe/London'});
    const {patient} = await clinic.book('2027-03-29', '11:00');
    await clinic.goTo('2027-03-28T07:58:00Z');
    expect(await patient.texts()).toHaveLength(1);
    await clinic.goTo('2027-03-28T08:00:00Z');
    expect((await patient.texts())[1]).toMatch(/^Reminder.*29 Mar 2027 at 11:00 am/);
  });
});
