import {and, eq} from 'drizzle-orm';

import {toLobby, toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import type {Work} from '../../shared/work/work';
import type {PatientRow} from '../patients/tables';
import {type EntryRow, IS_ACTIVE} from './entries';
import {waitEntries} from './tables';

/** The team hears which entry changed; the lobby hears only whose queue. */
export const announce = (
  work: Work,
  {id, clinicId, doctorId}: Pick<EntryRow, 'id' | 'clinicId' | 'doctorId'>,
) => {
  work.emit('waitlist.changed', id, toTeam(clinicId));
  work.emit('waitlist.changed', doctorId, toLobby(clinicId));
};

/** Entries show the patient's name and age, so an edit changes them too. */
export const announceEntriesOf = async (call: Call, patient: PatientRow) => {
  const entries = await call.scope.select(
    waitEntries,
    and(eq(waitEntries.patientId, patient.id), IS_ACTIVE),
  );
  entries.forEach(entry => announce(call, entry));
};
