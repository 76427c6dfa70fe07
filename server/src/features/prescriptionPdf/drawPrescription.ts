import {and, desc, eq, isNull, ne, or, sql} from 'drizzle-orm';

import {given, prepared} from '../../shared/database/prepared';
import {fileHeaders} from '../../shared/http/fileHeaders';
import type {Call} from '../../shared/http/route';
import {Refusal} from '../../shared/refusals/Refusal';
import {followUps} from '../followUps/tables';
import {findPrescription} from '../prescriptions/findPrescription';
import {wasSent} from '../prescriptions/tables';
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
  if (!wasSent(prescription)) {
    throw new Refusal(409, 'pdf_needs_finalising');
  }
  const {signed, clinicId, patientId} = prescription;
  const [followUp] = await selectFollowUp(call.db, prescription);
  call.audit({action: 'prescription.downloaded', entityId: id, patientId, clinicId});
  // A pharmacy learns no more of the patient from the page than from its inbox.
  const sheet =
    call.actor.role === 'centre'
      ? toSheet({...prescription, signed: {...signed, patient: {...signed.patient, address: ''}}})
      : toSheet(prescription, followUp?.dueDate);
  const name = `prescription-${signed.patient.code}-${signed.date}.pdf`;
  return new Response(await askTypesetter(sheet), {
    headers: fileHeaders({name, mimeType: 'application/pdf'}, 'inline'),
  });
};
