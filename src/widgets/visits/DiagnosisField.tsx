import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {offerDiagnoses} from '../../../contract/rules/visits/offerDiagnoses';
import {MAX_DIAGNOSIS_LENGTH} from '../../../contract/schemas/visits';
import {useHabits} from '../../features/api/groups/useHabits';
import {typeDiagnosis} from '../../features/api/visits/typedText';
import {useAppDispatch} from '../../features/redux/hooks';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {shortcutProps} from '../../shared/ui/shortcuts';
import {useTranslation} from '../../shared/ui/useTranslation';
import {PrintDiagnosisBox} from './PrintDiagnosisBox';
import {SavedTextField} from './SavedTextField';
import {useTypedField, type VisitFieldProps} from './useTypedField';

const OFFERS_SHOWN = 6;
/** Where they wrap, more would take the medicine search's height. */
const OFFERS_SHOWN_WIDE = 4;

/** Each tap on a usual diagnosis adds it to the others, or takes it off again. */
export const DiagnosisField = memo((field: VisitFieldProps) => {
  const {t} = useTranslation('records');
  const dispatch = useAppDispatch();
  const text = useTypedField(field, 'diagnosis');
  const {diagnoses} = useHabits();
  const known = useMemo(() => diagnoses.map(({diagnosis}) => diagnosis), [diagnoses]);
  const limit = useLayout().hasTwoPanes ? OFFERS_SHOWN_WIDE : OFFERS_SHOWN;
  const offers = offerDiagnoses(text, known).slice(0, limit);
  const handleChange = (next: string) => dispatch(typeDiagnosis(field.visit, next));

  return (
    <View>
      <SavedTextField
        {...shortcutProps('diagnosis')}
        label={t('notes.diagnosis')}
        value={text}
        maxLength={MAX_DIAGNOSIS_LENGTH}
        onChangeText={handleChange}
      />
      {offers.length > 0 && (
        <ChipRow isSingleLine style={styles.offers}>
          {offers.map(offer => (
            <Chip
              key={offer.diagnosis}
              isCompact
              role="checkbox"
              label={offer.diagnosis}
              isSelected={offer.isChosen}
              isDisabled={offer.text.length > MAX_DIAGNOSIS_LENGTH}
              onPress={() => handleChange(offer.text)}
            />
          ))}
        </ChipRow>
      )}
      {!!text && <PrintDiagnosisBox {...field} />}
    </View>
  );
});

const styles = StyleSheet.create({offers: {marginBottom: space.sm}});
