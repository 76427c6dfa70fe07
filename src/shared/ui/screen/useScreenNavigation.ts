import {useContext} from 'react';
import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useLayout} from '../../theme/useLayout';

/** Whether this screen has one to go back to, and how much of the bottom edge it must keep clear. */
export const useScreenNavigation = () => {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const {bottom} = useSafeAreaInsets();
  const {isWide} = useLayout();
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  const isAboveTabBar = state?.type === 'tab' && !isWide;

  return {
    goBack: isPushed ? () => navigation?.goBack() : undefined,
    bottomInset: isAboveTabBar ? 0 : bottom,
  };
};
