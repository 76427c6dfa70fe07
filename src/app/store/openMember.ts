import {selectReadsByFormerId} from '../../features/api/patients/selectReadsByFormerId';
import {selectQueuedPatientIds} from '../../features/api/queue/selectQueue';
import {api, invalidateTags} from '../../features/cache/api';
import {createReplyStore} from '../../features/cache/createReplyStore';
import {followCacheVersion} from '../../features/cache/followCacheVersion';
import {formWanted} from '../../features/drafts/formsSlice';
import {selectKeptForms} from '../../features/drafts/keptForms';
import {persistDrafts} from '../../features/drafts/persistDrafts';
import {createRefetcher} from '../../features/live/createRefetcher';
import {startLiveUpdates} from '../../features/live/startLiveUpdates';
import '../../features/localisation/addAllEnglish';
import {openOutbox} from '../../features/outbox/openOutbox';
import {startPrefetching} from '../../features/prefetch/startPrefetching';
import type {Services} from '../../features/redux/services';
import type {AppStore} from '../../features/redux/storeTypes';
import {createMemberScope, type Credentials} from '../../features/session/memberScope';
import {openReadCache} from '../../features/storage/readCache';
import {startIndexing} from './startIndexing';
import {SUBJECTS} from './subjects';

export const openMember = async (
  store: AppStore,
  services: Services,
  credentials: Credentials,
  signal: AbortSignal,
) => {
  const scope = createMemberScope(store, services, credentials, signal);
  const cache = openReadCache(scope.vault, credentials.cacheVersion, scope.reportFault);
  const versioned = followCacheVersion(scope, cacheVersion => {
    cache.changeVersion(cacheVersion);
    void cache.removeOtherVersions();
    replies.clear();
    services.session.update({cacheVersion});
    store.dispatch(api.util.resetApiState());
  });
  const replies = createReplyStore(versioned, cache, tags => store.dispatch(invalidateTags(tags)));
  const refetcher = createRefetcher(scope, replies, {
    selectQueuedPatientIds,
    selectReadsByFormerId,
  });
  const {outbox, restore, sweepFiles} = openOutbox(scope, refetcher);
  services.member = {
    cache,
    http: scope.http,
    replies,
    refetcher,
    outbox,
    vault: scope.vault,
    tagTypes: SUBJECTS.map(({tag}) => tag),
  };
  scope.listen({actionCreator: invalidateTags, effect: ({payload}) => replies.markStale(payload)});
  scope.onClose(() => {
    cache.close();
    services.member = null;
  });

  await Promise.all([restore(), persistDrafts(scope)].map(step => step.catch(scope.reportFault)));
  // The form that a lock or a restart interrupted.
  store.dispatch(formWanted(selectKeptForms(store.getState())[0]?.key));

  return () => {
    void outbox.sendNow();
    startIndexing(scope);
    startPrefetching(scope, SUBJECTS, selectQueuedPatientIds);
    startLiveUpdates(scope, SUBJECTS, {replies, refetcher});
    void sweepFiles();
    void cache.removeOtherVersions().then(replies.prune);
  };
};
