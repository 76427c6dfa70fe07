import {and, eq, inArray, sql} from 'drizzle-orm';
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';

import {searchKeysOf} from '../../../../contract/rules/patients/searchKeys';
import {toPatient, toTeam} from '../../shared/events/audiences';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import type {PatientRow} from './findPatient';
import {patients, patientSearchKeys} from './tables';
import {takeNumbers} from './takeNumbers';

type PatientKey = Pick<PatientRow, 'id' | 'clinicId'>;

const eachKey = (keys: string) => keys.split(' ').slice(1);

const refreshSearchKeys = async ({db}: Work, patient: PatientRow) => {
  const {id: patientId, clinicId, searchKeys: oldKeys} = patient;
  const allKeys = patient.mergedIntoId ? '' : searchKeysOf(patient);
  if (allKeys === oldKeys) {
    return;
  }
  await db
    .delete(patientSearchKeys)
    .where(
      and(
        eq(patientSearchKeys.clinicId, clinicId),
        inArray(patientSearchKeys.key, eachKey(oldKeys)),
        eq(patientSearchKeys.allKeys, oldKeys),
        eq(patientSearchKeys.patientId, patientId),
      ),
    );
  if (allKeys) {
    await db
      .insert(patientSearchKeys)
      .values(eachKey(allKeys).map(key => ({clinicId, key, allKeys, patientId})));
  }
  await db.update(patients).set({searchKeys: allKeys}).where(eq(patients.id, patientId));
};

/** The one way to change a patient: it keeps the search and every device's list current. */
export const updatePatient = async (
  work: Work,
  {id, clinicId}: PatientKey,
  changes: PgUpdateSetSource<typeof patients> = {},
) => {
  const {revision} = await takeNumbers(work.db, clinicId, {revisions: 1});
  const patient = foundOrDenied(
    await work.db
      .update(patients)
      .set({...changes, revision})
      .where(and(eq(patients.id, id), eq(patients.clinicId, clinicId)))
      .returning(),
  );
  await refreshSearchKeys(work, patient);
  work.emit('patient.changed', id, toTeam(clinicId), toPatient(id));
  return patient;
};

/** A visit that arrives late never moves the date back. */
export const recordLastVisit = (work: Work, patient: PatientKey, date: string) =>
  updatePatient(work, patient, {lastVisitDate: sql`greatest(${patients.lastVisitDate}, ${date})`});
