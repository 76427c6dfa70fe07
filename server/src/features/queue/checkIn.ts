import {randomUUID} from 'node:crypto';
import {millisecondsInHour} from 'date-fns/constants';

import type {CheckInInput} from '../../../../contract/schemas/queue';
import {rateLimit} from '../../shared/access/rateLimit';
import type {ClinicCall} from '../../shared/http/call';
import {WithStatus} from '../../shared/http/route';
import {accessDenied, Refusal} from '../../shared/refusals/Refusal';
import {changeEntry} from './changeEntry';
import {queueDates} from './entries';
import {type CheckedIn, checkedIn} from './hooks';
import {joinFinishedEntry} from './joinFinishedEntry';
import {joinQueue} from './joinQueue';
import {rereadEntry} from './readQueue';
import {requireSitting} from './requireSitting';

// Joining and leaving over and over would use up tokens and send a text each time.
const remoteJoins = rateLimit('remoteJoins', {max: 10, windowMs: 12 * millisecondsInHour});

const place = async (call: ClinicCall, arrival: CheckedIn) => {
  await checkedIn.run(call, arrival);
  return rereadEntry(call, arrival.entry);
};

export const checkIn = async (
  call: ClinicCall,
  {id = randomUUID(), patientId, doctorId, date, visitId, complaint, appointmentId}: CheckInInput,
) => {
  const {actor, at, doneAt} = call;
  const isRemote = actor.role === 'patient';
  if ((isRemote && patientId !== actor.patientId) || (visitId && doctorId !== actor.memberId)) {
    throw accessDenied();
  }
  if (isRemote && !actor.clinic.remoteJoin) {
    throw new Refusal(403, 'remote_join_off');
  }
  const {timezone} = actor.clinic;
  if (
    (date ?? queueDates(timezone, new Date(doneAt)).today) < queueDates(timezone, call.now).openFrom
  ) {
    throw new Refusal(409, 'check_in_expired');
  }
  const mayHaveBeenSeen = doneAt < at && !visitId && !isRemote;
  const finished = mayHaveBeenSeen && (await joinFinishedEntry(call, patientId, doctorId));
  if (finished) {
    return new WithStatus(200, finished);
  }

  const {entry: added, isNew} = await joinQueue(call, {
    id,
    patientId,
    doctorId,
    joinedAt: doneAt,
    arrivedAt: isRemote ? null : doneAt,
    complaint: isRemote ? null : complaint,
  });
  if (isRemote && isNew) {
    await requireSitting(call, doctorId);
    await remoteJoins.spend(call, patientId);
  }
  const joined = actor.clinic.hasHours
    ? await place(call, {entry: added, isNew, appointmentId})
    : added;
  const hasNewComplaint = !isRemote && !!complaint && complaint !== joined.complaint;
  const entry = hasNewComplaint ? await changeEntry(call, joined.id, {complaint}) : joined;
  const status = isNew ? 201 : 200;
  if (visitId) {
    return new WithStatus(
      status,
      await changeEntry(call, entry.id, {status: 'in_consultation', visitId}),
    );
  }
  // Someone who joined from home and is now checked in at the desk has arrived.
  const hasJustArrived = !isRemote && !entry.arrivedAt;
  return new WithStatus(
    status,
    hasJustArrived ? await changeEntry(call, entry.id, {arrived: true}) : entry,
  );
};
