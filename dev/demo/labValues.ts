import {eq} from 'drizzle-orm';

import {shiftDate} from '../../contract/rules/calendar';
import type {Measures} from '../../contract/schemas/visits';
import {patients} from '../../server/src/features/patients/tables';
import {clinicDay} from '../../server/src/shared/time/clinicTime';
import {type DemoClinic, DEMO_TIMEZONE} from './demoClinic';

const PAPERS: [name: string, daysAgo: number, values: Record<string, string>][] = [
  ['Ramesh Joshi', 380, {HbA1c: '9.1', Creatinine: '1.0', LDL: '148'}],
  ['Ramesh Joshi', 285, {HbA1c: '8.4'}],
  ['Ramesh Joshi', 195, {HbA1c: '7.6', Creatinine: '1.1'}],
  ['Ramesh Joshi', 110, {HbA1c: '7.8'}],
  ['Ramesh Joshi', 20, {Creatinine: '1.1', LDL: '92', Potassium: '4.4'}],
  ['Farida Sheikh', 300, {Potassium: '4.4', Creatinine: '0.9'}],
  ['Farida Sheikh', 170, {Potassium: '4.8', Creatinine: '1.1'}],
  ['Farida Sheikh', 50, {Potassium: '5.3', Creatinine: '1.3'}],
  ['Priya Nair', 240, {Haemoglobin: '12.3'}],
  ['Priya Nair', 120, {Haemoglobin: '11.4', TSH: '2.6'}],
];

const TODAYS_VITALS: Record<string, Measures> = {
  'Ramesh Joshi': {systolic: 148, diastolic: 92, pulse: 78, sugar: 164},
  'Ganpat Shinde': {systolic: 132, diastolic: 78, pulse: 108, temperature: 100.8, spo2: 89},
  // A pulse that would be marked in an adult.
  'Riya Pawar': {pulse: 118, temperature: 101.2, spo2: 98},
};

/** Earlier values from paper, which give the labs' results a trend, and today's vitals in the queue. */
export const seedLabValues = async ({target: {db, clock}, clinicId, desk}: DemoClinic) => {
  const everyone = await db.select().from(patients).where(eq(patients.clinicId, clinicId));
  const idOf = (name: string) => everyone.find(patient => patient.name === name)?.id;
  const {today} = clinicDay(DEMO_TIMEZONE, clock());

  for (const [name, daysAgo, values] of PAPERS) {
    await desk.post('/observations/batch', {
      patientId: idOf(name),
      takenOn: shiftDate(today, -daysAgo),
      values: Object.entries(values).map(([test, value]) => ({test, value})),
    });
  }
  for (const [name, measures] of Object.entries(TODAYS_VITALS)) {
    await desk.post('/vitals', {patientId: idOf(name), ...measures});
  }
};
