import {isTransient, toApiError} from '../http/apiError';
import {selectIsOffline} from '../redux/healthSlice';
import type {RootState} from '../redux/storeTypes';

/** A request can fail while the stream stays open, and no event would retry it. */
export const hasFailedReads = (state: RootState) =>
  selectIsOffline(state) ||
  Object.values(state.api.queries).some(
    entry => entry?.status === 'rejected' && isTransient(toApiError(entry.error)),
  );
