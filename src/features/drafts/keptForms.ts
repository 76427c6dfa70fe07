import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '../redux/storeTypes';
import {defineDraft} from './defineDraft';

/** The kind of form, then the ID of each record that it is about. */
export type FormId = readonly [kind: string, ...ids: (string | undefined)[]];

/** A form that was typed into, and neither submitted nor discarded. */
export type KeptForm<OpenedWith = unknown> = {
  key: string;
  title: string;
  about?: string;
  route?: {name: string; params?: object};
  openedWith: OpenedWith;
  typedAt: string;
  /** The changed fields, and what they held when the form opened. */
  typed: Record<string, unknown>;
  before: Record<string, unknown>;
};

export const keptForms = defineDraft<KeptForm>('form');

/** The key of a form starts with the key of each shorter ID. */
export const toFormKey = (id: FormId) => id.map(part => `${part ?? ''}:`).join('');

export const mapFormKey = (key: string, mapPart: (part: string) => string) =>
  key.split(':').map(mapPart).join(':');

/** Newest first. */
export const selectKeptForms = createSelector([keptForms.selectAll], forms =>
  Object.values(forms).sort((one, other) => other.typedAt.localeCompare(one.typedAt)),
);

export const countHiddenForms = (state: RootState) =>
  selectKeptForms(state).filter(({key}) => !state.forms.shownKeys.includes(key)).length;
