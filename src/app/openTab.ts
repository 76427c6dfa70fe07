import {CommonActions} from '@react-navigation/native';

import {rootNavigation} from '../features/navigation/rootNavigation';

/** Closes whatever covers the tabs and shows one of them. */
export const openTab = (screen: string, params?: object) =>
  rootNavigation.dispatch(CommonActions.navigate('Home', {screen, params}, {pop: true}));
