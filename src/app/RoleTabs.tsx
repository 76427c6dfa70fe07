import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {useLayout} from '../shared/theme/useLayout';
import {LoadedScreen} from './LoadedScreen';
import type {TabEntry} from './screenEntry';
import {TabStrip} from './TabStrip';
import {useTextOf} from './useTextOf';

const Tabs = createBottomTabNavigator();

export const RoleTabs = ({tabs}: {tabs: TabEntry[]}) => {
  const {isWide} = useLayout();
  const textOf = useTextOf();

  const renderBar = ({state, navigation}: BottomTabBarProps) =>
    !isWide && (
      <TabStrip
        tabs={tabs}
        activeIndex={state.index}
        onSelect={name => navigation.navigate(name)}
      />
    );

  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      tabBar={renderBar}
      screenOptions={{headerShown: false}}>
      {tabs.map(entry => (
        <Tabs.Screen key={entry.name} name={entry.name} options={{title: textOf(entry.titleKey)}}>
          {props => <LoadedScreen entry={entry} {...props} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};
