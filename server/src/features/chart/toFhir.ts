import type {Condition, MedicationStatement} from '@medplum/fhirtypes';
import {inArray} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import {hl7Code, ifAny, referTo} from '../../shared/fhir/elements';
import {type conditions, type medicinesFromElsewhere, medicineStops} from './tables';

type Stop = typeof medicineStops.$inferSelect;
type FromElsewhere = typeof medicinesFromElsewhere.$inferSelect;

export type FindStop = (medicineId: string, since: string) => Stop | undefined;

/** Returns a function that finds the first stop of a medicine since an instant. For one patient's rows. */
export const lookUpStops = async (
  scope: AccessScope,
  rows: {patientId: string}[],
): Promise<FindStop> => {
  const patientIds = [...new Set(rows.map(row => row.patientId))];
  const stops = await scope
    .select(medicineStops, inArray(medicineStops.patientId, patientIds))
    .orderBy(medicineStops.at);
  return (id, since) => stops.find(({medicineId, at}) => medicineId === id && at >= since);
};

export const toCondition = (row: typeof conditions.$inferSelect): Condition => ({
  resourceType: 'Condition',
  id: row.id,
  clinicalStatus: {coding: [hl7Code('condition-clinical', row.status)]},
  category: [{coding: [hl7Code('condition-category', 'problem-list-item')]}],
  code: {text: row.text},
  subject: referTo('Patient', row.patientId),
  recordedDate: row.date,
});

const statementOf = (row: Stop | FromElsewhere) => ({
  resourceType: 'MedicationStatement' as const,
  id: row.id,
  medicationCodeableConcept: {text: row.name},
  subject: referTo('Patient', row.patientId),
  dateAsserted: row.at,
});

export const toTakenStatement = (row: FromElsewhere, findStop: FindStop): MedicationStatement => ({
  ...statementOf(row),
  status: findStop(row.medicineId, row.at) ? 'stopped' : 'active',
  dosage: ifAny(`${row.dose} ${row.frequency}`.trim(), text => [{text}]),
});

export const toStoppedStatement = (row: Stop): MedicationStatement => ({
  ...statementOf(row),
  status: 'stopped',
  statusReason: ifAny(row.reason, text => [{text}]),
  context: ifAny(row.visitId, id => referTo('Encounter', id)),
  effectivePeriod: {end: row.date},
  informationSource: referTo('Practitioner', row.memberId),
});
