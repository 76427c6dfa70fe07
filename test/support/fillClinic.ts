import {randomBytes} from 'node:crypto';
import sharp from 'sharp';

import {shiftDate} from '../../contract/rules/calendar';
import {uploadForm} from '../../dev/uploadForm';
import {starterMedicines} from '../../server/src/features/medicines/catalogue';
import {everyDay} from './hours';

export const SAMPLE_ITEM = {
  medicineId: starterMedicines[0].id,
  name: starterMedicines[0].name,
  dose: '1 tablet',
  frequency: '1-0-1',
  days: 3,
  instructions: '',
};

export const samplePicture = () =>
  sharp(randomBytes(16 * 16 * 3), {raw: {width: 16, height: 16, channels: 3}})
    .png()
    .toBuffer();

/** A registered and linked patient with a lab and a pharmacy of their own. `mark` is in every text. */
export const addCase = async (clinic, mark, phone = '9822054321') => {
  const record = await clinic.addPatient({
    name: `${mark} Rao`,
    phone,
    address: `${mark} Road`,
    allergies: [`${mark} pollen`],
  });
  return {
    mark,
    record,
    patient: await clinic.linkPatient(record),
    lab: await clinic.addCentre('lab'),
    pharmacy: await clinic.addCentre('pharmacy'),
  };
};

let fillCount = 0;

/** Makes one of every kind of record through the API, and returns their IDs by kind. */
export const fillClinic = async (clinic, {mark, record, patient, lab, pharmacy}) => {
  const {desk, doctor} = clinic;
  const who = {patientId: record.id, doctorId: doctor.id};
  // A clinic may be filled twice, and each filling ends with leave on its day.
  const day = shiftDate('2099-01-03', fillCount++);
  const idOf = async request => (await request).id;

  await desk.put(`/doctors/${doctor.id}/hours`, everyDay(['00:00', '24:00']));
  const waitEntry = await idOf(desk.post('/waitlist/checkin', who));
  const {visitId} = await doctor.patch(`/waitlist/${waitEntry}`, {status: 'in_consultation'});
  await doctor.patch(`/visits/${visitId}`, {
    notes: `${mark} private note`,
    diagnosis: `${mark} fever`,
  });
  await doctor.patch(`/waitlist/${waitEntry}`, {status: 'waiting'});
  const prescribing = {
    visitId,
    pharmacyId: pharmacy.centreId,
    items: [{...SAMPLE_ITEM, instructions: mark}],
  };
  // A mark with figures in it is not read as directions, which the doctor must confirm.
  const send = async () => {
    const body = {...prescribing, status: 'sent'};
    const {body: reply} = await doctor.call('POST', '/prescriptions', {body});
    const confirmedWarnings = reply.warnings?.map(({key}) => key);
    return reply.id ? reply : doctor.post('/prescriptions', {...body, confirmedWarnings});
  };
  const order = await idOf(
    doctor.post('/orders', {visitId, centreId: lab.centreId, testType: `${mark} panel`}),
  );
  const report = uploadForm(await samplePicture(), `${mark}.png`, {summary: `${mark} raised`});
  const [keptId, duplicateId] = [
    await idOf(clinic.addPatient({name: `${mark} twice`})),
    await idOf(clinic.addPatient({name: `${mark} twice`})),
  ];
  const medicine = await idOf(doctor.post('/medicines', {name: `${mark} syrup`, form: 'syrup'}));
  const bill = await idOf(desk.post('/bills', {...who, lines: [{name: mark, amount: 30000}]}));
  const taken = `/patients/${record.id}/medicines`;
  const spreadsheet = uploadForm(
    'Name,Sex,Date of birth\nImported One,F,1980-02-23\n',
    'patients.csv',
  );

  return {
    patient: record.id,
    doctor: doctor.id,
    patientMember: patient.id,
    member: (await clinic.addMember({role: 'staff', displayName: 'Spare'})).id,
    session: (await patient.get('/me/sessions')).items[0].id,
    lab: lab.centreId,
    pharmacy: pharmacy.centreId,
    waitEntry,
    visit: visitId,
    order,
    prescription: await idOf(send()),
    draft: await idOf(doctor.post('/prescriptions', {...prescribing, status: 'draft'})),
    report: await idOf(lab.post(`/orders/${order}/report`, report)),
    vitals: await idOf(desk.post('/vitals', {patientId: record.id, weightKg: 61})),
    condition: await idOf(desk.post('/conditions', {patientId: record.id, text: `${mark} fever`})),
    followUp: await idOf(
      doctor.post('/followups', {...who, visitId, dueDate: '2099-01-01', note: mark}),
    ),
    bill,
    payment: await idOf(desk.post(`/bills/${bill}/payments`, {amount: 10000, method: 'cash'})),
    closing: await idOf(desk.post('/cashbook/closings', {counted: 10000, note: mark})),
    appointment: await idOf(
      desk.post('/appointments', {...who, date: day, time: '10:00', note: mark}),
    ),
    leave: await idOf(desk.post(`/doctors/${doctor.id}/leave`, {from: day, to: day})),
    letter: await idOf(
      doctor.post('/letters', {visitId, kind: 'referral', text: `${mark} letter`}),
    ),
    medicine,
    fromElsewhere: await idOf(desk.post(taken, {medicineId: medicine})),
    stop: await idOf(doctor.post(`${taken}/stop`, {medicineId: medicine, reason: mark})),
    labValue: await idOf(
      desk.post('/observations', {patientId: record.id, test: `${mark} level`, value: mark}),
    ),
    group: await idOf(doctor.post('/groups', {name: mark, items: [SAMPLE_ITEM]})),
    invite: await idOf(
      desk.post('/invites', {
        email: `${randomBytes(6).toString('hex')}@example.com`,
        role: 'staff',
      }),
    ),
    merge: await idOf(desk.post('/merges', {keptId, duplicateId})),
    picture: await idOf(desk.post('/clinic/logo', uploadForm(await samplePicture(), 'logo.png'))),
    display: await idOf(desk.post('/display-links', {name: mark})),
    import: await idOf(desk.post('/imports/patients', spreadsheet)),
    notice: (await patient.get('/notices')).items[0].id,
  };
};
