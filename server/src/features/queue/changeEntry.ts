import {eq} from 'drizzle-orm';

import {maySetStatus, moveBetween} from '../../../../contract/rules/queue/moves';
import type {ChangeEntryInput} from '../../../../contract/schemas/queue';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import type {ClinicCall} from '../../shared/http/call';
import {accessDenied, foundOrDenied} from '../../shared/refusals/Refusal';
import {readActiveEntries} from './activeEntries';
import {type EntryRow, hasDayClosed, openFromWhenDone, statusBeforeClose} from './entries';
import {lockQueues} from './lockQueues';
import {conflictWith, presentEntry} from './presentEntry';
import {reorderEntry} from './reorderEntry';
import {saveEntry} from './saveEntry';
import {STATUS_OPERATIONS} from './statusMoves';
import {waitEntries} from './tables';
import {transferEntry} from './transferEntry';
import {notifyMovedUp} from './turnNotices';

const selectEntry = prepared((scope, {id}: Params<{id: string}>) =>
  scope.select(waitEntries, eq(waitEntries.id, id)),
);

const findEntry = async ({scope}: ClinicCall, id: string) =>
  foundOrDenied(await selectEntry(scope, {id}));

const applyChange = async (
  call: ClinicCall,
  entry: EntryRow,
  {queue, isAway}: {queue: EntryRow[]; isAway: boolean},
  {status, visitId, beforeId, arrived, complaint}: ChangeEntryInput,
) => {
  if (beforeId !== undefined) {
    const before = beforeId && (await findEntry(call, beforeId));
    return reorderEntry(call, entry, queue, before ? before.id : null);
  }
  if (arrived) {
    return saveEntry(call, entry, 'arrived', {arrivedAt: entry.arrivedAt ?? call.doneAt});
  }
  if (complaint !== undefined) {
    return saveEntry(call, entry, 'complaintChanged', {complaint: complaint || null});
  }
  // A move made offline before 04:00 is judged by the entry as it then stood.
  const wasDayOpen = entry.date >= openFromWhenDone(call);
  const isLate = wasDayOpen && hasDayClosed(call, entry);
  const from = isLate ? statusBeforeClose(entry) : entry.status;
  if (!status || status === from) {
    return entry;
  }
  const move = moveBetween(from, status);
  if (!move || !wasDayOpen) {
    throw await conflictWith(call, 'entry_moved', entry);
  }
  return STATUS_OPERATIONS[move](call, entry, {queue: isLate ? [] : queue, visitId, isAway});
};

/** Asking for what is already so changes nothing; a move that no longer fits gets 409. */
export const changeEntry = async (call: ClinicCall, id: string, change: ChangeEntryInput) => {
  const {role} = call.actor;
  if (change.status ? !maySetStatus(role, change.status) : role === 'patient') {
    throw accessDenied();
  }
  const {doctorId} = await findEntry(call, id);
  const doctors = await lockQueues(call.scope, [doctorId, change.doctorId ?? doctorId]);
  const isAway = doctors.some(each => each.id === doctorId && (each.awayUntil ?? '') > call.at);
  const queue = await readActiveEntries(call, doctorId);
  const entry = queue.find(other => other.id === id) ?? (await findEntry(call, id));
  const result = change.doctorId
    ? await transferEntry(call, entry, change.doctorId)
    : await presentEntry(call, await applyChange(call, entry, {queue, isAway}, change));
  await notifyMovedUp(call, [...queue, entry]);
  return result;
};
