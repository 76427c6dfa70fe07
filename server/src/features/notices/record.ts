import type {RecordKind} from '../../shared/records/recordKind';
import {patientTexts} from './tables';

/** A waiting text follows a merge, so that it goes to the kept record's phone. */
export const patientTextRecord: RecordKind<typeof patientTexts> = {
  table: patientTexts,
  event: null,
  auditSubject: null,
  merge: {describe: row => ({at: row.createdAt, summary: '', parentId: row.subjectId})},
  orderBy: patientTexts.createdAt,
  archive: null,
  fhir: null,
};
