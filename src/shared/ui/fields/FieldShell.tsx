import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {space} from '../../theme/metrics';
import {Text} from '../Text';
import {type ShownProblem, useProblemText} from '../useProblemText';

export type FieldProps = {
  label: string;
  /** A problem, its code, or a finished sentence. */
  error?: ShownProblem | string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

/** A field's label and its error line, which is always reserved so that nothing shifts. */
export const FieldShell = ({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & {children: ReactNode}) => {
  const describe = useProblemText();

  return (
    <View style={style}>
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      {children}
      <View style={styles.message}>
        {!!error && (
          <Text role="alert" aria-live="polite" variant="caption" tone="danger">
            {describe(error)}
          </Text>
        )}
        {!error && !!hint && (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  label: {marginBottom: 6, marginHorizontal: space.md},
  message: {minHeight: space.md, marginVertical: 2, marginHorizontal: space.md},
});
