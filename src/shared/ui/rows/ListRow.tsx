import type {ReactNode} from 'react';
import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {hasLargeText} from '../../theme/largeText';
import {sizes, space} from '../../theme/metrics';
import {DetailText} from '../DetailText';
import {Icon} from '../Icon';
import {IconDisc} from '../IconDisc';
import {Text} from '../Text';
import {RowFrame, type RowProps} from './RowFrame';

type ListRowProps = RowProps & {
  title: string;
  /** A list is joined with dots, without its empty parts. */
  subtitle?: string | (string | null | undefined)[];
  icon?: LucideIcon;
  iconTone?: Tone;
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
  icon,
  iconTone,
  leading,
  note,
  trailing,
  hasChevron = false,
  children,
  ...frame
}: ListRowProps) => {
  const isStacked = hasLargeText();
  const aside = (
    <>
      {!!note && (
        <Text variant="small" tone="secondary" style={!isStacked && styles.note}>
          {note}
        </Text>
      )}
      {trailing}
    </>
  );

  return (
    <RowFrame {...frame} contentStyle={styles.row}>
      {icon && <IconDisc icon={icon} tone={iconTone} />}
      {leading}
      <View style={styles.textBlock}>
        <Text variant="rowTitle" numberOfLines={isStacked ? undefined : 3}>
          {title}
        </Text>
        <DetailText>{[subtitle].flat().filter(Boolean).join(' · ')}</DetailText>
        {children}
        {isStacked && aside}
      </View>
      {!isStacked && aside}
      {hasChevron && <Icon icon={ChevronRight} />}
    </RowFrame>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: sizes.listRow, gap: 10, padding: space.gutter},
  textBlock: {flex: 1, alignItems: 'flex-start', gap: 3},
  note: {maxWidth: '35%', marginRight: space.xs, textAlign: 'right'},
});
