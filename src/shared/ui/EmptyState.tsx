import type {LucideIcon} from 'lucide-react-native';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {radii, space} from '../theme/metrics';
import {Button} from './Button';
import {Icon} from './Icon';
import {IconDisc} from './IconDisc';
import {Text} from './Text';

export type EmptyStateProps = {
  icon: LucideIcon;
  title?: string;
  text: string;
  action?: {label: string; onPress: () => unknown};
  /** A small tinted card, for one section of a screen. */
  isInline?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const EmptyState = ({
  icon,
  title,
  text,
  action,
  isInline = false,
  style,
}: EmptyStateProps) => {
  if (isInline) {
    return (
      <View style={[styles.inline, style]}>
        <IconDisc icon={icon} size={40} />
        <View style={styles.inlineWords}>
          {!!title && <Text variant="label">{title}</Text>}
          <Text>{text}</Text>
        </View>
        {action && <Button variant="white" isCompact {...action} />}
      </View>
    );
  }
  return (
    <View style={[styles.centred, style]}>
      <Icon icon={icon} size={64} strokeWidth={1} color={colors.pale} />
      {!!title && (
        <Text variant="title" isCentred>
          {title}
        </Text>
      )}
      <Text tone="secondary" isCentred style={styles.sentence}>
        {text}
      </Text>
      {action && <Button variant="tint" {...action} style={styles.action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gutter,
    padding: space.xl,
  },
  action: {marginTop: space.sm},
  sentence: {maxWidth: 340},
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.gutter,
    padding: space.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.accent10,
  },
  inlineWords: {flexGrow: 1, flexBasis: 150, gap: 2},
});
