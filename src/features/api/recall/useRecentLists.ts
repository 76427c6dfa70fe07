import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';

import type {RecallFilters} from '../../../../contract/schemas/recall';
import {defineDraft} from '../../drafts/defineDraft';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';

const MOST_RECENT = 5;
const ID = 'recent';

const recallLists = defineDraft<RecallFilters[]>('recallLists');

/** The filters of the lists that this member last opened here. Offline, these are the saved ones. */
export const useRecentLists = () => useAppSelector(state => recallLists.select(state, ID)) ?? [];

export const useRememberList = (filters: RecallFilters, isShown: boolean) => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (isShown) {
      dispatch(
        recallLists.update(ID, (lists = []) =>
          [filters, ...lists.filter(each => !shallowEqual(each, filters))].slice(0, MOST_RECENT),
        ),
      );
    }
  }, [dispatch, filters, isShown]);
};
