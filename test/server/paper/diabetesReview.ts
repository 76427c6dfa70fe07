import {starterItem} from '../../../dev/starterItem';
import {keysOf, startConsulting} from '../../support/consulting';

export const STOPPED = starterItem('Pioglitazone 15 mg tablet');

export const SIX_MEDICINES = [
  starterItem('Metformin 500 mg tablet'),
  starterItem('Glimepiride 1 mg tablet'),
  starterItem('Sitagliptin 50 mg tablet', {frequency: '0-1-0', instructions: 'After food'}),
  starterItem('Telmisartan 40 mg tablet', {frequency: '1-0-0'}),
  starterItem('Atorvastatin 10 mg tablet'),
  starterItem('Vitamin D3 60000 IU capsule'),
];

/** A visit with something in every part of its sheet. */
export const reviewDiabetes = async (clinic, patientFields = {}) => {
  const consulting = await startConsulting(clinic, {
    name: 'Savitri Deshmukh',
    dob: '1964-03-02',
    address: '7 Lane 3, Kothrud, Pune',
    allergies: ['penicillin'],
    ...patientFields,
  });
  const {doctor, desk, patient, visit} = consulting;
  const ids = {patientId: patient.id, visitId: visit.id, doctorId: doctor.id};
  const taken = `/patients/${patient.id}/medicines`;
  await desk.post('/vitals', {...ids, systolic: 138, diastolic: 86, pulse: 78, weightKg: 71});
  await doctor.patch(`/visits/${visit.id}`, {
    diagnosis: 'Type 2 diabetes, Hypertension',
    advice: 'Walk for 30 minutes a day\nAvoid sweets and fried food',
    notes: 'Suspect she skips doses',
  });
  await desk.post(taken, {medicineId: STOPPED.medicineId});
  await doctor.post(`${taken}/stop`, {
    ...ids,
    medicineId: STOPPED.medicineId,
    reason: 'Swollen ankles',
  });
  const {body} = await consulting.tryToPrescribe(SIX_MEDICINES);
  const prescription = body.warnings
    ? await consulting.prescribe(SIX_MEDICINES, {confirmedWarnings: keysOf(body.warnings)})
    : body;
  const tests = [{testType: 'HbA1c'}, {testType: 'Lipid profile'}];
  await doctor.post('/orders/batch', {...ids, centreId: null, tests});
  await doctor.post('/followups', {...ids, dueDate: '2099-03-04'});
  return {...consulting, prescription};
};
