import type {RecordKind} from '../../shared/records/recordKind';
import {vitals} from './tables';
import {toObservations} from './toFhir';

export const vitalsRecord: RecordKind<typeof vitals> = {
  table: vitals,
  parent: null,
  event: 'visit.changed',
  auditSubject: null,
  orderBy: vitals.takenAt,
  archive: {},
  fhir: {toResources: rows => rows.flatMap(toObservations)},
};
