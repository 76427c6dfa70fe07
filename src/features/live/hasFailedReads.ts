import {isTransient, toApiError} from '../http/apiError';
import {selectIsOffline} from '../redux/healthSlice';
import type {RootState} from '../redux/storeTypes';

/** A request can fail while the stream lives on, and no event would bring it back. */
export const hasFailedReads = (state: RootState) =>
  selectIsOffline(state) ||
  Object.values(state.api.queries).some(
    entry => entry?.status === 'rejected' && isTransient(toApiError(entry.error)),
  );
