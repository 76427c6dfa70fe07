import {useMemo} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';

import {selectIsOffline} from './healthSlice';
import type {AppDispatch, AppStore, RootState} from './storeTypes';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = (): Omit<AppStore, 'listen'> => useStore<RootState>();

export const useServices = () => {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, services) => services), [dispatch]);
};

export const useIsOffline = () => useAppSelector(selectIsOffline);
