import {millisecondsInMinute} from 'date-fns/constants';

import type {WaitEntry} from '../../schemas/queue';

/** For each doctor, on a waiting-room display. */
export const NEXT_TOKENS_SHOWN = 6;

export type QueuePosition = Pick<WaitEntry, 'position' | 'peopleAhead' | 'estimatedWaitMin'>;
type Queued = Pick<WaitEntry, 'doctorId' | 'status' | 'calledAt'> & Pick<Timing, 'availableAt'>;
type Timing = {
  avgConsultMin: number;
  now: Date;
  /** When the doctor returns or their sitting starts, if they are not seeing patients now. */
  availableAt?: string | null;
};

export const NO_POSITION: QueuePosition = {position: 0, peopleAhead: 0, estimatedWaitMin: 0};

export const minutesSince = (instant: string, now: Date) =>
  Math.max(0, Math.floor((now.getTime() - Date.parse(instant)) / millisecondsInMinute));

const minutesUntil = (instant: string, now: Date) =>
  Math.max(0, Math.ceil((Date.parse(instant) - now.getTime()) / millisecondsInMinute));

/** `calledAt` is when the doctor's current consultation began, if there is one. */
export const positionBehind = (
  peopleAhead: number,
  calledAt: string | null | undefined,
  {avgConsultMin, now, availableAt}: Timing,
): QueuePosition => ({
  position: peopleAhead + 1,
  peopleAhead,
  estimatedWaitMin:
    (availableAt ? minutesUntil(availableAt, now) : 0) +
    peopleAhead * avgConsultMin +
    (calledAt ? Math.max(0, avgConsultMin - minutesSince(calledAt, now)) : 0),
});

/** Gives each entry its position. The entries are in queue order, and may be several doctors'. */
export const withPositions = <Entry extends Queued>(
  entries: readonly Entry[],
  {avgConsultMin, now}: Timing,
): (Entry & QueuePosition)[] => {
  const calledAt = new Map(
    entries
      .filter(entry => entry.status === 'in_consultation')
      .map(entry => [entry.doctorId, entry.calledAt]),
  );
  const counted = new Map<string, number>();
  // Node takes fifteen times as long to add fields to a spread copy.
  return entries.map(entry => {
    if (entry.status !== 'waiting') {
      return Object.assign({}, entry, NO_POSITION);
    }
    const peopleAhead = counted.get(entry.doctorId) ?? 0;
    counted.set(entry.doctorId, peopleAhead + 1);
    return Object.assign(
      {},
      entry,
      positionBehind(peopleAhead, calledAt.get(entry.doctorId), {
        avgConsultMin,
        now,
        availableAt: entry.availableAt,
      }),
    );
  });
};
