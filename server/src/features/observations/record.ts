import {isNull} from 'drizzle-orm';

import type {RecordKind} from '../../shared/records/recordKind';
import {vitals} from './tables';
import {toObservations} from './toFhir';

export const vitalsRecord: RecordKind<typeof vitals> = {
  table: vitals,
  event: 'visit.changed',
  auditSubject: 'vitals',
  orderBy: vitals.takenAt,
  archive: {},
  fhir: {where: isNull(vitals.enteredInErrorAt), toResources: rows => rows.flatMap(toObservations)},
};
