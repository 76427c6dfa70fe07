import type {Member} from '../../../contract/schemas/accounts';
import type {AppThunk, RootState} from '../redux/rootReducer';

export type Subscription = Promise<unknown> & {unsubscribe: () => void};

type Endpoint<Argument> = {name: string; initiate: (argument: Argument) => AppThunk<Subscription>};

export type KeptRead = {key: string; subscribe: () => AppThunk<Subscription>};

/** The reads that stay fetched and saved with no screen open. Asked again as the cache changes. */
export type KeptReads = (member: Member, state: RootState) => KeptRead[];

export const keep = <Argument>(
  endpoint: Endpoint<Argument>,
  argument: NoInfer<Argument>,
): KeptRead => ({
  key: `${endpoint.name} ${JSON.stringify(argument)}`,
  subscribe: () => endpoint.initiate(argument),
});
