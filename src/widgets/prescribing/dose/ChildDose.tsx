import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {exactly} from '../../../../contract/rules/directions/schedule';
import {wordDose} from '../../../../contract/rules/directions/wording/wordAmounts';
import {ADULT_YEARS} from '../../../../contract/rules/patients/age';
import {isSameTiming} from '../../../../contract/rules/prescribing/editTiming';
import type {ChildDoseSum} from '../../../../contract/rules/prescribing/offerChildDose';
import {useLanguage} from '../../../features/localisation/useLanguage';
import {colors} from '../../../shared/theme/colors';
import {radii, sizes, space} from '../../../shared/theme/metrics';
import {Button} from '../../../shared/ui/Button';
import {DetailText} from '../../../shared/ui/DetailText';
import {Icon} from '../../../shared/ui/Icon';
import {Text} from '../../../shared/ui/Text';
import {FormNumberField} from '../../forms/FormNumberField';
import type {DosedPatient} from '../useDosedPatient';
import type {DoseEditor} from './useDoseEditor';

type ChildDoseProps = {editor: DoseEditor; patient: DosedPatient};

/** A child's weight, if none is recent, and the usual dose with the sum that gives it. */
export const ChildDose = ({editor, patient}: ChildDoseProps) => {
  const {t} = useTranslation(['prescribing', 'records']);
  const language = useLanguage();
  const {form, values, offer, hasOfferedDose} = editor;
  const {dose = '', frequency = ''} = values.steps[0] ?? {};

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
    <>
      {patient.ageYears < ADULT_YEARS && patient.weightKg === null && (
        <FormNumberField
          form={form}
          name="weightKg"
          kind="decimal"
          label={t('records:vitals.fields.weightKg')}
          hint={t('dose.child.weigh')}
          autoFocus={offer?.kind === 'needsWeight' && !dose}
          onChangeNumber={editor.followWeight}
        />
      )}
      {offer?.kind === 'offer' && (
        <View style={styles.offer}>
          <View style={styles.words}>
            <DetailText>
              {t(offer.sum.perKg ? 'dose.child.byWeight' : 'dose.child.byAge', offer.sum)}
            </DetailText>
            <Text variant="rowTitle">{wordSum(offer.sum)}</Text>
          </View>
          {hasOfferedDose && isSameTiming(frequency, offer.typed.frequency) ? (
            <Icon icon={Check} color={colors.success} />
          ) : (
            <Button
              variant="tint"
              isCompact
              label={t('dose.child.use')}
              onPress={editor.takeOffer}
            />
          )}
        </View>
      )}
    </>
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
