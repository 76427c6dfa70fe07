import {useEffect, useEffectEvent} from 'react';

import {useDevice} from '../../shared/device/useDevice';
import {coalesce} from '../clock/coalesce';
import {moveLinkKey} from '../http/moveToHeaders';
import {useAppStore} from '../redux/hooks';
import {followChanges} from './followChanges';
import {hasFailedReads} from './hasFailedReads';

/** For a page with no session: refetches on each event, reconnect and poll of a public stream. */
export const usePublicLive = (path: string | null, refetch: () => unknown) => {
  const device = useDevice();
  const store = useAppStore();
  const handleChange = useEffectEvent(refetch);

  useEffect(() => {
    if (!path) {
      return undefined;
    }
    const refresh = coalesce(async () => {
      await handleChange();
    });
    return followChanges(
      device,
      {name: path, ...moveLinkKey(path)},
      {
        onEvent: refresh,
        onGap: refresh,
        onPoll: refresh,
        hasFailedReads: () => hasFailedReads(store.getState()),
      },
    );
  }, [device, store, path]);
};
