import {oncePer} from '../../../../contract/rules/medicines/oncePer';
import type {Call} from '../../shared/http/call';
import type {Services} from '../../shared/services';
import {findPatient} from './findPatient';

// Each request has its own copy of the services. A batch often holds several empty lists of one patient.
const lookUpsOf = oncePer((_request: Services) => new Map<string, Promise<{id: string}>>());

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
  const lookUps = lookUpsOf(call.services);
  const lookUp = lookUps.get(patientId) ?? findPatient(call, patientId);
  lookUps.set(patientId, lookUp);
  const {id} = await lookUp;
  return id === patientId ? rows : select(id);
};
