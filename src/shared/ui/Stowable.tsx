import type {ReactNode} from 'react';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';

type StowableProps = {isStowed: boolean; children: ReactNode};

/** Keeps what is often hidden and shown again ready, out of sight and out of reach. */
export const Stowable = ({isStowed, children}: StowableProps) => (
  <View style={isStowed && styles.stowed}>{children}</View>
);

const styles = StyleSheet.create({
  // With `display: none` a browser would throw the styles and layout away.
  stowed: Platform.select<ViewStyle & {contentVisibility?: string}>({
    web: {contentVisibility: 'hidden', height: 0, overflow: 'hidden'},
    default: {display: 'none'},
  }),
});
