import {createSelector, createSlice, lruMemoize, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {needsAttention, type QueuedWrite} from './write';

type OutboxState = {
  /** A copy of what is on disk, in order. */
  writes: QueuedWrite[];
  upload: {key: string; share: number} | null;
  /** The last try failed, and will be retried. */
  isStalled: boolean;
  /** Writes dropped in favour of the server's version, until the user has been told. */
  dropped: QueuedWrite[];
};

export type Change = {saved: QueuedWrite[]; removedKeys: string[]};

const initialState: OutboxState = {writes: [], upload: null, isStalled: false, dropped: []};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writesChanged: (state, {payload}: PayloadAction<QueuedWrite[]>) => ({
      ...state,
      writes: payload,
    }),
    uploadMoved: (state, {payload}: PayloadAction<OutboxState['upload']>) => {
      state.upload = payload;
    },
    stallChanged: (state, {payload}: PayloadAction<boolean>) => {
      state.isStalled = payload;
    },
    writeDropped: (state, {payload}: PayloadAction<QueuedWrite>) => ({
      ...state,
      dropped: [...state.dropped, payload],
    }),
    dropsTold: state => {
      state.dropped = [];
    },
  },
});

export const {writesChanged, uploadMoved, stallChanged, writeDropped, dropsTold} =
  outboxSlice.actions;

export const applyChange = (writes: readonly QueuedWrite[], {saved, removedKeys}: Change) => {
  const outdated = new Set([...removedKeys, ...saved.map(({key}) => key)]);
  return [...writes.filter(({key}) => !outdated.has(key)), ...saved].sort(
    (first, second) => first.order - second.order,
  );
};

type State = {outbox: OutboxState};

/** Every write in order, with those behind one that needs attention marked as blocked. */
export const selectWrites = createSelector([(state: State) => state.outbox.writes], writes => {
  const missingIds = new Set<string>();
  return writes.map((stored): QueuedWrite => {
    const isBlocked = stored.status === 'waiting' && stored.needs?.some(id => missingIds.has(id));
    const write: QueuedWrite = isBlocked ? {...stored, status: 'blocked'} : stored;
    write.creates?.forEach(id =>
      needsAttention(write) ? missingIds.add(id) : missingIds.delete(id),
    );
    return write;
  });
});

/** Its result keeps its identity while none of the wanted writes changes. */
export const createWritesSelector = <Input, Reply>(isWanted: (write: QueuedWrite) => boolean) =>
  createSelector([selectWrites], writes => writes.filter(isWanted) as QueuedWrite<Input, Reply>[], {
    memoize: lruMemoize,
    memoizeOptions: {resultEqualityCheck: shallowEqual},
  });

/** From 0 to 1 while this write's file is uploading. */
export const selectUploadShare = ({outbox}: State, key: string | undefined) =>
  outbox.upload?.key === key ? outbox.upload?.share : undefined;

/** The unsent writes that the user is shown. */
export const selectListedWrites = createSelector([selectWrites], writes =>
  writes.filter(({title, status}) => title && status !== 'sent'),
);

export const selectIsSending = (state: State) =>
  !state.outbox.isStalled && selectWrites(state).some(({status}) => status === 'waiting');

const LONG_BACKLOG = 20;
const BACKLOG_PATIENCE = 6;

/** Refetches are spaced out during a long backlog, which they would otherwise slow. */
export const selectRefetchDelayFactor = ({outbox}: State) =>
  outbox.writes.filter(({status}) => status === 'waiting').length > LONG_BACKLOG
    ? BACKLOG_PATIENCE
    : 1;
