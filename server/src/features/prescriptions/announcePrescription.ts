import {toCentre, toPatient, toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {Work} from '../../shared/work/work';
import type {PrescriptionRow} from './tables';

type Row = PrescriptionRow & {isUnlinked?: boolean};

/** An unlinked pharmacy gets no events or notices. */
export const pharmacyAudiences = ({pharmacyId, isUnlinked}: Row) =>
  pharmacyId && !isUnlinked ? [toCentre(pharmacyId)] : [];

export const patientAndPharmacy = (row: Row) => [
  toPatient(row.patientId),
  ...pharmacyAudiences(row),
];

/** Tells every open screen that shows a finalised prescription to fetch it again. */
export const announcePrescription = (work: Work, row: Row) => {
  work.emit(
    'prescription.changed',
    ofPatient(row),
    toTeam(row.clinicId),
    ...patientAndPharmacy(row),
  );
  work.emit('chart.changed', ofPatient({id: row.patientId}), toTeam(row.clinicId));
};
