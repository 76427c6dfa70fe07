import {combineSlices, isAnyOf} from '@reduxjs/toolkit';
import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import {api} from '../api/api';
import {draftsSlice} from '../drafts/draftsSlice';
import {outboxSlice} from '../outbox/outboxSlice';
import {sessionClosed, sessionOpening, sessionSlice} from '../session/sessionSlice';
import {healthSlice} from './healthSlice';
import type {Services} from './services';

const slices = combineSlices(api, sessionSlice, healthSlice, outboxSlice, draftsSlice);
const changesMember = isAnyOf(sessionOpening, sessionClosed);

export type RootState = ReturnType<typeof slices>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = {
  dispatch: AppDispatch;
  getState: () => RootState;
  subscribe: (listener: () => void) => () => void;
};

export const rootReducer = (state: RootState | undefined, action: UnknownAction) =>
  slices(state && changesMember(action) ? {api: state.api, health: state.health} : state, action);
