import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../../theme/colors';
import {radii, space} from '../../theme/metrics';
import {type Shortcut, shortcutProps} from '../shortcuts';
import {Tappable} from '../Tappable';
import {useRecordPress} from './useRecordPress';

export type RowProps = {
  onPress?: () => void;
  /** For rows keyed by index, whose record can change during a press. */
  recordId?: string;
  /** Buttons at the end of the row. They sit beside its own target, never inside it. */
  actions?: ReactNode;
  isSelected?: boolean;
  accessibilityLabel?: string;
  shortcut?: Shortcut;
  style?: StyleProp<ViewStyle>;
};

type RowFrameProps = RowProps & {contentStyle: StyleProp<ViewStyle>; children: ReactNode};

export const RowFrame = ({
  onPress,
  recordId,
  actions,
  isSelected,
  accessibilityLabel,
  shortcut,
  style,
  contentStyle,
  children,
}: RowFrameProps) => {
  const press = useRecordPress(recordId, onPress);
  const outerStyle = [isSelected && styles.selected, style];
  const bodyStyle = [styles.row, contentStyle, actions ? styles.besideActions : outerStyle];
  const body = onPress ? (
    <Tappable
      aria-label={accessibilityLabel}
      {...press}
      {...shortcutProps(shortcut)}
      style={bodyStyle}>
      {children}
    </Tappable>
  ) : (
    <View style={bodyStyle}>{children}</View>
  );

  if (!actions) {
    return body;
  }
  return (
    <View style={[styles.row, styles.withActions, outerStyle]}>
      {body}
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', borderRadius: radii.card},
  selected: {borderRadius: radii.row, backgroundColor: colors.accent10},
  besideActions: {flex: 1, paddingRight: space.xs},
  withActions: {paddingRight: space.sm},
});
