import {toCentre, toPatient, toTeam} from '../../shared/events/audiences';
import type {Work} from '../../shared/work/work';
import type {PrescriptionRow} from './tables';

export const pharmacyAudiences = ({pharmacyId}: PrescriptionRow) =>
  pharmacyId ? [toCentre(pharmacyId)] : [];

export const patientAndPharmacy = (row: PrescriptionRow) => [
  toPatient(row.patientId),
  ...pharmacyAudiences(row),
];

/** Tells every open screen that shows a finalised prescription to fetch it again. */
export const announcePrescription = (work: Work, row: PrescriptionRow) =>
  work.emit('prescription.changed', row.id, toTeam(row.clinicId), ...patientAndPharmacy(row));
