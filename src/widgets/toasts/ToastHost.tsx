import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {space} from '../../shared/theme/metrics';
import {ToastListContext} from './ToasterProvider';
import {ToastPill} from './ToastPill';

export const ToastHost = () => {
  const {toasts, dismiss} = useContext(ToastListContext);
  const {top} = useSafeAreaInsets();

  return (
    <View style={[styles.list, {top: top + space.sm}]}>
      {toasts.map(toast => (
        <ToastPill key={toast.text} toast={toast} onDismiss={() => dismiss(toast)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
