import type {Member} from '../../../contract/schemas/accounts';
import {createListeners} from '../../shared/device/subscriptions';
import {batchReads} from '../http/batchReads';
import type {Http} from '../http/request';
import {storageFailed} from '../redux/healthSlice';
import type {AppStore} from '../redux/storeTypes';
import type {Services} from '../redux/services';
import {CACHE} from '../storage/memberFolders';
import {openVault} from '../storage/vault';
import {openTabChannel} from './openTabChannel';

export type Credentials = {
  member: Member;
  dataKey: string;
  token: string;
  cacheVersion: string | null;
};

/** What the background work of one signed-in member shares. All of it stops with `signal`. */
export const createMemberScope = (
  store: AppStore,
  {device, http, events}: Services,
  credentials: Credentials,
  signal: AbortSignal,
) => {
  const memberId = credentials.member.id;
  const vault = openVault(device, memberId, credentials.dataKey);
  const closing = createListeners<void>();
  signal.addEventListener('abort', () => closing.emit());
  const onClose = closing.subscribe;

  const listen = ((options: never) => {
    const stop = store.listen(options);
    return onClose(() => stop({cancelActive: true}));
  }) as AppStore['listen'];

  const reportFault = (error: unknown) => {
    store.dispatch(storageFailed(error));
  };

  // Work that outlives the session must never go out under the next member's token.
  const memberHttp: Http = request =>
    signal.aborted ? Promise.reject({status: 401, code: 'session_expired'}) : http(request);

  return {
    store,
    device,
    events,
    credentials,
    vault,
    signal,
    listen,
    onClose,
    reportFault,
    http: batchReads(memberHttp),
    /** Saves work that exists nowhere else, giving up the read cache if that makes room. */
    saveWork: (values: Record<string, unknown>) =>
      vault.write(values).catch(async error => {
        reportFault(error);
        if (error.fault !== 'full') {
          throw error;
        }
        await vault.removeAll(CACHE);
        await vault.write(values);
      }),
    withLock: <Result>(name: string, task: () => Promise<Result>) =>
      device.tabs.withLock(`${name}/${memberId}`, task),
    /** Listens to this member's other tabs, and returns a function that posts to them. */
    openChannel: <Message>(topic: string, listener: (message: Message) => void) => {
      const channel = openTabChannel(device.tabs, `${topic}/${memberId}`, listener);
      onClose(channel.close);
      return channel.post;
    },
  };
};

export type MemberScope = ReturnType<typeof createMemberScope>;

/** Restores a member's unsent work. The result starts their sending, prefetching and updates. */
export type OpenMember = (
  credentials: Credentials,
  signal: AbortSignal,
) => Promise<(() => void) | undefined>;
