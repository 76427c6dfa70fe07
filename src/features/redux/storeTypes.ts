import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type {api} from '../cache/api';
import type {draftsSlice} from '../drafts/draftsSlice';
import type {formsSlice} from '../drafts/formsSlice';
import type {outboxSlice} from '../outbox/outboxSlice';
import type {sessionSlice} from '../session/sessionSlice';
import type {healthSlice} from './healthSlice';
import type {Services} from './services';

export type RootState = {
  api: ReturnType<typeof api.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  health: ReturnType<typeof healthSlice.reducer>;
  outbox: ReturnType<typeof outboxSlice.reducer>;
  drafts: ReturnType<typeof draftsSlice.reducer>;
  forms: ReturnType<typeof formsSlice.reducer>;
};
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = {
  dispatch: AppDispatch;
  getState: () => RootState;
  subscribe: (listener: () => void) => () => void;
  /** RTK's listener middleware. */
  listen: TypedStartListening<RootState, AppDispatch>;
};
