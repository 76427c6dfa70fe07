import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {hasLargeText} from '../../theme/largeText';
import {space} from '../../theme/metrics';

/** Two short fields that share a line, unless the text is too large for that. */
export const FieldPair = ({children}: {children: ReactNode}) =>
  hasLargeText() ? (
    children
  ) : (
    <View style={styles.pair}>
      {Children.map(children, child => (
        <View style={styles.half}>{child}</View>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: space.gutter},
  half: {flex: 1},
});
