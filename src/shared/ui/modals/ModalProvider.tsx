import {memo, type ReactNode, useLayoutEffect, useState, useSyncExternalStore} from 'react';
import {Modal, Platform, StyleSheet, View} from 'react-native';

import {ConfirmHost} from './ConfirmProvider';
import {createLayerStack, IsInModalContext, type LayerStack, LayerStackContext} from './layers';
import {dismissKeyboardOr, LayerView} from './LayerView';

const ModalHost = memo(({stack, toasts}: {stack: LayerStack; toasts: ReactNode}) => {
  const layers = useSyncExternalStore(stack.subscribe, stack.get);
  const top = layers.at(-1);
  // A form renders again as soon as it has mounted. One render later, its sheet is drawn only once.
  const [isDue, setIsDue] = useState(false);
  const hasLayer = top !== undefined;
  useLayoutEffect(() => setIsDue(hasLayer), [hasLayer]);
  if (!top || !isDue) {
    return toasts;
  }
  const content = (
    <IsInModalContext value>
      {layers.map(layer => (
        <LayerView key={layer.id} layer={layer} isCovered={layer !== top} />
      ))}
      {toasts}
    </IsInModalContext>
  );

  // iOS can neither open nor close a `Modal` under a share sheet or a picker, and the idle lock would.
  return Platform.OS === 'ios' ? (
    <View aria-modal collapsable={false} style={StyleSheet.absoluteFill}>
      {content}
    </View>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={top.label}
      onRequestClose={() => dismissKeyboardOr(top)}>
      {content}
    </Modal>
  );
});

type ModalProviderProps = {toasts: ReactNode; children: ReactNode};

/**
 * Draws every sheet and dialog as a layer of one modal, with the toasts on top. Nested or swapped
 * native modals freeze iOS. Its parent must fill the window.
 */
export const ModalProvider = ({toasts, children}: ModalProviderProps) => {
  const [stack] = useState(createLayerStack);

  return (
    <LayerStackContext value={stack}>
      {children}
      <ConfirmHost />
      <ModalHost stack={stack} toasts={toasts} />
    </LayerStackContext>
  );
};
