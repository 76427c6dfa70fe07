import {combineSlices, isAnyOf, type UnknownAction} from '@reduxjs/toolkit';

import {api} from '../../features/cache/api';
import {draftsSlice} from '../../features/drafts/draftsSlice';
import {formsSlice} from '../../features/drafts/formsSlice';
import {outboxSlice} from '../../features/outbox/outboxSlice';
import {healthSlice} from '../../features/redux/healthSlice';
import type {RootState} from '../../features/redux/storeTypes';
import {sessionClosed, sessionOpening, sessionSlice} from '../../features/session/sessionSlice';

const slices = combineSlices(api, sessionSlice, healthSlice, outboxSlice, draftsSlice, formsSlice);
const changesMember = isAnyOf(sessionOpening, sessionClosed);

export const rootReducer = (state: RootState | undefined, action: UnknownAction) =>
  slices(state && changesMember(action) ? {api: state.api, health: state.health} : state, action);
