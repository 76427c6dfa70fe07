import {isNull} from 'drizzle-orm';

import type {RecordKind} from '../../shared/records/recordKind';
import {findPatient} from '../patients/findPatient';
import {withJudgement} from './listLabValues';
import {isValidLabValue, labValues, vitals} from './tables';
import {toObservations} from './toFhir';
import {toLabObservation} from './toLabObservation';

const summarise = (row: typeof vitals.$inferSelect) =>
  [
    row.weightKg && `${row.weightKg} kg`,
    row.heightCm && `${row.heightCm} cm`,
    row.systolic && `${row.systolic}/${row.diastolic} mmHg`,
    row.pulse && `${row.pulse}/min`,
    row.temperature && `${row.temperature}°`,
    row.spo2 && `SpO₂ ${row.spo2}%`,
    row.sugar && `${row.sugar} mg/dL`,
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

/** Registered by the reports subject, which adds a value's report as its parent. */
export const labValueRecord: RecordKind<typeof labValues> = {
  table: labValues,
  event: 'observation.changed',
  auditSubject: 'labValue',
  merge: {
    describe: ({id, batchId, recordedAt, test, value, unit}) => ({
      at: recordedAt,
      summary: [test, value, unit].filter(Boolean).join(' '),
      parentId: batchId === id ? undefined : batchId,
    }),
    precedesVisit: true,
  },
  orderBy: labValues.recordedAt,
  archive: {omit: ['batchId', 'position']},
  fhir: {
    where: isValidLabValue,
    async *toResources(rows, context) {
      if (rows[0]) {
        const patient = await findPatient(context, rows[0].patientId);
        yield* rows.map(row => toLabObservation(withJudgement(row, patient)));
      }
    },
  },
};
