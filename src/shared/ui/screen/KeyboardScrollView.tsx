import type {ReactNode, Ref} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-aware-scroll-view';

import {space} from '../../theme/metrics';

// The screen already shrinks for the keyboard, so the scroll view must not make room again.
const NO_INSET = {bottom: 0};

type KeyboardScrollViewProps = {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<KeyboardAwareScrollView>;
};

/** Scrolls its children, 16 apart, and keeps the focused field clear of the keyboard. */
export const KeyboardScrollView = ({children, contentStyle, ref}: KeyboardScrollViewProps) => (
  <KeyboardAwareScrollView
    ref={ref}
    contentInset={NO_INSET}
    enableResetScrollToCoords={false}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, contentStyle]}>
    {children}
  </KeyboardAwareScrollView>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: space.md, paddingBottom: space.xl},
});
