import {eq} from 'drizzle-orm';

import {drawReportPdf} from '../../dev/drawReportPdf';
import {uploadForm} from '../../dev/uploadForm';
import {auditLog} from '../../server/src/shared/audit/tables';

export const REPORT_PDF = drawReportPdf({
  centre: 'Test lab',
  patient: 'Test Patient',
  title: 'Complete blood count',
  rows: [['Haemoglobin', '13.1 g/dL', '12.0 - 15.0']],
  summary: 'Normal',
});

/** Its trailer names a password that nobody knows. */
export const LOCKED_PDF = Buffer.from(
  REPORT_PDF.toString('latin1').replace(
    '/Root',
    `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'01'.repeat(32)}> /U <${'02'.repeat(32)}> >> /Root`,
  ),
  'latin1',
);

export const upload = (
  centre,
  orderId,
  {bytes = REPORT_PDF, name = 'report.pdf', headers = {}, ...fields} = {},
) =>
  centre.call('post', `/orders/${orderId}/report`, {
    body: uploadForm(bytes, name, {summary: 'Normal', ...fields}),
    headers,
  });

export const auditEntriesOf = ({db}, id) =>
  db.select().from(auditLog).where(eq(auditLog.entityId, id)).orderBy(auditLog.sequence);

/** Gives the clinic a lab (its own, or one that it links by code) and a visit with a new patient. */
export const startOrdering = async (clinic, sharedLab) => {
  const {doctor, desk} = clinic;
  await sharedLab?.post('/centres/link', await desk.post('/centres/codes'));
  const lab = sharedLab ?? (await clinic.addCentre('lab'));
  const patient = await clinic.addPatient({allergies: ['penicillin']});
  const visit = await doctor.post('/visits', {patientId: patient.id});
  const referral = {visitId: visit.id, centreId: lab.centreId};
  const order = (fields = {}) =>
    doctor.post('/orders', {...referral, testType: 'Complete blood count', ...fields});
  return {...clinic, lab, patient, visit, referral, order};
};
