import {isAsyncThunkAction, isPending, type Middleware} from '@reduxjs/toolkit';

import type {AppDispatch, AppThunk, RootState} from '../redux/storeTypes';
import {api, invalidateTags} from './api';
import type {ReadMeta} from './baseQuery';
import type {Tag} from './tags';

type Settled = {
  arg: {type: string; endpointName: string; queryCacheKey: string; originalArgs: unknown};
  condition?: boolean;
  baseQueryMeta?: ReadMeta;
};

type Endpoints = Record<string, {initiate: (argument: unknown, options: object) => AppThunk}>;

/**
 * Reads again as soon as a read settles with an answer that may be stale: one from the device, or
 * one that was in flight when its tags were invalidated, which RTK Query ignores.
 */
export const refetchWhenStale: Middleware<object, RootState, AppDispatch> = store => {
  const missed = new Map<string, Tag[]>();

  const recordMissed = (tags: readonly Tag[]) =>
    Object.entries(store.getState().api.queries)
      .filter(([, entry]) => entry?.status === 'pending')
      .forEach(([key]) => missed.set(key, [...(missed.get(key) ?? []), ...tags]));

  const refetchIfStale = ({arg, baseQueryMeta}: Settled) => {
    const tags = missed.get(arg.queryCacheKey) ?? [];
    missed.delete(arg.queryCacheKey);
    const state = store.getState();
    const isStale =
      baseQueryMeta?.isFromDevice ||
      api.util
        .selectInvalidatedBy(state, tags)
        .some(({queryCacheKey}) => queryCacheKey === arg.queryCacheKey);
    const endpoint = (api.endpoints as Endpoints)[arg.endpointName];
    if (endpoint && isStale && state.api.queries[arg.queryCacheKey]) {
      store.dispatch(endpoint.initiate(arg.originalArgs, {subscribe: false, forceRefetch: true}));
    }
  };

  return next => action => {
    const settled =
      isAsyncThunkAction(action) && !isPending(action) ? (action.meta as Settled) : undefined;
    if (invalidateTags.match(action)) {
      recordMissed(action.payload);
    }
    const result = next(action);
    if (settled?.arg.type === 'query' && !settled.condition) {
      refetchIfStale(settled);
    }
    return result;
  };
};
