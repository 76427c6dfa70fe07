import {and, eq} from 'drizzle-orm';

import {NO_MEASURES, type RecordVitalsInput} from '../../../../contract/schemas/visits';
import type {TeamRole} from '../../shared/access/actor';
import {reach} from '../../shared/access/reach';
import {toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {findPatient} from '../patients/findPatient';
import {vitals} from './tables';

const announce = (
  call: Call<TeamRole>,
  action: 'recorded' | 'removed',
  row: typeof vitals.$inferSelect,
) => {
  call.audit({action: `vitals.${action}`, entityId: row.id, patientId: row.patientId});
  call.emit('visit.changed', row.id, toTeam(row.clinicId));
  return row;
};

export const recordVitals = async (
  call: Call<TeamRole>,
  {id, patientId: givenPatientId, takenAt, ...readings}: RecordVitalsInput,
) => {
  const {db, actor, now} = call;
  const {id: patientId} = await findPatient(call, givenPatientId);
  const taken = takenAt && new Date(takenAt) < now ? new Date(takenAt) : now;
  const {today: date} = clinicDay(actor.clinic.timezone, taken);
  const measures = {...NO_MEASURES, ...readings};
  const rows = await db
    .insert(vitals)
    .values({
      id,
      clinicId: actor.clinicId,
      patientId,
      date,
      takenAt: taken.toISOString(),
      ...measures,
    })
    .onConflictDoUpdate({
      target: vitals.id,
      set: measures,
      setWhere: eq(vitals.patientId, patientId),
    })
    .returning();
  return announce(call, 'recorded', foundOrDenied(rows));
};

export const removeVitals = async (call: Call<TeamRole>, id: string) => {
  const rows = await call.db
    .delete(vitals)
    .where(and(eq(vitals.id, id), reach(call.actor, vitals)))
    .returning();
  announce(call, 'removed', foundOrDenied(rows));
};
