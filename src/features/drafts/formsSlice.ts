import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type FormsState = {
  /** The forms that are on screen in this tab. */
  shownKeys: string[];
  /** The kept form to open again, as soon as its screen shows. */
  wantedKey?: string;
};

export const formsSlice = createSlice({
  name: 'forms',
  initialState: {shownKeys: []} as FormsState,
  reducers: {
    formWanted: (state, {payload}: PayloadAction<string | undefined>) => {
      state.wantedKey = payload;
    },
    formShown: (state, {payload}: PayloadAction<string>) => {
      state.shownKeys.push(payload);
      if (state.wantedKey === payload) {
        state.wantedKey = undefined;
      }
    },
    formHidden: (state, {payload}: PayloadAction<string>) => {
      state.shownKeys = state.shownKeys.filter(key => key !== payload);
    },
  },
});

export const {formHidden, formShown, formWanted} = formsSlice.actions;
