import {eq} from 'drizzle-orm';

import {toPharmacyCopy} from '../../../../contract/rules/paper/toPharmacyCopy';
import {listNextVisits} from '../../../../contract/rules/paper/visitRecords';
import {clinicScope} from '../../shared/access/accessScope';
import type {Call} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {followUps} from '../followUps/tables';
import {findPrescription} from '../prescriptions/findPrescription';
import {readFacts} from '../prescriptions/patientFacts';
import {type PrescriptionRow, wasSent} from '../prescriptions/tables';
import {visibleLateWarnings} from '../prescriptions/visibleLateWarnings';
import {visits} from '../visits/tables';
import {readStationery} from './readStationery';
import {replyWithPage} from './replyWithPage';
import {restatePatient} from './restatePatient';
import {withPharmacyName} from './withPharmacyName';

const findNextVisit = async ({scope}: Call, {visitId, patientId}: PrescriptionRow) => {
  const [visit, rows] = await Promise.all([
    scope.find(visits, visitId),
    scope.select(followUps, eq(followUps.patientId, patientId)),
  ]);
  return listNextVisits({visit, followUps: rows})[0]?.dueDate;
};

export const drawPrescription = async (call: Call, id: string) => {
  const found = await findPrescription(call, id);
  if (!wasSent(found)) {
    throw new Refusal(409, 'pdf_needs_finalising');
  }
  // A pharmacy learns no more of the patient from the page than from its inbox.
  const isCentre = call.actor.role === 'centre';
  const [nextVisitOn, current, stationery] = await Promise.all([
    isCentre ? undefined : findNextVisit(call, found),
    readFacts(clinicScope(call, found.clinicId), found.patientId),
    readStationery(call, {doctorId: found.doctorId, signedAt: call.at}),
  ]);
  const prescription = withPharmacyName({...found, lateWarnings: visibleLateWarnings(call, found)});
  const {patient, corrections} = restatePatient(prescription, current);
  const {date, clinic, prescriber} = found.signed;
  const content = toPharmacyCopy({
    date,
    patient: isCentre ? {...patient, address: ''} : patient,
    prescription,
    // This page has no stops, so it cannot know that an interrupted medicine is to be taken again.
    superseded: found.signed.superseded?.filter(old => !old.isInterrupted),
    corrections,
    nextVisitOn,
  });
  call.audit('prescription.downloaded', found);
  return replyWithPage(call, content, {...stationery, clinic, prescriber}, 'share');
};
