import {useCallback, useMemo} from 'react';

import type {ListSource, LoadState} from '../../shared/ui/lists/listSource';
import {useIsOffline} from '../redux/hooks';
import {isUnreachable, toApiError} from '../http/apiError';

export type Query<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
};

type Paging = {hasNextPage: boolean; isFetchingNextPage: boolean};

type List = {items: readonly unknown[]};

/** For `selectFromResult`. Events refetch all day; with it, only a changed answer re-renders. */
export const pickShown = <Data>(read: Omit<Query<Data>, 'refetch'>) => ({
  currentData: read.currentData,
  error: read.error,
  isFetching: read.isFetching && read.currentData === undefined,
  isUninitialized: read.isUninitialized,
});

export const pickShownPages = <Data>(read: Omit<Query<Data>, 'refetch'> & Paging) => ({
  ...pickShown(read),
  hasNextPage: read.hasNextPage,
  isFetchingNextPage: read.isFetchingNextPage,
});

export type RecordSource<Data> = LoadState & {data: Data | undefined};

/** A query's state for the screen. It has no data from another argument, or after a 403. */
export const useRecordSource = <Data>(query: Query<Data>): RecordSource<Data> => {
  const {currentData, error, isFetching, isUninitialized, refetch} = query;
  const isOffline = useIsOffline() || isUnreachable(error);
  const isLoading = isFetching && currentData === undefined && !error;
  const refresh = useCallback(
    () => (isUninitialized ? undefined : refetch()),
    [isUninitialized, refetch],
  );

  return useMemo(() => {
    const problem = error && !isUnreachable(error) ? toApiError(error) : undefined;
    const data = problem?.status === 403 ? undefined : currentData;
    return {data, isLoading, isOffline, problem, refresh};
  }, [currentData, error, isLoading, isOffline, refresh]);
};

export const useListSource = <Data extends List>(
  query: Query<Data>,
): ListSource<Data['items'][number]> => {
  const source = useRecordSource(query);
  return useMemo(() => ({...source, items: source.data?.items}), [source]);
};

export const usePagedSource = <Data extends {pages: List[]}>(
  query: Query<Data> & Paging & {fetchNextPage: () => unknown},
): ListSource<Data['pages'][number]['items'][number]> => {
  const {hasNextPage, isFetchingNextPage, fetchNextPage} = query;
  const source = useRecordSource(query);
  const items = useMemo(() => source.data?.pages.flatMap(page => page.items), [source.data]);

  return useMemo(
    () => ({
      ...source,
      items,
      loadMore: hasNextPage ? fetchNextPage : undefined,
      isLoadingMore: isFetchingNextPage,
    }),
    [source, items, hasNextPage, fetchNextPage, isFetchingNextPage],
  );
};
