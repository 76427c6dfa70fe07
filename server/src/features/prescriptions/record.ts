import {ne, sql} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import type {AuditedKind} from '../../shared/records/recordKind';
import {lookUpStops} from '../chart/toFhir';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {visitRecord} from '../visits/record';
import {prescriptions, wasSent} from './tables';
import {toGivenDoses} from './toGivenDoses';
import {toMedicationRequests} from './toMedicationRequests';

const itemsFile = (scope: AccessScope) => ({
  name: 'prescription_items',
  rows: sql`
    select id as prescription_id, patient_id, line, medicine_id, name, dose, frequency, days, instructions,
      generic_name, wording ->> 'en' as wording, quantity ->> 'amount' as quantity, quantity ->> 'unit' as quantity_unit,
      is_given_here is true as is_given_here, batch_number, next_dose_on
    from ${prescriptions}, rows from (jsonb_to_recordset(items)
      as ("medicineId" text, name text, dose text, frequency text, days int, instructions text,
        "genericName" text, wording jsonb, quantity jsonb,
        "isGivenHere" boolean, "batchNumber" text, "nextDoseOn" text))
      with ordinality as item (medicine_id, name, dose, frequency, days, instructions,
        generic_name, wording, quantity, is_given_here, batch_number, next_dose_on, line)
    where ${scope.covers(prescriptions)}
    order by created_at, id, line`,
});

export const prescriptionRecord: AuditedKind<typeof prescriptions> = {
  table: prescriptions,
  owners: {centreId: prescriptions.pharmacyId},
  parent: {kind: visitRecord, column: prescriptions.visitId},
  event: 'prescription.changed',
  auditSubject: 'prescription',
  merge: {
    describe: row => ({at: row.createdAt, summary: row.items.map(({name}) => name).join(', ')}),
  },
  orderBy: prescriptions.createdAt,
  archive: {omit: ['items', 'searchKeys', 'settledKeys'], moreFiles: scope => [itemsFile(scope)]},
  fhir: {
    where: ne(prescriptions.status, 'draft'),
    async *toResources(rows, {scope, today}) {
      const findStop = await lookUpStops(scope, rows);
      const givenIds = rows.flatMap(({items}) =>
        items.flatMap(item => (item.isGivenHere ? item.medicineId : [])),
      );
      const findMedicine = await lookUpMedicines(scope, givenIds);
      for (const row of rows.filter(wasSent)) {
        yield* toMedicationRequests(row, today, findStop);
        yield* toGivenDoses(row, findMedicine);
      }
    },
  },
};
