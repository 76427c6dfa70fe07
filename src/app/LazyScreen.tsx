import {type ComponentType, useEffect, useReducer, useState} from 'react';

import {BlankPage} from './BlankPage';
import type {ScreenEntry} from './screenEntry';
import {ScreenBoundary, ScreenFailure} from './ScreenBoundary';

type NavigatorProps = {route: unknown; navigation: unknown};

const FIRST_SCREEN_MS = 1500;

const loaded = new Map<ScreenEntry, ComponentType<NavigatorProps>>();

const loadScreen = async (entry: ScreenEntry) => {
  // The entry's own type has already matched the component to its route.
  loaded.set(entry, (await entry.load()) as ComponentType<NavigatorProps>);
};

/**
 * So that no tap waits for code. One at a time, after the first screen, which leaves the connection
 * to its reads. A screen that fails here is tried again when opened. Returns its stop.
 */
export const preloadScreens = (entries: ScreenEntry[]) => {
  let isStopped = false;
  const timer = setTimeout(async () => {
    for (const entry of entries) {
      if (!isStopped) {
        await loadScreen(entry).catch(() => {});
      }
    }
  }, FIRST_SCREEN_MS);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
};

/**
 * Not `React.lazy`: that suspends once even when the code is already here, holds its fallback for
 * 300 ms, and remembers a failed fetch for good.
 */
export const LazyScreen = ({entry, ...props}: NavigatorProps & {entry: ScreenEntry}) => {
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
