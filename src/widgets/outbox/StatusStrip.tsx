import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';

import {tones} from '../../shared/theme/colors';
import type {Tone} from '../../shared/theme/colors';
import {sizes, space} from '../../shared/theme/metrics';
import {Icon} from '../../shared/ui/Icon';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';

export type StatusStripProps = {
  text: string;
  detail?: string;
  tone: Tone;
  icon: LucideIcon;
  actionIcon: LucideIcon;
  onPress: () => void;
};

export const StatusStrip = ({text, detail, tone, icon, actionIcon, onPress}: StatusStripProps) => (
  <Tappable
    aria-label={detail ? `${text}. ${detail}` : text}
    onPress={onPress}
    style={[styles.strip, {backgroundColor: tones[tone].wash}]}>
    <Icon icon={icon} size={20} color={tones[tone].text} />
    <View style={styles.text}>
      <Text variant="label" tone={tone}>
        {text}
      </Text>
      {!!detail && (
        <Text variant="caption" tone={tone}>
          {detail}
        </Text>
      )}
    </View>
    <Icon icon={actionIcon} size={20} color={tones[tone].text} />
  </Tappable>
);

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
  text: {flexShrink: 1},
});
