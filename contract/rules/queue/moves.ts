import type {Role} from '../../schemas/accounts';
import type {WaitStatus} from '../../schemas/queue';
import {TEAM} from '../../schemas/team';

type Move = {from: readonly WaitStatus[]; to: WaitStatus; by: readonly Role[]};

/** Every change of status. A doctor opens and finishes only their own entries; a patient leaves only their own. */
export const STATUS_MOVES = {
  open: {from: ['waiting'], to: 'in_consultation', by: ['doctor']},
  finish: {from: ['in_consultation'], to: 'done', by: ['doctor']},
  sendBack: {from: ['in_consultation'], to: 'waiting', by: TEAM},
  restore: {from: ['no_show', 'removed'], to: 'waiting', by: TEAM},
  noShow: {from: ['waiting'], to: 'no_show', by: TEAM},
  remove: {from: ['waiting'], to: 'removed', by: ['doctor', 'staff', 'patient']},
} as const satisfies Record<string, Move>;

export type StatusMove = keyof typeof STATUS_MOVES;

const MOVES = Object.entries(STATUS_MOVES) as [StatusMove, Move][];

export const isActive = ({status}: {status: WaitStatus}) =>
  status === 'waiting' || status === 'in_consultation';

export const moveBetween = (from: WaitStatus, to: WaitStatus) =>
  MOVES.find(([, move]) => move.to === to && move.from.includes(from))?.[0];

export const maySetStatus = (role: Role, to: WaitStatus) =>
  MOVES.some(([, move]) => move.to === to && move.by.includes(role));

/**
 * Moves one of a doctor's waiting entries before another, or to the end. The entries only swap order
 * keys among themselves, so a check-in made meanwhile stays last. Null if either is no longer waiting.
 */
export const moveBefore = <Entry extends {id: string; orderKey: number}>(
  waiting: readonly Entry[],
  id: string,
  beforeId: string | null,
) => {
  const moved = waiting.find(entry => entry.id === id);
  const order = waiting.filter(entry => entry !== moved);
  const position =
    beforeId === null
      ? order.length
      : (beforeId === id ? waiting : order).findIndex(entry => entry.id === beforeId);
  if (!moved || position < 0) {
    return null;
  }
  order.splice(position, 0, moved);
  return order.map((entry, index) => ({...entry, orderKey: (waiting[index] ?? entry).orderKey}));
};
