import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {StorageError, type StorageFault} from '../../shared/device/storage';

type HealthState = {
  /** Whether the last request got an answer; null before the first. */
  isReachable: boolean | null;
  /** The server's clock less the device's. */
  clockOffsetMs: number;
  storageFault: StorageFault | null;
  /** The session is idle and about to lock. */
  isLockNear: boolean;
};

const initialState: HealthState = {
  isReachable: null,
  clockOffsetMs: 0,
  storageFault: null,
  isLockNear: false,
};

export const healthSlice = createSlice({
  name: 'health',
  initialState,
  reducers: {
    healthChanged: (state, {payload}: PayloadAction<Partial<HealthState>>) => {
      Object.assign(state, payload);
    },
  },
  selectors: {selectIsOffline: state => state.isReachable === false},
});

export const {healthChanged} = healthSlice.actions;
export const {selectIsOffline} = healthSlice.selectors;

export const storageFailed = (error: unknown) =>
  healthChanged({storageFault: error instanceof StorageError ? error.fault : 'damaged'});
