import {Platform, type ViewStyle} from 'react-native';

/** For a row of a long list: a browser lays it out and paints it only near the window. */
export const offscreenStyle = (usualHeight: number) =>
  (Platform.OS === 'web'
    ? {contentVisibility: 'auto', containIntrinsicHeight: `auto ${usualHeight}px`}
    : {}) as ViewStyle;
