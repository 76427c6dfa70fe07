import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {radii, sizes, space} from '../theme/metrics';
import {Text} from './Text';

type FigurePillProps = {label: string; value: string | number; style?: StyleProp<ViewStyle>};

export const FigurePill = ({label, value, style}: FigurePillProps) => (
  <View accessible role="group" aria-label={`${label}: ${value}`} style={[styles.pill, style]}>
    <Text variant="small" style={styles.label}>
      {label}
    </Text>
    <Text variant="figure" tone="accent" style={styles.figure}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.option,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accent5,
  },
  label: {flex: 1},
  figure: {maxWidth: '65%', textAlign: 'right'},
});
