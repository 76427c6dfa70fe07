import {describe, expect, test} from 'vitest';

import {openEvents} from '../../support/openEvents';
import {serverForFile} from '../../support/serverForFile';
import {startTestServer} from '../../support/startTestServer';

const server = await serverForFile();
let phoneCount = 0;

const bookAt = async (now, dueDate, {timezone = 'Asia/Kolkata', ...details} = {}) => {
  await server.moveClock(now);
  const clinic = await server.createClinic({timezone});
  const phone = `+9198220${10_000 + phoneCount++}`;
  const patient = await clinic.addPatient({name: 'Sita Rao', phone, ...details});
  const booking = {
    patientId: patient.id,
    doctorId: clinic.doctor.id,
    dueDate,
    note: 'Sugar review',
  };
  const followUp = await clinic.doctor.post('/followups', booking);
  const texts = async () => (await server.messagesTo(phone)).map(message => message.text);
  const reminders = async () => (await texts()).filter(text => text.includes('Reminder'));
  const change = async body =>
    (await clinic.desk.signIn()).call('PATCH', `/followups/${followUp.id}`, {body});
  return {clinic, patient, phone, booking, followUp, texts, reminders, change};
};

describe('a follow-up', () => {
  test('makes no screen refetch when its text is sent', async () => {
    const {clinic, texts, change} = await bookAt('2027-02-01T06:00:00Z', '2027-02-08');
    await texts();
    const stream = await openEvents(server.url, clinic.desk.token);
    const rename = name => clinic.desk.patch('/clinic', {name});
    await rename('Before');
    await change({dueDate: '2027-02-09'});
    expect(await texts()).toHaveLength(2);
    await rename('After');
    await expect
      .poll(() => stream.events.map(({type}) => type).slice(-3))
      .toEqual(['clinic.changed', 'followup.changed', 'clinic.changed']);
    stream.close();
  });

  test('tells the patient of each change at once, without a name or the note', async () => {
    const {clinic, patient, texts, change} = await bookAt('2027-02-01T06:00:00Z', '2027-02-08');
    await texts();
    await change({dueDate: '2027-02-10'});
    await texts();
    await change({status: 'cancelled'});

    expect(await texts()).toEqual([
      `Test Clinic (patient ${patient.code}): Your follow-up visit on Wed, 10 Feb 2027 is cancelled.`,
      `Test Clinic (patient ${patient.code}): Your follow-up visit has moved to Wed, 10 Feb 2027.`,
      `Test Clinic (patient ${patient.code}): Your follow-up visit is on Mon, 8 Feb 2027.`,
    ]);
    const notices = await (await clinic.linkPatient(patient)).get('/notices');
    expect(notices.items.map(notice => notice.kind)).toEqual([
      'followUpCancelled',
      'followUpMoved',
      'followUpSet',
    ]);
    expect(await change({dueDate: '2027-02-12'})).toMatchObject({
      status: 409,
      body: {current: {status: 'cancelled'}},
    });
  });

  test("is due today or later by the clinic's calendar", async () => {
    const {clinic, booking} = await bookAt('2027-02-01T19:00:00Z', '2027-02-02');
    const refused = await clinic.doctor.call('POST', '/followups', {
      body: {...booking, dueDate: '2027-02-01'},
    });
    expect(refused).toMatchObject({
      status: 400,
      body: {code: 'follow_up_in_past', field: 'dueDate'},
    });
  });

  test('is worded in the language of the patient, and not sent to one who said no', async () => {
    const hindi = await bookAt('2027-02-01T06:00:00Z', '2027-02-08', {language: 'hi'});
    const quiet = await bookAt('2027-02-01T06:00:00Z', '2027-02-08', {wantsNotices: false});
    expect(await hindi.texts()).toEqual([expect.stringContaining('आपका फ़ॉलो-अप')]);
    expect(await quiet.texts()).toEqual([]);
  });

  test('becomes overdue by the date alone, and a patient sees only their own', async () => {
    const {clinic, patient, followUp} = await bookAt('2027-02-01T06:00:00Z', '2027-02-02');
    const other = await clinic.linkPatient(await clinic.addPatient());
    await server.moveClock('2027-02-03T06:00:00Z');
    const desk = await clinic.desk.signIn();

    expect((await desk.get('/followups?view=overdue')).items).toMatchObject([{id: followUp.id}]);
    expect((await desk.get('/followups?view=upcoming')).items).toEqual([]);
    expect((await other.get('/followups')).items).toEqual([]);
    expect((await other.call('GET', `/followups?patientId=${patient.id}`)).status).toBe(403);
  });
});

describe('the reminder', () => {
  test.each([
    ['Asia/Kolkata', '2027-03-15', '2027-03-14T03:30:00Z'],
    ['America/New_York', '2027-03-15', '2027-03-14T13:00:00Z'],
    ['Europe/London', '2027-11-01', '2027-10-31T09:00:00Z'],
    ['Pacific/Kiritimati', '2027-03-15', '2027-03-13T19:00:00Z'],
  ])(
    'goes at 09:00 the day before in %s, across a clock change',
    async (timezone, dueDate, nine) => {
      const {reminders} = await bookAt('2027-03-01T06:00:00Z', dueDate, {timezone});
      await server.moveClock(new Date(Date.parse(nine) - 60_000));
      expect(await reminders()).toHaveLength(0);
      await server.moveClock(nine);
      expect(await reminders()).toHaveLength(1);
    },
  );

  test('goes once after downtime, though two servers run the job twice and the clock goes back', async () => {
    const {phone, reminders} = await bookAt('2027-04-01T06:00:00Z', '2027-04-08');
    await reminders();
    const second = await startTestServer({settings: {DATABASE_URL: server.databaseUrl}});
    for (const now of [
      '2027-04-07T09:20:00+05:30',
      '2027-04-07T08:00:00+05:30',
      '2027-04-07T09:21:00+05:30',
    ]) {
      await Promise.all([server.moveClock(now), second.moveClock(now)]);
    }
    const sent = [...(await reminders()), ...(await second.messagesTo(phone))];
    await second.stop();
    expect(sent).toHaveLength(1);
  });

  test.each([{status: 'cancelled'}, {status: 'completed'}, {dueDate: '2027-05-20'}])(
    'is void after %o',
    async body => {
      const {reminders, change} = await bookAt('2027-05-01T06:00:00Z', '2027-05-08');
      await change(body);
      await server.moveClock('2027-05-07T09:05:00+05:30');
      expect(await reminders()).toHaveLength(0);
      await server.moveClock('2027-05-19T09:05:00+05:30');
      expect(await reminders()).toHaveLength(body.dueDate ? 1 : 0);
    },
  );

  test.each([
    ['made after its time', '2027-06-07T10:00:00+05:30', '2027-06-07T10:05:00+05:30'],
    ['whose date passed during downtime', '2027-06-01T10:00:00+05:30', '2027-06-09T00:05:00+05:30'],
  ])('is not sent for a follow-up %s', async (_name, madeAt, sweptAt) => {
    const {reminders} = await bookAt(madeAt, '2027-06-08');
    await server.moveClock(sweptAt);
    expect(await reminders()).toHaveLength(0);
  });
});

test('a gateway that is down delays the message, and staff see it until it goes', async () => {
  const delivered = [];
  let isDown = true;
  const sms = async message =>
    isDown ? Promise.reject(new Error('down')) : delivered.push(message);
  const shaky = await startTestServer({dependencies: {sms}});
  const clinic = await shaky.createClinic();
  const patient = await clinic.addPatient({phone: '9822012345'});
  await clinic.desk.post('/followups', {
    patientId: patient.id,
    doctorId: clinic.doctor.id,
    dueDate: '2099-01-01',
  });
  const hasFailed = async () => (await clinic.desk.get('/followups')).items[0].smsFailed;
  const retryNow = () => shaky.moveClock(new Date()).then(hasFailed);

  await expect.poll(retryNow).toBe(true);
  expect((await clinic.desk.get('/notices')).items).toMatchObject([{kind: 'smsFailed'}]);
  isDown = false;
  await expect.poll(retryNow).toBe(false);
  await shaky.stop();
  expect(delivered).toMatchObject([{to: '+919822012345'}]);
});
