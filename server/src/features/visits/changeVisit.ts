import {and, eq} from 'drizzle-orm';

import {mergeNotes} from '../../../../contract/rules/visits/mergeNotes';
import type {ChangeVisitInput} from '../../../../contract/schemas/visits';
import {toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {closeEntryOfVisit} from '../queue/closeEntryOfVisit';
import {finishVisit} from './finishVisit';
import {visits} from './tables';

/** Notes are taken after Finish too, since another device may have been offline. */
export const changeVisit = async (call: Call<'doctor'>, id: string, input: ChangeVisitInput) => {
  const {db, actor} = call;
  // The queue is locked before the visit, as in every queue move. A refusal below undoes this.
  if (input.status === 'done') {
    await closeEntryOfVisit(call, id);
  }
  const isOwn = and(eq(visits.id, id), eq(visits.doctorId, actor.memberId));
  const visit = foundOrDenied(await db.select().from(visits).where(isOwn).for('no key update'));

  const {diagnosis = visit.diagnosis} = input;
  const notes =
    input.notes === undefined
      ? visit.notes
      : mergeNotes(visit.notes, input.notes, input.notesBefore);
  if (notes !== visit.notes || diagnosis !== visit.diagnosis) {
    await db.update(visits).set({notes, diagnosis}).where(isOwn);
    call.emit('visit.changed', id, toTeam(actor.clinicId));
  }
  if (input.status !== 'done') {
    return {...visit, notes, diagnosis};
  }
  return {...visit, notes, diagnosis, ...(await finishVisit(call, id))};
};
