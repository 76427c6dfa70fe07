import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import {exactly} from '../../../../contract/rules/directions/schedule';
import {toPrintedItem} from '../../../../contract/rules/directions/toPrintedItem';
import {wordDose} from '../../../../contract/rules/directions/wording/wordAmounts';
import {isSameTiming} from '../../../../contract/rules/prescribing/editTiming';
import type {ChildDoseSum} from '../../../../contract/rules/prescribing/offerChildDose';
import {useLanguage} from '../../../features/localisation/useLanguage';
import {colors} from '../../../shared/theme/colors';
import {radii, sizes, space} from '../../../shared/theme/metrics';
import {Button} from '../../../shared/ui/Button';
import {DetailText} from '../../../shared/ui/DetailText';
import {Icon} from '../../../shared/ui/Icon';
import {Text} from '../../../shared/ui/Text';
import {useTranslation} from '../../../shared/ui/useTranslation';
import type {DoseEditor} from './useDoseEditor';

/** A child's usual dose, with its calculation. */
export const ChildDose = ({editor}: {editor: DoseEditor}) => {
  const {t} = useTranslation('prescribing');
  const language = useLanguage();
  const {values, item, medicine, offer, hasOfferedDose, takeOffer} = editor;
  if (offer?.kind !== 'offer' || values.steps.length > 1) {
    return null;
  }
  const isTaken = hasOfferedDose && isSameTiming(item.frequency, offer.typed.frequency);

  const wordSum = ({perKg, weightKg, amount, unit, isCapped, measure}: ChildDoseSum) => {
    const figures = {
      perKg,
      weightKg,
      amount,
      unit: unit === 'iu' ? 'IU' : unit,
      measure: wordDose({...exactly(measure.amount), unit: measure.unit}, language),
    };
    const kind = isCapped ? 'capped' : 'byWeight';
    return t(`dose.child.sums.${perKg ? kind : 'byAge'}`, figures);
  };

  return (
    <View style={styles.offer}>
      <View style={styles.words}>
        <DetailText>
          {t(offer.sum.perKg ? 'dose.child.byWeight' : 'dose.child.byAge', offer.sum)}
        </DetailText>
        <Text variant="rowTitle">{wordSum(offer.sum)}</Text>
        {!isTaken && (
          <DetailText>
            {
              toPrintedItem(
                {...item, ...offer.typed, days: item.days || offer.typed.days, instructions: ''},
                medicine,
              ).wording[language]
            }
          </DetailText>
        )}
      </View>
      {isTaken ? (
        <Icon icon={Check} color={colors.success} />
      ) : (
        <Button variant="grey" isCompact label={t('dose.child.use')} onPress={takeOffer} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  offer: {
    minHeight: sizes.target + 2 * space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
    backgroundColor: colors.success10,
  },
  words: {flex: 1, gap: 2},
});
