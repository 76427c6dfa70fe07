import {and, eq} from 'drizzle-orm';

import {shiftDate} from '../../contract/rules/calendar';
import {fillLetter} from '../../contract/rules/letters/fillLetter';
import type {Patient} from '../../contract/schemas/patients';
import type {Visit} from '../../contract/schemas/visits';
import {patients} from '../../server/src/features/patients/tables';
import {foundOrDenied} from '../../server/src/shared/refusals/Refusal';
import {starterItem} from '../starterItem';
import type {DemoClinic} from './demoClinic';

const NO_CHART = {conditions: [], vitals: [], given: [], medicines: [], labValues: []};

/** Today's visit with vaccines and a dressing given here, a next dose, and a certificate. */
export const seedDogBite = async ({target: {db}, clinicId, doctor}: DemoClinic) => {
  const isBitten = and(eq(patients.clinicId, clinicId), eq(patients.name, 'Sachin Jadhav'));
  const {id: patientId} = foundOrDenied(await db.select().from(patients).where(isBitten));
  const patient = await doctor.get<Patient>(`/patients/${patientId}`);
  const {id: visitId, date} = await doctor.post<Visit>('/visits', {patientId});
  const items = [
    {...starterItem('Rabipur vaccine'), batchNumber: 'RB2614', nextDoseOn: shiftDate(date, 3)},
    {...starterItem('Td-Vac vaccine'), batchNumber: 'TD0932'},
    starterItem('Povidone-iodine dressing'),
  ];
  await doctor.post('/prescriptions', {visitId, status: 'sent', items});
  const visit = await doctor.patch<Visit>(`/visits/${visitId}`, {
    diagnosis: 'Dog bite, left calf',
    status: 'done',
  });
  const text = fillLetter(
    {patient, visit, ...NO_CHART},
    {template: 'sickLeave', language: 'en', from: date, days: 2, referTo: ''},
  );
  await doctor.post('/letters', {visitId, kind: 'certificate', text});
};
