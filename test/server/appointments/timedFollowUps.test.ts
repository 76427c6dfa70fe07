import {describe, expect, test} from 'vitest';

import {serverForFile} from '../../support/serverForFile';
import {FRIDAY, inKolkata, openClinic, SATURDAY, SUNDAY} from './openClinic';

const server = await serverForFile();

describe('a follow-up that is given a time', () => {
  const giveTime = async () => {
    const clinic = await openClinic(server);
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
