import {Pressable, StyleSheet, View} from 'react-native';

import {colors} from '../shared/theme/colors';
import {FIXED_PART_SCALE} from '../shared/theme/largeText';
import {radii, space} from '../shared/theme/metrics';
import {durationsMs, easingStyle} from '../shared/theme/motion';
import {AnimatedView} from '../shared/ui/AnimatedView';
import {CountBadge} from '../shared/ui/CountBadge';
import {Icon} from '../shared/ui/Icon';
import {Text} from '../shared/ui/Text';
import type {TabEntry} from './screenEntry';
import {useTranslateKey} from './useTranslateKey';

const useNoBadge = () => undefined;

type TabButtonProps = {entry: TabEntry; isActive: boolean; isInRail: boolean; onPress: () => void};

export const TabButton = ({entry, isActive, isInRail, onPress}: TabButtonProps) => {
  const {icon, labelKey = entry.titleKey, useBadge = useNoBadge} = entry.tab;
  const label = useTranslateKey()(labelKey);
  const count = useBadge() ?? 0;

  return (
    <Pressable
      role="tab"
      aria-label={count > 0 ? `${label}, ${count}` : label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.target, !isInRail && styles.share]}>
      {({pressed}) => (
        <AnimatedView style={[styles.content, pressed && styles.pressed, styles.easing]}>
          <View style={[styles.iconWell, isActive && styles.activeWell]}>
            <Icon
              icon={icon}
              size={26}
              strokeWidth={isActive ? 2 : undefined}
              color={isActive ? colors.accent : colors.icon}
            />
            <CountBadge count={count} style={styles.count} />
          </View>
          <Text
            variant="caption"
            tone={isActive ? 'accent' : 'secondary'}
            isCentred
            maxFontSizeMultiplier={FIXED_PART_SCALE}
            style={styles.label}>
            {label}
          </Text>
        </AnimatedView>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  easing: easingStyle(['transform', 'opacity'], durationsMs.press),
  target: {paddingVertical: space.gutter, borderRadius: radii.row},
  share: {flex: 1},
  content: {alignItems: 'center', gap: 3, transform: [{scale: 1}]},
  pressed: {opacity: 0.82, transform: [{scale: 0.92}]},
  iconWell: {
    width: 56,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  activeWell: {backgroundColor: colors.accent15},
  count: {position: 'absolute', top: -4, left: 34},
  label: {fontWeight: '500'},
});
