import {and, eq, gte, sql} from 'drizzle-orm';

import type {ClinicCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {findPatient} from '../patients/findPatient';
import {visits} from '../visits/tables';
import {openFromWhenDone} from './entries';
import {lockQueues} from './lockQueues';
import {presentEntry} from './presentEntry';
import {saveEntry} from './saveEntry';
import {waitEntries} from './tables';

/**
 * For a check-in that waited on a device. If the doctor has seen the patient since, it only dates
 * their arrival, on the entry that they were seen with.
 */
export const joinFinishedEntry = async (call: ClinicCall, patientId: string, doctorId: string) => {
  const {scope, doneAt} = call;
  await lockQueues(scope, [doctorId]);
  const patient = await findPatient(call, patientId);
  const isSeenSince = and(
    eq(visits.patientId, patient.id),
    eq(visits.doctorId, doctorId),
    gte(visits.finishedAt, doneAt),
    gte(visits.date, openFromWhenDone(call)),
  );
  const [seen] = await scope
    .select(visits, isSeenSince, {entry: waitEntries})
    .leftJoin(
      waitEntries,
      and(eq(waitEntries.patientId, patient.id), eq(waitEntries.visitId, visits.id)),
    )
    .orderBy(visits.finishedAt)
    .limit(1);
  if (!seen) {
    return undefined;
  }
  if (!seen.entry) {
    throw new Refusal(409, 'already_seen');
  }
  const entry = await saveEntry(call, seen.entry, 'arrived', {
    joinedAt: sql`least(${waitEntries.joinedAt}, ${doneAt})`,
    arrivedAt: sql`least(${waitEntries.arrivedAt}, ${doneAt})`,
  });
  return presentEntry(call, entry);
};
