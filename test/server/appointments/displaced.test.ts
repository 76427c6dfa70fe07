import {describe, expect, test} from 'vitest';

import {serverForFile} from '../../support/serverForFile';
import {FRIDAY, inKolkata, openClinic, SATURDAY, SUNDAY, TWO_SITTINGS} from './openClinic';

const server = await serverForFile();

describe('displaced visits', () => {
  const causes = {
    leave: ({desk, doctorId}) =>
      desk.post(`/doctors/${doctorId}/leave`, {from: SATURDAY, to: SATURDAY}),
    hours: ({setHours}) =>
      setHours({weekly: [{weekday: 7, from: '09:00', to: '13:00'}], slotMin: 15}),
    left: ({desk, doctorId}) => desk.patch(`/members/${doctorId}`, {isActive: false}),
  };

  test.each(Object.keys(causes))('are listed for %s, and move to another doctor', async reason => {
    const clinic = await openClinic(server);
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
    const clinic = await openClinic(server);
    const {patient} = await clinic.book(SATURDAY, '11:00');
    await causes.leave(clinic);
    await clinic.goTo(inKolkata(FRIDAY, '09:00'));
    expect(await patient.texts()).toHaveLength(1);
  });
});
