import {StyleSheet, View} from 'react-native';
import {type FieldValues, useController} from 'react-hook-form';

import {CODE_DIGIT_COUNT} from '../../../contract/schemas/signIn';
import {space} from '../../shared/theme/metrics';
import type {BoundField} from '../../shared/ui/fields/boundField';
import {CodeCircles} from '../../shared/ui/fields/CodeCircles';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';

type CodeFieldProps = {label: string; onComplete: () => void};

export const CodeField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  onComplete,
}: BoundField<Values, Output> & CodeFieldProps) => {
  const {field, fieldState} = useController({control, name});
  return (
    <View style={styles.field}>
      <CodeCircles
        label={label}
        length={CODE_DIGIT_COUNT}
        value={field.value ?? ''}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
        onComplete={onComplete}
      />
      <ProblemNotice problem={fieldState.error?.message} />
    </View>
  );
};

const styles = StyleSheet.create({field: {gap: space.md, marginBottom: space.gutter}});
