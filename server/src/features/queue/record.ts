import type {RecordKind} from '../../shared/records/recordKind';
import {visitRecord} from '../visits/record';
import {waitEntries} from './tables';

export const waitEntryRecord: RecordKind<typeof waitEntries> = {
  table: waitEntries,
  parent: {kind: visitRecord, column: waitEntries.visitId},
  event: 'waitlist.changed',
  auditSubject: 'waitEntry',
  merge: {describe: row => ({at: row.joinedAt, summary: String(row.token)}), precedesVisit: true},
  orderBy: waitEntries.joinedAt,
  archive: {omit: ['linkKey', 'orderKey', 'wasToldTwoAhead', 'replacedById']},
  fhir: null,
};
