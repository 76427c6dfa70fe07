import {type ReactNode, useEffect, useMemo, useState} from 'react';
import {
  DefaultTheme,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type NavigationAction,
  NavigationContainer,
} from '@react-navigation/native';

import {rootNavigation} from '../features/navigation/rootNavigation';
import type {Routes} from '../features/navigation/routes';
import {useDevice} from '../shared/device/useDevice';
import {colors} from '../shared/theme/colors';
import {useTranslation} from '../shared/ui/useTranslation';
import {firstRouteOf, isOnPublicScreen, linkConfigOf, linkOfState, stateOfLink} from './linking';
import {preloadScreens} from './LazyScreen';
import {openTab} from './openTab';
import type {ScreenPlan} from './planScreens';
import {RootStack} from './RootStack';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.page,
    primary: colors.accent,
    text: colors.ink,
  },
};

/** Kept across a sign-in or a lock, each of which remounts the navigation. */
export type NavigationMemory = {
  hasStarted?: boolean;
  /** A link that has to wait for a sign-in. */
  waitingPath?: string;
  /** Where the last member was, so that unlocking returns there. */
  lastScreen?: {memberId: string; state: InitialState};
  /** A public screen, such as the waiting-room display, stays up when the session locks. */
  publicRoute?: {name: string; params?: object};
};

const resume = (memory: NavigationMemory, plan: ScreenPlan, memberId?: string): InitialState => {
  const first = {name: firstRouteOf(plan)};
  if (!memberId) {
    return {routes: memory.publicRoute ? [first, memory.publicRoute] : [first]};
  }
  const linked = memory.waitingPath && getStateFromPath(memory.waitingPath, linkConfigOf(plan));
  return (
    linked ||
    (memory.lastScreen?.memberId === memberId ? memory.lastScreen.state : {routes: [first]})
  );
};

// Home's parameters name the last tab that was asked for, which would win over the current one.
const withoutTabRequest = (state: InitialState): InitialState => ({
  routes: state.routes.map(route =>
    route.name === 'Home' && route.state ? {...route, params: undefined} : route,
  ),
});

type NavigationProps = {
  plan: ScreenPlan;
  memberId?: string;
  memory: NavigationMemory;
  children?: ReactNode;
};

export const Navigation = ({plan, memberId, memory, children}: NavigationProps) => {
  const {t} = useTranslation();
  const {serverUrl, readFragment} = useDevice();
  // Only the first navigation reads the address: an invite must not reopen once it is accepted.
  const [initialState] = useState(() =>
    memory.hasStarted ? resume(memory, plan, memberId) : undefined,
  );

  const linking = useMemo<LinkingOptions<Routes>>(
    () => ({
      prefixes: ['turnwell://', serverUrl],
      config: linkConfigOf(plan),
      ...(initialState && {getInitialURL: () => null}),
      getPathFromState: linkOfState,
      getStateFromPath: (path, config) => {
        const state = stateOfLink(path + (readFragment?.() ?? ''), config);
        if (!state && !memberId && !initialState) {
          memory.waitingPath = path;
        }
        return state;
      },
    }),
    [serverUrl, readFragment, plan, memberId, memory, initialState],
  );

  useEffect(() => {
    memory.hasStarted = true;
    if (memberId) {
      memory.waitingPath = undefined;
      return preloadScreens([...plan.tabs, ...plan.stack]);
    }
  }, [memory, memberId, plan]);

  const handleStateChange = () => {
    const state: InitialState = rootNavigation.getRootState() ?? {routes: []};
    const top = state.routes.at(-1);
    const isPublic = isOnPublicScreen(plan, state);
    memory.publicRoute =
      memberId && isPublic && top ? {name: top.name, params: top.params} : undefined;
    if (memberId) {
      memory.lastScreen = isPublic ? undefined : {memberId, state: withoutTabRequest(state)};
    }
  };

  // A screen that covers the tabs cannot see them, so its request for one arrives here.
  const handleUnhandled = ({payload}: NavigationAction) => {
    const {name, params}: {name?: string; params?: object} = payload ?? {};
    if (name && plan.tabs.some(tab => tab.name === name)) {
      openTab(name, params);
    }
  };

  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={THEME}
      linking={linking}
      initialState={initialState}
      documentTitle={{
        formatter: options =>
          [...new Set([options?.title, t('appName')])].filter(Boolean).join(' · '),
      }}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
      onUnhandledAction={handleUnhandled}>
      <RootStack plan={plan} />
      {children}
    </NavigationContainer>
  );
};
