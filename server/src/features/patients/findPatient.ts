import {and, eq} from 'drizzle-orm';

import {preparedInReach} from '../../shared/access/reach';
import {given} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {patients} from './tables';

export type PatientRow = typeof patients.$inferSelect;

const selectPatient = (isHeld: boolean) =>
  preparedInReach((db, inReach) => {
    const query = db
      .select()
      .from(patients)
      .where(
        and(
          eq(patients.id, given('id')),
          inReach({clinicId: patients.clinicId, patientId: patients.id}),
        ),
      );
    return isHeld ? query.for('key share') : query;
  });

const readPatient = selectPatient(false);
const holdPatient = selectPatient(true);

/**
 * The patient, or the record that they were merged into; 403 if out of reach. Inside a write it
 * also holds off a merge until the commit, so that nothing is left behind on the old record.
 */
export const findPatient = async (
  call: Pick<Call, 'db' | 'actor' | 'services'>,
  id: string,
): Promise<PatientRow> => {
  const select = call.db === call.services.db ? readPatient : holdPatient;
  const patient = foundOrDenied(await select(call, {id}));
  return patient.mergedIntoId ? findPatient(call, patient.mergedIntoId) : patient;
};
