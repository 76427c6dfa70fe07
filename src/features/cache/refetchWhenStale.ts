import {isFulfilled, type Middleware} from '@reduxjs/toolkit';

import type {AppDispatch, AppThunk, RootState} from '../redux/storeTypes';
import {api} from './api';
import type {ReadMeta} from './baseQuery';

type Settled = {
  arg: {endpointName: string; queryCacheKey: string; originalArgs: unknown};
  baseQueryMeta?: ReadMeta;
};

type Endpoints = Record<string, {initiate: (argument: unknown, options: object) => AppThunk}>;

/** Reads again as soon as a read is answered from the device, since that copy may be stale. */
export const refetchWhenStale: Middleware<object, RootState, AppDispatch> =
  store => next => action => {
    const result = next(action);
    const {arg, baseQueryMeta} = (isFulfilled(action) ? action.meta : {}) as Partial<Settled>;
    if (arg && baseQueryMeta?.isFromDevice && store.getState().api.queries[arg.queryCacheKey]) {
      const endpoint = (api.endpoints as Endpoints)[arg.endpointName];
      if (endpoint) {
        store.dispatch(endpoint.initiate(arg.originalArgs, {subscribe: false, forceRefetch: true}));
      }
    }
    return result;
  };
