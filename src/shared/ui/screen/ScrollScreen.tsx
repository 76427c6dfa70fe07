import {KeyboardScrollView} from './KeyboardScrollView';
import {Screen, type ScreenProps} from './Screen';

/** A screen of cards or fields that scrolls as a whole. */
export const ScrollScreen = ({children, ...screen}: ScreenProps) => (
  <Screen {...screen}>
    <KeyboardScrollView>{children}</KeyboardScrollView>
  </Screen>
);
