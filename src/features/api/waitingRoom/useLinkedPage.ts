import {useEffect, useEffectEvent, useMemo, useState} from 'react';

import {coalesce} from '../../clock/coalesce';
import {type ApiError, isTransient, isUnreachable, toApiError} from '../../http/apiError';
import {moveLinkKey} from '../../http/moveToHeaders';
import {type DataOf, toRequest} from '../../http/request';
import {followChanges} from '../../live/followChanges';
import {type LinkHost, type LinkKind, linkPath} from './linkHost';

/** A page that is opened by link alone, and stays live until the link ends. Mount one for each key. */
export const useLinkedPage = <Kind extends LinkKind>(
  {device, read, firstReply}: LinkHost,
  kind: Kind,
  key: string,
) => {
  const [{page, error}, setAnswer] = useState<{page?: unknown; error?: ApiError}>({
    page: firstReply,
  });
  const hasEnded = error?.code === 'link_ended';
  const hasFailed = useEffectEvent(() => !!error && isTransient(error));

  const refresh = useMemo(
    () =>
      coalesce(() =>
        read(linkPath(kind, key)).then(
          reply => setAnswer({page: reply}),
          failure => setAnswer(last => ({page: last.page, error: toApiError(failure)})),
        ),
      ),
    [read, kind, key],
  );

  useEffect(() => {
    if (hasEnded) {
      return undefined;
    }
    void refresh();
    const {path} = toRequest<`GET /${LinkKind}/:key/events`>(`GET /${kind}/:key/events`, {key});
    return followChanges(
      device,
      {name: path, ...moveLinkKey(path)},
      {onEvent: refresh, onGap: refresh, onPoll: refresh, hasFailedReads: () => hasFailed()},
    );
  }, [device, kind, key, refresh, hasEnded]);

  return {
    data: (hasEnded ? undefined : page) as DataOf<`GET /${Kind}/:key`> | undefined,
    isLoading: !page && !error,
    isOffline: isUnreachable(error),
    problem: isUnreachable(error) ? undefined : error,
    hasEnded,
    refresh,
  };
};
