import {StyleSheet, View} from 'react-native';

import {wordQuantity, wordUnit} from '../../../../contract/rules/directions/wording/wordAmounts';
import {quantityUnitsOf} from '../../../../contract/rules/medicines/chips';
import type {Quantity} from '../../../../contract/schemas/directions';
import {useLanguage} from '../../../features/localisation/useLanguage';
import {space} from '../../../shared/theme/metrics';
import {ChoiceChips} from '../../../shared/ui/ChoiceChips';
import {FieldShell} from '../../../shared/ui/fields/FieldShell';
import {PillInput} from '../../../shared/ui/fields/PillInput';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {useField} from '../../forms/useField';
import type {DoseEditor} from './useDoseEditor';

/** The calculated quantity, until the doctor gives another. Theirs lapses if the course changes. */
export const QuantityField = ({editor}: {editor: DoseEditor}) => {
  const {t} = useTranslation('prescribing');
  const language = useLanguage();
  const {form, values, product, course, hasOwnQuantity, calculatedQuantity, change} = editor;
  const {error, ...input} = useField(form, 'quantityAmount').inputProps;
  const usualUnits = quantityUnitsOf(product);
  const usualUnit = calculatedQuantity?.unit ?? usualUnits[0];
  const unit = (hasOwnQuantity && values.quantityUnit) || usualUnit;
  const amount = hasOwnQuantity ? values.quantityAmount : String(calculatedQuantity?.amount ?? '');

  const setOwn = (quantityAmount: string, quantityUnit = unit) =>
    change({quantityAmount, quantityUnit, quantityCourse: course});

  const handleUnit = (next: Quantity['unit']) => {
    if (next === calculatedQuantity?.unit) {
      change({quantityAmount: '', quantityUnit: null, quantityCourse: ''});
    } else {
      setOwn((next === unit && amount) || '1', next);
    }
  };

  const describe = () => {
    if (hasOwnQuantity) {
      return calculatedQuantity
        ? t('dose.quantityCalculated', {quantity: wordQuantity(calculatedQuantity, language)})
        : undefined;
    }
    return values.quantityAmount && t('dose.quantityLapsed');
  };

  return (
    <FieldShell label={t('dose.quantity')} error={error} hint={describe()}>
      <View style={styles.row}>
        <PillInput
          {...input}
          label={t('dose.quantity')}
          value={amount}
          inputMode="decimal"
          isInvalid={Boolean(error)}
          selectTextOnFocus
          onChangeText={text => setOwn(text)}
          style={styles.amount}
        />
        <View style={styles.units}>
          <ChoiceChips
            isCompact
            isSingleLine
            label={t('dose.quantityUnit')}
            options={[...new Set([usualUnit, ...usualUnits, unit])].map(value => ({
              value,
              label: wordUnit(value, value === unit ? Number(amount) : 1, language),
            }))}
            value={amount ? unit : undefined}
            onChange={handleUnit}
          />
        </View>
      </View>
    </FieldShell>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  amount: {flex: 1},
  units: {flex: 3},
});
