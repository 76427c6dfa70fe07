import type {Call} from '../../shared/http/call';
import {findPatient} from '../patients/findPatient';

/** Looks the patient up only if the list is empty: to refuse an unknown ID, or follow a merge. */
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
