import {NO_POSITION} from '../../../../contract/rules/queue/positions';
import {waitEntrySchema} from '../../../../contract/schemas/queue';
import type {ClinicCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {findPatient} from '../patients/findPatient';
import type {EntryRow} from './entries';
import {asSeenBy, readQueue} from './readQueue';

/** An entry with its patient and its current position. */
export const presentEntry = async (call: ClinicCall, entry: EntryRow) => {
  const queue = await readQueue(call, {doctorId: entry.doctorId});
  return (
    queue.find(({id}) => id === entry.id) ??
    waitEntrySchema.parse({
      ...asSeenBy(call, entry),
      ...NO_POSITION,
      patient: await findPatient(call, entry.patientId),
    })
  );
};

export const conflictWith = async (
  call: ClinicCall,
  code: 'entry_moved' | 'finish_current_first' | 'already_in_queue',
  entry: EntryRow,
) =>
  new Refusal(409, code, {values: {token: entry.token}, current: await presentEntry(call, entry)});
