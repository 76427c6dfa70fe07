import {createContext, useContext, useSyncExternalStore} from 'react';

import {createSignal, type Signal} from '../../device/subscriptions';

/** Whether the screen is in front. Unlike its `navigation`, it is the same object once preloaded and shown. */
export const ScreenShownContext = createContext<Signal<boolean>>(createSignal(true));

/** Like `useIsFocused`, but it also works outside any screen, where it is true. */
export const useIsScreenShown = () => {
  const {subscribe, get} = useContext(ScreenShownContext);
  return useSyncExternalStore(subscribe, get);
};

/**
 * Calls `task` now, or else when the screen is next shown. Returns a function that cancels. A
 * preloaded screen may be shown for another record, and only a layout effect cancels before that.
 */
export const whenShown = (isShown: Signal<boolean>, task: () => void) => {
  if (isShown.get()) {
    task();
    return undefined;
  }
  const stop = isShown.subscribe(isNowShown => {
    if (isNowShown) {
      stop();
      task();
    }
  });
  return stop;
};
