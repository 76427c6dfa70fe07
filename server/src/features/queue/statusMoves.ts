import {sql} from 'drizzle-orm';

import type {StatusMove} from '../../../../contract/rules/queue/moves';
import type {Call, ClinicCall} from '../../shared/http/call';
import {accessDenied} from '../../shared/refusals/Refusal';
import {setDoctorAway} from '../accounts/members/changeProfile';
import {findPatient} from '../patients/findPatient';
import {requireLiving} from '../patients/recordDeath';
import {lockPatients} from '../patients/takeNumbers';
import {finishVisit} from '../visits/finishVisit';
import {startVisit} from '../visits/startVisit';
import {visits} from '../visits/tables';
import type {EntryRow} from './entries';
import {conflictWith} from './presentEntry';
import {closeEntry, saveEntry} from './saveEntry';
import {isTooLateToTell, notifyPatient} from './turnNotices';

/** `queue` is the doctor's active entries, locked. */
type Operation = (
  call: ClinicCall,
  entry: EntryRow,
  context: {queue: EntryRow[]; visitId?: string; isAway?: boolean},
) => Promise<EntryRow>;

const asEntryDoctor = ({actor, ...call}: ClinicCall, entry: EntryRow): Call<'doctor'> => {
  if (actor.role !== 'doctor' || actor.memberId !== entry.doctorId) {
    throw accessDenied();
  }
  return {...call, actor};
};

const open: Operation = async (call, entry, {queue, visitId, isAway}) => {
  const doctorCall = asEntryDoctor(call, entry);
  const current = queue.find(other => other.status === 'in_consultation');
  if (current) {
    throw await conflictWith(call, 'finish_current_first', current);
  }
  const {patientId, doctorId} = entry;
  const visit = await startVisit(doctorCall, {
    id: visitId ?? entry.visitId ?? undefined,
    patientId,
    doctorId,
  });
  // They are back early. Otherwise those waiting at home would be called before their window.
  if (isAway && !isTooLateToTell(call)) {
    await setDoctorAway(doctorCall, doctorId, {awayUntil: null});
  }
  notifyPatient(call, 'yourTurn', entry);
  return saveEntry(call, entry, 'called', {
    status: 'in_consultation',
    visitId: visit.id,
    calledAt: call.doneAt,
    arrivedAt: entry.arrivedAt ?? call.doneAt,
    wasToldTwoAhead: true,
  });
};

const finish: Operation = async (call, entry) => {
  const doctorCall = asEntryDoctor(call, entry);
  if (entry.visitId) {
    await lockPatients(call.scope);
    await finishVisit(doctorCall, entry.visitId);
  }
  return closeEntry(call, entry, 'finished');
};

/** The entry stays at the front, and its visit stays open. */
const sendBack: Operation = (call, entry) => {
  notifyPatient(call, 'backInQueue', entry);
  return saveEntry(call, entry, 'sentBack', {status: 'waiting', calledAt: null});
};

const restore: Operation = async (call, entry, {queue}) => {
  requireLiving(await findPatient(call, entry.patientId));
  const newer = queue.find(other => other.patientId === entry.patientId);
  if (newer) {
    throw await conflictWith(call, 'already_in_queue', newer);
  }
  const visitId = sql`(
    select id from ${visits}
    where id = ${entry.visitId} and ${call.scope.covers(visits)} and status = 'open')`;
  notifyPatient(call, 'backInQueue', entry);
  return saveEntry(call, entry, 'restored', {
    status: 'waiting',
    closedAt: null,
    replacedById: null,
    visitId,
  });
};

const noShow: Operation = (call, entry) => {
  notifyPatient(call, 'turnMissed', entry);
  return closeEntry(call, entry, 'missed');
};

const remove: Operation = (call, entry) => {
  if (call.actor.role !== 'patient') {
    notifyPatient(call, 'tokenRemoved', entry);
  }
  return closeEntry(call, entry, 'removed');
};

export const STATUS_OPERATIONS: Record<StatusMove, Operation> = {
  open,
  finish,
  sendBack,
  restore,
  noShow,
  remove,
};
