import {type ReactNode, type Ref, useContext, useState} from 'react';
import type {LucideIcon} from 'lucide-react-native';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import {toAsciiDigits} from '../../../../contract/rules/toAsciiDigits';
import {colors} from '../../theme/colors';
import {sizes, space} from '../../theme/metrics';
import {typography} from '../../theme/typography';
import {FieldPill} from './FieldPill';
import {TypingContext} from './typingContext';
import {useTypedValue} from './useTypedValue';

const NUMBER_MODES: TextInputProps['inputMode'][] = ['numeric', 'decimal', 'tel'];

export type PillInputProps = Omit<TextInputProps, 'style'> & {
  label: string;
  icon?: LucideIcon;
  /** A button at the end of the pill. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** The least height of a multiline input. */
  minHeight?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export const PillInput = ({
  label,
  icon,
  trailing,
  isInvalid,
  minHeight = 104,
  style,
  onFocus,
  onBlur,
  ...input
}: PillInputProps) => {
  const [isFocused, setIsFocused] = useState(false);
  const noteTyping = useContext(TypingContext);
  const [value, showTyped] = useTypedValue(input.value);

  return (
    <FieldPill icon={icon} isFocused={isFocused} isInvalid={isInvalid} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        autoComplete="off"
        // Enter closes a phone's keyboard, but in a browser the field keeps the focus.
        submitBehavior={input.multiline ? 'newline' : 'blurAndSubmit'}
        blurOnSubmit={false}
        placeholderTextColor={colors.secondary}
        {...input}
        value={value}
        onChangeText={text => {
          noteTyping();
          showTyped?.(text);
          input.onChangeText?.(NUMBER_MODES.includes(input.inputMode) ? toAsciiDigits(text) : text);
        }}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && [styles.multiline, {minHeight}]]}
      />
      {trailing}
    </FieldPill>
  );
};

const styles = StyleSheet.create({
  input: {
    ...typography.value,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: 14,
    paddingVertical: 0,
    color: colors.ink,
  },
  multiline: {paddingVertical: space.gutter, textAlignVertical: 'top'},
});
