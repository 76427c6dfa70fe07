import {ne} from 'drizzle-orm';

import type {RecordKind} from '../../shared/records/recordKind';
import {visitRecord} from '../visits/record';
import {conditions, medicinesFromElsewhere, medicineStops} from './tables';
import {lookUpStops, toCondition, toStoppedStatement, toTakenStatement} from './toFhir';

const ON_CHART = {event: 'chart.changed', auditSubject: 'chart', archive: {}} as const;

const describeMedicine = ({at, name}: {at: string; name: string}) => ({at, summary: name});

export const conditionRecord: RecordKind<typeof conditions> = {
  ...ON_CHART,
  table: conditions,
  merge: {describe: ({at, text}) => ({at, summary: text})},
  orderBy: conditions.at,
  fhir: {
    where: ne(conditions.status, 'entered_in_error'),
    toResources: rows => rows.map(toCondition),
  },
};

export const fromElsewhereRecord: RecordKind<typeof medicinesFromElsewhere> = {
  ...ON_CHART,
  table: medicinesFromElsewhere,
  merge: {describe: describeMedicine},
  orderBy: medicinesFromElsewhere.at,
  fhir: {
    async *toResources(rows, {scope}) {
      const findStop = await lookUpStops(scope, rows);
      yield* rows.map(row => toTakenStatement(row, findStop));
    },
  },
};

export const stopRecord: RecordKind<typeof medicineStops> = {
  ...ON_CHART,
  table: medicineStops,
  parent: {kind: visitRecord, column: medicineStops.visitId},
  merge: {describe: describeMedicine},
  orderBy: medicineStops.at,
  fhir: {toResources: rows => rows.map(toStoppedStatement)},
};
