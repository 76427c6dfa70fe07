import {and, desc, eq, isNull, ne, or, sql} from 'drizzle-orm';

import {given, prepared} from '../../shared/database/prepared';
import {fileHeaders} from '../../shared/http/fileHeaders';
import type {Call} from '../../shared/http/route';
import {Refusal} from '../../shared/refusals/Refusal';
import {followUps} from '../followUps/tables';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {findPrescription} from '../prescriptions/findPrescription';
import {askTypesetter} from './askTypesetter';
import {toSheet} from './toSheet';

// The desk sets a follow-up without naming the visit, as the patient leaves.
const isSetAlongside = and(
  isNull(followUps.visitId),
  eq(followUps.doctorId, given('doctorId')),
  sql`${followUps.createdAt} - ${given('sentAt')}::timestamptz between '-6 hours' and '6 hours'`,
);

const selectFollowUp = prepared(db =>
  db
    .select({dueDate: followUps.dueDate})
    .from(followUps)
    .where(
      and(
        eq(followUps.patientId, given('patientId')),
        ne(followUps.status, 'cancelled'),
        or(eq(followUps.visitId, given('visitId')), isSetAlongside),
      ),
    )
    .orderBy(desc(followUps.createdAt))
    .limit(1),
);

export const drawPrescription = async (call: Call, id: string) => {
  const prescription = await findPrescription(call, id);
  const {signed, clinicId, patientId, items} = prescription;
  if (!signed) {
    throw new Refusal(409, 'pdf_needs_finalising');
  }
  const [[followUp], findMedicine] = await Promise.all([
    selectFollowUp(call.db, prescription),
    lookUpMedicines(
      call.db,
      clinicId,
      items.map(item => item.medicineId),
    ),
  ]);
  call.audit({action: 'prescription.downloaded', entityId: id, patientId, clinicId});
  // A pharmacy learns no more of the patient from the page than from its inbox.
  const shown =
    call.actor.role === 'centre'
      ? {signed: {...signed, patient: {...signed.patient, address: ''}}}
      : {signed, followUpDate: followUp?.dueDate};
  const sheet = toSheet({prescription, findMedicine, ...shown});
  const name = `prescription-${signed.patient.code}-${signed.date}.pdf`;
  return new Response(await askTypesetter(sheet), {
    headers: fileHeaders({name, mimeType: 'application/pdf'}, 'inline'),
  });
};
