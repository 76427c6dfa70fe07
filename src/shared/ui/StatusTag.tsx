import {memo} from 'react';
import type {LucideIcon} from 'lucide-react-native';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {type Tone, tones} from '../theme/colors';
import {radii, space} from '../theme/metrics';
import {Icon} from './Icon';
import {Text} from './Text';
import {washStyles} from './washStyles';

type StatusTagProps = {label: string; tone?: Tone; icon?: LucideIcon; style?: StyleProp<ViewStyle>};

export const StatusTag = memo(({label, tone = 'neutral', icon, style}: StatusTagProps) => (
  <View style={[styles.tag, washStyles[tone], style]}>
    {icon && <Icon icon={icon} size={14} strokeWidth={2} color={tones[tone].text} />}
    <Text variant="small" tone={tone} style={styles.label}>
      {label}
    </Text>
  </View>
));

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.row,
  },
  label: {flexShrink: 1, fontWeight: '500'},
});
