import {and, eq} from 'drizzle-orm';

import {NO_MEASURES} from '../../../../contract/schemas/measures';
import type {RecordVitalsInput} from '../../../../contract/schemas/visits';
import {toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {findPatient} from '../patients/findPatient';
import {factsChanged} from '../patients/hooks';
import {vitals} from './tables';

const announce = async (
  call: TeamCall,
  action: 'recorded' | 'corrected' | 'removed',
  row: typeof vitals.$inferSelect,
) => {
  call.audit(`vitals.${action}`, row);
  call.emit('danger.changed', ofPatient({id: row.patientId}), toTeam(row.clinicId));
  await factsChanged.run(call, {id: row.patientId, clinicId: row.clinicId});
  return row;
};

export const recordVitals = async (
  call: TeamCall,
  {id, patientId: requestedId, takenAt, ...readings}: RecordVitalsInput,
) => {
  const {scope, actor, now, doneAt} = call;
  const {id: patientId} = await findPatient(call, requestedId);
  const taken = new Date(takenAt && new Date(takenAt) < now ? takenAt : doneAt);
  const {today: date} = clinicDay(actor.clinic.timezone, taken);
  const measures = {...NO_MEASURES, ...readings};
  const rows = await scope
    .insert(vitals, {id, patientId, date, takenAt: taken.toISOString(), ...measures})
    .onConflictDoUpdate({
      target: vitals.id,
      set: {...measures, correctedAt: doneAt},
      setWhere: and(scope.covers(vitals), eq(vitals.patientId, patientId)),
    })
    .returning();
  const row = foundOrDenied(rows);
  if (row.enteredInErrorAt) {
    throw new Refusal(409, 'vitals_in_error');
  }
  return announce(call, row.correctedAt ? 'corrected' : 'recorded', row);
};

export const markEnteredInError = async (call: TeamCall, id: string) => {
  const {scope, actor, doneAt} = call;
  const row = await scope.lock(vitals, id);
  if (!row.enteredInErrorAt) {
    await scope.update(vitals, id, {enteredInErrorAt: doneAt, markedById: actor.memberId});
    await announce(call, 'removed', row);
  }
};
