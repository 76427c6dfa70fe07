import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {LabValue} from '../../../contract/schemas/labValues';
import type {MaybeUnsent} from '../../features/outbox/definePending';
import {sizes, space} from '../../shared/theme/metrics';
import {DetailText} from '../../shared/ui/DetailText';
import {Icon} from '../../shared/ui/Icon';
import {RowFrame, type RowProps} from '../../shared/ui/rows/RowFrame';
import {StatusTag} from '../../shared/ui/StatusTag';
import {Text} from '../../shared/ui/Text';
import {WillSendTag} from '../outbox/WillSendTag';
import {unitOf, useLabText} from './useLabText';

type LabValueRowProps = Pick<RowProps, 'onPress' | 'actions'> & {
  value: MaybeUnsent<LabValue>;
  /** The test's name by default. */
  title?: string;
  /** Goes before the range. */
  date?: string;
  children?: ReactNode;
};

export const LabValueRow = ({value, title, date, children, ...frame}: LabValueRowProps) => {
  const text = useLabText();
  const isStruck = Boolean(value.enteredInErrorAt);
  const tag = isStruck ? undefined : text.tagOf(value);
  const unit = unitOf(value);

  return (
    <RowFrame {...frame} contentStyle={[styles.row, frame.onPress && styles.beforeChevron]}>
      <View style={styles.words}>
        <Text variant="rowTitle">{title ?? text.nameOf(value.reading)}</Text>
        <DetailText>{[date, text.rangeOf(value)].filter(Boolean).join(' · ')}</DetailText>
        {!isStruck && <DetailText tone="ink">{text.egfrOf(value)}</DetailText>}
        {children}
        {value.isUnsent && <WillSendTag />}
      </View>
      <View style={styles.result}>
        <Text
          variant={value.reading.number === null ? 'label' : 'figure'}
          tone={isStruck ? 'secondary' : tag?.tone}
          style={[styles.value, isStruck && styles.struck]}>
          {value.value}
          {!!unit && <DetailText style={styles.unit}>{` ${unit}`}</DetailText>}
        </Text>
        {tag && <StatusTag {...tag} />}
      </View>
      {frame.onPress && <Icon icon={ChevronRight} size={20} />}
    </RowFrame>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.option,
    gap: space.sm,
    paddingVertical: 10,
    paddingLeft: space.lg,
    paddingRight: space.lg,
  },
  beforeChevron: {paddingRight: space.gutter},
  words: {flex: 1, alignItems: 'flex-start', gap: 2},
  result: {maxWidth: '45%', alignItems: 'flex-end', gap: 2},
  value: {maxWidth: '100%', textAlign: 'right', fontVariant: ['tabular-nums']},
  unit: {fontWeight: '400'},
  struck: {textDecorationLine: 'line-through'},
});
