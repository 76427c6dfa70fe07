import {createContext, type ReactNode, useContext, useEffect, useReducer} from 'react';
import {Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../../theme/colors';
import {FadeIn} from '../FadeIn';
import {useIsScreenShown} from '../screen/useIsScreenShown';
import {TopLayerSlot} from './TopLayer';

type ModalLayerProps = {
  label: string;
  onShow?: () => void;
  onDismiss: () => void;
  children: ReactNode;
};

const CoverContext = createContext<(change: number) => void>(() => {});

const claimTouch = () => true;

const ShownLayer = ({label, onShow, onDismiss, children}: ModalLayerProps) => {
  const {top} = useSafeAreaInsets();
  const [coverCount, cover] = useReducer((count: number, change: number) => count + change, 0);
  const coverParent = useContext(CoverContext);

  useEffect(() => {
    coverParent(1);
    return () => coverParent(-1);
  }, [coverParent]);

  const handleDismiss = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onDismiss());

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // A phone hides a covered modal by itself.
      aria-hidden={Platform.OS === 'web' && coverCount > 0}
      onShow={onShow}
      onRequestClose={handleDismiss}>
      <FadeIn style={StyleSheet.absoluteFill}>
        <View
          aria-hidden
          onStartShouldSetResponder={claimTouch}
          onResponderRelease={handleDismiss}
          style={styles.backdrop}
        />
      </FadeIn>
      <CoverContext value={cover}>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onDismiss}
          style={[styles.content, {paddingTop: top}]}>
          {children}
        </KeyboardAvoidingView>
        <TopLayerSlot />
      </CoverContext>
    </Modal>
  );
};

/**
 * Dims the app and holds the focus. Escape, Android's back and the backdrop all dismiss it. It hides
 * with its screen, or it would stand over the next one, which may be another patient's.
 */
export const ModalLayer = (props: ModalLayerProps) =>
  useIsScreenShown() && <ShownLayer {...props} />;

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  content: {flex: 1, pointerEvents: 'box-none'},
});
