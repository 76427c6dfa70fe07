import type {SentPrescriptionRow} from '../prescriptions/tables';

/** A pharmacy that was unlinked before it dispensed is no longer where the patient should go. */
export const withPharmacyName = (row: SentPrescriptionRow & {isUnlinked: boolean}) => ({
  ...row,
  pharmacyName: row.status === 'sent' && row.isUnlinked ? null : row.signed.pharmacyName,
});
