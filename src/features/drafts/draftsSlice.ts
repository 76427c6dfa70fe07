import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** By kind, then by ID. */
type DraftsState = Record<string, Record<string, unknown>>;

/** An undefined value removes the draft. */
export type DraftChange = {kind: string; id: string; value: unknown};

const apply = (state: DraftsState, {kind, id, value}: DraftChange) => {
  if (value === undefined) {
    delete state[kind]?.[id];
  } else {
    (state[kind] ??= {})[id] = value;
  }
};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as DraftsState,
  reducers: {
    draftChanged: (state, {payload}: PayloadAction<DraftChange>) => apply(state, payload),
    draftsChanged: (state, {payload}: PayloadAction<DraftChange[]>) =>
      payload.forEach(change => apply(state, change)),
  },
});

export const {draftChanged, draftsChanged} = draftsSlice.actions;
