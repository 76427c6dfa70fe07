import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {colors} from '../../theme/colors';
import {radii, sizes, space} from '../../theme/metrics';
import {typography} from '../../theme/typography';
import {Text} from '../Text';

type CodeInputProps = {
  label: string;
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  length?: number;
  isInvalid?: boolean;
};

/** The circles are drawn under a real input, so paste and SMS autofill work. */
export const CodeInput = ({
  label,
  value,
  onChange,
  onComplete,
  length = 6,
  isInvalid = false,
}: CodeInputProps) => {
  const [isFocused, setIsFocused] = useState(false);
  const nextIndex = Math.min(value.length, length - 1);

  const handleChange = (text: string) => {
    const code = text.replace(/\D/g, '').slice(0, length);
    onChange(code);
    if (code.length === length && code !== value) {
      onComplete?.(code);
    }
  };

  return (
    <View>
      <View aria-hidden style={styles.circles}>
        {Array.from({length}, (_, index) => (
          <View
            key={index}
            style={[
              styles.circle,
              isInvalid && styles.invalid,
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
        aria-invalid={isInvalid}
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
  );
};

const styles = StyleSheet.create({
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
