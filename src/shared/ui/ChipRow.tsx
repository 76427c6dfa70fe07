import {ScrollView, StyleSheet, View, type ViewProps} from 'react-native';

import {space} from '../theme/metrics';
import {useLayout} from '../theme/useLayout';

type ChipRowProps = ViewProps & {
  /** One line that scrolls sideways on a phone. Wide screens always wrap: a mouse cannot swipe. */
  isSingleLine?: boolean;
};

export const ChipRow = ({isSingleLine = false, style, ...rest}: ChipRowProps) => {
  const {isWide} = useLayout();

  if (!isSingleLine || isWide) {
    return <View {...rest} style={[styles.row, styles.wrapping, style]} />;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}>
      <View {...rest} style={[styles.row, style]} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  wrapping: {flexWrap: 'wrap'},
  scroller: {flexGrow: 0, flexShrink: 0},
});
