import {memo} from 'react';
import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';

import {colors} from '../theme/colors';
import {typography} from '../theme/typography';

export type TextTone = keyof typeof toneStyles;

type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  tone?: TextTone;
  isCentred?: boolean;
};

// Headlines are large already: doubled, they would break every word in two.
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  headline: 1.5,
  display: 1.4,
};

export const Text = memo(
  ({variant = 'body', tone = 'ink', isCentred, style, ...rest}: TextProps) => (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...rest}
      style={[variantStyles[variant], toneStyles[tone], isCentred && styles.centred, style]}
    />
  ),
);

const variantStyles = StyleSheet.create(typography);

const toneStyles = StyleSheet.create({
  ink: {color: colors.ink},
  secondary: {color: colors.secondary},
  neutral: {color: colors.secondary},
  inverse: {color: colors.inverse},
  accent: {color: colors.accent},
  success: {color: colors.success},
  warning: {color: colors.warning},
  danger: {color: colors.danger},
});

const styles = StyleSheet.create({
  centred: {textAlign: 'center'},
});
