import {millisecondsInMinute} from 'date-fns/constants';

/** Someone later than this for their appointment joins the end of the queue. */
export const LATE_AFTER_MIN = 15;

/** Someone whose appointment is further off than this need not be at the clinic yet. */
const EARLY_BY_MIN = 30;

/** The first two are at the door already, so a booking passes them only if they came after its time. */
const AT_THE_DOOR = 2;

type Queued = {joinedAt: string; bookedFor?: string | null};

/** `freeAt` is when the doctor can call the first of those who wait. */
type Pace = {freeAt: Date; avgConsultMin: number};

export const isLate = (bookedFor: Date | string, arrivedAt: Date | string) =>
  Math.floor((+new Date(arrivedAt) - +new Date(bookedFor)) / millisecondsInMinute) > LATE_AFTER_MIN;

export const isEarly = ({bookedFor}: Pick<Queued, 'bookedFor'>, now: Date) =>
  !!bookedFor && Date.parse(bookedFor) - +now > EARLY_BY_MIN * millisecondsInMinute;

/**
 * How many of those who wait stay ahead of a newcomer. A walk-in goes before a booking only if they
 * came before its time and should also be called before it. Bookings keep the order of their times.
 */
export const placeAmong = (waiting: readonly Queued[], newcomer: Queued, pace: Pace) => {
  const isCalledBefore = (index: number, instant: string) =>
    +pace.freeAt + index * pace.avgConsultMin * millisecondsInMinute < Date.parse(instant);
  const afterLast = (isAhead: (entry: Queued, index: number) => boolean) =>
    waiting.map(isAhead).lastIndexOf(true) + 1;

  const {bookedFor} = newcomer;
  if (!bookedFor) {
    return afterLast((entry, index) => !entry.bookedFor || !isCalledBefore(index, entry.bookedFor));
  }
  return afterLast((entry, index) =>
    entry.bookedFor
      ? entry.bookedFor <= bookedFor
      : entry.joinedAt <= bookedFor && (index < AT_THE_DOOR || isCalledBefore(index, bookedFor)),
  );
};
