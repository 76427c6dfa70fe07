import {createReplyStore} from '../../features/cache/createReplyStore';
import {persistDrafts} from '../../features/drafts/persistDrafts';
import {keepIndexes} from '../../features/prefetch/keepIndexes';
import {startPrefetching} from '../../features/prefetch/startPrefetching';
import {startLiveUpdates} from '../../features/live/startLiveUpdates';
import {openOutbox} from '../../features/outbox/openOutbox';
import type {AppStore} from '../../features/redux/storeTypes';
import type {Services} from '../../features/redux/services';
import {openReadCache} from '../../features/storage/readCache';
import {createMemberScope} from '../../features/session/memberScope';

type Credentials = {memberId: string; dataKey: string; token: string};

/** Restores a member's unsent work. The result starts their sending, prefetching and updates. */
export const openMember = async (
  store: AppStore,
  services: Services,
  credentials: Credentials,
  signal: AbortSignal,
) => {
  const scope = createMemberScope(store, services, credentials, signal);
  const cache = openReadCache(scope.vault, scope.reportFault);
  const replies = createReplyStore(scope.http, cache);
  const {outbox, restore, sweepFiles} = openOutbox(scope);
  services.member = {cache, replies, outbox};
  scope.onClose(() => {
    cache.close();
    services.member = null;
  });

  await Promise.all([restore(), persistDrafts(scope)].map(step => step.catch(scope.reportFault)));

  return () => {
    void outbox.sendNow();
    keepIndexes(scope);
    startPrefetching(scope);
    startLiveUpdates(scope, credentials.token);
    void sweepFiles();
    void cache.dropOlderShapes().then(replies.prune);
  };
};
