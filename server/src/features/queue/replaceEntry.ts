import {toLink, toWaitingRoom} from '../../shared/events/audiences';
import type {ClinicCall} from '../../shared/http/call';
import type {EntryRow} from './entries';
import {waitEntries} from './tables';

/** Points a closed entry's link at the patient's other one. */
export const replaceEntry = async (
  call: ClinicCall,
  id: string,
  by: Pick<EntryRow, 'id' | 'doctorId'>,
) => {
  await call.scope.update(waitEntries, id, {replacedById: by.id});
  // A link that led to this entry from an earlier one hears only through the waiting room.
  call.emit('waitlist.changed', by.doctorId, toLink(id), toWaitingRoom(call.actor.clinicId));
};
