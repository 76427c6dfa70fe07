import {and, eq} from 'drizzle-orm';

import {toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {TeamCall} from '../../shared/http/call';
import {recordLastVisit} from '../patients/updatePatient';
import {visitFinished} from './hooks';
import {visits} from './tables';

/** Marks an open visit done. Call `lockPatients` first, since this changes the patient too. */
export const finishVisit = async (call: TeamCall, id: string) => {
  const {scope, actor, doneAt} = call;
  const isOpen = and(eq(visits.id, id), eq(visits.status, 'open'));
  const [finished] = await scope
    .update(visits, isOpen, {status: 'done', finishedAt: doneAt})
    .returning();
  if (finished) {
    await recordLastVisit(call, {id: finished.patientId, clinicId: actor.clinicId}, finished.date);
    call.audit('visit.finished', finished);
    call.emit('visit.changed', ofPatient(finished), toTeam(actor.clinicId));
    await visitFinished.run(call, finished);
  }
  return finished;
};
