import {StyleSheet} from 'react-native';

import {tones} from '../theme/colors';

/** Each tone's background. In a browser, an inline style is compiled again on every render. */
export const washStyles = StyleSheet.create({
  neutral: {backgroundColor: tones.neutral.wash},
  accent: {backgroundColor: tones.accent.wash},
  success: {backgroundColor: tones.success.wash},
  warning: {backgroundColor: tones.warning.wash},
  danger: {backgroundColor: tones.danger.wash},
});
