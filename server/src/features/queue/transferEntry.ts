import {randomUUID} from 'node:crypto';

import {isActive} from '../../../../contract/rules/queue/moves';
import type {ClinicCall} from '../../shared/http/call';
import type {EntryRow} from './entries';
import {joinQueue} from './joinQueue';
import {conflictWith} from './presentEntry';
import {closeEntry} from './saveEntry';

/** The patient gets the other doctor's next token, and their minutes of waiting carry on. */
export const transferEntry = async (call: ClinicCall, entry: EntryRow, doctorId: string) => {
  if (!isActive(entry)) {
    throw await conflictWith(call, 'entry_moved', entry);
  }
  if (doctorId !== entry.doctorId) {
    await closeEntry(call, entry, 'transferred');
  }
  const {patientId, joinedAt, arrivedAt, complaint} = entry;
  const joined = await joinQueue(call, {
    id: randomUUID(),
    patientId,
    doctorId,
    joinedAt,
    arrivedAt,
    complaint,
  });
  return joined.entry;
};
