import {and, eq} from 'drizzle-orm';

import type {AuditVerbs} from '../../../../contract/schemas/auditActions';
import {toBoards, toMember, toTeam, toWaitingRoom} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import type {Work} from '../../shared/work/work';
import type {PatientRow} from '../patients/tables';
import {type EntryRow, IS_ACTIVE} from './entries';
import {waitEntries} from './tables';

export type EntryVerb = AuditVerbs['waitEntry'];

type EntryKeys = Pick<EntryRow, 'id' | 'clinicId' | 'doctorId' | 'patientId'>;

/** The team is told which entry changed; the waiting room only whose queue. */
const emitChange = (work: Work, {id, clinicId, doctorId}: EntryKeys, verb?: EntryVerb) => {
  work.emit('waitlist.changed', {id, concerns: doctorId}, toTeam(clinicId));
  // Someone who joins at the end changes nothing on the token links of those ahead.
  const toWatchers = verb === 'checkedIn' ? toBoards : toWaitingRoom;
  // A doctor who finishes usually calls the next patient in the same tap.
  const mayRepeat = verb === 'finished';
  work.emit('waitlist.changed', {id: doctorId, mayRepeat}, toWatchers(clinicId));
};

/** Every change to an entry ends here. */
export const announceEntry = (work: Work, entry: EntryKeys, verb: EntryVerb) => {
  work.audit(`waitEntry.${verb}`, entry);
  if (verb === 'checkedIn') {
    work.emit('patient.queued', entry.patientId, toMember(entry.doctorId));
  }
  emitChange(work, entry, verb);
};

/** For a new entry that changes the wait of those who were there before it. */
export const announcePlace = (work: Work, {clinicId, doctorId}: EntryKeys) =>
  work.emit('waitlist.changed', doctorId, toWaitingRoom(clinicId));

/** Entries show the patient's name and age, so an edit changes them too. */
export const announceEntriesOf = async (call: Call, patient: PatientRow) => {
  const entries = await call.scope.select(
    waitEntries,
    and(eq(waitEntries.patientId, patient.id), IS_ACTIVE),
  );
  entries.forEach(entry => emitChange(call, entry));
};
