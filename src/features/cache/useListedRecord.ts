import {useAppSelector} from '../redux/hooks';
import type {RootState} from '../redux/storeTypes';
import {type Query, type RecordSource, useRecordSource} from './useSource';

type Pages<Item> = {pages: {items: Item[]}[]} | undefined;

export const findListed = <Item extends {id: string}>(
  state: RootState,
  lists: string[],
  id: string,
) =>
  Object.values(state.api.queries)
    .filter(entry => lists.some(name => name === entry?.endpointName))
    .flatMap(entry => (entry?.data as Pages<Item>)?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === id);

/** Falls back to a record's row in a cached list while its own read has no data. */
export const useListedRecord = <Item extends {id: string}>(
  query: Query<Item>,
  id: string,
  ...lists: {name: string}[]
): RecordSource<Item> => {
  const source = useRecordSource(query);
  const isWanted = !source.data && !source.problem;
  const names = lists.map(list => list.name);
  const listed = useAppSelector(state =>
    isWanted ? findListed<Item>(state, names, id) : undefined,
  );
  return listed ? {...source, data: listed, isLoading: false} : source;
};
