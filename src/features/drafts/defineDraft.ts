import type {AppThunk, RootState} from '../redux/storeTypes';
import {draftChanged} from './draftsSlice';

const NONE = {};

/**
 * Declares a kind of unfinished work, kept by ID. It changes in the store at once, and outlives a
 * restart, a lock and a sign-out for its member alone.
 */
export const defineDraft = <Value>(kind: string) => {
  const selectAll = (state: RootState) => (state.drafts[kind] ?? NONE) as Record<string, Value>;
  const select = (state: RootState, id: string) => selectAll(state)[id];

  return {
    selectAll,
    select,
    put: (id: string, value: Value) => draftChanged({kind, id, value}),
    remove: (id: string) => draftChanged({kind, id, value: undefined}),
    update:
      (id: string, change: (value: Value | undefined) => Value | undefined): AppThunk =>
      (dispatch, getState) => {
        dispatch(draftChanged({kind, id, value: change(select(getState(), id))}));
      },
  };
};
