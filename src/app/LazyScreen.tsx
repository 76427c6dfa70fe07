import {type ComponentType, useEffect, useReducer, useState} from 'react';

import {preloadParts} from '../shared/ui/lazyPart';
import {BlankPage} from './BlankPage';
import type {ScreenEntry} from './screenEntry';
import {ScreenBoundary, ScreenFailure} from './ScreenBoundary';
import {ScreenProvider} from './ScreenProvider';

type NavigatorProps = {route: unknown; navigation: unknown};

const FIRST_SCREEN_MS = 1500;

const loaded = new Map<ScreenEntry, ComponentType<NavigatorProps>>();

export const loadScreen = async (entry: ScreenEntry) => {
  const [Screen] = await Promise.all([
    entry.load(),
    entry.isInFirstDownload || import('../features/localisation/addAllEnglish'),
  ]);
  // The entry's own type has already matched the component to its route.
  loaded.set(entry, Screen as ComponentType<NavigatorProps>);
};

/**
 * Loads screens one at a time, once the first has had time for its reads. One that fails is loaded
 * again when it is opened. Returns a function that cancels.
 */
export const preloadScreens = (entries: ScreenEntry[]) => {
  let isStopped = false;
  const timer = setTimeout(async () => {
    for (const entry of entries) {
      if (!isStopped) {
        await loadScreen(entry).catch(() => {});
        await preloadParts();
      }
    }
  }, FIRST_SCREEN_MS);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
};

/**
 * Not `React.lazy`: that suspends once even when the code is already here, shows its fallback for
 * 300 ms, and remembers a failed fetch for good.
 */
export const LazyScreen = ({entry, ...props}: NavigatorProps & {entry: ScreenEntry}) => {
  const [hasFailed, setHasFailed] = useState(false);
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const Component = loaded.get(entry);

  useEffect(() => {
    if (!Component && !hasFailed) {
      loadScreen(entry).then(rerender, () => setHasFailed(true));
    }
  }, [Component, entry, hasFailed]);

  if (!Component) {
    return hasFailed ? <ScreenFailure onRetry={() => setHasFailed(false)} /> : <BlankPage />;
  }
  return (
    <ScreenProvider>
      <ScreenBoundary>
        <Component {...props} />
      </ScreenBoundary>
    </ScreenProvider>
  );
};
