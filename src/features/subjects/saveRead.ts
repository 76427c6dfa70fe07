import type {EndpointDefinitions} from '@reduxjs/toolkit/query';

import type {Read} from '../cache/baseQuery';
import type {AppThunk, RootState} from '../redux/storeTypes';

type Subscription = Promise<unknown> & {unsubscribe: () => void};

export type ReadEndpoint<Input, Data = unknown> = {
  name: string;
  initiate: (
    input: Input,
    options?: {forceRefetch: boolean; subscribe: boolean},
  ) => AppThunk<Subscription>;
  select: (input: Input) => (state: RootState) => {data?: Data; isUninitialized: boolean};
};

type FirstPage<Data> = Data extends {pages: (infer Page)[]} ? Page : Data;

const definitions: EndpointDefinitions = {};

export const registerReads = <Reads extends EndpointDefinitions>(reads: Reads) => {
  Object.assign(definitions, reads);
  return reads;
};

const toFirstRead = (name: string, input: unknown): Read => {
  const {query, ...options} = definitions[name] ?? {};
  const isPaged = 'infiniteQueryOptions' in options;
  return query?.((isPaged ? {queryArg: input, pageParam: null} : input) as never);
};

/**
 * Brings the device's copy of a read up to date, and resolves with that copy. Unless the store has
 * the read already it is left out, since each action there runs every selector on screen.
 */
export const saveRead =
  <Input, Data>(
    endpoint: ReadEndpoint<Input, Data>,
    input: NoInfer<Input>,
  ): AppThunk<Promise<FirstPage<Data> | undefined>> =>
  async (dispatch, getState, {member}) => {
    const refetchInStore = () =>
      endpoint.select(input)(getState()).isUninitialized
        ? undefined
        : dispatch(endpoint.initiate(input, {forceRefetch: true, subscribe: false}));
    const copy = await member?.replies.save(toFirstRead(endpoint.name, input), refetchInStore);
    return copy as FirstPage<Data> | undefined;
  };
