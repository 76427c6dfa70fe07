import {type ReactNode, type RefObject, useCallback, useRef} from 'react';
import {type StyleProp, StyleSheet, type View, type ViewStyle} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-aware-scroll-view';

import {space} from '../../theme/metrics';
import {ScrollContent} from './ScrollContent';
import {useFieldInView} from './useFieldInView';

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
  const content = useRef<View>(null);
  const fieldInView = useFieldInView(content, scrollTo);

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      // The library scrolls as if this view began at the top of the window, with nothing under it.
      enableAutomaticScroll={false}
      {...fieldInView}
      enableResetScrollToCoords={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      <ScrollContent ref={content} scrollTo={scrollTo} style={[styles.content, contentStyle]}>
        {children}
      </ScrollContent>
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {flexGrow: 1, gap: space.md, paddingBottom: space.xl},
});
