import {daysInYear, millisecondsInMinute} from 'date-fns/constants';
import {eq} from 'drizzle-orm';

import {shiftDate} from '../../contract/rules/calendar';
import type {RegisterPatientInput, Sex} from '../../contract/schemas/patients';
import type {WaitEntry, WaitStatus} from '../../contract/schemas/queue';
import {insertPatients} from '../../server/src/features/patients/insertPatients';
import {toNewPatient} from '../../server/src/features/patients/patientDetails';
import {waitEntries} from '../../server/src/features/queue/tables';
import {clinicDay} from '../../server/src/shared/time/clinicTime';
import {later} from '../../server/src/shared/time/later';
import type {Person} from '../people';
import {type DemoClinic, DEMO_TIMEZONE, PATIENT_PHONE} from './demoClinic';

type Row = [
  name: string,
  sex: Sex,
  age: number,
  phone: string | null,
  more?: Partial<RegisterPatientInput>,
];

const PATIENTS: Row[] = [
  [
    'Priya Nair',
    'f',
    34.4,
    PATIENT_PHONE,
    {dob: '1992-08-14', address: '7 Mayur Colony, Kothrud, Pune'},
  ],
  ['Aarav Nair', 'm', 6.3, PATIENT_PHONE, {address: '7 Mayur Colony, Kothrud, Pune'}],
  [
    'Ramesh Joshi',
    'm',
    67.2,
    '9000000102',
    {allergies: ['Penicillin'], address: '22 Law College Road, Pune'},
  ],
  ['Sunanda Joshi', 'f', 63.7, '9000000102', {address: '22 Law College Road, Pune'}],
  ['Farida Sheikh', 'f', 52.1, '9000000103', {allergies: ['Sulfa drugs']}],
  ['Mohammed Irfan Sheikh', 'm', 24.9, '9000000103'],
  ['Kavita Pawar', 'f', 29.5, '9000000104'],
  ['Riya Pawar', 'f', 3.2, '9000000104'],
  ['Siya Pawar', 'f', 3.2, '9000000104', {allergies: ['Egg']}],
  ['Ganpat Shinde', 'm', 78, null, {dob: null, ageYears: 78, allergies: null}],
  ['Sneha Kulkarni', 'f', 27.8, '9000000105'],
  ['B/O Sneha Kulkarni', 'm', 0.06, '9000000105', {allergies: null}],
  ['Arjun Mehta', 'm', 41.3, '9000000106', {allergies: ['Aspirin', 'Ibuprofen']}],
  ['Deepa Mehta', 'f', 39.6, '9000000106'],
  ['Vihaan Mehta', 'm', 0.7, '9000000106'],
  ['लक्ष्मी यादव', 'f', 45, '9000000107', {dob: null, ageYears: 45, language: 'hi'}],
  ['K. R. Subramanian', 'm', 72.4, '9000000108', {address: '3 Aundh Road, Pune'}],
  ["Maria D'Souza", 'f', 58.9, '9000000109', {allergies: ['Codeine']}],
  ['Harpreet Kaur Gill', 'f', 36.1, '9000000110'],
  ['Gurdeep Singh Gill', 'm', 38.8, '9000000110'],
  ['Sachin Jadhav', 'm', 33.2, '9000000111', {allergies: null}],
  ['Anita Deshpande', 'f', 49.5, '9000000112', {allergies: ['Amoxicillin']}],
  ['Rohan Deshpande', 'm', 16.4, '9000000112'],
  ['Zoya Ansari', 'f', 9.6, '9000000113', {language: 'hi'}],
  ['Salim Ansari', 'm', 44.2, '9000000113', {language: 'hi'}],
  ['Vasudha Gokhale', 'f', 81.3, '9000000114', {address: '11 Bhandarkar Road, Pune'}],
  ['Nikhil Bansal', 'm', 30.7, '9000000115'],
  ['Pooja Chavan', 'f', 22.3, '9000000116', {allergies: null}],
  ['Ishaan Patil', 'm', 1.3, '9000000117'],
  ['Manisha Patil', 'f', 31.9, '9000000117'],
  ['Dattatray More', 'm', 60, '9000000118', {dob: null, ageYears: 60}],
  ['Cyrus Irani', 'm', 55.6, '9000000119', {allergies: ['Peanuts']}],
  ['Ananya Banerjee', 'f', 19.2, '9000000120'],
  ['Thomas Varghese', 'm', 47.8, '9000000121'],
  ['Rekha Gaikwad', 'f', 42.5, '9000000122'],
  ['Tanvi Gaikwad', 'f', 11.1, '9000000122'],
  ['Kiran Rao', 'other', 28.4, '9000000123'],
  ['Santosh Kamble', 'm', 51.2, '9000000124'],
  ['Shabnam Khan', 'f', 37.7, '9000000125', {language: 'hi'}],
  // Registered twice, to try a merge on.
  ['Sachin Jadav', 'm', 33, '9000000111', {dob: null, ageYears: 33}],
];

type Arrival = [name: string, minutesAgo: number, status?: WaitStatus, calledMinutesAgo?: number];

const FIRST_QUEUE: Arrival[] = [
  ['Thomas Varghese', 52, 'done', 31],
  ['Vasudha Gokhale', 44, 'done', 19],
  ['Nikhil Bansal', 37, 'no_show'],
  ['Ramesh Joshi', 26],
  ['Farida Sheikh', 21],
  ['Priya Nair', 14],
  ['Arjun Mehta', 9],
  ['Ganpat Shinde', 3],
];

const SECOND_QUEUE: Arrival[] = [
  ['Ishaan Patil', 35, 'done', 16],
  ['Zoya Ansari', 24, 'in_consultation', 4],
  ['Riya Pawar', 17],
  ['Siya Pawar', 17],
  ['B/O Sneha Kulkarni', 6],
];

const COMPLAINTS: Record<string, string> = {
  'Ramesh Joshi': 'Diabetes review',
  'Farida Sheikh': 'Headache since Sunday',
  'Arjun Mehta': 'Back pain',
  'Ganpat Shinde': 'Breathless',
  'Zoya Ansari': 'Earache',
  'Riya Pawar': 'Fever for 2 days',
  'B/O Sneha Kulkarni': 'Weight check',
};

const CONSULTATION_MIN = 9;

export const seedPatientsAndQueue = async ({
  target,
  clinicId,
  desk,
  doctor,
  secondDoctor,
  linkPatient,
}: DemoClinic) => {
  const {db} = target;
  const now = target.clock();
  const {today} = clinicDay(DEMO_TIMEZONE, now);
  const ago = (minutes: number) => later(now, -minutes * millisecondsInMinute);

  const registered = await insertPatients(
    {unscopedDb: db, at: now.toISOString()},
    clinicId,
    PATIENTS.map(([name, sex, age, phone, more]) =>
      toNewPatient(
        {
          name,
          sex,
          phone,
          dob: shiftDate(today, -Math.round(age * daysInYear)),
          allergies: [],
          ...more,
        },
        {country: 'IN', today},
      ),
    ),
  );
  const idOf = (name: string) => registered.find(patient => patient.name === name)?.id ?? '';
  await linkPatient(idOf('Priya Nair'));

  const fillQueue = async (itsDoctor: Person, arrivals: Arrival[]) => {
    for (const [name, minutesAgo, status, calledMinutesAgo] of arrivals) {
      const {id} = await desk.post<WaitEntry>('/waitlist/checkin', {
        patientId: idOf(name),
        doctorId: itsDoctor.id,
        complaint: COMPLAINTS[name],
      });
      if (status === 'done') {
        await itsDoctor.patch(`/waitlist/${id}`, {status: 'in_consultation'});
      }
      if (status) {
        await itsDoctor.patch(`/waitlist/${id}`, {status});
      }
      const consultation = calledMinutesAgo !== undefined && {
        calledAt: ago(calledMinutesAgo),
        closedAt: status === 'done' ? ago(calledMinutesAgo - CONSULTATION_MIN) : null,
      };
      await db
        .update(waitEntries)
        .set({joinedAt: ago(minutesAgo), arrivedAt: ago(minutesAgo), ...consultation})
        .where(eq(waitEntries.id, id));
    }
  };
  await Promise.all([fillQueue(doctor, FIRST_QUEUE), fillQueue(secondDoctor, SECOND_QUEUE)]);
};
