import {and, eq} from 'drizzle-orm';

import {mergeNotes} from '../../../../contract/rules/visits/mergeNotes';
import type {ChangeVisitInput} from '../../../../contract/schemas/visits';
import {toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {lockPatients} from '../patients/takeNumbers';
import {finishVisit} from './finishVisit';
import {visitFinishing} from './hooks';
import {visits} from './tables';

/** Notes are taken after Finish too, since another device may have been offline. */
export const changeVisit = async (call: Call<'doctor'>, id: string, input: ChangeVisitInput) => {
  const {scope, actor} = call;
  if (input.status === 'done') {
    await visitFinishing.run(call, {visitId: id});
    await lockPatients(scope);
  }
  const isOwn = and(eq(visits.id, id), eq(visits.doctorId, actor.memberId));
  const visit = await scope.lock(visits, isOwn);

  const {diagnosis = visit.diagnosis} = input;
  const notes =
    input.notes === undefined
      ? visit.notes
      : mergeNotes(visit.notes, input.notes, input.notesBefore);
  if (notes !== visit.notes || diagnosis !== visit.diagnosis) {
    await scope.update(visits, isOwn, {notes, diagnosis});
    call.emit('visit.changed', id, toTeam(actor.clinicId));
  }
  if (input.status !== 'done') {
    return {...visit, notes, diagnosis};
  }
  return {...visit, notes, diagnosis, ...(await finishVisit(call, id))};
};
