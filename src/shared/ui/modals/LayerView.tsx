import {memo, useEffect, useRef} from 'react';
import {AccessibilityInfo, Keyboard, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../../theme/colors';
import {FadeIn} from '../FadeIn';
import {AboveKeyboard} from '../screen/AboveKeyboard';
import type {Layer} from './layers';

export const LAYER_ID_PREFIX = 'modal-layer';

const IS_BROWSER = Platform.OS === 'web';

const claimTouch = () => true;

export const dismissKeyboardOr = (layer: Layer) =>
  Keyboard.isVisible() ? Keyboard.dismiss() : layer.onDismiss();

export const LayerView = memo(({layer, isCovered}: {layer: Layer; isCovered: boolean}) => {
  const {top} = useSafeAreaInsets();
  const view = useRef<View>(null);

  useEffect(() => {
    if (!IS_BROWSER && !isCovered && view.current) {
      AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
    }
  }, [isCovered]);

  return (
    <View
      ref={view}
      id={LAYER_ID_PREFIX + layer.id}
      aria-hidden={isCovered}
      {...(IS_BROWSER && {inert: isCovered})}
      onAccessibilityEscape={layer.onDismiss}
      style={StyleSheet.absoluteFill}>
      <FadeIn style={StyleSheet.absoluteFill}>
        <View
          aria-hidden
          onStartShouldSetResponder={claimTouch}
          onResponderRelease={() => dismissKeyboardOr(layer)}
          style={styles.backdrop}
        />
      </FadeIn>
      <AboveKeyboard style={[styles.content, {paddingTop: top}]}>{layer.content}</AboveKeyboard>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  content: {flex: 1, pointerEvents: 'box-none'},
});
