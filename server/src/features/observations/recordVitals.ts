import {and, eq} from 'drizzle-orm';

import {NO_MEASURES, type RecordVitalsInput} from '../../../../contract/schemas/visits';
import {toTeam} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {findPatient} from '../patients/findPatient';
import {factsChanged} from '../patients/hooks';
import {vitals} from './tables';

const announce = async (
  call: TeamCall,
  action: 'recorded' | 'removed',
  row: typeof vitals.$inferSelect,
) => {
  call.audit(`vitals.${action}`, row);
  call.emit('visit.changed', row.id, toTeam(row.clinicId));
  await factsChanged.run(call, {id: row.patientId, clinicId: row.clinicId});
  return row;
};

export const recordVitals = async (
  call: TeamCall,
  {id, patientId: requestedId, takenAt, ...readings}: RecordVitalsInput,
) => {
  const {scope, actor, now} = call;
  const {id: patientId} = await findPatient(call, requestedId);
  const taken = takenAt && new Date(takenAt) < now ? new Date(takenAt) : now;
  const {today: date} = clinicDay(actor.clinic.timezone, taken);
  const measures = {...NO_MEASURES, ...readings};
  const rows = await scope
    .insert(vitals, {id, patientId, date, takenAt: taken.toISOString(), ...measures})
    .onConflictDoUpdate({
      target: vitals.id,
      set: measures,
      setWhere: and(scope.covers(vitals), eq(vitals.patientId, patientId)),
    })
    .returning();
  return announce(call, 'recorded', foundOrDenied(rows));
};

export const removeVitals = async (call: TeamCall, id: string) => {
  const rows = await call.scope.delete(vitals, id).returning();
  announce(call, 'removed', foundOrDenied(rows));
};
