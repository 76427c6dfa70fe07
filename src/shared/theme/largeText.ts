import {PixelRatio} from 'react-native';

const LARGE_FROM = 1.4;

/** The largest font scale for headers, tabs and other parts that do not scroll. */
export const FIXED_PART_SCALE = 1.3;

/** Whether the phone's text is so large that things side by side have to stack. */
export const hasLargeText = () => PixelRatio.getFontScale() >= LARGE_FROM;
