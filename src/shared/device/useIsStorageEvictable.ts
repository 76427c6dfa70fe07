import {useSyncExternalStore} from 'react';

import {createSignal} from './subscriptions';
import {useDevice} from './useDevice';

const NEVER = createSignal(false);

export const useIsStorageEvictable = () => {
  const {subscribe, get} = useDevice().storage.isEvictable ?? NEVER;
  return useSyncExternalStore(subscribe, get);
};
