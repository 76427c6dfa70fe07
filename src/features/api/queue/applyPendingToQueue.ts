import {isActive, moveBefore, moveBetween} from '../../../../contract/rules/queue/moves';
import {NO_POSITION} from '../../../../contract/rules/queue/positions';
import type {WaitEntry} from '../../../../contract/schemas/queue';
import type {MaybeUnsent} from '../../outbox/definePending';
import type {QueuedWrite} from '../../outbox/write';
import type {CheckIn, EntryChange} from './queueWrites';

export type ShownEntry = MaybeUnsent<Omit<WaitEntry, 'clinicId'>> & {
  /** The key of the unsent write that will give it a token. */
  joiningKey?: string;
};

type Apply<Input> = (
  entries: readonly ShownEntry[],
  write: QueuedWrite<Input, WaitEntry>,
) => readonly ShownEntry[];

const changeOne = (entries: readonly ShownEntry[], id: string, changes: Partial<ShownEntry>) =>
  entries.map(entry => (entry.id === id ? {...entry, ...changes} : entry));

export const inQueueOrder = (entries: readonly ShownEntry[]) =>
  [...entries].sort((a, b) => a.orderKey - b.orderKey);

export const applyCheckIn: Apply<CheckIn> = (entries, {input, reply, key, queuedAt}) => {
  const {visitId, ...joining} = input;
  const existing = entries.find(
    entry =>
      entry.id === (reply ?? input).id ||
      (isActive(entry) && entry.patientId === input.patientId && entry.doctorId === input.doctorId),
  );
  const entry: ShownEntry = existing ??
    reply ?? {
      ...joining,
      ...NO_POSITION,
      token: 0,
      linkKey: '',
      status: 'waiting',
      orderKey: Number.MAX_SAFE_INTEGER,
      visitId: null,
      joinedAt: queuedAt,
      arrivedAt: queuedAt,
      calledAt: null,
      isUnsent: true,
      joiningKey: key,
    };
  const noted = input.complaint
    ? changeOne(entries, entry.id, {complaint: input.complaint})
    : entries;
  const joined = existing ? noted : [...entries, entry];
  return visitId && entry.status === 'waiting'
    ? changeOne(joined, entry.id, {
        status: 'in_consultation',
        visitId,
        calledAt: queuedAt,
        isUnsent: !reply,
      })
    : joined;
};

/** A change that no longer fits the entry is skipped, since the server will refuse it too. */
export const applyEntryChange: Apply<EntryChange> = (entries, write) => {
  const {id, change} = write.input;
  const entry = entries.find(other => other.id === id);
  const isUnsent = write.status !== 'sent';
  if (!entry) {
    return entries;
  }
  if (change.status && moveBetween(entry.status, change.status)) {
    const calledAt = change.status === 'in_consultation' ? write.queuedAt : null;
    return changeOne(entries, id, {
      status: change.status,
      visitId: change.visitId ?? entry.visitId,
      calledAt,
      isUnsent,
    });
  }
  if (change.doctorId && isActive(entry)) {
    const {patientId, patient, date} = entry;
    const input = {id: write.key, doctorId: change.doctorId, patientId, patient, date};
    return applyCheckIn(changeOne(entries, id, {status: 'removed', isUnsent}), {...write, input});
  }
  if (change.beforeId !== undefined) {
    const waiting = inQueueOrder(entries).filter(
      other => other.doctorId === entry.doctorId && other.status === 'waiting' && !other.joiningKey,
    );
    const moved = moveBefore(waiting, id, change.beforeId) ?? [];
    return changeOne(
      entries.map(other => moved.find(each => each.id === other.id) ?? other),
      id,
      {isUnsent},
    );
  }
  if (change.complaint !== undefined) {
    return changeOne(entries, id, {complaint: change.complaint, isUnsent});
  }
  return change.arrived ? changeOne(entries, id, {arrivedAt: write.queuedAt, isUnsent}) : entries;
};

export const applyFinish = (
  entries: readonly ShownEntry[],
  {input, status}: QueuedWrite<{visitId: string}>,
) => {
  const entry = entries.find(other => other.visitId === input.visitId && isActive(other));
  return entry
    ? changeOne(entries, entry.id, {status: 'done', isUnsent: status !== 'sent'})
    : entries;
};
