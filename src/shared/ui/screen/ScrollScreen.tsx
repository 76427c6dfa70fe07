import {FormFrame} from './FormFrame';
import {Screen, type ScreenProps} from './Screen';

/** A screen of cards or fields that scrolls as a whole. */
export const ScrollScreen = ({children, ...screen}: ScreenProps) => (
  <Screen {...screen}>
    <FormFrame>{children}</FormFrame>
  </Screen>
);
