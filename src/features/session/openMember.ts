import {createReplyStore} from '../api/client/createReplyStore';
import {keepDrafts} from '../drafts/keepDrafts';
import {keepIndexes} from '../kept/keepIndexes';
import {keepReads} from '../kept/keepReads';
import {keepCacheLive} from '../live/keepCacheLive';
import {openOutbox} from '../outbox/openOutbox';
import type {AppStore} from '../redux/rootReducer';
import type {Services} from '../redux/services';
import {openReadCache} from '../saved/readCache';
import {createMemberScope} from './memberScope';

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

  await Promise.all([restore(), keepDrafts(scope)].map(step => step.catch(scope.reportFault)));

  return () => {
    void outbox.sendNow();
    keepIndexes(scope);
    keepReads(scope);
    keepCacheLive(scope, credentials.token);
    void sweepFiles();
    void cache.dropOlderShapes().then(replies.prune);
  };
};
