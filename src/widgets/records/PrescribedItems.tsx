import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Prescription} from '../../../contract/schemas/prescriptions';
import {DetailText} from '../../shared/ui/DetailText';
import {Text} from '../../shared/ui/Text';
import {useItemText} from '../prescribing/useItemText';

type PrescribedItemsProps = {prescription: Prescription};

export const PrescribedItems = ({
  prescription: {items, status, notSupplied, lateAllergies},
}: PrescribedItemsProps) => {
  const {t} = useTranslation('records');
  const describe = useItemText();

  return items.map((item, index) => (
    <View key={index} style={styles.item}>
      <Text variant="rowTitle" style={status === 'cancelled' && styles.struck}>
        {item.name}
      </Text>
      <DetailText>{describe(item).genericName}</DetailText>
      <Text variant="small">{describe(item).summary}</Text>
      {notSupplied.includes(item.medicineId) && (
        <Text variant="small" tone="warning">
          {t('prescription.notSupplied')}
        </Text>
      )}
      {lateAllergies
        .filter(({medicineId}) => medicineId === item.medicineId)
        .map(({allergy}) => (
          <Text key={allergy} variant="small" tone="danger">
            {t('prescription.lateAllergy', {allergy})}
          </Text>
        ))}
    </View>
  ));
};

const styles = StyleSheet.create({item: {gap: 2}, struck: {textDecorationLine: 'line-through'}});
