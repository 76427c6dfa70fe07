import type {ReactNode} from 'react';
import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../theme/colors';
import {sizes, space} from '../../theme/metrics';
import {DetailText} from '../DetailText';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {RowFrame, type RowProps} from './RowFrame';

type SettingsRowProps = RowProps & {
  label: string;
  /** With a value or a placeholder, the label is shown smaller, above it. */
  value?: string | null;
  placeholder?: string;
  detail?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isDanger?: boolean;
};

export const SettingsRow = ({
  label,
  value,
  placeholder,
  detail,
  icon,
  trailing,
  isDanger = false,
  ...frame
}: SettingsRowProps) => (
  <RowFrame {...frame} contentStyle={styles.row}>
    {icon && <Icon icon={icon} color={isDanger ? colors.danger : colors.icon} />}
    <View style={styles.textBlock}>
      {value || placeholder ? (
        <>
          <Text tone="secondary">{label}</Text>
          <Text variant="value" tone={value ? 'ink' : 'secondary'}>
            {value || placeholder}
          </Text>
        </>
      ) : (
        <Text variant="value" tone={isDanger ? 'danger' : 'ink'}>
          {label}
        </Text>
      )}
      <DetailText>{detail}</DetailText>
    </View>
    {trailing}
    {frame.onPress && !isDanger && <Icon icon={ChevronRight} />}
  </RowFrame>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.settingsRow,
    gap: space.gutter,
    paddingHorizontal: space.lg,
    paddingVertical: space.gutter,
  },
  textBlock: {flex: 1, gap: space.xs},
});
