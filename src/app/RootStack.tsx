import type {ReactNode} from 'react';
import type {NavigationState} from '@react-navigation/native';

import {useDevice} from '../shared/device/useDevice';
import {LazyRoleTabs} from './LazyRoleTabs';
import {LazyScreen} from './LazyScreen';
import {isOnPublicScreen} from './linking';
import type {ScreenPlan} from './planScreens';
import {RailFrame} from './RailFrame';
import {useTranslateKey} from './useTranslateKey';

export const RootStack = ({plan}: {plan: ScreenPlan}) => {
  const {Stack} = useDevice();
  const textOf = useTranslateKey();

  const renderFrame = ({state, children}: {state: NavigationState; children: ReactNode}) => (
    <RailFrame tabs={isOnPublicScreen(plan, state) ? [] : plan.tabs} state={state}>
      {children}
    </RailFrame>
  );

  return (
    <Stack.Navigator layout={renderFrame} screenOptions={{headerShown: false}}>
      {plan.tabs.length > 0 && (
        <Stack.Screen name="Home">{() => <LazyRoleTabs tabs={plan.tabs} />}</Stack.Screen>
      )}
      {plan.stack.map(entry => (
        <Stack.Screen
          key={entry.name}
          name={entry.name}
          options={() => ({title: textOf(entry.titleKey)})}>
          {props => <LazyScreen entry={entry} {...props} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
};
