import {Children, type ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {hasLargeText} from '../theme/largeText';
import {space} from '../theme/metrics';

type ButtonRowProps = {children: ReactNode; style?: StyleProp<ViewStyle>};

/** Buttons of equal width. Put Cancel or Back first. */
export const ButtonRow = ({children, style}: ButtonRowProps) => (
  <View style={[hasLargeText() ? styles.stack : styles.row, style]}>
    {Children.map(
      children,
      child => child && <View style={!hasLargeText() && styles.share}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.gutter},
  stack: {gap: space.sm},
  share: {flexGrow: 1, flexBasis: 130},
});
