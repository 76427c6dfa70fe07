import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, TextInput, View} from 'react-native';

import {toAsciiDigits} from '../../../contract/rules/toAsciiDigits';
import {CODE_DIGIT_COUNT} from '../../../contract/schemas/signIn';
import {colors} from '../../shared/theme/colors';
import {radii, sizes, space} from '../../shared/theme/metrics';
import {typography} from '../../shared/theme/typography';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {Text} from '../../shared/ui/Text';
import {type BoundField, useField} from './useField';

/** A one-time code, submitted at its last digit. A real input covers the circles, so paste works. */
export const FormCodeField = <Values extends FieldValues, Output>({
  form,
  name,
  label,
}: BoundField<Values, Output> & {label: string}) => {
  const {onChange, error, ...field} = useField(form, name, {isSecret: true});
  const value = String(field.value ?? '');
  const [isFocused, setIsFocused] = useState(false);
  const nextIndex = Math.min(value.length, CODE_DIGIT_COUNT - 1);

  const handleChange = (text: string) => {
    const code = toAsciiDigits(text).replace(/\D/g, '').slice(0, CODE_DIGIT_COUNT);
    onChange(code);
    if (code.length === CODE_DIGIT_COUNT && code !== value) {
      form.submit();
    }
  };

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.circles}>
          {Array.from({length: CODE_DIGIT_COUNT}, (_, index) => (
            <View
              key={index}
              style={[
                styles.circle,
                !!error && styles.invalid,
                isFocused && index === nextIndex && styles.next,
              ]}>
              <Text variant="title" maxFontSizeMultiplier={1.6}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <ProblemNotice problem={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: space.md, marginBottom: space.gutter},
  circles: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm},
  circle: {
    flex: 1,
    maxWidth: sizes.option,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  next: {borderColor: colors.focus},
  invalid: {borderColor: colors.danger},
  // iOS gives no touches to a view that is fully transparent.
  input: {...typography.value, opacity: 0.02, color: colors.clear},
});
