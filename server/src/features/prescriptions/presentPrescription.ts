import {statedAge} from '../../../../contract/rules/patients/age';
import type {AuditVerbs} from '../../../../contract/schemas/auditActions';
import type {Prescription, SignedDetails} from '../../../../contract/schemas/prescriptions';
import type {Work} from '../../shared/work/work';
import type {PrescriptionRow} from './tables';

type Action = AuditVerbs['prescription'];

type Row = PrescriptionRow & {currentAllergies?: string[] | null};

const summarise = (signed: SignedDetails) => {
  const age = statedAge(signed.patient, signed.date);
  return {...signed, patient: Object.assign({}, signed.patient, {age})};
};

/** The only way from a row to a reply, so that nothing is returned without its audit entry. */
export const presentPrescription = (
  work: Work,
  row: Row,
  action: Action = 'viewed',
): Prescription => {
  work.audit(`prescription.${action}`, row);
  return {
    ...row,
    signed: row.signed && summarise(row.signed),
    groupIds: row.status === 'draft' ? row.groupIds : undefined,
    currentAllergies: row.currentAllergies ?? undefined,
  };
};
