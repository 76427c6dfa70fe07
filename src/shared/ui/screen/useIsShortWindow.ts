import {useSyncExternalStore} from 'react';
import {Dimensions, Keyboard} from 'react-native';

// A browser says nothing of its keyboard, but shrinks the window for it.
const CRAMPED_BELOW = 480;

const subscribe = (onChange: () => void) => {
  const subscriptions = [
    Dimensions.addEventListener('change', onChange),
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
};

const read = () => Keyboard.isVisible() || Dimensions.get('window').height < CRAMPED_BELOW;

/** Whether the keyboard or a short window leaves no height for extras. */
export const useIsShortWindow = () => useSyncExternalStore(subscribe, read);
