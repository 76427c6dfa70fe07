import type {Call} from '../../shared/http/call';
import {findPatient} from '../patients/findPatient';

/**
 * Any row proves that its patient is in reach, so only an empty list costs a second look. That
 * look refuses a stranger, and follows a merged record so that its history never seems empty.
 */
export const readPatientRows = async <Row>(
  call: Call,
  patientId: string,
  select: (patientId: string) => Promise<Row[]>,
) => {
  const rows = await select(patientId);
  if (rows.length > 0) {
    return rows;
  }
  const {id} = await findPatient(call, patientId);
  return id === patientId ? rows : select(id);
};
