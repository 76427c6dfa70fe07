import type {ReactNode} from 'react';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';

import {sizes, space} from '../../theme/metrics';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {RowFrame, type RowProps} from './RowFrame';

type ListRowProps = RowProps & {
  title: string;
  subtitle?: string;
  /** Usually an `InitialsBadge` or an `IconDisc`. */
  leading?: ReactNode;
  note?: string;
  /** A tag or a figure. Buttons go in `actions`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** More lines under the subtitle. */
  children?: ReactNode;
};

export const ListRow = ({
  title,
  subtitle,
  leading,
  note,
  trailing,
  hasChevron = false,
  children,
  ...frame
}: ListRowProps) => (
  <RowFrame {...frame} contentStyle={styles.row}>
    {leading}
    <View style={styles.words}>
      <Text variant="rowTitle" numberOfLines={2}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="small" tone="secondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
      {children}
    </View>
    {!!note && (
      <Text variant="small" tone="secondary" style={styles.note}>
        {note}
      </Text>
    )}
    {trailing}
    {hasChevron && <Icon icon={ChevronRight} />}
  </RowFrame>
);

const styles = StyleSheet.create({
  row: {minHeight: sizes.listRow, gap: 10, padding: space.gutter},
  words: {flex: 1, alignItems: 'flex-start', gap: 3},
  subtitle: {maxWidth: '100%'},
  note: {maxWidth: '35%', marginRight: space.xs, textAlign: 'right'},
});
