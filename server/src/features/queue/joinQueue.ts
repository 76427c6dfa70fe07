import {and, eq} from 'drizzle-orm';

import {reach} from '../../shared/access/reach';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {findPatient} from '../patients/findPatient';
import {appendEntry, type NewEntry} from './appendEntry';
import type {QueueCall} from './entries';
import {lockQueue} from './lockQueue';
import {presentEntry} from './presentEntry';
import {waitEntries} from './tables';

/** Gives the patient a place with this doctor, or the one that they already hold. */
export const joinQueue = async (call: QueueCall, newEntry: NewEntry) => {
  const entry = await appendEntry(call, newEntry);
  if (entry) {
    return {entry, isNew: true};
  }

  // The rare cases: already queued, a merged record, or last night's entry still in the way.
  const {id: patientId} = await findPatient(call, newEntry.patientId);
  const findHeld = async () =>
    (await lockQueue(call, newEntry.doctorId)).find(other => other.patientId === patientId);
  const retried = (await findHeld()) ? null : await appendEntry(call, {...newEntry, patientId});
  if (retried) {
    return {entry: retried, isNew: true};
  }
  const existing =
    (await findHeld()) ??
    foundOrDenied(
      await call.db
        .select()
        .from(waitEntries)
        .where(
          and(
            eq(waitEntries.id, newEntry.id),
            eq(waitEntries.patientId, patientId),
            eq(waitEntries.doctorId, newEntry.doctorId),
            reach(call.actor, waitEntries),
          ),
        ),
    );
  return {entry: await presentEntry(call, existing), isNew: false};
};
