import type {ReactNode} from 'react';
import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {type Tone, tones} from '../theme/colors';
import {radii, sizes, space} from '../theme/metrics';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {washStyles} from './washStyles';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type NoticeProps = {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => unknown};
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export const Notice = ({
  text,
  title,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
  children,
  style,
}: NoticeProps) => {
  const isDanger = tone === 'danger';
  const textTone = isDanger ? 'danger' : 'ink';

  return (
    <View role={isDanger ? 'alert' : 'status'} style={[styles.notice, washStyles[tone], style]}>
      <Icon icon={icon} color={tones[tone].text} />
      <View style={styles.body}>
        <View style={styles.textBlock}>
          {!!title && (
            <Text variant="label" tone={textTone}>
              {title}
            </Text>
          )}
          <Text tone={textTone}>{text}</Text>
          {children}
        </View>
        {action && <Button variant="link" {...action} style={styles.action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: 2,
    borderRadius: radii.control,
  },
  // The action wraps under the text when there is no room beside it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.gutter,
  },
  textBlock: {flexGrow: 1, flexShrink: 1, flexBasis: 190, gap: 2, paddingHorizontal: 10},
  action: {maxWidth: '100%', marginVertical: -space.sm, paddingHorizontal: 10},
});
