import {type ReactNode, useLayoutEffect, useRef, useState} from 'react';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {Store} from '@reduxjs/toolkit';
import {Provider, useStore} from 'react-redux';

import {createListeners, type Signal} from '../shared/device/subscriptions';
import {ScreenShownContext} from '../shared/ui/screen/useIsScreenShown';

const HIDDEN_DELAY_MS = 1000;

const delayWhileHidden = (store: Store, isShown: Signal<boolean>): Store => ({
  ...store,
  subscribe: listener => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const notify = () => {
      clearTimeout(timer);
      timer = undefined;
      listener();
    };
    const stops = [
      store.subscribe(() =>
        isShown.get() ? notify() : (timer ??= setTimeout(notify, HIDDEN_DELAY_MS)),
      ),
      isShown.subscribe(isNowShown => isNowShown && timer && notify()),
    ];
    return () => {
      clearTimeout(timer);
      stops.forEach(stop => stop());
    };
  },
});

/**
 * Every change to the store runs each mounted selector. So a hidden screen hears of changes only
 * once a second, and catches up before it is painted again.
 */
export const ScreenProvider = ({children}: {children: ReactNode}) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const latest = useRef(navigation);
  const [isShown] = useState(() => ({
    ...createListeners<boolean>(),
    get: () => latest.current.isFocused(),
  }));
  const store = useStore();
  const [screenStore] = useState(() => delayWhileHidden(store, isShown));

  useLayoutEffect(() => {
    latest.current = navigation;
    isShown.emit(isFocused);
  }, [isShown, navigation, isFocused]);

  return (
    <ScreenShownContext value={isShown}>
      <Provider store={screenStore}>{children}</Provider>
    </ScreenShownContext>
  );
};
