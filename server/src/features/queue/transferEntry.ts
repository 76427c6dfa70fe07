import {randomUUID} from 'node:crypto';

import {isActive} from '../../../../contract/rules/queue/moves';
import type {ClinicCall} from '../../shared/http/call';
import {patientRecord} from '../patients/record';
import {type EntryRow, NEAR_FRONT_AHEAD} from './entries';
import {entryTransferred} from './hooks';
import {joinQueue} from './joinQueue';
import {placeEntry} from './placeEntry';
import {conflictWith, presentEntry} from './presentEntry';
import {rereadEntry} from './readQueue';
import {replaceEntry} from './replaceEntry';
import {closeEntry} from './saveEntry';
import {notifyPatient, notifyTurnNear} from './turnNotices';

/** The patient gets the other doctor's next token. Their minutes of waiting and any booked time carry on. */
export const transferEntry = async (call: ClinicCall, entry: EntryRow, doctorId: string) => {
  if (!isActive(entry)) {
    throw await conflictWith(call, 'entry_moved', entry);
  }
  if (doctorId === entry.doctorId) {
    return presentEntry(call, entry);
  }
  const {patientId, joinedAt, arrivedAt, complaint} = entry;
  // Joining locks the patient, which must come before the lock that closing takes on their bills.
  await call.scope.lock(patientRecord, patientId);
  await closeEntry(call, entry, 'transferred');
  const joined = await joinQueue(call, {
    id: randomUUID(),
    patientId,
    doctorId,
    joinedAt,
    arrivedAt,
    complaint,
  });
  await replaceEntry(call, entry.id, joined.entry);
  let moved = joined.entry;
  if (call.actor.clinic.hasHours && joined.isNew) {
    await entryTransferred.run(call, {from: entry, toId: moved.id});
    await placeEntry(call, moved, entry.bookedFor);
    moved = await rereadEntry(call, moved);
  }
  notifyPatient(call, 'tokenMoved', moved);
  if (joined.isNew && !entry.wasToldTwoAhead && moved.peopleAhead <= NEAR_FRONT_AHEAD) {
    await notifyTurnNear(call, moved, moved.peopleAhead);
  }
  return moved;
};
