import {and, desc, eq, isNull, ne, or, sql} from 'drizzle-orm';

import {clinicScope} from '../../shared/access/accessScope';
import type {Call} from '../../shared/http/call';
import {fileHeaders} from '../../shared/http/fileHeaders';
import {Refusal} from '../../shared/refusals/Refusal';
import {followUps} from '../followUps/tables';
import {findPrescription} from '../prescriptions/findPrescription';
import {readFacts} from '../prescriptions/patientFacts';
import {visibleLateWarnings} from '../prescriptions/visibleLateWarnings';
import {type PrescriptionRow, wasSent} from '../prescriptions/tables';
import {askTypesetter} from './askTypesetter';
import {toPageContent} from './toPageContent';

const selectFollowUp = ({scope}: Call, {patientId, visitId, doctorId, sentAt}: PrescriptionRow) => {
  // The desk sets a follow-up without naming the visit, as the patient leaves.
  const isSetAtDesk = and(
    isNull(followUps.visitId),
    eq(followUps.doctorId, doctorId),
    sql`${followUps.createdAt} - ${sentAt}::timestamptz between '-6 hours' and '6 hours'`,
  );
  const isOfVisit = or(eq(followUps.visitId, visitId), isSetAtDesk);
  const isCandidate = and(eq(followUps.patientId, patientId), ne(followUps.status, 'cancelled'));
  return scope
    .select(followUps, and(isCandidate, isOfVisit))
    .orderBy(desc(followUps.createdAt))
    .limit(1);
};

export const drawPrescription = async (call: Call, id: string) => {
  const prescription = await findPrescription(call, id);
  if (!wasSent(prescription)) {
    throw new Refusal(409, 'pdf_needs_finalising');
  }
  const {signed} = prescription;
  const [[followUp], current] = await Promise.all([
    selectFollowUp(call, prescription),
    readFacts(clinicScope(call, prescription.clinicId), prescription.patientId),
  ]);
  const shown = {...prescription, lateWarnings: visibleLateWarnings(call, prescription)};
  call.audit('prescription.downloaded', prescription);
  // A pharmacy learns no more of the patient from the page than from its inbox.
  const content =
    call.actor.role === 'centre'
      ? toPageContent(
          {...shown, signed: {...signed, patient: {...signed.patient, address: ''}}},
          current,
        )
      : toPageContent(shown, current, followUp?.dueDate);
  const name = `prescription-${signed.patient.code}-${signed.date}.pdf`;
  return new Response(await askTypesetter(content), {
    headers: fileHeaders({name, mimeType: 'application/pdf'}, 'inline'),
  });
};
