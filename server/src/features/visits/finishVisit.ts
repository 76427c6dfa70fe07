import {and, eq} from 'drizzle-orm';

import type {TeamRole} from '../../shared/access/actor';
import {reach} from '../../shared/access/reach';
import {toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {recordLastVisit} from '../patients/updatePatient';
import {visits} from './tables';

/** Marks a visit done, if it is not already. Its wait entry is the queue's to close. */
export const finishVisit = async (call: Call<TeamRole>, id: string) => {
  const {db, actor, at} = call;
  const [finished] = await db
    .update(visits)
    .set({status: 'done', finishedAt: at})
    .where(and(eq(visits.id, id), eq(visits.status, 'open'), reach(actor, visits)))
    .returning();
  if (finished) {
    await recordLastVisit(call, {id: finished.patientId, clinicId: actor.clinicId}, finished.date);
    call.emit('visit.changed', id, toTeam(actor.clinicId));
  }
  return finished;
};
