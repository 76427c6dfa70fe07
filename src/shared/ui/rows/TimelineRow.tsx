import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, type Tone} from '../../theme/colors';
import {hasLargeText} from '../../theme/largeText';
import {sizes, space} from '../../theme/metrics';
import {DetailText} from '../DetailText';
import {Text} from '../Text';
import {RowFrame, type RowProps} from './RowFrame';

type TimelineRowProps = RowProps & {
  /** The time or number in the left column. */
  marker: string | number;
  status: ReactNode;
  statusTone?: Tone;
  title: string;
  subtitle?: ReactNode;
  children?: ReactNode;
};

export const TimelineRow = ({
  marker,
  status,
  statusTone = 'neutral',
  title,
  subtitle,
  children,
  ...frame
}: TimelineRowProps) => (
  <RowFrame {...frame} contentStyle={styles.row}>
    <Text variant="rowTitle" tone="secondary" isCentred style={styles.marker}>
      {marker}
    </Text>
    <View style={styles.textBlock}>
      <Text variant="label" tone={statusTone}>
        {status}
      </Text>
      <Text variant="rowTitle" numberOfLines={hasLargeText() ? undefined : 3}>
        {title}
      </Text>
      <DetailText>{subtitle}</DetailText>
      {children}
    </View>
  </RowFrame>
);

const styles = StyleSheet.create({
  row: {minHeight: sizes.listRow, paddingVertical: space.gutter, paddingRight: space.md},
  marker: {minWidth: 58, paddingHorizontal: space.gutter, fontVariant: ['tabular-nums']},
  textBlock: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 2,
    paddingLeft: 14,
    paddingRight: space.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.track,
  },
});
