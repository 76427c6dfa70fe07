import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';

import {everyDay} from '../../support/hours';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const [MONDAY, FRIDAY, SATURDAY, SUNDAY] = ['2027-02-01', '2027-02-05', '2027-02-06', '2027-02-07'];
const TWO_SITTINGS = everyDay(['09:00', '13:00'], ['17:00', '19:00']);
let phoneCount = 0;

const inKolkata = (date, time) => `${date}T${time}:00+05:30`;

/** Opens on Monday at 08:00. `desk` signs in again whenever the clock is moved through `goTo`. */
const openClinic = async ({
  hours = TWO_SITTINGS,
  now = inKolkata(MONDAY, '08:00'),
  ...fields
} = {}) => {
  await server.moveClock(now);
  const clinic = await server.createClinic(fields);
  const doctorId = clinic.doctor.id;
  const {signIn} = clinic.desk;
  const setHours = (weekly, id = doctorId) => clinic.desk.put(`/doctors/${id}/hours`, weekly);
  await (hours && setHours(hours));

  const addPatient = async () => {
    const phone = `+9198221${10_000 + phoneCount++}`;
    const patient = await clinic.desk.post('/patients', {
      name: 'Sita Rao',
      sex: 'f',
      ageYears: 40,
      phone,
    });
    const texts = async () =>
      (await server.messagesTo(phone)).map(({text}) => text.split('): ')[1]).reverse();
    return {...patient, texts};
  };
  const tryBooking = (patient, date, time, {by = clinic.desk, ...more} = {}) =>
    by.call('POST', '/appointments', {
      body: {patientId: patient.id, doctorId, date, time, ...more},
    });

  return Object.assign(clinic, {
    doctorId,
    setHours,
    addPatient,
    tryBooking,
    book: async (date, time) => {
      const patient = await addPatient();
      const {status, body} = await tryBooking(patient, date, time);
      expect(status).toBe(201);
      await patient.texts();
      return {...body, patient};
    },
    goTo: async instant => {
      await server.moveClock(instant);
      clinic.desk = await signIn();
    },
    freeOn: async date =>
      (await clinic.desk.get(`/slots?doctorId=${doctorId}&date=${date}`)).items.map(
        ({time}) => time,
      ),
    listOn: async date => (await clinic.desk.get(`/appointments?date=${date}`)).items,
    checkIn: async (patient, more) =>
      clinic.desk.post('/waitlist/checkin', {
        patientId: (patient ?? (await addPatient())).id,
        doctorId,
        ...more,
      }),
    tokens: async () => (await clinic.desk.get('/queue')).items.map(({token}) => token),
  });
};

describe('hours', () => {
  test('give slots within each sitting, but none in the past or on leave', async () => {
    const clinic = await openClinic({hours: everyDay(['17:00', '17:40'], ['07:30', '08:30'])});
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
    const {desk, doctorId} = await openClinic({hours: null});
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
    const clinic = await openClinic({hours, remoteJoin: true, now: inKolkata(MONDAY, time)});
    const patient = await clinic.addPatient();
    const body = {patientId: patient.id, doctorId: clinic.doctorId};
    const reply = await (
      await clinic.linkPatient(patient)
    ).call('POST', '/waitlist/checkin', {body});
    expect(reply.status).toBe(status);
    expect((await clinic.checkIn()).token).toBe(status === 201 ? 2 : 1);
  });
});

describe('a slot', () => {
  test('goes to exactly one of eight, and the others are offered the nearest', async () => {
    const clinic = await openClinic();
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
    const clinic = await openClinic();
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
    const clinic = await openClinic({hours: {...everyDay(['09:00', '10:00']), slotMin: 30}});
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
    const clinic = await openClinic();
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
    const clinic = await openClinic();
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
    const clinic = await openClinic();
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
    const clinic = await openClinic();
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

describe('a follow-up that is given a time', () => {
  const giveTime = async () => {
    const clinic = await openClinic();
    const patient = await clinic.addPatient();
    const {id} = await clinic.desk.post('/followups', {
      patientId: patient.id,
      doctorId: clinic.doctorId,
      dueDate: FRIDAY,
    });
    const {body: appointment} = await clinic.tryBooking(patient, SATURDAY, '11:00', {
      followUpId: id,
    });
    const toldCount = (await patient.texts()).length;
    return {
      clinic,
      change: body => clinic.desk.patch(`/followups/${id}`, body),
      changeAppointment: body => clinic.desk.patch(`/appointments/${appointment.id}`, body),
      read: async () => (await clinic.desk.get('/followups')).items[0],
      newTexts: async () => (await patient.texts()).slice(toldCount),
    };
  };

  test('moves to that day, and has one reminder', async () => {
    const {clinic, read, newTexts} = await giveTime();
    expect(await read()).toMatchObject({dueDate: SATURDAY, time: '11:00'});
    await clinic.goTo(inKolkata(FRIDAY, '09:00'));
    expect(await newTexts()).toEqual([expect.stringMatching(/^Reminder.*11:00 am/)]);
  });

  test('follows its appointment, and outlasts it with a reminder of its own', async () => {
    const {clinic, read, changeAppointment, newTexts} = await giveTime();
    await changeAppointment({date: SUNDAY, time: '09:00'});
    await changeAppointment({status: 'cancelled'});
    expect(await read()).toMatchObject({dueDate: SUNDAY, time: null, status: 'rescheduled'});
    await newTexts();
    await clinic.goTo(inKolkata(SATURDAY, '09:00'));
    expect((await newTexts()).at(-1)).toMatch(/^Reminder: your follow-up/);
  });

  test('takes its appointment along when it is moved or cancelled, with one text each', async () => {
    const {clinic, change, newTexts} = await giveTime();
    expect(await change({dueDate: SUNDAY})).toMatchObject({time: '11:00'});
    expect(await newTexts()).toHaveLength(1);
    await change({status: 'cancelled'});
    expect(await newTexts()).toHaveLength(2);
    expect(await clinic.listOn(SUNDAY)).toEqual([]);
  });

  test('gives up its time on a day where that is taken, and says so', async () => {
    const {clinic, change, newTexts} = await giveTime();
    await clinic.book(SUNDAY, '11:00');
    expect(await change({dueDate: SUNDAY})).toMatchObject({dueDate: SUNDAY, time: null});
    expect((await newTexts()).sort()).toEqual([
      'Your appointment on Sat, 6 Feb 2027 at 11:00 am is cancelled.',
      'Your follow-up visit has moved to Sun, 7 Feb 2027.',
    ]);
  });
});

describe('displaced visits', () => {
  const causes = {
    leave: ({desk, doctorId}) =>
      desk.post(`/doctors/${doctorId}/leave`, {from: SATURDAY, to: SATURDAY}),
    hours: ({setHours}) =>
      setHours({weekly: [{weekday: 7, from: '09:00', to: '13:00'}], slotMin: 15}),
    left: ({desk, doctorId}) => desk.patch(`/members/${doctorId}`, {isActive: false}),
  };

  test.each(Object.keys(causes))('are listed for %s, and move to another doctor', async reason => {
    const clinic = await openClinic();
    const {desk, doctorId} = clinic;
    const other = await clinic.addMember({role: 'doctor', displayName: 'Doctor B'});
    await clinic.setHours({...TWO_SITTINGS, slotMin: 30}, other.id);
    const [first] = [await clinic.book(SATURDAY, '11:00'), await clinic.book(SATURDAY, '11:15')];
    const patient = await clinic.addPatient();
    for (const {id: patientId} of [patient, first.patient]) {
      await desk.post('/followups', {patientId, doctorId, dueDate: SATURDAY});
    }
    await patient.texts();
    await causes[reason](clinic);

    expect((await desk.get('/notices')).items).toMatchObject([{kind: 'visitsDisplaced'}]);
    expect((await desk.get('/displaced')).items[0].proposal).toEqual(
      reason === 'left' ? null : {doctorId, date: SUNDAY, time: '11:00'},
    );
    const {items} = await desk.get(`/displaced?doctorId=${other.id}`);
    expect(items).toMatchObject(
      ['11:00', '11:30', null].map(time => ({
        reason,
        proposal: {doctorId: other.id, date: SATURDAY, time},
      })),
    );
    for (const {id, time, proposal} of items) {
      await (time
        ? desk.patch(`/appointments/${id}`, proposal)
        : desk.patch(`/followups/${id}`, {doctorId: other.id, dueDate: proposal.date}));
    }
    expect((await desk.get('/displaced')).items).toEqual([]);
    expect((await patient.texts()).at(-1)).toBe(
      'Your follow-up visit is now with Doctor B, on Sat, 6 Feb 2027.',
    );
    expect((await first.patient.texts()).at(-1)).toMatch(/11:00 am, with Doctor B/);
  });

  test('get no reminder to come', async () => {
    const clinic = await openClinic();
    const {patient} = await clinic.book(SATURDAY, '11:00');
    await causes.leave(clinic);
    await clinic.goTo(inKolkata(FRIDAY, '09:00'));
    expect(await patient.texts()).toHaveLength(1);
  });
});

describe('check-in', () => {
  test('places a booking by its time among the walk-ins, with the next token', async () => {
    const clinic = await openClinic();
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
    const clinic = await openClinic();
    const {patient} = await clinic.book(MONDAY, '10:00');
    for (const [at, who] of [['09:50'], ['10:05'], [time, patient]]) {
      await clinic.goTo(inKolkata(MONDAY, at));
      await clinic.checkIn(who);
    }
    expect(await clinic.tokens()).toEqual(order);
  });

  test('lets walk-ins pass someone who is early, but only until the booked time', async () => {
    const clinic = await openClinic();
    const {patient} = await clinic.book(MONDAY, '09:15');
    await clinic.goTo(inKolkata(MONDAY, '09:00'));
    for (const who of [patient, null, null, null]) {
      await clinic.checkIn(who);
    }
    expect(await clinic.tokens()).toEqual([2, 3, 1, 4]);
  });

  test('keeps the order of any number who pass a booking, and its one text for when it is near', async () => {
    const clinic = await openClinic({avgConsultMin: 5});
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
      const clinic = await openClinic({tokenSms: true});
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
    const clinic = await openClinic();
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
    const clinic = await openClinic();
    const [kept, named] = [await clinic.book(MONDAY, '17:00'), await clinic.book(MONDAY, '18:00')];
    await clinic.checkIn(kept.patient);
    await clinic.checkIn(named.patient, {appointmentId: named.id});
    await clinic.checkIn();

    expect(await clinic.tokens()).toEqual([1, 2, 3]);
    expect(await clinic.listOn(MONDAY)).toMatchObject([{status: 'booked'}, {status: 'arrived'}]);
  });

  test('is taken back with its entry, and a no-show can be booked again', async () => {
    const clinic = await openClinic();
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
    const clinic = await openClinic();
    const {patient} = await clinic.book(MONDAY, '09:00');
    const visit = await clinic.doctor.post('/visits', {patientId: patient.id});
    await clinic.doctor.patch(`/visits/${visit.id}`, {status: 'done'});
    expect(await clinic.listOn(MONDAY)).toMatchObject([{status: 'arrived'}]);
  });
});

describe('on a day when the clocks change', () => {
  const night = {...everyDay(['00:30', '03:30']), slotMin: 30};

  test.each([
    ['Europe/London', '2027-03-28', ['00:30', '02:00', '02:30', '03:00'], '01:30'],
    ['America/New_York', '2027-03-14', ['00:30', '01:00', '01:30', '03:00'], '02:30'],
  ])('%s offers no skipped time', async (timezone, date, times, skipped) => {
    const clinic = await openClinic({timezone, hours: night});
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
      const clinic = await openClinic({timezone, hours: night});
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
    const clinic = await openClinic({timezone: 'Europe/London'});
    const {patient} = await clinic.book('2027-03-29', '11:00');
    await clinic.goTo('2027-03-28T07:58:00Z');
    expect(await patient.texts()).toHaveLength(1);
    await clinic.goTo('2027-03-28T08:00:00Z');
    expect((await patient.texts())[1]).toMatch(/^Reminder.*29 Mar 2027 at 11:00 am/);
  });
});
