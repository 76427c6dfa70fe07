import Square from 'lucide-react-native/icons/square';
import SquareX from 'lucide-react-native/icons/square-x';
import {StyleSheet, View} from 'react-native';

import type {Prescription} from '../../../contract/schemas/prescriptions';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Chip} from '../../shared/ui/Chip';
import {DetailText} from '../../shared/ui/DetailText';
import {StatusTag} from '../../shared/ui/StatusTag';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {type ShownItem, useItemText} from '../prescribing/useItemText';

type SupplyItemProps = {
  item: ShownItem;
  status: Prescription['status'];
  isMissing: boolean;
  onToggle: () => void;
  onSupply: () => unknown;
};

export const SupplyItem = ({item, status, isMissing, onToggle, onSupply}: SupplyItemProps) => {
  const {t} = useTranslation('centres', {keyPrefix: 'dispense'});
  const {genericName, wording, quantity} = useItemText()(item);

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="rowTitle" style={(isMissing || status === 'cancelled') && styles.struck}>
          {item.name}
        </Text>
        <DetailText>{genericName}</DetailText>
        <Text>{wording}</Text>
        {!!quantity && <Text variant="label">{t('quantity', {quantity})}</Text>}
      </View>
      {status === 'sent' ? (
        <Chip
          isCompact
          role="checkbox"
          icon={isMissing ? SquareX : Square}
          label={t('notSupplied')}
          accessibilityLabel={`${t('notSupplied')}: ${item.name}`}
          isSelected={isMissing}
          onPress={onToggle}
        />
      ) : (
        isMissing && <StatusTag tone="warning" label={t('notSupplied')} />
      )}
      {status === 'dispensed' && isMissing && (
        <Button
          isCompact
          variant="tint"
          label={t('supplyNow')}
          accessibilityLabel={`${t('supplyNow')}: ${item.name}`}
          onPress={onSupply}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 3},
  struck: {textDecorationLine: 'line-through'},
});
