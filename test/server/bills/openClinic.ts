import {randomUUID} from 'node:crypto';

import {shiftDate} from '../../../contract/rules/calendar';

export const openClinic = async (server, {hasFees = true, ...fields} = {}) => {
  const clinic = await server.createClinic(fields);
  const {desk, doctor} = clinic;
  const other = await clinic.addMember({role: 'doctor', displayName: 'Doctor B'});
  const patient = await clinic.addPatient();
  const who = {patientId: patient.id, doctorId: doctor.id};
  const setFee = (first, {id} = doctor) =>
    desk.patch('/fees', {doctors: [{doctorId: id, first, repeat: 20000, freeReviewDays: 7}]});
  if (hasFees) {
    await setFee(30000);
    await setFee(50000, other);
  }
  const today = async () => (await desk.get('/clinic')).today;
  const checkIn = more => desk.post('/waitlist/checkin', {...who, ...more});
  const bills = async () => (await desk.get(`/bills?patientId=${patient.id}`)).items;
  const move = ({id}, change, person = doctor) => person.patch(`/waitlist/${id}`, change);
  return {
    ...clinic,
    other,
    patient,
    who,
    setFee,
    today,
    checkIn,
    bills,
    move,
    newBill: (amount, more) =>
      desk.post('/bills', {...who, lines: [{name: 'Dressing', amount}], ...more}),
    pay: ({id}, amount, more) =>
      desk.post(`/bills/${id}/payments`, {amount, method: 'cash', ...more}),
    see: async () => {
      const entry = await checkIn();
      await move(entry, {status: 'in_consultation'});
      await move(entry, {status: 'done'});
      return (await bills())[0];
    },
    wait: async days => {
      await server.moveClock(new Date(`${shiftDate(await today(), days)}T06:00:00Z`));
      Object.assign(desk, await desk.signIn());
      Object.assign(doctor, await doctor.signIn());
    },
  };
};

export const sentLate = (person, path, body, doneAt) =>
  person.call('post', path, {
    body,
    headers: {'idempotency-key': randomUUID(), 'x-done-at': doneAt},
  });
