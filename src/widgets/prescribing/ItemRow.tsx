import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {colors} from '../../shared/theme/colors';
import {sizes, space} from '../../shared/theme/metrics';
import {DetailText} from '../../shared/ui/DetailText';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';

type ItemRowProps = {
  item: PrescriptionItem;
  genericName: string | null;
  /** The item's directions in words. A group draws twenty rows at once, so rows use no hooks. */
  directions: string;
  removeLabel: string;
  /** Why the item itself needs a look: unread directions, or a retired medicine. */
  flagText: string;
  /** Blocking warnings, a line each. */
  warningText?: string;
  noteText?: string;
  mark?: string;
  onEdit: (item: PrescriptionItem) => void;
  onRemove: (item: PrescriptionItem) => void;
};

export const ItemRow = memo(
  ({
    item,
    genericName,
    directions,
    flagText,
    removeLabel,
    warningText,
    noteText,
    mark,
    onEdit,
    onRemove,
  }: ItemRowProps) => (
    <View role="listitem" style={styles.row}>
      <Tappable onPress={() => onEdit(item)} style={styles.words}>
        <Text variant="medicine">{item.name}</Text>
        {!!genericName && <DetailText>{genericName}</DetailText>}
        <Text variant="directions">
          {directions}
          {!!mark && <Text variant="directions" tone="accent">{` · ${mark}`}</Text>}
        </Text>
        {!!flagText && (
          <DetailText tone="warning" style={styles.flag}>
            {flagText}
          </DetailText>
        )}
        {!!warningText && (
          <Text variant="small" tone="danger">
            {warningText}
          </Text>
        )}
        {!!noteText && (
          <Text variant="small" tone="warning">
            {noteText}
          </Text>
        )}
      </Tappable>
      <Tappable aria-label={removeLabel} onPress={() => onRemove(item)} style={styles.remove}>
        <Text tone="secondary" allowFontScaling={false} style={styles.cross}>
          ×
        </Text>
      </Tappable>
    </View>
  ),
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginLeft: space.lg,
    marginRight: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.field,
  },
  words: {flex: 1, gap: 2, paddingVertical: 10},
  flag: {fontWeight: '600'},
  remove: {width: sizes.control, alignItems: 'center', justifyContent: 'center'},
  cross: {fontSize: sizes.icon},
});
