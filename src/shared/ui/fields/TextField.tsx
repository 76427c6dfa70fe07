import {useState} from 'react';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {TextInputProps} from 'react-native';

import {IconButton} from '../IconButton';
import {useTranslation} from '../useTranslation';
import {type FieldProps, FieldShell} from './FieldShell';
import {PillInput, type PillInputProps} from './PillInput';

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false} as const;

const KINDS = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {...VERBATIM, inputMode: 'email'},
  phone: {inputMode: 'tel'},
  integer: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
  // A number that may be followed by its unit, so the keypad must reach letters.
  measure: {...VERBATIM, keyboardType: 'numbers-and-punctuation'},
  password: {...VERBATIM, autoComplete: 'current-password'},
} satisfies Record<string, TextInputProps>;

export type TextFieldProps = FieldProps &
  PillInputProps & {
    /** Picks the keypad. A password also gets a button that reveals it. */
    kind?: keyof typeof KINDS;
  };

export const TextField = ({label, error, hint, style, kind = 'text', ...input}: TextFieldProps) => {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password';

  return (
    <FieldShell label={label} error={error} hint={hint} style={style}>
      <PillInput
        label={label}
        accessibilityHint={hint}
        isInvalid={Boolean(error)}
        secureTextEntry={isPassword && !isRevealed}
        trailing={
          isPassword && (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={t(isRevealed ? 'fields.conceal' : 'fields.reveal')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...KINDS[kind]}
        {...input}
      />
    </FieldShell>
  );
};
