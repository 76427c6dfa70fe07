import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {FIXED_PART_SCALE} from '../theme/largeText';
import {radii} from '../theme/metrics';
import {Text} from './Text';

const MAX_COUNT = 99;

type CountBadgeProps = {count: number; style?: StyleProp<ViewStyle>};

export const CountBadge = ({count, style}: CountBadgeProps) =>
  count > 0 && (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        tone="inverse"
        maxFontSizeMultiplier={FIXED_PART_SCALE}
        style={styles.count}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
  count: {fontWeight: '700'},
});
