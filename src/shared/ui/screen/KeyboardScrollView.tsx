import {type ReactNode, type RefObject, useCallback, useRef} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-aware-scroll-view';

import {space} from '../../theme/metrics';
import {ScrollContent} from './ScrollContent';

// The screen already shrinks for the keyboard, so the scroll view must not make room again.
const NO_INSET = {bottom: 0};

type KeyboardScrollViewProps = {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: RefObject<KeyboardAwareScrollView | null>;
};

/** Scrolls its children, 16 apart, and keeps the focused field clear of the keyboard. */
export const KeyboardScrollView = ({children, contentStyle, ref}: KeyboardScrollViewProps) => {
  const ownRef = useRef<KeyboardAwareScrollView>(null);
  const scroller = ref ?? ownRef;
  const scrollTo = useCallback(
    (y: number) => scroller.current?.scrollToPosition(0, y, false),
    [scroller],
  );

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      contentInset={NO_INSET}
      enableResetScrollToCoords={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      <ScrollContent scrollTo={scrollTo} style={[styles.content, contentStyle]}>
        {children}
      </ScrollContent>
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {flexGrow: 1, gap: space.md, paddingBottom: space.xl},
});
