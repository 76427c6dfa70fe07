import type {ReactNode} from 'react';
import {Platform, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

type KeepMountedProps = {isHidden: boolean; style?: StyleProp<ViewStyle>; children: ReactNode};

/** Hides its children without unmounting them, so that showing them again is fast. */
export const KeepMounted = ({isHidden, style, children}: KeepMountedProps) => (
  <View aria-hidden={isHidden} style={isHidden ? styles.hidden : style}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  // With `display: none` a browser would throw the styles and layout away.
  hidden: Platform.select<ViewStyle & {contentVisibility?: string}>({
    web: {contentVisibility: 'hidden', height: 0, overflow: 'hidden'},
    default: {display: 'none'},
  }),
});
