import {and, eq} from 'drizzle-orm';

import type {ClinicCall} from '../../shared/http/call';
import {findPatient} from '../patients/findPatient';
import {requireLiving} from '../patients/recordDeath';
import {readActiveEntries} from './activeEntries';
import {appendEntry, type NewEntry} from './appendEntry';
import {lockQueues} from './lockQueues';
import {presentEntry} from './presentEntry';
import {waitEntries} from './tables';

/** Adds the patient to this doctor's queue, or returns the entry that they already have there. */
export const joinQueue = async (call: ClinicCall, newEntry: NewEntry) => {
  const entry = await appendEntry(call, newEntry);
  if (entry) {
    return {entry, isNew: true};
  }

  // The rare cases: already queued, a merged record, a death, or last night's entry in the way.
  await lockQueues(call.scope, [newEntry.doctorId]);
  const {id: patientId} = requireLiving(await findPatient(call, newEntry.patientId));
  const findExisting = async () =>
    (await readActiveEntries(call, newEntry.doctorId)).find(other => other.patientId === patientId);
  const retried = (await findExisting()) ? null : await appendEntry(call, {...newEntry, patientId});
  if (retried) {
    return {entry: retried, isNew: true};
  }
  const isRepeat = and(
    eq(waitEntries.id, newEntry.id),
    eq(waitEntries.patientId, patientId),
    eq(waitEntries.doctorId, newEntry.doctorId),
  );
  const existing = (await findExisting()) ?? (await call.scope.find(waitEntries, isRepeat));
  return {entry: await presentEntry(call, existing), isNew: false};
};
