import type {ReactNode} from 'react';
import type {NavigationState} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useLayout} from '../shared/theme/useLayout';
import {openTab} from './openTab';
import type {TabEntry} from './screenEntry';
import {TabBar} from './TabBar';

type RailFrameProps = {tabs: TabEntry[]; state: NavigationState; children: ReactNode};

/** The rail is outside the stack, so that every screen shows it. */
export const RailFrame = ({tabs, state, children}: RailFrameProps) => {
  const {isWide} = useLayout();
  const tabState = state.routes[0]?.state;
  const activeName = tabState?.routes[tabState.index ?? 0]?.name;
  const activeIndex = Math.max(
    tabs.findIndex(({name}) => name === activeName),
    0,
  );

  return (
    <View style={styles.frame}>
      {isWide && tabs.length > 0 && (
        <TabBar isRail tabs={tabs} activeIndex={activeIndex} onSelect={openTab} />
      )}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, flexDirection: 'row'},
  main: {flex: 1},
});
