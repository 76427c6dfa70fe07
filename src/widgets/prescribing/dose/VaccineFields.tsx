import {StyleSheet, View} from 'react-native';

import {shiftDate} from '../../../../contract/rules/calendar';
import {offerNextDoses} from '../../../../contract/rules/prescribing/offerNextDoses';
import {isSameMedicine} from '../../../../contract/rules/safety/checkUndispensed';
import type {PrescriptionItem} from '../../../../contract/schemas/prescriptions';
import {selectSafetyKnowledge} from '../../../features/api/medicines/medicinesApi';
import {selectFindMedicine} from '../../../features/api/medicines/selectMedicines';
import {
  dateOfPrescription,
  isWithdrawn,
  useHistory,
} from '../../../features/api/prescriptions/useHistory';
import {useToday} from '../../../features/clock/useClock';
import {useFormats} from '../../../features/localisation/useFormats';
import {useLanguage} from '../../../features/localisation/useLanguage';
import {useAppSelector} from '../../../features/redux/hooks';
import {space} from '../../../shared/theme/metrics';
import {useLayout} from '../../../shared/theme/useLayout';
import {ChoiceChips} from '../../../shared/ui/ChoiceChips';
import {DetailText} from '../../../shared/ui/DetailText';
import {FieldPair} from '../../../shared/ui/fields/FieldPair';
import {Text} from '../../../shared/ui/Text';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {FormDateField} from '../../forms/FormDateField';
import {FormTextField} from '../../forms/FormTextField';
import type {DoseEditor} from './useDoseEditor';

const EARLIER_DOSES_SHOWN = 5;

type VaccineFieldsProps = {editor: DoseEditor; patientId: string};

/** No interval is chosen beforehand: it depends on doses that may have been given elsewhere. */
export const VaccineFields = ({editor, patientId}: VaccineFieldsProps) => {
  const {t} = useTranslation('prescribing', {keyPrefix: 'givenHere'});
  const language = useLanguage();
  const formats = useFormats();
  const {isWide} = useLayout();
  const today = useToday();
  const knowledge = useAppSelector(selectSafetyKnowledge);
  const findMedicine = useAppSelector(selectFindMedicine);
  const {form, values, medicine, change} = editor;
  const usual = medicine && knowledge && offerNextDoses(medicine, today, knowledge);

  const isThisVaccine = (item: PrescriptionItem) =>
    item.isGivenHere && knowledge && isSameMedicine(item, values, {findMedicine, knowledge});
  const earlierDates = useHistory(patientId)
    .known.filter(each => !isWithdrawn(each) && each.items.some(isThisVaccine))
    .slice(0, EARLIER_DOSES_SHOWN)
    .map(each => formats.date(dateOfPrescription(each)))
    .reverse();

  return (
    <View style={styles.fields}>
      <FieldPair>
        <FormTextField
          form={form}
          name="batchNumber"
          label={t('batchNumber')}
          autoFocus={isWide && !!values.steps[0]?.dose}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormDateField
          form={form}
          name="nextDoseOn"
          label={t('nextDose')}
          min={shiftDate(today, 1)}
        />
      </FieldPair>
      {usual && usual.intervals.length > 0 && (
        <ChoiceChips
          isCompact
          isSingleLine
          label={t('intervals')}
          options={usual.intervals.map(({count, unit, date}) => ({
            value: date,
            label: t(`in.${unit}`, {count}),
          }))}
          value={values.nextDoseOn}
          onChange={date => change({nextDoseOn: date === values.nextDoseOn ? '' : date})}
        />
      )}
      <View style={styles.hints}>
        {earlierDates.length > 0 && (
          <Text variant="small">{t('earlierDoses', {dates: earlierDates.join(', ')})}</Text>
        )}
        <DetailText>{usual?.schedule?.[language]}</DetailText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fields: {marginBottom: space.xs},
  hints: {gap: 2, marginTop: space.xs, marginHorizontal: space.md},
});
