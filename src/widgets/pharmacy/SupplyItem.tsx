import Square from 'lucide-react-native/icons/square';
import SquareX from 'lucide-react-native/icons/square-x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {totalQuantity} from '../../../contract/rules/medicines/totalQuantity';
import type {Prescription, PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {StatusTag} from '../../shared/ui/StatusTag';
import {Text} from '../../shared/ui/Text';
import {useDirectionsText} from '../prescribing/useDirectionsText';

type SupplyItemProps = {
  item: PrescriptionItem;
  status: Prescription['status'];
  isMissing: boolean;
  onToggle: () => void;
};

export const SupplyItem = ({item, status, isMissing, onToggle}: SupplyItemProps) => {
  const {t} = useTranslation('centres', {keyPrefix: 'dispense'});
  const describe = useDirectionsText();
  const wording = useSafetyWording();
  const quantity = totalQuantity(item);

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="rowTitle" style={(isMissing || status === 'cancelled') && styles.struck}>
          {item.name}
        </Text>
        <Text tone="secondary">{describe(item)}</Text>
        {quantity && (
          <Text variant="label">{t('quantity', {quantity: wording.quantity(quantity)})}</Text>
        )}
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
