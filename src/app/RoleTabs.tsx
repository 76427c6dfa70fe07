import type {ReactNode} from 'react';
import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {Platform, StyleSheet} from 'react-native';

import {useLayout} from '../shared/theme/useLayout';
import {KeepMounted} from '../shared/ui/KeepMounted';
import {LazyScreen} from './LazyScreen';
import type {TabEntry} from './screenEntry';
import {TabBar} from './TabBar';
import {useTranslateKey} from './useTranslateKey';

const Tabs = createBottomTabNavigator();

// A browser would go on painting the other tabs underneath, and let the keyboard reach them.
const TabScene = ({children}: {children: ReactNode}) => (
  <KeepMounted isHidden={!useIsFocused() && Platform.OS === 'web'} style={styles.scene}>
    {children}
  </KeepMounted>
);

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
          {props => (
            <TabScene>
              <LazyScreen entry={entry} {...props} />
            </TabScene>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({scene: {flex: 1}});
