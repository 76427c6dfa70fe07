import {StyleSheet, View, type ViewProps} from 'react-native';

import {colors} from '../theme/colors';
import {radii, space} from '../theme/metrics';

/** A dark pane on a gradient, on which white text keeps its contrast. */
export const GlassCard = ({style, ...rest}: ViewProps) => (
  <View {...rest} style={[styles.card, style]} />
);

const styles = StyleSheet.create({
  card: {gap: space.sm, padding: space.md, borderRadius: radii.card, backgroundColor: colors.glass},
});
