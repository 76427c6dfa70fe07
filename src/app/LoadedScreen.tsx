import {type ComponentType, useEffect, useReducer, useState} from 'react';

import {BlankPage} from './BlankPage';
import type {ScreenEntry} from './screenEntry';
import {ScreenBoundary, ScreenFailure} from './ScreenBoundary';

type NavigatorProps = {route: unknown; navigation: unknown};

const loaded = new Map<ScreenEntry, ComponentType<NavigatorProps>>();

export const loadScreen = async (entry: ScreenEntry) => {
  // The entry's own type has already matched the component to its route.
  loaded.set(entry, (await entry.load()) as ComponentType<NavigatorProps>);
};

/**
 * Not `React.lazy`: that suspends once even when the code is already here, holds its fallback for
 * 300 ms, and remembers a failed fetch for good.
 */
export const LoadedScreen = ({entry, ...props}: NavigatorProps & {entry: ScreenEntry}) => {
  const [hasFailed, setHasFailed] = useState(false);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const Component = loaded.get(entry);

  useEffect(() => {
    if (!Component && !hasFailed) {
      loadScreen(entry).then(redraw, () => setHasFailed(true));
    }
  }, [Component, entry, hasFailed]);

  if (!Component) {
    return hasFailed ? <ScreenFailure onRetry={() => setHasFailed(false)} /> : <BlankPage />;
  }
  return (
    <ScreenBoundary>
      <Component {...props} />
    </ScreenBoundary>
  );
};
