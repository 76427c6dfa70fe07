import type {RecordKind} from '../../shared/records/recordKind';
import {patients} from './tables';
import {toAllergyIntolerances, toPatientResource, toPregnancyObservations} from './toFhir';

export const patientRecord: RecordKind<typeof patients> = {
  table: patients,
  owners: {patientId: patients.id},
  event: 'patient.changed',
  auditSubject: 'patient',
  merge: null,
  orderBy: patients.code,
  archive: {omit: ['searchKeys', 'revision']},
  fhir: {
    toResources: rows =>
      rows.flatMap(row => [
        toPatientResource(row),
        ...toAllergyIntolerances(row),
        ...toPregnancyObservations(row),
      ]),
  },
};
