import {randomUUID} from 'node:crypto';

import {isActive} from '../../../../contract/rules/queue/moves';
import type {ClinicCall} from '../../shared/http/call';
import {type EntryRow, NEAR_FRONT_AHEAD} from './entries';
import {joinQueue} from './joinQueue';
import {conflictWith, presentEntry} from './presentEntry';
import {replaceEntry} from './replaceEntry';
import {closeEntry} from './saveEntry';
import {notifyPatient, notifyTurnNear} from './turnNotices';

/** The patient gets the other doctor's next token, and their minutes of waiting carry on. */
export const transferEntry = async (call: ClinicCall, entry: EntryRow, doctorId: string) => {
  if (!isActive(entry)) {
    throw await conflictWith(call, 'entry_moved', entry);
  }
  if (doctorId === entry.doctorId) {
    return presentEntry(call, entry);
  }
  await closeEntry(call, entry, 'transferred');
  const {patientId, joinedAt, arrivedAt, complaint} = entry;
  const joined = await joinQueue(call, {
    id: randomUUID(),
    patientId,
    doctorId,
    joinedAt,
    arrivedAt,
    complaint,
  });
  await replaceEntry(call, entry.id, joined.entry);
  notifyPatient(call, 'tokenMoved', joined.entry);
  const {peopleAhead} = joined.entry;
  if (joined.isNew && !entry.wasToldTwoAhead && peopleAhead <= NEAR_FRONT_AHEAD) {
    await notifyTurnNear(call, joined.entry, peopleAhead);
  }
  return joined.entry;
};
