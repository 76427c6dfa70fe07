import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {useLayout} from '../shared/theme/useLayout';
import {LazyScreen} from './LazyScreen';
import type {TabEntry} from './screenEntry';
import {TabBar} from './TabBar';
import {useTranslateKey} from './useTranslateKey';

const Tabs = createBottomTabNavigator();

export const RoleTabs = ({tabs}: {tabs: TabEntry[]}) => {
  const {isWide} = useLayout();
  const textOf = useTranslateKey();

  const renderBar = ({state, navigation}: BottomTabBarProps) =>
    !isWide && (
      <TabBar tabs={tabs} activeIndex={state.index} onSelect={name => navigation.navigate(name)} />
    );

  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      tabBar={renderBar}
      screenOptions={{headerShown: false}}>
      {tabs.map(entry => (
        <Tabs.Screen key={entry.name} name={entry.name} options={{title: textOf(entry.titleKey)}}>
          {props => <LazyScreen entry={entry} {...props} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};
