import {isNull} from 'drizzle-orm';

import type {RecordKind} from '../../shared/records/recordKind';
import {vitals} from './tables';
import {toObservations} from './toFhir';

const summarise = (row: typeof vitals.$inferSelect) =>
  [
    row.weightKg && `${row.weightKg} kg`,
    row.heightCm && `${row.heightCm} cm`,
    row.systolic && `${row.systolic}/${row.diastolic} mmHg`,
    row.pulse && `${row.pulse}/min`,
    row.temperature && `${row.temperature}°`,
    row.spo2 && `SpO₂ ${row.spo2}%`,
  ]
    .filter(Boolean)
    .join(', ');

export const vitalsRecord: RecordKind<typeof vitals> = {
  table: vitals,
  event: 'visit.changed',
  auditSubject: 'vitals',
  merge: {describe: row => ({at: row.takenAt, summary: summarise(row)}), precedesVisit: true},
  orderBy: vitals.takenAt,
  archive: {},
  fhir: {where: isNull(vitals.enteredInErrorAt), toResources: rows => rows.flatMap(toObservations)},
};
