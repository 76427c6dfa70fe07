import {and, eq} from 'drizzle-orm';

import {foundOrDenied} from '../../shared/refusals/Refusal';
import {findPatient} from '../patients/findPatient';
import {readActiveEntries} from './activeEntries';
import {appendEntry, type NewEntry} from './appendEntry';
import type {QueueCall} from './entries';
import {lockQueues} from './lockQueues';
import {presentEntry} from './presentEntry';
import {waitEntries} from './tables';

/** Adds the patient to this doctor's queue, or returns the entry that they already have there. */
export const joinQueue = async (call: QueueCall, newEntry: NewEntry) => {
  const entry = await appendEntry(call, newEntry);
  if (entry) {
    return {entry, isNew: true};
  }

  // The rare cases: already queued, a merged record, or last night's entry still in the way.
  await lockQueues(call.scope, [newEntry.doctorId]);
  const {id: patientId} = await findPatient(call, newEntry.patientId);
  const findExisting = async () =>
    (await readActiveEntries(call, newEntry.doctorId)).find(other => other.patientId === patientId);
  const retried = (await findExisting()) ? null : await appendEntry(call, {...newEntry, patientId});
  if (retried) {
    return {entry: retried, isNew: true};
  }
  const existing =
    (await findExisting()) ??
    foundOrDenied(
      await call.scope.select(
        waitEntries,
        and(
          eq(waitEntries.id, newEntry.id),
          eq(waitEntries.patientId, patientId),
          eq(waitEntries.doctorId, newEntry.doctorId),
        ),
      ),
    );
  return {entry: await presentEntry(call, existing), isNew: false};
};
