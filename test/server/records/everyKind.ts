import {getTableName} from 'drizzle-orm';

import {shiftDate} from '../../../contract/rules/calendar';
import {REGISTRY} from '../../../server/src/features/features';
import {CETIRIZINE, PARACETAMOL} from '../../support/consulting';
import {everyDay} from '../../support/hours';
import {startOrdering, upload} from '../../support/ordering';

export const KIND_NAMES = REGISTRY.recordKinds.map(({table}) => getTableName(table));

export const kindNamed = name => REGISTRY.recordKinds[KIND_NAMES.indexOf(name)];

/** A clinic with one patient, who has a record of every kind. */
export const clinicWithEveryKind = async server => {
  const clinic = await startOrdering(await server.createClinic());
  const {desk, doctor, lab, patient, visit} = clinic;
  const withDoctor = {patientId: patient.id, doctorId: doctor.id};
  await desk.put(`/doctors/${doctor.id}/hours`, everyDay(['09:00', '13:00']));
  await desk.post('/appointments', {...withDoctor, date: shiftDate(visit.date, 5), time: '10:00'});
  await desk.patch(`/patients/${patient.id}`, {phone: '9822055501'});
  await desk.post('/waitlist/checkin', withDoctor);
  await desk.post('/vitals', {patientId: patient.id, pulse: 70});
  await desk.post('/observations', {patientId: patient.id, test: 'Sodium', value: '140'});
  await desk.post('/followups', {...withDoctor, dueDate: shiftDate(visit.date, 10)});
  await doctor.post('/prescriptions', {visitId: visit.id, status: 'sent', items: [PARACETAMOL]});
  await desk.post('/bills', {...withDoctor, lines: [{name: 'Dressing', amount: 15000}]});
  await doctor.post('/letters', {visitId: visit.id, kind: 'certificate', text: 'Needs rest.'});
  await desk.post('/conditions', {patientId: patient.id, text: 'T2DM'});
  await desk.post(`/patients/${patient.id}/medicines`, {medicineId: CETIRIZINE.medicineId});
  await doctor.post(`/patients/${patient.id}/medicines/stop`, {medicineId: CETIRIZINE.medicineId});
  return {...clinic, report: (await upload(lab, (await clinic.order()).id)).body};
};
