import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';

import type {Member} from '../../../contract/schemas/accounts';
import type {AppDispatch, RootState} from '../../features/redux/storeTypes';
import type {Device} from '../../shared/device/device';
import {createListeners} from '../../shared/device/subscriptions';
import {api} from '../../features/cache/api';
import {createHttp} from '../../features/http/createHttp';
import {refetchWhenStale} from '../../features/cache/refetchWhenStale';
import {createSessionControl} from '../../features/session/createSessionControl';
import {healthChanged} from '../../features/redux/healthSlice';
import {rootReducer} from './rootReducer';
import type {Services} from '../../features/redux/services';

/** Smaller differences are the network's delay, and would only redraw the minute counters. */
const CLOCK_TOLERANCE_MS = 5000;

/** The app's whole data layer for one device. It needs no React. */
export const createAppStore = (
  device: Device,
  loadMemberViews?: (member: Member) => Promise<void>,
) => {
  const setReachable = (isReachable: boolean) => {
    if (store.getState().health.isReachable !== isReachable) {
      store.dispatch(healthChanged({isReachable}));
    }
  };

  const handleAnswer = (serverTime: number) => {
    const clockOffsetMs = serverTime - Date.now();
    if (Math.abs(clockOffsetMs - store.getState().health.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
      store.dispatch(healthChanged({clockOffsetMs}));
      void session.save();
    }
    setReachable(true);
  };

  const services: Services = {
    device,
    events: createListeners(),
    member: null,
    http: createHttp({
      device,
      getToken: () => services.session.getToken(),
      onAnswer: handleAnswer,
      onUnreachable: () => setReachable(false),
      onWriteTaken: (token, doneAt) => session.handleWriteTaken(token, doneAt),
      onSessionEnd: token => session.handleRefusedToken(token),
    }),
    get session() {
      return session.control;
    },
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const reduxStore = configureStore({
    reducer: rootReducer,
    // A browser extension must not be handed patients' records.
    devTools: false,
    middleware: getDefault =>
      // Both checks would walk the device's 30,000 rows on every action.
      getDefault({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(refetchWhenStale, api.middleware),
  });

  const store = {...reduxStore, listen: listeners.startListening};
  const session = createSessionControl(store, services, async (credentials, signal) => {
    // A visitor downloads neither the subjects nor the offline storage.
    const opening = import('./openMember').then(({openMember}) =>
      signal.aborted ? undefined : openMember(store, services, credentials, signal),
    );
    const [start] = await Promise.all([opening, loadMemberViews?.(credentials.member)]);
    return start;
  });

  return {store, services, start: session.resume, stop: session.stop};
};
