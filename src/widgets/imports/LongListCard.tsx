import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useFormats} from '../../features/localisation/useFormats';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {DetailText} from '../../shared/ui/DetailText';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

type LongListCardProps<Item> = {
  caption: string;
  help: string;
  items: Item[];
  /** The server lists only the first few hundred. */
  total: number;
  renderItem: (item: Item) => ReactNode;
};

export const LongListCard = <Item,>({
  caption,
  help,
  items,
  total,
  renderItem,
}: LongListCardProps<Item>) => {
  const {t} = useTranslation('imports');
  const formats = useFormats();
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const shown = items.slice(0, limit);

  return (
    <GroupedCard caption={caption} variant="rows">
      <View style={styles.row}>
        <Text tone="secondary">{help}</Text>
      </View>
      {shown.map((item, at) => (
        <View key={at} style={styles.row}>
          {renderItem(item)}
        </View>
      ))}
      {total > shown.length && (
        <View style={styles.row}>
          <DetailText isCentred>
            {t('list.shown', {shown: formats.number(shown.length), total: formats.number(total)})}
          </DetailText>
          {items.length > limit && (
            <Button
              variant="tint"
              label={t('list.more')}
              onPress={() => setLimit(limit + MORE_SHOWN)}
            />
          )}
        </View>
      )}
    </GroupedCard>
  );
};

const styles = StyleSheet.create({
  row: {gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md},
});
