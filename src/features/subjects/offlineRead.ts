import type {Role} from '../../../contract/schemas/accounts';
import type {AppThunk} from '../redux/storeTypes';

export type Subscription = Promise<unknown> & {unsubscribe: () => void};

/** A type only. It makes listing a read under a role that may not call it a compile error. */
export type AllowedFor<Allowed extends Role> = {allowedFor?: (role: Allowed) => void};

type Read<Input> = {
  name: string;
  initiate: (input: Input, options: {forceRefetch?: boolean}) => AppThunk<Subscription>;
};

/** A read that is fetched and saved with no screen open. Lower priorities are fetched first. */
export type OfflineRead<Allowed extends Role = never> = AllowedFor<Allowed> & {
  key: string;
  subscribe: () => AppThunk<Subscription>;
  isLive: boolean;
  priority: number;
};

/** The priority of a read that does not wait for the first screen to render. */
export const AT_START = -1;

const offlineRead =
  (isLive: boolean) =>
  <Input, Allowed extends Role>(
    read: Read<Input> & AllowedFor<Allowed>,
    input: NoInfer<Input>,
    priority = 0,
  ): OfflineRead<NoInfer<Allowed>> => ({
    key: `${read.name} ${JSON.stringify(input)}`,
    subscribe: () => read.initiate(input, isLive ? {} : {forceRefetch: true}),
    isLive,
    priority,
  });

/** Stays in memory and is refetched on every change, as if it were on screen. */
export const keepLive = offlineRead(true);

/** Refetched only when an event names its patient, after an outage, and when events were missed. */
export const prefetch = offlineRead(false);

/** Makes a prefetch run again whenever the version that a list gives for its record changes. */
export const atVersion = <Allowed extends Role>(version: string, read: OfflineRead<Allowed>) => ({
  ...read,
  key: `${read.key} ${version}`,
});
