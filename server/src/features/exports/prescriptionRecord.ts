import {ne, sql} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import type {RecordKind} from '../../shared/records/recordKind';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {prescriptions} from '../prescriptions/tables';
import {visitRecord} from '../visits/record';
import {toMedicationRequests} from './fhir/care';

const itemsFile = (scope: AccessScope) => ({
  name: 'prescription_items',
  rows: sql`
    select id as prescription_id, patient_id, line, medicine_id, name, dose, frequency, days, instructions
    from ${prescriptions}, rows from (jsonb_to_recordset(items)
      as ("medicineId" text, name text, dose text, frequency text, days int, instructions text))
      with ordinality as item (medicine_id, name, dose, frequency, days, instructions, line)
    where ${scope.covers(prescriptions)}
    order by created_at, id, line`,
});

export const prescriptionRecord: RecordKind<typeof prescriptions> = {
  table: prescriptions,
  owners: {centreId: prescriptions.pharmacyId},
  parent: {kind: visitRecord, column: prescriptions.visitId},
  event: 'prescription.changed',
  auditSubject: 'prescription',
  orderBy: prescriptions.createdAt,
  archive: {omit: ['items'], moreFiles: scope => [itemsFile(scope)]},
  fhir: {
    where: ne(prescriptions.status, 'draft'),
    async *toResources(rows, {scope, today}) {
      const medicineIds = rows.flatMap(({items}) => items.map(item => item.medicineId));
      const findMedicine = await lookUpMedicines(
        scope.unscopedDb,
        String(scope.access.clinicId),
        medicineIds,
      );
      yield* rows.flatMap(row => toMedicationRequests(row, findMedicine, today));
    },
  },
};
