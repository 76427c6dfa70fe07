import {and, eq, inArray, sql} from 'drizzle-orm';
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';

import {searchKeysOf} from '../../../../contract/rules/patients/searchKeys';
import {type AccessScope, clinicScope} from '../../shared/access/accessScope';
import {toPatient, toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {replaceSoundKeys} from './soundKeyRows';
import {type PatientRow, patients, patientSearchKeys} from './tables';
import {takeNumbers} from './takeNumbers';

type PatientKey = Pick<PatientRow, 'id' | 'clinicId'>;

const eachKey = (keys: string) => keys.split(' ').slice(1);

const refreshSearchKeys = async (scope: AccessScope, patient: PatientRow) => {
  const {id: patientId, searchKeys: oldKeys} = patient;
  const allKeys = patient.mergedIntoId ? '' : searchKeysOf(patient);
  if (allKeys === oldKeys) {
    return;
  }
  await scope.delete(
    patientSearchKeys,
    and(
      inArray(patientSearchKeys.key, eachKey(oldKeys)),
      eq(patientSearchKeys.allKeys, oldKeys),
      eq(patientSearchKeys.patientId, patientId),
    ),
  );
  if (allKeys) {
    await scope.insert(
      patientSearchKeys,
      ...eachKey(allKeys).map(key => ({key, allKeys, patientId})),
    );
  }
  await scope.update(patients, patientId, {searchKeys: allKeys});
};

/** Every change to a patient goes through this, which keeps the search and every device's list current. */
export const updatePatient = async (
  work: Work,
  {id, clinicId}: PatientKey,
  changes: PgUpdateSetSource<typeof patients> = {},
) => {
  const scope = clinicScope(work, clinicId);
  const {revision} = await takeNumbers(scope, {revisions: 1});
  const mayBeRenamed = changes.name !== undefined || changes.mergedIntoId !== undefined;
  const before = mayBeRenamed && (await scope.find(patients, id));
  const patient = foundOrDenied(
    await scope.update(patients, id, {...changes, revision}).returning(),
  );
  await refreshSearchKeys(scope, patient);
  if (before) {
    await replaceSoundKeys(scope, before, patient);
  }
  // Any other change may bear on a safety check, so no device puts off fetching it.
  const isOnlyVisitDate = Object.keys(changes).join() === 'lastVisitDate';
  work.emit(
    'patient.changed',
    isOnlyVisitDate ? ofPatient({id}) : id,
    toTeam(clinicId),
    toPatient(id),
  );
  return patient;
};

/** A visit that is sent late never moves the date back. */
export const recordLastVisit = (work: Work, patient: PatientKey, date: string) =>
  updatePatient(work, patient, {lastVisitDate: sql`greatest(${patients.lastVisitDate}, ${date})`});
