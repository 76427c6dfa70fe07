import type {Member} from '../../../contract/schemas/accounts';
import type {AppThunk, RootState} from '../redux/storeTypes';

export type Subscription = Promise<unknown> & {unsubscribe: () => void};

type Endpoint<Argument> = {name: string; initiate: (argument: Argument) => AppThunk<Subscription>};

export type KeptRead = {key: string; subscribe: () => AppThunk<Subscription>; isLive: boolean};

/** The reads that stay fetched and saved with no screen open. Asked again as the cache changes. */
export type KeptReads = (member: Member, state: RootState) => KeptRead[];

/** Refetched on every change, as if it were on screen. */
export const keep = <Argument>(
  endpoint: Endpoint<Argument>,
  argument: NoInfer<Argument>,
): KeptRead => ({
  key: `${endpoint.name} ${JSON.stringify(argument)}`,
  subscribe: () => endpoint.initiate(argument),
  isLive: true,
});

/**
 * For reads that come by the dozen, such as each waiting patient's history. The saved copy is
 * renewed when an event names an ID in the argument, after an outage, and every few minutes.
 */
export const prefetch: typeof keep = (endpoint, argument) => ({
  ...keep(endpoint, argument),
  isLive: false,
});
