import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';

import {allergiesNotIn} from '../../../contract/rules/patients/allergies';
import {MAX_ALLERGY_LENGTH} from '../../../contract/schemas/patients';
import {useAllergySuggestions} from '../../features/api/medicines/useAllergySuggestions';
import {useIsAllergyNameOnly} from '../../features/api/medicines/useIsAllergyNameOnly';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {TextField} from '../../shared/ui/fields/TextField';
import {IconButton} from '../../shared/ui/IconButton';
import {Text} from '../../shared/ui/Text';

export type AllergyAnswer = {allergies: string[]; isNoneKnown: boolean; typed: string};

/** An allergy that was typed but not yet added counts too. */
export const allergiesOf = ({allergies, typed}: AllergyAnswer) =>
  allergiesNotIn([...allergies, typed.trim()], []);

type AllergyFieldProps = {
  value: AllergyAnswer;
  autoFocus?: boolean;
  onChange: (value: AllergyAnswer) => void;
};

export const AllergyField = ({value, autoFocus, onChange}: AllergyFieldProps) => {
  const {t} = useTranslation('patients');
  const {allergies, isNoneKnown, typed} = value;
  const suggestions = allergiesNotIn(useAllergySuggestions(typed), allergies);
  const nameOnly = allergies.filter(useIsAllergyNameOnly());
  const hasNone = allergiesOf(value).length === 0;

  const add = (allergy: string) =>
    onChange({...value, allergies: allergiesOf({...value, typed: allergy}), typed: ''});

  return (
    <View style={styles.field}>
      <TextField
        label={t('allergies.field')}
        placeholder={t('allergies.placeholder')}
        hint={hasNone && !isNoneKnown ? t('allergies.notAsked') : undefined}
        value={typed}
        maxLength={MAX_ALLERGY_LENGTH}
        autoFocus={autoFocus}
        autoComplete="off"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={text => onChange({...value, typed: text})}
        onSubmitEditing={() => add(typed)}
        trailing={
          !!typed.trim() && (
            <IconButton icon={Plus} label={t('allergies.add')} onPress={() => add(typed)} />
          )
        }
      />
      <ChipRow>
        {allergies.map(allergy => (
          <Chip
            key={allergy}
            isCompact
            tone="danger"
            label={allergy}
            trailingIcon={X}
            accessibilityLabel={t('allergies.remove', {allergy})}
            onPress={() => onChange({...value, allergies: allergiesNotIn(allergies, [allergy])})}
          />
        ))}
        {!!typed.trim() &&
          suggestions.map(allergy => (
            <Chip
              key={allergy}
              isCompact
              icon={Plus}
              label={allergy}
              accessibilityLabel={t('allergies.suggestion', {allergy})}
              onPress={() => add(allergy)}
            />
          ))}
        {hasNone && (
          <Chip
            role="checkbox"
            label={t('allergies.noneKnown')}
            isSelected={isNoneKnown}
            onPress={() => onChange({...value, isNoneKnown: !isNoneKnown})}
          />
        )}
      </ChipRow>
      {nameOnly.length > 0 && (
        <Text variant="small" tone="secondary" style={styles.note}>
          {t('allergies.nameOnly', {allergies: nameOnly.join(', ')})}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({field: {gap: space.xs}, note: {paddingHorizontal: space.md}});
