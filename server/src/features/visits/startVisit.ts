import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';

import type {StartVisitInput} from '../../../../contract/schemas/visits';
import type {TeamRole} from '../../shared/access/actor';
import {given, prepared} from '../../shared/database/prepared';
import {toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {findPatient} from '../patients/findPatient';
import {visits} from './tables';

const insertVisit = prepared(db =>
  db
    .insert(visits)
    .values({
      id: given('id'),
      clinicId: given('clinicId'),
      patientId: given('patientId'),
      doctorId: given('doctorId'),
      date: given('date'),
      createdAt: given('at'),
    })
    .onConflictDoNothing()
    .returning(),
);

/** Starting the same visit again returns it as it stands. */
export const startVisit = async (
  call: Call<TeamRole>,
  input: StartVisitInput & {doctorId: string},
) => {
  const {db, actor, at} = call;
  const {today} = clinicDay(actor.clinic.timezone, call.now);
  const {id = randomUUID(), doctorId} = input;
  // A device whose clock runs ahead must not lose its visit, nor date it in the future.
  const date = input.date && input.date < today ? input.date : today;
  const {id: patientId} = await findPatient(call, input.patientId);

  const [started] = await insertVisit(db, {
    id,
    clinicId: actor.clinicId,
    patientId,
    doctorId,
    date,
    at,
  });
  if (started) {
    call.emit('visit.changed', id, toTeam(actor.clinicId));
    return started;
  }
  return foundOrDenied(
    await db
      .select()
      .from(visits)
      .where(
        and(eq(visits.id, id), eq(visits.patientId, patientId), eq(visits.doctorId, doctorId)),
      ),
  );
};
