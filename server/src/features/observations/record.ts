import type {RecordKind} from '../../shared/records/recordKind';
import {vitals} from './tables';
import {toObservations} from './toFhir';

export const vitalsRecord: RecordKind<typeof vitals> = {
  table: vitals,
  event: 'visit.changed',
  orderBy: vitals.takenAt,
  archive: {},
  fhir: {toResources: rows => rows.flatMap(toObservations)},
};
