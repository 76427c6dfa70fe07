import {useContext, useEffect, useRef, useState} from 'react';
import type {TextInput} from 'react-native';

import {ScreenShownContext, whenShown} from '../screen/useIsScreenShown';

/** A ref that does the work of `autoFocus` on a screen that may be preloaded. */
export const useFocusWhenShown = (isWanted: boolean) => {
  const input = useRef<TextInput>(null);
  const isShown = useContext(ScreenShownContext);
  const [wasWanted] = useState(isWanted);

  useEffect(
    () => (wasWanted ? whenShown(isShown, () => input.current?.focus()) : undefined),
    [wasWanted, isShown],
  );

  return input;
};
