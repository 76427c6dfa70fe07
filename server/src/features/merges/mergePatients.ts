import {and, inArray, sql} from 'drizzle-orm';

import {allergiesNotIn} from '../../../../contract/rules/patients/allergies';
import type {MergeInput} from '../../../../contract/schemas/patients';
import type {TeamRole} from '../../shared/access/actor';
import type {Call} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {revokePatientLinks} from '../accounts/linking/revokePatientLinks';
import {findPatient} from '../patients/findPatient';
import {patients} from '../patients/tables';
import {lockPatients} from '../patients/takeNumbers';
import {updatePatient} from '../patients/updatePatient';
import {alertAboutAllergies} from '../prescriptions/alertAboutAllergies';
import {closeEntriesBefore} from '../queue/closeOvernight';
import {IS_ACTIVE, queueDates} from '../queue/entries';
import {closeEntry} from '../queue/saveEntry';
import {waitEntries} from '../queue/tables';
import {combineDetails, detailsOf} from './mergedDetails';
import {moveRecords} from './moveRecords';
import {patientMerges} from './tables';

/** Where both records are in one doctor's queue, the better place stays. */
const removeSecondPlaces = async (call: Call<TeamRole>, patientIds: string[]) => {
  const {clinicId, clinic} = call.actor;
  await closeEntriesBefore(call, clinicId, queueDates(clinic.timezone, call.now).openFrom);
  const entries = await call.db
    .select()
    .from(waitEntries)
    .where(and(inArray(waitEntries.patientId, patientIds), IS_ACTIVE))
    .orderBy(sql`${waitEntries.status} <> 'in_consultation'`, waitEntries.orderKey)
    .for('update');
  for (const entry of entries) {
    if (entries.find(other => other.doctorId === entry.doctorId) !== entry) {
      await closeEntry(call, entry, 'removed');
    }
  }
};

export const mergePatients = async (call: Call<TeamRole>, {keptId, duplicateId}: MergeInput) => {
  const {db, actor} = call;
  await lockPatients(db, actor.clinicId);
  const kept = await findPatient(call, keptId);
  const duplicate = await findPatient(call, duplicateId);
  if (kept.id === duplicate.id) {
    throw new Refusal(409, 'merge_same_record', {field: 'duplicateId'});
  }
  const bothIds = [kept.id, duplicate.id];
  // Waits for writes under way on either record, and makes later ones follow the merge.
  await db
    .select({id: patients.id})
    .from(patients)
    .where(inArray(patients.id, bothIds))
    .for('update');

  await revokePatientLinks(call, bothIds);
  await removeSecondPlaces(call, bothIds);
  const moved = await moveRecords(call, duplicate, kept);
  const merged = await updatePatient(call, duplicate, {mergedIntoId: kept.id});
  await updatePatient(call, kept, {
    ...combineDetails(kept, duplicate),
    lastVisitDate: sql`greatest(${patients.lastVisitDate}, ${duplicate.lastVisitDate})`,
  });
  // Each record's running courses were prescribed without sight of the other's allergies.
  await alertAboutAllergies(call, kept.id, [
    ...allergiesNotIn(duplicate.allergies, kept.allergies),
    ...allergiesNotIn(kept.allergies, duplicate.allergies),
  ]);

  const detail = `${duplicate.code} → ${kept.code}`;
  bothIds.forEach(id =>
    call.audit({action: 'patient.merged', entityId: id, patientId: id, detail}),
  );
  const merge = foundOrDenied(
    await db
      .insert(patientMerges)
      .values({
        clinicId: actor.clinicId,
        keptId: kept.id,
        duplicateId: duplicate.id,
        moved,
        keptBefore: detailsOf(kept),
        mergedAt: call.at,
      })
      .returning(),
  );
  return {...merge, duplicate: merged};
};
