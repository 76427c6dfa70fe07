import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';

import {DEFAULT_SLOT_MIN} from '../../../../contract/rules/hours/slots';
import {
  type HoursInput,
  inWeekOrder,
  leaveForm,
  type LeaveInput,
} from '../../../../contract/schemas/hours';
import {toTeam, toWaitingRoom} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {validate} from '../../shared/refusals/validate';
import {requireDoctor} from '../accounts/members/requireDoctor';
import {clinics} from '../clinics/tables';
import {doctorHours, doctorLeave} from '../hours/tables';
import {tellTeamOfDisplaced} from './listDisplaced';

const announceHours = async (call: TeamCall, doctorId: string) => {
  const {clinicId, clinic} = call.actor;
  if (!clinic.hasHours) {
    await call.unscopedDb.update(clinics).set({hasHours: true}).where(eq(clinics.id, clinicId));
  }
  call.emit('clinic.changed', clinicId, toTeam(clinicId), toWaitingRoom(clinicId));
  // A wait counts from the start of the sitting.
  call.emit('waitlist.changed', doctorId, toWaitingRoom(clinicId));
};

export const setHours = async (call: TeamCall, doctorId: string, input: HoursInput) => {
  const doctor = await requireDoctor(call.scope, doctorId);
  const hours = {...input, weekly: inWeekOrder(input.weekly)};
  await call.scope
    .insert(doctorHours, {doctorId, ...hours})
    .onConflictDoUpdate({target: doctorHours.doctorId, set: hours});
  call.audit('hours.set', {id: doctorId}, doctor.displayName);
  await announceHours(call, doctorId);
  await tellTeamOfDisplaced(call, call.actor.clinicId, doctorId);
  return hours;
};

export const addLeave = async (
  call: TeamCall,
  doctorId: string,
  {id = randomUUID(), from, to}: LeaveInput,
) => {
  const {scope} = call;
  const doctor = await requireDoctor(scope, doctorId);
  validate(leaveForm(call.today), {from, to});
  // Leave is read with the hours, so a doctor who has none gets an empty week.
  await scope
    .insert(doctorHours, {doctorId, weekly: [], slotMin: DEFAULT_SLOT_MIN})
    .onConflictDoNothing();
  const {rowCount} = await scope
    .insert(doctorLeave, {id, doctorId, firstDay: from, lastDay: to})
    .onConflictDoNothing();
  const isIt = and(eq(doctorLeave.id, id), eq(doctorLeave.doctorId, doctorId));
  const {firstDay, lastDay} = await scope.find(doctorLeave, isIt);
  if (rowCount) {
    call.audit('hours.leaveAdded', {id}, `${doctor.displayName}, ${from} – ${to}`);
    await announceHours(call, doctorId);
    await tellTeamOfDisplaced(call, call.actor.clinicId, doctorId);
  }
  return {id, from: firstDay, to: lastDay};
};

export const removeLeave = async (call: TeamCall, id: string) => {
  const {doctorId, firstDay, lastDay} = foundOrDenied(
    await call.scope.delete(doctorLeave, id).returning(),
  );
  const {displayName} = await requireDoctor(call.scope, doctorId);
  call.audit('hours.leaveRemoved', {id}, `${displayName}, ${firstDay} – ${lastDay}`);
  await announceHours(call, doctorId);
};
