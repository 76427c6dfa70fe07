import {expect} from 'vitest';

import {everyDay} from '../../support/hours';

export const [MONDAY, FRIDAY, SATURDAY, SUNDAY] = [
  '2027-02-01',
  '2027-02-05',
  '2027-02-06',
  '2027-02-07',
];
export const TWO_SITTINGS = everyDay(['09:00', '13:00'], ['17:00', '19:00']);
let phoneCount = 0;

export const inKolkata = (date, time) => `${date}T${time}:00+05:30`;

/** Opens on Monday at 08:00. `desk` signs in again whenever the clock is moved through `goTo`. */
export const openClinic = async (
  server,
  {hours = TWO_SITTINGS, now = inKolkata(MONDAY, '08:00'), ...fields} = {},
) => {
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
