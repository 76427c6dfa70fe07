import {and, eq} from 'drizzle-orm';

import {mergeNotes} from '../../../../contract/rules/visits/mergeNotes';
import type {ChangeVisitInput} from '../../../../contract/schemas/visits';
import {toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import {exceptWriter} from '../../shared/events/exceptWriter';
import type {Call} from '../../shared/http/call';
import {wasQueued} from '../../shared/time/readDoneAt';
import {lockPatients} from '../patients/takeNumbers';
import {finishVisit} from './finishVisit';
import {diagnosisChanged, visitFinishing} from './hooks';
import {visits} from './tables';

/** A change after Finish is an amendment. History keeps the earlier text. */
export const changeVisit = async (call: Call<'doctor'>, id: string, input: ChangeVisitInput) => {
  const {scope, actor} = call;
  if (input.status === 'done') {
    await visitFinishing.run(call, {visitId: id});
    await lockPatients(scope);
  }
  const isOwn = and(eq(visits.id, id), eq(visits.doctorId, actor.memberId));
  let visit = await scope.lock(visits, isOwn);

  const {diagnosis = visit.diagnosis, advice = visit.advice} = input;
  const notes =
    input.notes === undefined
      ? visit.notes
      : mergeNotes(visit.notes, input.notes, input.notesBefore);
  const isNewDiagnosis = diagnosis !== visit.diagnosis;
  // A device may have queued it while diagnoses were private, so there only a plain yes prints it.
  const {printsDiagnosis = visit.printsDiagnosis && !(isNewDiagnosis && wasQueued(call.http))} =
    input;
  const isChanged =
    isNewDiagnosis ||
    notes !== visit.notes ||
    advice !== visit.advice ||
    printsDiagnosis !== visit.printsDiagnosis;
  if (isChanged) {
    const amendedAt = visit.status === 'done' ? call.doneAt : null;
    const changes = {notes, diagnosis, printsDiagnosis, advice, amendedAt};
    await scope.update(visits, isOwn, changes);
    visit = {...visit, ...changes};
    call.audit(visit.amendedAt ? 'visit.amended' : 'visit.edited', visit);
    call.emit('visit.changed', exceptWriter(call, ofPatient(visit)), toTeam(actor.clinicId));
  }
  if (isNewDiagnosis) {
    await diagnosisChanged.run(call, visit);
  }
  return input.status === 'done' ? ((await finishVisit(call, id)) ?? visit) : visit;
};
