import {type FieldPathByValue, type FieldValues, useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import * as z from 'zod';

import {allergiesNotIn, saysNoneKnown} from '../../../contract/rules/patients/allergies';
import {MAX_ALLERGY_LENGTH} from '../../../contract/schemas/patients';
import {useAllergySuggestions} from '../../features/api/medicines/useAllergySuggestions';
import {useIsAllergyNameOnly} from '../../features/api/medicines/useIsAllergyNameOnly';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {DetailText} from '../../shared/ui/DetailText';
import {TextField} from '../../shared/ui/fields/TextField';
import {IconButton} from '../../shared/ui/IconButton';
import {useTranslation} from '../../shared/ui/useTranslation';
import type {AppForm} from '../forms/useAppForm';

const allergyAnswer = z.object({
  allergies: z.array(z.string()),
  isNoneKnown: z.boolean(),
  typed: z.string(),
});

export const allergyForm = z.object({allergyAnswer});

export type AllergyAnswer = z.infer<typeof allergyAnswer>;

export const NOT_ASKED: AllergyAnswer = {allergies: [], isNoneKnown: false, typed: ''};

/** An allergy that was typed but not yet added counts too. */
export const allergiesOf = ({allergies, typed}: AllergyAnswer) =>
  allergiesNotIn(saysNoneKnown(typed) ? allergies : [...allergies, typed.trim()], []);

/** Ticked, or typed as "nil". */
export const answersNoneKnown = ({allergies, isNoneKnown, typed}: AllergyAnswer) =>
  isNoneKnown || (allergies.length === 0 && saysNoneKnown(typed));

type AllergyFieldProps<Values extends FieldValues, Output> = {
  form: AppForm<Values, Output>;
  name: FieldPathByValue<Values, AllergyAnswer>;
  autoFocus?: boolean;
  /** Whether the record already says "None known", which cannot be unticked. */
  wasNoneKnown?: boolean;
};

export const AllergyField = <Values extends FieldValues, Output>({
  form: {control, submit},
  name,
  autoFocus,
  wasNoneKnown = false,
}: AllergyFieldProps<Values, Output>) => {
  const {t} = useTranslation('patients');
  const {field} = useController({control, name});
  const value: AllergyAnswer = field.value;
  const {allergies, isNoneKnown, typed} = value;
  const suggestions = allergiesNotIn(useAllergySuggestions(typed), allergies);
  const nameOnly = allergies.filter(useIsAllergyNameOnly());
  const hasNone = allergiesOf(value).length === 0;

  const change = (changes: Partial<AllergyAnswer>) => field.onChange({...value, ...changes});
  const add = (allergy: string) => {
    const answer = {...value, typed: allergy};
    change({allergies: allergiesOf(answer), isNoneKnown: answersNoneKnown(answer), typed: ''});
  };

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
        onChangeText={text => change({typed: text})}
        onSubmitEditing={() => (typed.trim() ? add(typed) : submit())}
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
            onPress={() => change({allergies: allergiesNotIn(allergies, [allergy])})}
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
            onPress={() => change({isNoneKnown: wasNoneKnown || !isNoneKnown})}
          />
        )}
      </ChipRow>
      {nameOnly.length > 0 && (
        <DetailText style={styles.note}>
          {t('allergies.nameOnly', {allergies: nameOnly.join(', ')})}
        </DetailText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({field: {gap: space.xs}, note: {paddingHorizontal: space.md}});
