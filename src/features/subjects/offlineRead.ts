import type {Role} from '../../../contract/schemas/accounts';
import type {AppThunk} from '../redux/storeTypes';
import {type ReadEndpoint, saveRead} from './saveRead';

/** A type only. It makes listing a read under a role that may not call it a compile error. */
export type AllowedFor<Allowed extends Role> = {allowedFor?: (role: Allowed) => void};

/** A read that is fetched and saved with no screen open. Lower priorities are fetched first. */
export type OfflineRead<Allowed extends Role = never> = AllowedFor<Allowed> & {
  key: string;
  load: () => AppThunk<Promise<unknown> & {unsubscribe?: () => void}>;
  isLive: boolean;
  priority: number;
};

/** The priority of a read that does not wait for the first screen to render. */
export const AT_START = -1;

const offlineRead =
  (isLive: boolean) =>
  <Input, Allowed extends Role>(
    read: ReadEndpoint<Input> & AllowedFor<Allowed>,
    input: NoInfer<Input>,
    priority = 0,
  ): OfflineRead<NoInfer<Allowed>> => ({
    key: `${read.name} ${JSON.stringify(input)}`,
    load: () => (isLive ? read.initiate(input) : saveRead(read, input)),
    isLive,
    priority,
  });

/** Stays in memory and is refetched on every change, as if it were on screen. */
export const keepLive = offlineRead(true);

/** Refetched only when an event names its patient, after an outage, and when events were missed. */
export const prefetch = offlineRead(false);

/** A prefetch that is skipped unless another read shows that there is something to fetch. */
export const onlyIf = <Allowed extends Role>(
  isWanted: AppThunk<Promise<boolean>>,
  read: OfflineRead<Allowed>,
): OfflineRead<Allowed> => ({
  ...read,
  load: () => async dispatch => (await dispatch(isWanted)) && dispatch(read.load()),
});

/** Makes a prefetch run again whenever the version that a list gives for its record changes. */
export const atVersion = <Allowed extends Role>(version: string, read: OfflineRead<Allowed>) => ({
  ...read,
  key: `${read.key} ${version}`,
});
