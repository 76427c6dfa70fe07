import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {millisecondsInMinute} from 'date-fns/constants';

import {isActive} from '../../../../contract/rules/queue/moves';
import {NO_POSITION} from '../../../../contract/rules/queue/positions';
import {oldestOpenDate} from '../../../../contract/rules/queue/queueDay';
import {createRowSharer} from '../../cache/sharing';
import {serverNow} from '../../clock/serverTime';
import type {RootState} from '../../redux/storeTypes';
import {inQueueOrder, type ShownEntry} from './applyPendingToQueue';
import {queueApi} from './queueApi';

const selectRead = queueApi.endpoints.queue.select();

// Every row asks on every change to the store.
const openFromAt = lruMemoize((minute: number, utcOffsetMin: number) =>
  oldestOpenDate(new Date(minute * millisecondsInMinute), utcOffsetMin),
);

export const selectOpenFrom = (state: RootState) =>
  openFromAt(
    Math.floor(serverNow(state) / millisecondsInMinute),
    state.session.clinic?.utcOffsetMin ?? 0,
  );

const shareEntries = createRowSharer<ShownEntry>();

/** Today's entries in order, with queued writes applied. Screens work out the positions. */
export const selectQueue = createSelector(
  [
    (state: RootState) => selectRead(state).data?.items,
    queueApi.pending.selectWrites,
    selectOpenFrom,
  ],
  (stored = [], writes, openFrom) => {
    const isToday = (entry: ShownEntry) => entry.date >= openFrom;
    const entries = inQueueOrder(queueApi.pending.apply(stored.filter(isToday), writes));
    return shareEntries(entries.filter(isToday).map(entry => ({...entry, ...NO_POSITION})));
  },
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

/** The registered patients in the signed-in doctor's line, in order. */
export const selectQueuedPatientIds = (state: RootState) => {
  const {current, waiting = []} = selectOwnLine(state) ?? {};
  return [current, ...waiting].flatMap(entry => (entry?.patient.code ? entry.patientId : []));
};
