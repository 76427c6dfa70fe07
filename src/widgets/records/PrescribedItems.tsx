import {StyleSheet, View} from 'react-native';

import {warningsAbout} from '../../../contract/rules/prescribing/supply';
import type {Prescription} from '../../../contract/schemas/prescriptions';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import {DetailText} from '../../shared/ui/DetailText';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useItemText} from '../prescribing/useItemText';

type PrescribedItemsProps = {prescription: Prescription};

export const PrescribedItems = ({
  prescription: {items, status, notSupplied, lateWarnings, uncheckedHandovers},
}: PrescribedItemsProps) => {
  const {t} = useTranslation('records');
  const describe = useItemText();
  const {finding} = useSafetyWording();

  return items.map((item, index) => (
    <View key={index} style={styles.item}>
      <Text variant="medicine" style={status === 'cancelled' && styles.struck}>
        {item.name}
      </Text>
      <DetailText>{describe(item).genericName}</DetailText>
      <Text variant="directions">{describe(item).summary}</Text>
      {notSupplied.includes(item.medicineId) && (
        <Text variant="small" tone="warning">
          {t('prescription.notSupplied')}
        </Text>
      )}
      {warningsAbout(lateWarnings, [item.medicineId]).map(warning => (
        <Text key={warning.key} variant="small" tone="danger">
          {t(
            warning.isAcknowledged ? 'prescription.dispensedDespite' : 'prescription.lateWarning',
            {warning: finding(warning)},
          )}
        </Text>
      ))}
      {warningsAbout(uncheckedHandovers, [item.medicineId]).map(({conflict}, position) => (
        <Text key={position} variant="small" tone="danger">
          {t(`prescription.handovers.${conflict}`)}
        </Text>
      ))}
    </View>
  ));
};

const styles = StyleSheet.create({item: {gap: 2}, struck: {textDecorationLine: 'line-through'}});
