import {and, eq} from 'drizzle-orm';

import type {AuditVerbs} from '../../../../contract/schemas/auditActions';
import {toWaitingRoom, toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import type {Work} from '../../shared/work/work';
import type {PatientRow} from '../patients/tables';
import {type EntryRow, IS_ACTIVE} from './entries';
import {waitEntries} from './tables';

export type EntryVerb = AuditVerbs['waitEntry'];

type EntryKeys = Pick<EntryRow, 'id' | 'clinicId' | 'doctorId' | 'patientId'>;

/** The team is told which entry changed; the waiting room only whose queue. */
const emitChange = (work: Work, {id, clinicId, doctorId}: EntryKeys) => {
  work.emit('waitlist.changed', id, toTeam(clinicId));
  work.emit('waitlist.changed', doctorId, toWaitingRoom(clinicId));
};

/** Every change to an entry ends here. */
export const announceEntry = (work: Work, entry: EntryKeys, verb: EntryVerb) => {
  work.audit(`waitEntry.${verb}`, entry);
  emitChange(work, entry);
};

/** Entries show the patient's name and age, so an edit changes them too. */
export const announceEntriesOf = async (call: Call, patient: PatientRow) => {
  const entries = await call.scope.select(
    waitEntries,
    and(eq(waitEntries.patientId, patient.id), IS_ACTIVE),
  );
  entries.forEach(entry => emitChange(call, entry));
};
