import {useMemo} from 'react';

import type {Notice} from '../../../../contract/schemas/notices';
import {useAppSelector} from '../../redux/hooks';
import {usePagedSource} from '../../cache/useSource';
import {readNotices, useNoticesInfiniteQuery} from './noticesApi';

export const useNotices = () => {
  const query = useNoticesInfiniteQuery();
  const source = usePagedSource<Notice>(query);
  const reads = useAppSelector(readNotices.selectPending);
  const stored = source.items;

  const items = useMemo(
    () =>
      stored?.map(notice => {
        const read = reads.find(({input}) => input.ids?.includes(notice.id) ?? true);
        return read && !notice.readAt ? {...notice, readAt: read.queuedAt} : notice;
      }),
    [stored, reads],
  );

  const readHereCount = items?.filter((notice, index) => notice !== stored?.[index]).length ?? 0;
  return {
    ...source,
    items,
    unreadCount: (query.currentData?.pages[0]?.unreadCount ?? 0) - readHereCount,
  };
};
