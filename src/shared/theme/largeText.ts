import {PixelRatio} from 'react-native';

const LARGE_FROM = 1.4;

/** Headers, tabs and other fixed parts grow only this far, which leaves the room to the content. */
export const FIXED_PART_SCALE = 1.3;

/** Whether the phone's text is so large that things side by side have to stack. */
export const hasLargeText = () => PixelRatio.getFontScale() >= LARGE_FROM;
