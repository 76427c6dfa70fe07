import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {space} from '../../shared/theme/metrics';
import {ToastPileContext} from './ToasterProvider';
import {ToastPill} from './ToastPill';

export const ToastHost = () => {
  const {toasts, dismiss} = useContext(ToastPileContext);
  const {top} = useSafeAreaInsets();

  return (
    <View style={[styles.pile, {top: top + space.sm}]}>
      {toasts.map(toast => (
        <ToastPill key={toast.text} toast={toast} onDismiss={() => dismiss(toast)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pile: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
