import type {LucideIcon} from 'lucide-react-native';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {space} from '../theme/metrics';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

export type EmptyStateProps = {
  icon: LucideIcon;
  title?: string;
  text: string;
  action?: {label: string; onPress: () => unknown};
  style?: StyleProp<ViewStyle>;
};

export const EmptyState = ({
  icon,
  title,
  text,
  action,

  style,
}: EmptyStateProps) => (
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
});
