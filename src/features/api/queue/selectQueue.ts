import {createSelector} from '@reduxjs/toolkit';

import {isActive} from '../../../../contract/rules/queue/moves';
import {oldestOpenDate} from '../../../../contract/rules/queue/queueDay';
import {serverNow} from '../../clock/serverTime';
import type {RootState} from '../../redux/storeTypes';
import {finishVisit} from '../visits/visitWrites';
import {applyEntryChange, applyCheckIn, applyFinish, inQueueOrder} from './applyPendingToQueue';
import type {ShownEntry} from './applyPendingToQueue';
import {queueApi} from './queueApi';
import {changeEntry, checkIn} from './queueWrites';

const selectRead = queueApi.endpoints.queue.select();

const selectOpenFrom = (state: RootState) =>
  oldestOpenDate(new Date(serverNow(state)), state.session.clinic?.utcOffsetMin ?? 0);

const steps = <Write extends {order: number}>(
  writes: Write[],
  draw: (entries: ShownEntry[], write: Write) => ShownEntry[],
) =>
  writes.map(write => ({
    order: write.order,
    draw: (entries: ShownEntry[]) => draw(entries, write),
  }));

/** Today's entries in order, with the unsent writes drawn over them. */
export const selectQueue = createSelector(
  [
    (state: RootState) => selectRead(state).data?.items,
    checkIn.selectPending,
    changeEntry.selectPending,
    finishVisit.selectPending,
    selectOpenFrom,
  ],
  (stored, checkIns, changes, finishes, openFrom) =>
    inQueueOrder(
      [
        ...steps(checkIns, applyCheckIn),
        ...steps(changes, applyEntryChange),
        ...steps(finishes, applyFinish),
      ]
        .sort((a, b) => a.order - b.order)
        .reduce<ShownEntry[]>(
          (entries, step) => step.draw(entries),
          (stored ?? []).filter(entry => entry.date >= openFrom),
        ),
    ).filter(entry => entry.date >= openFrom),
);

/** One line for each doctor, and for anyone deactivated while patients still wait for them. */
export const selectLines = createSelector(
  [selectQueue, (state: RootState) => state.session.clinic?.doctors],
  (entries, doctors = []) =>
    [
      ...new Set([
        ...doctors.map(({id}) => id),
        ...entries.filter(isActive).map(({doctorId}) => doctorId),
      ]),
    ].map(doctorId => {
      const own = entries.filter(entry => entry.doctorId === doctorId);
      return {
        doctorId,
        doctor: doctors.find(({id}) => id === doctorId),
        current: own
          .filter(entry => entry.status === 'in_consultation')
          .sort((a, b) => Number(!a.isUnsent) - Number(!b.isUnsent))[0],
        waiting: own.filter(entry => entry.status === 'waiting'),
        closed: own.filter(entry => !isActive(entry)).reverse(),
      };
    }),
);

export type Line = Omit<ReturnType<typeof selectLines>[number], 'current'> & {current?: ShownEntry};

export const selectOwnLine = (state: RootState): Line | undefined =>
  selectLines(state).find(line => line.doctorId === state.session.member?.id);
