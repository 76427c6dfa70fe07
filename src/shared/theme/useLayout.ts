import {useSyncExternalStore} from 'react';
import {Dimensions} from 'react-native';

const WIDE_FROM = 768;
const TWO_PANES_FROM = 1024;

const PHONE = {isWide: false, hasTwoPanes: false};
const TABLET = {isWide: true, hasTwoPanes: false};
const DESK = {isWide: true, hasTwoPanes: true};

const subscribe = (onChange: () => void) => {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
};

const readLayout = () => {
  const {width} = Dimensions.get('window');
  if (width >= TWO_PANES_FROM) {
    return DESK;
  }
  return width >= WIDE_FROM ? TABLET : PHONE;
};

/** Re-renders only when the window crosses a breakpoint. */
export const useLayout = () => useSyncExternalStore(subscribe, readLayout);
