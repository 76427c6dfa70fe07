import {useCallback, useContext, useSyncExternalStore} from 'react';
import {NavigationContext} from '@react-navigation/native';

/** Like `useIsFocused`, but it also works outside any screen, where it is true. */
export const useIsScreenShown = () => {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = (['focus', 'blur'] as const).map(type =>
        navigation?.addListener(type, onChange),
      );
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};
