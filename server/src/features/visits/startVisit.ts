import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';

import type {StartVisitInput} from '../../../../contract/schemas/visits';
import {toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {TeamCall} from '../../shared/http/call';
import {clinicDay} from '../../shared/time/clinicTime';
import {findPatient} from '../patients/findPatient';
import {visits} from './tables';

/** Starting the same visit again returns it as it stands. */
export const startVisit = async (call: TeamCall, input: StartVisitInput & {doctorId: string}) => {
  const {scope, actor, doneAt} = call;
  const {today} = clinicDay(actor.clinic.timezone, new Date(doneAt));
  const {id = randomUUID(), doctorId} = input;
  // A device whose clock runs ahead must not lose its visit, nor date it in the future.
  const date = input.date && input.date < today ? input.date : today;
  const {id: patientId} = await findPatient(call, input.patientId);

  const [started] = await scope
    .insert(visits, {id, patientId, doctorId, date, createdAt: doneAt})
    .onConflictDoNothing()
    .returning();
  if (started) {
    call.audit('visit.started', started);
    call.emit('visit.changed', ofPatient(started), toTeam(actor.clinicId));
    return started;
  }
  const isSame = and(eq(visits.patientId, patientId), eq(visits.doctorId, doctorId));
  return scope.find(visits, and(eq(visits.id, id), isSame));
};
