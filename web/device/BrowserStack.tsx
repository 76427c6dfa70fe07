import {type JSX, memo} from 'react';
import {
  createNavigatorFactory,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  useNavigationBuilder,
} from '@react-navigation/native';
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';

import type {Stack} from '../../src/shared/device/controls';
import {usePainted} from '../../src/shared/ui/usePainted';
import './controls.css';

type SceneProps = {
  descriptor: {render: () => JSX.Element};
  status: 'shown' | 'covered' | 'preloaded';
};

const Scene = memo(({descriptor, status}: SceneProps) => (
  <div className={`scene ${status}`} aria-hidden={status !== 'shown'}>
    {descriptor.render()}
  </div>
));

const BrowserStackNavigator = (props: NativeStackNavigatorProps) => {
  const {state, descriptors, describe, render} = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  const opened = state.routes.flatMap(({key}) => descriptors[key] ?? []);
  const preloaded = state.preloadedRoutes.map(route => describe(route, true));
  const top = opened.at(-1);

  // A preloaded screen is painted before the one that it replaces is unmounted.
  const wasPreloaded = usePainted(state).preloadedRoutes.some(({key}) => key === top?.route.key);
  const lastTop = usePainted(top);
  const replaced = wasPreloaded && lastTop && !descriptors[lastTop.route.key] ? [lastTop] : [];

  const scenesOf = (status: SceneProps['status'], list: typeof opened) =>
    list.map(each => <Scene key={each.route.key} descriptor={each} status={status} />);

  return render([
    ...scenesOf('covered', [...opened.slice(0, -1), ...replaced]),
    ...scenesOf('shown', opened.slice(-1)),
    ...scenesOf('preloaded', preloaded),
  ]);
};

/** The native stack's own view for browsers hides with `display: none`, which discards the layout. */
export const BrowserStack: Stack = createNavigatorFactory(BrowserStackNavigator)();
