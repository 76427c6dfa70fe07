import {and, eq, getTableColumns, sql} from 'drizzle-orm';

import {toVisitSheet} from '../../../../contract/rules/paper/toVisitSheet';
import type {PdfUse} from '../../../../contract/schemas/paper';
import {type AccessScope, clinicScope} from '../../shared/access/accessScope';
import type {ClinicCall} from '../../shared/http/call';
import {centres} from '../centres/tables';
import {medicineStops} from '../chart/tables';
import {followUpTime} from '../followUps/followUpTime';
import {followUps} from '../followUps/tables';
import {safetyKnowledge} from '../medicines/catalogue';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {vitals} from '../observations/tables';
import {orders} from '../orders/tables';
import {selectPrescriptions} from '../prescriptions/findPrescription';
import {readFacts, toStatedPatient} from '../prescriptions/patientFacts';
import {prescriptions, wasSent} from '../prescriptions/tables';
import {visits} from '../visits/tables';
import {readStationery} from './readStationery';
import {replyWithPage} from './replyWithPage';
import {restatePatient} from './restatePatient';
import {withPharmacyName} from './withPharmacyName';

const readRecords = async (
  scope: AccessScope,
  {id, patientId, date}: typeof visits.$inferSelect,
) => {
  const [current, written, ordered, readings, stops, due] = await Promise.all([
    readFacts(scope, patientId),
    selectPrescriptions(scope, eq(prescriptions.visitId, id)).orderBy(prescriptions.sentAt),
    scope
      .select(orders, and(eq(orders.patientId, patientId), eq(orders.visitId, id)), {
        testType: orders.testType,
        status: orders.status,
        centreName: sql<string | null>`(select name from ${centres} where id = orders.centre_id)`,
      })
      .orderBy(orders.createdAt, orders.testType),
    scope.select(vitals, and(eq(vitals.patientId, patientId), eq(vitals.date, date))),
    scope.select(medicineStops, eq(medicineStops.patientId, patientId)),
    scope.select(followUps, eq(followUps.patientId, patientId), {
      ...getTableColumns(followUps),
      time: followUpTime,
    }),
  ]);
  const sent = written
    .filter(wasSent)
    .map(row => ({
      ...withPharmacyName(row),
      at: row.sentAt ?? row.createdAt,
      superseded: row.signed.superseded ?? [],
    }));
  const named = sent.flatMap(({items, superseded}) => [...items, ...superseded]);
  const ids = sent.length > 1 ? named.map(({medicineId}) => medicineId) : [];
  const catalogue = {findMedicine: await lookUpMedicines(scope, ids), knowledge: safetyKnowledge};
  return {
    current,
    catalogue,
    prescriptions: sent,
    orders: ordered,
    vitals: readings,
    stops,
    followUps: due,
  };
};

export const drawVisitSheet = async (call: ClinicCall, id: string, use: PdfUse) => {
  const visit = await call.scope.find(visits, id);
  const [{current, ...records}, stationery] = await Promise.all([
    readRecords(clinicScope(call, visit.clinicId), visit),
    readStationery(call, {doctorId: visit.doctorId, signedAt: visit.finishedAt ?? call.at}),
  ]);
  const last = records.prescriptions.at(-1);
  const stated = last
    ? restatePatient(last, current)
    : {patient: toStatedPatient(current, visit.date), corrections: []};
  const {clinic, prescriber} = last?.signed ?? stationery;
  // A doctor signs by Finalise or Finish. Before that, nobody else gets their signature.
  const hasSigned = last || visit.finishedAt || call.actor.memberId === visit.doctorId;
  const signer = {clinic, prescriber: hasSigned ? prescriber : {...prescriber, signatureId: null}};

  call.audit('visit.downloaded', visit);
  records.prescriptions.forEach(each => call.audit('prescription.downloaded', each));
  // Until then the diagnosis and advice are drafts, which a patient never gets.
  const isWithheld = !hasSigned && call.actor.role === 'patient';
  const shown = isWithheld ? {...visit, diagnosis: '', advice: ''} : visit;
  const content = toVisitSheet({visit: shown, ...records, ...stated, isUnderWay: !hasSigned});
  return replyWithPage(call, content, {...stationery, ...signer}, use);
};
