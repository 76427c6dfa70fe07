import {usePagedSource} from '../../cache/useSource';
import {usePendingRows} from '../../outbox/usePending';
import {noticesApi} from './noticesApi';

const countRead = (notices: readonly {readAt: string | null}[] = []) =>
  notices.filter(({readAt}) => readAt).length;

export const useNotices = () => {
  const query = noticesApi.useNoticesInfiniteQuery();
  const source = usePagedSource(query);
  const rows = usePendingRows(noticesApi.pending, source.items);
  const readHereCount = countRead(rows) - countRead(source.items);
  return {
    ...source,
    items: source.items && rows,
    unreadCount: (query.currentData?.pages[0]?.unreadCount ?? 0) - readHereCount,
  };
};
