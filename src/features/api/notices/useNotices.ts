import {usePagedSource} from '../../cache/useSource';
import {usePendingRows} from '../../outbox/usePending';
import {noticesApi} from './noticesApi';

export const useNotices = () => {
  const query = noticesApi.useNoticesInfiniteQuery();
  const source = usePagedSource(query);
  const rows = usePendingRows(noticesApi.pending, source.items);
  const readHereCount = rows.filter((notice, index) => notice !== source.items?.[index]).length;
  return {
    ...source,
    items: source.items && rows,
    unreadCount: (query.currentData?.pages[0]?.unreadCount ?? 0) - readHereCount,
  };
};
