import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';

import {hideLinkSecret, revealLinkSecret} from '../../contract/privateAddresses';
import type {RouteName, Routes} from '../features/navigation/routes';
import type {ScreenPlan} from './planScreens';
import type {ScreenEntry} from './screenEntry';

const pathsOf = (screens: ScreenEntry[]) =>
  Object.fromEntries(screens.map(({name, path}) => [name, path]));

export const firstRouteOf = ({tabs, stack}: ScreenPlan): RouteName =>
  tabs.length > 0 ? 'Home' : (stack[0]?.name ?? 'Home');

/** A link opens its screen on top of the first one, so there is always somewhere to go back to. */
export const linkConfigOf = (plan: ScreenPlan): LinkingOptions<Routes>['config'] => ({
  path: 'app',
  initialRouteName: firstRouteOf(plan),
  screens: {Home: {screens: pathsOf(plan.tabs)}, ...pathsOf(plan.stack)},
});

export const stateOfLink: typeof getStateFromPath = (link, config) => {
  const path = revealLinkSecret(link);
  const state = getStateFromPath(path, config);
  const route = state && findFocusedRoute(state);
  if (route) {
    // Navigation writes this path back to the address bar.
    Object.assign(route, {path: hideLinkSecret(path)});
  }
  return state;
};

export const linkOfState: typeof getPathFromState = (state, config) =>
  hideLinkSecret(getPathFromState(state, config));

export const isOnPublicScreen = ({stack}: ScreenPlan, {routes}: InitialState) =>
  stack.some(({name, audience}) => name === routes.at(-1)?.name && audience.includes('public'));
