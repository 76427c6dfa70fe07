import {useContext} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {wordsOf} from '../../features/toasts/useToaster';
import {sizes, space, widths} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {IsInModalContext} from '../../shared/ui/modals/layers';
import {AboveKeyboard} from '../../shared/ui/screen/AboveKeyboard';
import {ToastListContext} from './ToasterProvider';
import {ToastPill} from './ToastPill';

const FOOTER_HEIGHT = sizes.control + space.xxl;
const CONSULTATION_PANES = 3;

/**
 * Toasts stay clear of the title, Back and the main button. On a screen they stand above the footer
 * and the tabs, and at a desk within a consultation's first pane, since the others end in controls.
 * Over a modal they go on the backdrop, at the top.
 */
export const ToastHost = () => {
  const {toasts, dismiss} = useContext(ToastListContext);
  const {top, bottom} = useSafeAreaInsets();
  const {isWide, hasTwoPanes} = useLayout();
  const {width} = useWindowDimensions();
  const place = useContext(IsInModalContext)
    ? {marginTop: top + space.xs}
    : [
        styles.low,
        isWide && styles.besideRail,
        hasTwoPanes && {maxWidth: (width - widths.rail) / CONSULTATION_PANES - space.gutter},
        {marginBottom: bottom + FOOTER_HEIGHT + (isWide ? 0 : sizes.tabBar)},
      ];

  return (
    <AboveKeyboard style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.list, isWide && styles.wide, place]}>
        {toasts.map(toast => (
          <ToastPill key={wordsOf(toast)} toast={toast} onDismiss={() => dismiss(toast)} />
        ))}
      </View>
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  layer: {paddingHorizontal: space.gutter, pointerEvents: 'box-none'},
  list: {alignItems: 'center', gap: space.sm, pointerEvents: 'box-none'},
  wide: {alignItems: 'flex-start'},
  low: {marginTop: 'auto'},
  besideRail: {marginLeft: widths.rail},
});
