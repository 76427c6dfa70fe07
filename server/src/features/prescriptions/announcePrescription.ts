import type {NoticeKind} from '../../../../contract/schemas/notices';
import {type Audience, toCentre, toPatient, toTeam} from '../../shared/events/audiences';
import type {Work} from '../../shared/work/work';
import type {PrescriptionRow} from './tables';

export const itsPharmacy = ({pharmacyId}: PrescriptionRow) =>
  pharmacyId ? [toCentre(pharmacyId)] : [];

export const itsPatientAndPharmacy = (row: PrescriptionRow) => [
  toPatient(row.patientId),
  ...itsPharmacy(row),
];

/** Tells every open screen that shows a finalised prescription to fetch it again. */
export const announcePrescription = (work: Work, row: PrescriptionRow) =>
  work.emit('prescription.changed', row.id, toTeam(row.clinicId), ...itsPatientAndPharmacy(row));

export const notifyAbout = (
  work: Work,
  {id, clinicId, patientId}: PrescriptionRow,
  kind: NoticeKind,
  audiences: Audience[],
) => {
  for (const audience of audiences) {
    work.notify(audience, {kind, clinicId, patientId, subjectId: id});
  }
};
